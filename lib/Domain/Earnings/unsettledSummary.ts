import type {Campaign} from '../campaign';
import type {LocalDate} from '../dates';
import {isPaymentLate, listUnsettledPayments} from '../payments';
import type {PaymentEntry} from '../payments';
import {sumPayments} from './paymentTotals';

/** Everything still owed, in any month. */
export interface UnsettledSummary {
  /** Late payments come first. */
  datedEntries: PaymentEntry[];
  undatedEntries: PaymentEntry[];
  /** Includes late and undated fees. */
  feeKrw: number;
  lateFeeKrw: number;
  refundKrw: number;
}

export function buildUnsettledSummary(
  campaigns: readonly Campaign[],
  today: LocalDate,
): UnsettledSummary {
  const entries = listUnsettledPayments(campaigns);
  const payments = entries.map(entry => entry.payment);
  const latePayments = payments.filter(payment =>
    isPaymentLate(payment, today),
  );
  const {grossKrw, refundKrw} = sumPayments(payments);
  return {
    datedEntries: entries.filter(({payment}) => payment.expectedAt !== null),
    undatedEntries: entries.filter(({payment}) => payment.expectedAt === null),
    feeKrw: grossKrw,
    lateFeeKrw: sumPayments(latePayments).grossKrw,
    refundKrw,
  };
}

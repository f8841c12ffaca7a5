import type {Payment} from '../campaign';
import {estimateWithholding, isIncome} from '../payments';

/** Only `refundKrw` includes reimbursements. */
export interface PaymentTotals {
  /** `settledKrw + unsettledKrw`. */
  grossKrw: number;
  settledKrw: number;
  unsettledKrw: number;
  taxKrw: number;
  /** `grossKrw - taxKrw`. */
  netKrw: number;
  refundKrw: number;
}

export function sumPayments(payments: readonly Payment[]): PaymentTotals {
  let grossKrw = 0;
  let settledKrw = 0;
  let taxKrw = 0;
  let refundKrw = 0;
  for (const payment of payments) {
    if (isIncome(payment)) {
      grossKrw += payment.amountKrw;
      settledKrw += payment.settled ? payment.amountKrw : 0;
      taxKrw += estimateWithholding(payment);
    } else {
      refundKrw += payment.amountKrw;
    }
  }
  return {
    grossKrw,
    settledKrw,
    unsettledKrw: grossKrw - settledKrw,
    taxKrw,
    netKrw: grossKrw - taxKrw,
    refundKrw,
  };
}

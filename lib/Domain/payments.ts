import type {Campaign, Payment} from './campaign';
import {compareDates, MAX_DATE} from './dates';
import type {LocalDate} from './dates';

export interface PaymentEntry {
  campaign: Campaign;
  payment: Payment;
}

const INCOME_TAX_PERCENT = 3;
const LOCAL_TAX_PERCENT_OF_INCOME_TAX = 10;

/** A reimbursement is money owed, but never income. */
export function isIncome(payment: Pick<Payment, 'type'>): boolean {
  return payment.type !== 'reimbursement';
}

/** A cancelled campaign keeps its settled fees and its reimbursements. */
export function isPaymentCounted(
  campaign: Campaign,
  payment: Payment,
): boolean {
  return (
    campaign.deletedAt === null &&
    (campaign.status !== 'cancelled' || payment.settled || !isIncome(payment))
  );
}

export function isPaymentLate(payment: Payment, today: LocalDate): boolean {
  return (
    !payment.settled &&
    payment.expectedAt !== null &&
    payment.expectedAt < today
  );
}

/** Tax amounts are rounded down to 10 won. */
function calculateTax(baseKrw: number, percent: number): number {
  return Math.floor((baseKrw * percent) / 1000) * 10;
}

export function estimateWithholding(
  payment: Pick<Payment, 'type' | 'amountKrw' | 'hasWithholding'>,
): number {
  if (!payment.hasWithholding || !isIncome(payment)) {
    return 0;
  }
  const incomeTaxKrw = calculateTax(payment.amountKrw, INCOME_TAX_PERCENT);
  return (
    incomeTaxKrw + calculateTax(incomeTaxKrw, LOCAL_TAX_PERCENT_OF_INCOME_TAX)
  );
}

/** Sorted by `expectedAt`, so late payments come first and undated ones last. */
export function listUnsettledPayments(
  campaigns: readonly Campaign[],
): PaymentEntry[] {
  return campaigns
    .filter(({status, payments}) => status !== 'settled' && payments.length > 0)
    .flatMap(campaign =>
      campaign.payments
        .filter(
          payment => !payment.settled && isPaymentCounted(campaign, payment),
        )
        .map(payment => ({campaign, payment})),
    )
    .sort((left, right) =>
      compareDates(
        left.payment.expectedAt ?? MAX_DATE,
        right.payment.expectedAt ?? MAX_DATE,
      ),
    );
}

/** A `settledAt` of `null` marks the payment unsettled. */
export function setPaymentSettlement(
  campaign: Campaign,
  paymentId: string,
  settledAt: LocalDate | null,
): Campaign {
  return {
    ...campaign,
    payments: campaign.payments.map(payment =>
      payment.id === paymentId
        ? {...payment, settled: settledAt !== null, settledAt}
        : payment,
    ),
  };
}

import type {Campaign, Payment} from '../campaign';
import {compareDates, getMonthPart, isInRange} from '../dates';
import type {LocalDate, LocalMonth} from '../dates';
import {isPaymentCounted} from '../payments';
import {getActivityDate, sumBenefits} from './benefitTotals';
import type {BenefitTotals} from './benefitTotals';
import type {MonthTotals} from './monthlyEarnings';
import {sumPayments} from './paymentTotals';
import type {PaymentTotals} from './paymentTotals';
import {getYearRange} from './years';

export interface YearlyEarnings extends PaymentTotals, BenefitTotals {
  /** The months in which a fee was received, oldest first. */
  incomeMonths: MonthTotals[];
}

/** The schema allows a settled payment with no `settledAt`. */
function getReceiptDate(payment: Payment): LocalDate | null {
  return payment.settled ? (payment.settledAt ?? payment.expectedAt) : null;
}

/** Groups settled payments by `settledAt`, and goods and spending by `getActivityDate`. */
export function buildYearlyEarnings(
  campaigns: readonly Campaign[],
  year: number,
): YearlyEarnings {
  const range = getYearRange(year);
  const yearCampaigns: Campaign[] = [];
  const paymentsByMonth = new Map<LocalMonth, Payment[]>();

  for (const campaign of campaigns) {
    if (isInRange(getActivityDate(campaign), range)) {
      yearCampaigns.push(campaign);
    }
    for (const payment of campaign.payments) {
      const date = getReceiptDate(payment);
      if (
        date &&
        isInRange(date, range) &&
        isPaymentCounted(campaign, payment)
      ) {
        const month = getMonthPart(date);
        const monthPayments = paymentsByMonth.get(month) ?? [];
        monthPayments.push(payment);
        paymentsByMonth.set(month, monthPayments);
      }
    }
  }

  return {
    ...sumPayments(Array.from(paymentsByMonth.values()).flat()),
    ...sumBenefits(yearCampaigns),
    incomeMonths: Array.from(paymentsByMonth)
      .map(([month, payments]) => ({month, ...sumPayments(payments)}))
      .filter(totals => totals.grossKrw > 0)
      .sort((left, right) => compareDates(left.month, right.month)),
  };
}

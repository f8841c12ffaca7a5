import type {Campaign, Payment} from '../campaign';
import {getMonthRange, isInRange, shiftMonth} from '../dates';
import type {LocalMonth} from '../dates';
import {isPaymentCounted} from '../payments';
import {getActivityDate, sumBenefits} from './benefitTotals';
import type {BenefitTotals} from './benefitTotals';
import {sumPayments} from './paymentTotals';
import type {PaymentTotals} from './paymentTotals';

export interface MonthTotals extends PaymentTotals {
  month: LocalMonth;
}

export interface MonthlyEarnings extends PaymentTotals, BenefitTotals {
  /** The six months that end with the requested one, oldest first. */
  recentMonths: MonthTotals[];
  /** Payments with no `expectedAt` and campaigns with no date, which are in no month. */
  undated: PaymentTotals & BenefitTotals;
}

const RECENT_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

function sumExpectedPayments(
  payments: Payment[],
  month: LocalMonth,
): PaymentTotals {
  return sumPayments(
    payments.filter(payment => payment.expectedAt?.startsWith(month)),
  );
}

/** Groups payments by `expectedAt`, and goods and spending by `getActivityDate`. */
export function buildMonthlyEarnings(
  campaigns: readonly Campaign[],
  month: LocalMonth,
): MonthlyEarnings {
  const months = RECENT_MONTH_OFFSETS.map(offset => shiftMonth(month, offset));
  const monthRange = getMonthRange(month);
  const recentRange = {start: `${months[0]}-01`, end: monthRange.end};
  const monthCampaigns: Campaign[] = [];
  const undatedCampaigns: Campaign[] = [];
  const recentPayments: Payment[] = [];
  const undatedPayments: Payment[] = [];

  for (const campaign of campaigns) {
    const activityDate = getActivityDate(campaign);
    if (activityDate === null) {
      undatedCampaigns.push(campaign);
    } else if (isInRange(activityDate, monthRange)) {
      monthCampaigns.push(campaign);
    }
    for (const payment of campaign.payments) {
      if (!isPaymentCounted(campaign, payment)) {
        continue;
      }
      if (payment.expectedAt === null) {
        undatedPayments.push(payment);
      } else if (isInRange(payment.expectedAt, recentRange)) {
        recentPayments.push(payment);
      }
    }
  }

  return {
    ...sumExpectedPayments(recentPayments, month),
    ...sumBenefits(monthCampaigns),
    recentMonths: months.map(recentMonth => ({
      month: recentMonth,
      ...sumExpectedPayments(recentPayments, recentMonth),
    })),
    undated: {
      ...sumPayments(undatedPayments),
      ...sumBenefits(undatedCampaigns),
    },
  };
}

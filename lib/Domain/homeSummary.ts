import {buildAgenda} from './agenda';
import type {AgendaSource} from './agenda';
import type {AgendaItem} from './agendaItems';
import type {Campaign} from './campaign';
import {hasNoDeadline} from './campaignDates';
import {compareDates, MAX_DATE, shiftDate} from './dates';
import type {LocalDate} from './dates';
import {isPaymentLate, listUnsettledPayments} from './payments';
import type {PaymentEntry} from './payments';
import {isOpen, needsVisitBooking} from './status';

export interface HomeSummary {
  /** False for an account with nothing in it yet. */
  hasRecords: boolean;
  overdueItems: AgendaItem[];
  /** Includes finished items. */
  todayItems: AgendaItem[];
  upcomingItems: AgendaItem[];
  unbookedCampaigns: Campaign[];
  /** Open campaigns that no deadline would ever bring to the user's attention. */
  undatedCampaigns: Campaign[];
  latePayments: PaymentEntry[];
}

const UPCOMING_DAY_COUNT = 7;

export function buildHomeSummary(
  source: AgendaSource,
  today: LocalDate,
): HomeSummary {
  const {items, overdueItems} = buildAgenda(source, {
    start: today,
    end: shiftDate(today, UPCOMING_DAY_COUNT),
  });
  const openCampaigns = source.campaigns.filter(isOpen);
  return {
    hasRecords:
      items.length + overdueItems.length > 0 ||
      source.campaigns.some(campaign => campaign.deletedAt === null),
    overdueItems,
    todayItems: items.filter(item => item.date === today),
    upcomingItems: items.filter(item => item.date > today && !item.isDone),
    unbookedCampaigns: openCampaigns
      .filter(needsVisitBooking)
      .sort((left, right) =>
        compareDates(
          left.visitWindowEnd ?? MAX_DATE,
          right.visitWindowEnd ?? MAX_DATE,
        ),
      ),
    undatedCampaigns: openCampaigns.filter(
      campaign => hasNoDeadline(campaign) && !needsVisitBooking(campaign),
    ),
    latePayments: listUnsettledPayments(source.campaigns).filter(({payment}) =>
      isPaymentLate(payment, today),
    ),
  };
}

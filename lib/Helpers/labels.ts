import type {Translator} from '../../locales';
import type {AgendaItem} from '../Domain/agendaItems';
import type {Campaign, Payment, ReviewTarget} from '../Domain/campaign';
import {countDaysBetween} from '../Domain/dates';
import type {LocalDate} from '../Domain/dates';
import {getFulfillment, isTargetPosted} from '../Domain/status';
import type {Localizer} from './localizer';

/** Joins the non-empty labels with a middle dot. */
export function joinLabels(labels: (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** `D-3`, `D-Day` or `D+2`. */
export function formatCountdown(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return 'D-Day';
  }
  return dayCount > 0 ? `D-${dayCount}` : `D+${-dayCount}`;
}

export function getPlatformLabel(
  target: Pick<ReviewTarget, 'platform' | 'otherName'>,
  t: Translator,
): string {
  return target.otherName ?? t(`campaign.platform.${target.platform}`);
}

export function getStatusLabel(campaign: Campaign, t: Translator): string {
  const {status} = campaign;
  if (status === 'visited' && getFulfillment(campaign) === 'delivery') {
    return t('campaign.status.received');
  }
  if (status === 'posted' && campaign.payments.length === 0) {
    return t('campaign.status.done');
  }
  return t(`campaign.status.${status}`);
}

/** Describes what is due, as in "방문 · 오후 6:30" or "블로그 · 인스타그램 마감". */
export function describeAgendaItem(
  item: AgendaItem,
  {t, formatTime}: Localizer,
): string {
  if (item.event === 'weddingDue') {
    return t(`agenda.weddingCategory.${item.weddingItem.category}`);
  }
  const platformLabels = item.reviewTargets
    .filter(target => item.isDone || !isTargetPosted(target))
    .map(target => getPlatformLabel(target, t));
  if (platformLabels.length > 0) {
    return t('agenda.platformDeadline', {
      platforms: joinLabels(platformLabels),
    });
  }
  return joinLabels([
    t(`agenda.event.${item.event}`),
    item.time && formatTime(item.time),
  ]);
}

export function describeExpectedDate(
  {expectedAt}: Pick<Payment, 'expectedAt'>,
  {t, formatDate}: Localizer,
): string {
  return expectedAt === null
    ? t('campaign.paymentUndated')
    : t('campaign.paymentExpected', {date: formatDate(expectedAt)});
}

export function describeVisitWindow(
  campaign: Pick<Campaign, 'visitWindowStart' | 'visitWindowEnd'>,
  {formatDate}: Localizer,
): string | null {
  const bounds = [campaign.visitWindowStart, campaign.visitWindowEnd];
  if (bounds.every(date => date === null)) {
    return null;
  }
  return bounds
    .map(date => (date === null ? '' : formatDate(date)))
    .join(' ~ ')
    .trim();
}

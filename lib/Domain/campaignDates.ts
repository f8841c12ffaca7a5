import type {Campaign, ReviewTarget} from './campaign';
import {getDatePart, isInRange, shiftDate} from './dates';
import type {DateRange, LocalDate} from './dates';

type DeadlineFields = Pick<
  Campaign,
  'visitAt' | 'receivedAt' | 'reviewDeadline' | 'deadlineOffsetDays'
>;

export function getVisitDate({
  visitAt,
}: Pick<Campaign, 'visitAt'>): LocalDate | null {
  return visitAt === null ? null : getDatePart(visitAt);
}

/** Returns `null` for an offset whose visit or receipt date is not known yet. */
export function deriveReviewDeadline(fields: DeadlineFields): LocalDate | null {
  if (fields.deadlineOffsetDays === null) {
    return fields.reviewDeadline;
  }
  const baseDate = getVisitDate(fields) ?? fields.receivedAt;
  return baseDate === null
    ? null
    : shiftDate(baseDate, fields.deadlineOffsetDays);
}

export function getTargetDeadline(
  campaign: Campaign,
  target: ReviewTarget,
): LocalDate | null {
  return target.deadline ?? campaign.reviewDeadline;
}

/** True when the visit, the publish date or any deadline is in `range`. */
export function hasDateInRange(campaign: Campaign, range: DateRange): boolean {
  return (
    isInRange(campaign.reviewDeadline, range) ||
    isInRange(getVisitDate(campaign), range) ||
    isInRange(campaign.publishAt, range) ||
    isInRange(campaign.draftDeadline, range) ||
    (campaign.visitAt === null && isInRange(campaign.visitWindowEnd, range)) ||
    campaign.reviewTargets.some(target => isInRange(target.deadline, range))
  );
}

export function isBeforeVisit(
  deadline: LocalDate | null,
  visitDate: LocalDate | null,
): boolean {
  return deadline !== null && visitDate !== null && deadline < visitDate;
}

export function hasDeadlineBeforeVisit(campaign: Campaign): boolean {
  return [
    deriveReviewDeadline(campaign),
    ...campaign.reviewTargets.map(target => target.deadline),
  ].some(deadline => isBeforeVisit(deadline, getVisitDate(campaign)));
}

export function hasNoDeadline(campaign: Campaign): boolean {
  return (
    campaign.reviewDeadline === null &&
    campaign.publishAt === null &&
    campaign.reviewTargets.every(target => target.deadline === null)
  );
}

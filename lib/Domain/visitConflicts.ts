import type {Campaign} from './campaign';
import {getDatePart, getTimePart, HOUR_MS, toSystemDate} from './dates';
import type {LocalDateTime, LocalTime} from './dates';
import {isOpen} from './status';

interface VisitConflict {
  title: string;
  time: LocalTime;
}

const MIN_VISIT_GAP_MS = 2 * HOUR_MS;

/** Returns `null` for a visit without a time, which overlaps nothing. */
function getVisitStart(
  visitAt: LocalDateTime | null,
): {time: LocalTime; startMs: number} | null {
  const time = visitAt && getTimePart(visitAt);
  return time
    ? {time, startMs: toSystemDate(getDatePart(visitAt), time).getTime()}
    : null;
}

/** Finds another open campaign whose visit is less than two hours from `visitAt`. */
export function findVisitConflict(
  campaigns: readonly Campaign[],
  visitAt: LocalDateTime,
  excludedCampaignId: string | null,
): VisitConflict | null {
  const visit = getVisitStart(visitAt);
  if (!visit) {
    return null;
  }
  for (const other of campaigns.filter(isOpen)) {
    const otherVisit = getVisitStart(other.visitAt);
    if (
      otherVisit &&
      other.id !== excludedCampaignId &&
      Math.abs(otherVisit.startMs - visit.startMs) < MIN_VISIT_GAP_MS
    ) {
      return {title: other.title, time: otherVisit.time};
    }
  }
  return null;
}

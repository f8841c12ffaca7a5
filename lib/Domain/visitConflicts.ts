import type {Campaign} from './campaign';
import {getDatePart, getTimePart, HOUR_MS, toSystemDate} from './dates';
import type {LocalDateTime} from './dates';
import {isOpen} from './status';

export interface VisitConflict {
  title: string;
  visitAt: LocalDateTime;
}

const MIN_VISIT_GAP_MS = 2 * HOUR_MS;

function getStartMs(visitAt: LocalDateTime): number | null {
  const time = getTimePart(visitAt);
  return time === null
    ? null
    : toSystemDate(getDatePart(visitAt), time).getTime();
}

/** A visit without a time overlaps nothing. */
function areOverlapping(left: LocalDateTime, right: LocalDateTime): boolean {
  const leftMs = getStartMs(left);
  const rightMs = getStartMs(right);
  return (
    leftMs !== null &&
    rightMs !== null &&
    Math.abs(leftMs - rightMs) < MIN_VISIT_GAP_MS
  );
}

/** Finds another open campaign whose visit is less than two hours from `visitAt`. */
export function findVisitConflict(
  campaigns: readonly Campaign[],
  visitAt: LocalDateTime,
  excludedCampaignId: string | null,
): VisitConflict | null {
  for (const other of campaigns.filter(isOpen)) {
    if (
      other.id !== excludedCampaignId &&
      other.visitAt !== null &&
      areOverlapping(visitAt, other.visitAt)
    ) {
      return {title: other.title, visitAt: other.visitAt};
    }
  }
  return null;
}

import type {AssignedDate} from '../fields/assignDateRoles';
import {findNames} from '../fields/findNames';
import {
  getClause,
  isLimit,
  isStatedAsDeadline,
} from '../fields/getLabelledRole';
import {findPlatformNames} from '../fields/readPlatforms';
import {isCalendarDay} from '../mentions/findDays';
import {REVIEW_PERIOD_PATTERN} from '../vocabulary/campaigns';
import {POST_PATTERN} from '../vocabulary/dates';

/** How clearly a phrase states the review deadline, in ascending order. */
export const CONFIDENCE = {
  /** "5/19까지" */
  unlabelled: 0,
  /** "들녘화로 마감 5/19" */
  otherSubject: 1,
  /** "리뷰 5.19" */
  bareNumber: 2,
  /** "방문 후 7일 이내" */
  offset: 3,
  /** "후기는 내일까지" */
  relativeDay: 4,
  /** "후기는 사진과 함께 5/19까지" */
  distantLabel: 5,
  /** "후기 5/19까지" */
  adjacentLabel: 6,
  /** "리뷰 마감: 5/19" */
  explicitLabel: 7,
};

const MAX_MONTH_DISTANCE = 1;

function getTextUpToLabel({sentence, end, label}: AssignedDate): string {
  return sentence.text.slice(end, label?.start ?? end);
}

function hasOtherSubject(date: AssignedDate): boolean {
  return (
    !POST_PATTERN.test(getClause(date)) &&
    findNames(date.clauseBefore + getTextUpToLabel(date)).length > 0
  );
}

function isBareNumber(date: AssignedDate): boolean {
  const text = date.sentence.text.slice(date.start, date.end);
  return /^\d\d?[./]\d\d?$/.test(text) && !isStatedAsDeadline(date);
}

function hasExplicitLabel({
  label,
  sentence,
  clauseBefore,
}: AssignedDate): boolean {
  return REVIEW_PERIOD_PATTERN.test(
    label?.side === 'heading' ? sentence.heading : clauseBefore,
  );
}

export function getDateConfidence(date: AssignedDate): number {
  if (!date.isLabelled) {
    const limitsPlatform =
      isLimit(date) && findPlatformNames(date.before).length > 0;
    return limitsPlatform ? CONFIDENCE.distantLabel : CONFIDENCE.unlabelled;
  }
  if (hasOtherSubject(date)) {
    return CONFIDENCE.otherSubject;
  }
  if (isBareNumber(date)) {
    // A number before its label is often a step: "3/4 리뷰 작성".
    return date.label?.side === 'after'
      ? CONFIDENCE.unlabelled
      : CONFIDENCE.bareNumber;
  }
  if (!isCalendarDay(date.value.parts)) {
    return CONFIDENCE.relativeDay;
  }
  if (!date.label?.isAdjacent) {
    return CONFIDENCE.distantLabel;
  }
  return hasExplicitLabel(date)
    ? CONFIDENCE.explicitLabel
    : CONFIDENCE.adjacentLabel;
}

function getMonthDistance(left: number, right: number): number {
  const distance = Math.abs(left - right);
  return Math.min(distance, 12 - distance);
}

/** A bare number that is months away from every unambiguous date is a count or a rating. */
export function dropImplausibleDeadlines(
  deadlines: AssignedDate[],
  allDates: AssignedDate[],
): AssignedDate[] {
  const months = [
    ...new Set(
      allDates
        .filter(date => !isBareNumber(date))
        .flatMap(date => date.value.parts.month ?? []),
    ),
  ];
  return deadlines.filter(
    date =>
      !isBareNumber(date) ||
      months.length === 0 ||
      months.some(
        month =>
          getMonthDistance(month, date.value.parts.month ?? month) <=
          MAX_MONTH_DISTANCE,
      ),
  );
}

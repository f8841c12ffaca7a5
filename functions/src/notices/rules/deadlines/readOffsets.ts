import type {StatedDeadline} from '../../noticeExtractor';
import type {Mention} from '../mentions/findMentions';
import {findTerms, hasHangul} from '../textSpans';
import {DATE_EXCLUSION_PATTERN, DATE_LABELS} from '../vocabulary/dates';
import type {DateLabel} from '../vocabulary/dates';
import {selectDate, toStatedDate} from '../fields/assignDateRoles';
import type {AssignedDate} from '../fields/assignDateRoles';

const KOREAN_BASE_PATTERN =
  /[^\s:(,]{1,10}(?: 완료일?| 받(?:으신|은))?(?: ?(?:이?후|뒤|날(?:로?부터)?|기준|로?부터|고|서|일)[,로]?){1,2} ?\+?$|[^\s:(,]{1,10} ?$/;
const ENGLISH_BASE_PATTERN =
  /^ (?:of|after|from) (?:(?:your|the|that|each|it|you) )?[\w-]+/i;
const POSTING_LABELS: DateLabel[] = ['content', 'publish', 'deadline'];

interface OffsetBase {
  label: DateLabel | null;
  /** The words of the base, on the side of the period where the language puts them. */
  prefix: string;
  suffix: string;
}

/** Finds what the period counts from: "방문 후" or "of delivery". */
function findBase({before, after}: Mention<number>): OffsetBase {
  const prefix = hasHangul(before)
    ? (KOREAN_BASE_PATTERN.exec(before)?.[0] ?? '')
    : '';
  const suffix = ENGLISH_BASE_PATTERN.exec(after)?.[0] ?? '';
  const label = findTerms(prefix + suffix, DATE_LABELS).at(-1)?.value ?? null;
  const isSubject =
    label !== null &&
    POSTING_LABELS.includes(label) &&
    !suffix &&
    !/(?:후|뒤|부터|기준) ?$/.test(prefix);
  return label === null || isSubject
    ? {label: null, prefix: '', suffix}
    : {label, prefix, suffix};
}

/** True when the period limits a post, and not a reply, a shipment or a payment. */
function limitsPosting(
  offset: Mention<number>,
  {prefix, suffix}: OffsetBase,
): boolean {
  const after = offset.clauseAfter.slice(suffix.length);
  const before = `${offset.sentence.heading} ${offset.before.slice(0, offset.before.length - prefix.length)}`;
  const [labelAfter] = findTerms(after, DATE_LABELS);
  const labelBefore = findTerms(before, DATE_LABELS).findLast(
    term => term.value !== 'visit' && term.value !== 'receipt',
  );
  const label = hasHangul(after)
    ? (labelAfter ?? labelBefore)
    : (labelBefore ?? labelAfter);
  const hasBase = prefix !== '' || suffix !== '';
  return (
    !DATE_EXCLUSION_PATTERN.test(after.split('(')[0]) &&
    (label ? POSTING_LABELS.includes(label.value) : hasBase)
  );
}

/** Finds a base that is itself a date in the text: "오늘부터", "선정일로부터", "from today". */
function findBaseDate(
  offset: Mention<number>,
  base: OffsetBase,
  dates: AssignedDate[],
): AssignedDate | null {
  if (base.label === 'announcement') {
    return selectDate(dates, 'announcement');
  }
  if (base.label === 'unrelated') {
    const baseText = (base.prefix + base.suffix).toLowerCase();
    return (
      dates.find(
        ({label, sentence}) =>
          label &&
          baseText.includes(
            sentence.text.slice(label.start, label.end).toLowerCase(),
          ),
      ) ?? null
    );
  }
  const {text} = offset.sentence;
  return (
    dates.find(
      date =>
        date.sentence === offset.sentence &&
        (/^ ?(?:로?부터|기준) ?$/.test(text.slice(date.end, offset.start)) ||
          /^ (?:from|of) $/.test(text.slice(offset.end, date.start))),
    ) ?? null
  );
}

/** Returns `null` when the period is not a review deadline, or counts from an unknown event. */
export function readOffsetDeadline(
  offset: Mention<number>,
  dates: AssignedDate[],
): StatedDeadline | null {
  const base = findBase(offset);
  if (offset.isSuperseded || !limitsPosting(offset, base)) {
    return null;
  }
  const dayCount = offset.value;
  const quote = offset.sentence.text.slice(
    offset.start - base.prefix.length,
    offset.end + base.suffix.length,
  );
  const baseDate = findBaseDate(offset, base, dates);
  if (baseDate) {
    const date = toStatedDate(baseDate);
    return {
      date: {...date, dayOffset: (date.dayOffset ?? 0) + dayCount, quote},
      offset: null,
    };
  }
  switch (base.label) {
    case 'visit':
    case 'booking':
      return {date: null, offset: {dayCount, base: 'visit', quote}};
    case 'receipt':
    case null:
      return {
        date: null,
        offset: {dayCount, base: base.label ?? 'unspecified', quote},
      };
    default:
      return null;
  }
}

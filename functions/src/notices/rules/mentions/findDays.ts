import type {ParsedResult} from 'chrono-node';
import {countDaysBetween, toLocalDate} from '../../../../../lib/Domain/dates';
import type {StatedDate} from '../../noticeExtractor';
import {
  findTerms,
  findTokens,
  maskSpans,
  mergeAdjacentTokens,
  removeOverlaps,
} from '../textSpans';
import type {Token, TokenRule} from '../textSpans';
import {NON_DATE_NUMBER_PATTERN} from '../vocabulary/dates';
import {PLATFORM_TERMS} from '../vocabulary/platforms';
import {parseWithChrono, REFERENCE_DATE} from './parseWithChrono';

/** Only the parts that are written. */
export type DateParts = Partial<Omit<StatedDate, 'quote' | 'writtenOn'>>;

const WEEKDAYS = '일월화수목금토';
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

// A number pair before one of these is a measurement or a ratio: "1.2 L", "3/4 full".
const UNIT = String.raw`(?![.,/-]?\d|:\d\d|씩| ?(?:%|(?:[ap]m(?! ?\d)|[kmc]?[glm]|oz|mb|gb|sec|min|hours?|stars?|full|cups?|inch\w*)\b|(?:배|점|장|개|명|인치|리터|컵|초|분|층|평|비율|정도|시간|스푼|키로)(?:[은는이가을를로의씩만]|으로)?(?![가-힣])))`;
const NUMBER_START = String.raw`(?<![\dA-Za-z]|\d[.,/:])`;
const MONTH_PREFIX = String.raw`(?:\d[./]|\b(?:${MONTH_NAMES.join('|')})[a-z]{0,6} )`;
const WEEKDAY_SUFFIX_PATTERN =
  /^\.? ?(?:[([] ?([일월화수목금토])(?:요일)? ?[)\]]|([일월화수목금토])(?=까지|[^가-힣]|$))/;
// "Oct 8-10" and "10/8-10". With a tilde, chrono reads the two days separately.
const DAY_RANGE_HYPHEN_PATTERN = new RegExp(
  String.raw`(?<=${MONTH_PREFIX}\d\d? ?)-(?= ?\d\d?\b(?![/:시]|\.\d| ?[ap]m))`,
  'gi',
);
// chrono would read "13월 5일" as 3월 5일.
const INVALID_MONTH_PATTERN = /(?<!\d)(?:1[3-9]|[2-9]\d)월 ?\d\d?일/;
const SAME_DAY_GAP_PATTERN = /^(?:인|,|\.| the)? ?\(?$/;

function buildCalendarParts(
  year: string | undefined,
  month: string,
  day: string,
): DateParts | null {
  const parts = {month: Number(month), day: Number(day)};
  if (parts.month < 1 || parts.month > 12 || parts.day < 1 || parts.day > 31) {
    return null;
  }
  return year ? {...parts, year: Number(year.padStart(4, '20'))} : parts;
}

function getPeriodOffset(word: string): number {
  return /다음|담|익|차|next/i.test(word) ? 1 : 0;
}

/** The forms that chrono's Korean and English parsers lack or misread. */
const DAY_RULES: TokenRule<DateParts>[] = [
  [
    /(?<=마감일?까지 )\d\d?일|(?<![\d월] ?)\d\d?일(?= ?남[았음은])|(?<=\b(?:due|closes|ends) in )\d\d? days?\b(?! (?:of|from|after))/,
    ([text]) => ({dayOffset: parseInt(text, 10)}),
  ],
  [
    new RegExp(
      String.raw`${NUMBER_START}(20\d\d|[2-9]\d)(?:\. ?|[/-])(\d\d?)(?:\. ?|[/-])(\d\d?)(?!\d)`,
    ),
    ([, year, month, day]) => buildCalendarParts(year, month, day),
  ],
  [
    /(?<!\d)(\d\d)년 ?(\d\d?)월 ?(\d\d?)일/,
    ([, year, month, day]) => buildCalendarParts(year, month, day),
  ],
  [
    new RegExp(String.raw`${NUMBER_START}(\d\d?)/(\d\d?)/((?:20)?\d\d)(?!\d)`),
    ([, month, day, year]) => buildCalendarParts(year, month, day),
  ],
  [
    new RegExp(
      String.raw`${NUMBER_START}(\d\d?)[./](\d\d?)(?:일|(?=-\d)|${UNIT})`,
      'i',
    ),
    ([, month, day]) => buildCalendarParts(undefined, month, day),
  ],
  [
    /(?<![\d-])(0\d|1[0-2](?=-\d\d ?(?:\(|까지)))-(\d\d)(?![\d:시-])/,
    ([, month, day]) => buildCalendarParts(undefined, month, day),
  ],
  [
    /(?<![\d.])(\d\d?)\. (\d\d?)(?=\.(?!\d)| ?\()/,
    ([, month, day]) => buildCalendarParts(undefined, month, day),
  ],
  [
    /(?<!\d)(\d\d?)월 ?(?:말일?(?!고|부터)|마지막 ?날|(?=안에|안으로|내로|중으로))/,
    ([, month]) => ({month: Number(month), isMonthEnd: true}),
  ],
  [
    /(?:이번 ?달|이 ?달|다음 ?달|담 ?달|[당금익]월) ?(?:말일?(?!고)|마지막 ?날|(?=안에|안으로|내로|중으로|까지))|월말|말일|\b(?:end|last day) of (?:the |this |next )?month/i,
    ([text]) => ({monthOffset: getPeriodOffset(text), isMonthEnd: true}),
  ],
  [
    new RegExp(
      String.raw`\b(?:end|last day) of (${MONTH_NAMES.join('|')})[a-z]*`,
      'i',
    ),
    ([, name]) => ({
      month: MONTH_NAMES.indexOf(name.toLowerCase()) + 1,
      isMonthEnd: true,
    }),
  ],
  [
    /(이번 ?달|이 ?달|다음 ?달|담 ?달|[당금]월) ?(\d\d?)일/,
    ([, word, day]) => ({monthOffset: getPeriodOffset(word), day: Number(day)}),
  ],
  [
    /(?<![\d./]|\d[박~-] ?|[매익]월 ?|최소 |최대 |약 |(?:배송|방문|예약|촬영) (?=\d일 전))([12]?\d|3[01])일(?! ?(?:간|동안|이상|정도|전(?!까지)|차|치|분|째|권|[후뒤]|지[났나]|넘[길겼]|연장|\d회)|\))/,
    ([, day]) => ({day: Number(day)}),
  ],
  [
    new RegExp(
      String.raw`(?<=${MONTH_PREFIX}\d\d?(?:\(.\))? ?~ ?)([12]?\d|3[01])일?(?![\d/:시월년-]|\.\d)`,
      'i',
    ),
    ([, day]) => ({day: Number(day)}),
  ],
  [
    /(?<=\bthe )(\d\d?)(?:st|nd|rd|th)\b(?! of| floor)/i,
    ([, day]) => ({day: Number(day)}),
  ],
  [
    /(?<![가-힣])낼(?: ?(모레))?(?=까지|[^가-힣]|$)|\b(?:the )?(day after) tomorrow/i,
    ([, korean, english]) => ({dayOffset: korean || english ? 2 : 1}),
  ],
  [
    /(?<=마감(?:일|까지)? ?)D-(\d\d?|day)/i,
    ([, count]) => ({dayOffset: Number(count) || 0}),
  ],
  [/방금(?= (?:잘 |택배 )?(?:받았|도착|수령))/, () => ({dayOffset: 0})],
  [
    /(?<![가-힣])([금명])일(?=까지|[이은] |[^가-힣]|$)/,
    ([, word]) => ({dayOffset: word === '금' ? 0 : 1}),
  ],
  [
    /(?:이번|금|다음|담|차) ?주(?: ?주?말)? ?(?=까지|안에|안으로|내로)|\bend of (?:the |this |next )?week/i,
    ([text]) => ({weekOffset: getPeriodOffset(text), weekday: 0}),
  ],
  [
    /(금|차|다담|다음 ?다음) ?주 ?([일월화수목금토])(?:요일|욜)?/,
    ([, week, weekday]) => ({
      weekOffset: week.length > 1 ? 2 : getPeriodOffset(week),
      weekday: WEEKDAYS.indexOf(weekday),
    }),
  ],
];

function readChronoDay({start, text}: ParsedResult): DateParts | null {
  const dayOffset = countDaysBetween(REFERENCE_DATE, toLocalDate(start.date()));
  if (start.isCertain('weekday')) {
    const weekday = start.get('weekday');
    if (/week(?:day|end)/i.test(text)) {
      return null;
    }
    return /주|next|last|week/i.test(text)
      ? {weekday, weekOffset: Math.floor(dayOffset / 7)}
      : {weekday};
  }
  return /^(?:[가-힣]+|today|tonight|tomorrow|tmrw?|yesterday)$/i.test(text) &&
    start.isCertain('day')
    ? {dayOffset}
    : null;
}

function readChronoResult(result: ParsedResult): DateParts | null {
  const {start, text} = result;
  if (!/\d/.test(text)) {
    return readChronoDay(result);
  }
  const hasMonthName = ['월', ...MONTH_NAMES].some(name =>
    text.toLowerCase().includes(name),
  );
  if (!hasMonthName || !start.isCertain('day')) {
    return null;
  }
  // "Oct 6 to 31" is one result, and only its end can be a deadline.
  const date = result.end ?? start;
  return {
    year: date.isCertain('year') ? date.get('year') : null,
    month: date.get('month'),
    day: date.get('day'),
  };
}

function includeWeekdaySuffix(
  token: Token<DateParts>,
  text: string,
): Token<DateParts> {
  const match = token.value.day
    ? WEEKDAY_SUFFIX_PATTERN.exec(text.slice(token.end))
    : null;
  if (!match) {
    return token;
  }
  const weekday = WEEKDAYS.indexOf(match[1] ?? match[2]);
  return {
    ...token,
    end: token.end + match[0].length,
    value: {...token.value, weekday},
  };
}

export function isCalendarDay(parts: DateParts): boolean {
  return Boolean(parts.day || parts.isMonthEnd);
}

/** "오늘" and a bare weekday are common in prose that schedules nothing. */
export function isCasualDay(parts: DateParts): boolean {
  return (
    !isCalendarDay(parts) &&
    !('weekOffset' in parts) &&
    (parts.dayOffset ?? 0) <= 0
  );
}

/** "Friday, Nov 12" and "모레(4/21)" name one day twice. */
function mergeSameDay(
  left: DateParts,
  gap: string,
  right: DateParts,
): DateParts | null {
  if (!SAME_DAY_GAP_PATTERN.test(gap) || (left.day && right.day)) {
    return null;
  }
  if (isCalendarDay(left) || isCalendarDay(right)) {
    const [calendarDay, alias] =
      right.day || !isCalendarDay(left) ? [right, left] : [left, right];
    return {weekday: alias.weekday ?? null, ...calendarDay};
  }
  return 'dayOffset' in left && 'weekday' in right ? left : null;
}

export function findDays(sentenceText: string): Token<DateParts>[] {
  // A platform name may contain a day word: "오늘의집".
  const text = maskSpans(
    sentenceText,
    findTerms(sentenceText, {
      ...PLATFORM_TERMS,
      invalidDate: INVALID_MONTH_PATTERN,
      nonDateNumber: NON_DATE_NUMBER_PATTERN,
    }),
  ).replace(DAY_RANGE_HYPHEN_PATTERN, '~');
  const tokens = removeOverlaps([
    ...findTokens(text, DAY_RULES),
    ...parseWithChrono(text, readChronoResult),
  ]);
  return mergeAdjacentTokens(
    text,
    removeOverlaps(tokens.map(token => includeWeekdaySuffix(token, text))),
    mergeSameDay,
  );
}

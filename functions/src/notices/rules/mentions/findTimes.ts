import type {ParsedResult} from 'chrono-node';
import type {LocalTime} from '../../../../../lib/Domain/dates';
import {findTokens, removeOverlaps} from '../textSpans';
import type {Token, TokenRule} from '../textSpans';
import {parseWithChrono} from './parseWithChrono';

// Businesses take visits from about 09:00, so an unqualified "7시" is in the evening.
const FIRST_MORNING_HOUR = 9;
const HOUR_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');

function formatTime(hour: number, minute: number): LocalTime | null {
  return hour < 24 && minute < 60
    ? [hour, minute].map(value => String(value).padStart(2, '0')).join(':')
    : null;
}

function inferHour(hour: number, text: string): number {
  const isMorning = /오전|아침|새벽|a\.?m|(?<![\d:])0\d/i.test(text);
  const isAfternoon =
    /오후|저녁|밤|p\.?m/i.test(text) ||
    (!isMorning && hour < FIRST_MORNING_HOUR);
  return isAfternoon && hour > 0 && hour < 12 ? hour + 12 : hour;
}

const TIME_RULES: TokenRule<LocalTime>[] = [
  [
    /(?:(?:오전|오후|아침|낮|저녁|밤|\b[AP]M) ?)?(?<![\d:])(\d\d?):(\d\d)(?!\d)/i,
    ([text, hour, minute]) =>
      formatTime(inferHour(Number(hour), text), Number(minute)),
  ],
  [
    /(?:(?:오전|오후|저녁) ?)?(?<![\d:])(\d\d?) ?[~-] ?\d\d?시(?!간)/,
    ([text, hour]) => formatTime(inferHour(Number(hour), text), 0),
  ],
  [
    new RegExp(String.raw`\bat half past (${HOUR_WORDS.join('|')})\b`, 'i'),
    ([text, word]) =>
      formatTime(
        inferHour(HOUR_WORDS.indexOf(word.toLowerCase()) + 1, text),
        30,
      ),
  ],
  [/정오/, () => '12:00'],
];

function readChronoTime({start, text}: ParsedResult): LocalTime | null {
  if (
    !/시|\d ?[ap]\.?m|\bnoon|\d in the (?:morning|afternoon|evening)|^ ?at \d\d?$/i.test(
      text,
    )
  ) {
    return null;
  }
  const hour = Number(start.get('hour'));
  // chrono reads "낮 11시" and "점심 11시" as 23:00.
  if (/낮|점심/.test(text)) {
    return formatTime(
      inferHour(hour % 12 || 12, text),
      Number(start.get('minute')),
    );
  }
  const hasMeridiem = start.isCertain('meridiem') || /[ap]\.?m/i.test(text);
  return formatTime(
    hasMeridiem ? hour : inferHour(hour, text),
    Number(start.get('minute')),
  );
}

/** In "9시부터 1시까지", "까지" closes the time range and does not make the day a deadline. */
function includeRangeEnding(
  token: Token<LocalTime>,
  text: string,
): Token<LocalTime> {
  const endsRange =
    text.endsWith('부터 ', token.start) && text.startsWith('까지', token.end);
  return endsRange ? {...token, end: token.end + '까지'.length} : token;
}

export function findTimes(text: string): Token<LocalTime>[] {
  const chronoTimes = parseWithChrono(text, readChronoTime).filter(
    // chrono also finds "한 시" in "간단한 시술".
    ({start, end}) =>
      /\d|오[전후]|저녁/.test(text.slice(start, end)) ||
      !/[가-힣]/.test(text.charAt(start - 1)),
  );
  return removeOverlaps([...findTokens(text, TIME_RULES), ...chronoTimes]).map(
    token => includeRangeEnding(token, text),
  );
}

import {en, ko} from 'chrono-node';
import {toLocalDate} from '../../../../../lib/Domain/dates';
import type {LocalDate} from '../../../../../lib/Domain/dates';
import {CORRECTION_LINE_PATTERN} from '../vocabulary/dates';
import {
  BOILERPLATE_LINE_PATTERN,
  CHAT_DAY_HEADER_PATTERN,
  CHAT_PREFIX_PATTERNS,
  FIRST_QUOTE_PATTERN,
  MAIL_HEADER_PATTERN,
  QUOTE_HEADER_PATTERN,
  RELATED_CAMPAIGNS_PATTERN,
  SENDER_HEADER_PATTERN,
  SENT_DATE_HEADER_PATTERN,
  SUBJECT_PREFIX_PATTERN,
} from '../vocabulary/layout';

export interface Line {
  text: string;
  /** The day of the chat message or mail, when the text shows it. */
  writtenOn: LocalDate | null;
  speaker: string | null;
  isSubject: boolean;
  /** True in a correction, and in a mail that quotes an older one. Its values override earlier ones. */
  isRevision: boolean;
}

const MAX_TIMESTAMP_LENGTH = 80;
const MAX_HEADER_INDEX = 2;

function parseTimestamp(text: string): LocalDate | null {
  const timestamp = text
    .slice(0, MAX_TIMESTAMP_LENGTH)
    .replace(/(?<=\d)\. (?=\d)/g, '.');
  const [result] = [
    ...ko.strict.parse(timestamp),
    ...en.strict.parse(timestamp),
  ].filter(({start}) => start.isCertain('year'));
  if (!result) {
    return null;
  }
  // The written fields are used, because `date()` would apply a zone suffix such as +0900.
  const [year, month, day] = (['year', 'month', 'day'] as const).map(field =>
    Number(result.start.get(field)),
  );
  return toLocalDate(new Date(year, month - 1, day));
}

function matchChatPrefix(text: string): RegExpExecArray | undefined {
  return CHAT_PREFIX_PATTERNS.map(pattern => pattern.exec(text)).find(
    match => match !== null,
  );
}

/** "Date:" also labels a visit, so it counts only at the top or beside another mail header. */
function isTimestampLine(texts: string[], index: number): boolean {
  const [previous = '', next = ''] = [texts[index - 1], texts[index + 1]];
  if (SENT_DATE_HEADER_PATTERN.test(texts[index])) {
    return (
      index === 0 ||
      QUOTE_HEADER_PATTERN.test(previous) ||
      [previous, next].some(text => MAIL_HEADER_PATTERN.test(text))
    );
  }
  return (
    QUOTE_HEADER_PATTERN.test(texts[index]) ||
    (CHAT_DAY_HEADER_PATTERN.test(texts[index]) &&
      matchChatPrefix(next) !== undefined)
  );
}

/** The new value can follow on the next line: "앗 오타요", "7/12까지입니다". */
function isCorrectionLine(texts: string[], index: number): boolean {
  const previous = texts[index - 1] ?? '';
  return (
    CORRECTION_LINE_PATTERN.test(texts[index]) ||
    (CORRECTION_LINE_PATTERN.test(previous) && !/\d/.test(previous))
  );
}

function readMessageLines(texts: string[], isReply: boolean): Line[] {
  let writtenOn: LocalDate | null = null;
  return texts.flatMap((text, index) => {
    if (isTimestampLine(texts, index)) {
      writtenOn = parseTimestamp(text);
      return [];
    }
    const chatPrefix = matchChatPrefix(text);
    const {date, speaker = null} = chatPrefix?.groups ?? {};
    writtenOn = date ? parseTimestamp(date) : writtenOn;
    const body = text
      .slice(chatPrefix?.[0].length)
      .replace(SUBJECT_PREFIX_PATTERN, '');
    return BOILERPLATE_LINE_PATTERN.test(text)
      ? []
      : {
          text: body,
          writtenOn,
          speaker,
          isSubject: SUBJECT_PREFIX_PATTERN.test(text),
          isRevision: isReply || isCorrectionLine(texts, index),
        };
  });
}

/** Splits a mail thread into its messages, newest first. */
function splitThread(texts: string[]): string[][] {
  const messages: string[][] = [[]];
  for (const text of texts) {
    const unquotedText = text.replace(/^(?:> ?)+/, '');
    const startsFirstQuote =
      messages.length === 1 &&
      (FIRST_QUOTE_PATTERN.test(text) ||
        (SENDER_HEADER_PATTERN.test(text) &&
          messages[0].length > MAX_HEADER_INDEX));
    if (startsFirstQuote || QUOTE_HEADER_PATTERN.test(unquotedText)) {
      messages.push([]);
    }
    messages[messages.length - 1].push(unquotedText);
  }
  return messages;
}

/** Returns the lines of content, oldest first, without timestamps and boilerplate. */
export function readLines(text: string): Line[] {
  const texts = text.split('\n');
  const relatedIndex = texts.findIndex(line =>
    RELATED_CAMPAIGNS_PATTERN.test(line),
  );
  const hasRelatedCampaigns = relatedIndex > texts.length / 3;
  return splitThread(hasRelatedCampaigns ? texts.slice(0, relatedIndex) : texts)
    .reverse()
    .flatMap((message, index) => readMessageLines(message, index > 0));
}

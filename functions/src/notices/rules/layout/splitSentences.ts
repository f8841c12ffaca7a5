import {DATE_LABELS} from '../vocabulary/dates';
import {
  BULLET_MARKER_PATTERN,
  NUMBER_MARKER_PATTERN,
  SENTENCE_BREAK_PATTERN,
} from '../vocabulary/layout';
import {REJECTED_ENTRY_PATTERN} from '../vocabulary/lists';
import type {Line} from './readLines';

export interface Sentence extends Line {
  /** What the sentence starts; `null` inside a line. */
  opens: 'tableRow' | 'numberedItem' | 'bulletItem' | 'line' | null;
  /** The column header, the short line above or the question before, which labels a value that stands alone. */
  heading: string;
  /** The first cell of the table row, or an empty string outside a table. */
  rowHeading: string;
}

const MAX_HEADING_LENGTH = 24;
const MAX_QUESTION_LENGTH = 40;
const MIN_COLUMN_COUNT = 3;

function isHeading(text: string): boolean {
  return text.length <= MAX_HEADING_LENGTH && !/\d(?!차)|: ?\S/.test(text);
}

function splitCells(text: string): string[] {
  return text
    .replace(/^\||\|$/g, '')
    .split(/[\t|]| \/ /)
    .map(cell => cell.trim());
}

function isTableHeader(cells: string[]): boolean {
  return (
    cells.length >= MIN_COLUMN_COUNT &&
    cells.every(isHeading) &&
    cells.some(
      cell =>
        /기간|일정?$|발행|date|publish/i.test(cell) ||
        DATE_LABELS.deadline.test(cell),
    )
  );
}

function getLineOpening(text: string, previousText: string): Sentence['opens'] {
  // Below "Q.", "A." marks an answer and not the first item of a list.
  if (previousText.startsWith('Q.')) {
    return 'line';
  }
  if (NUMBER_MARKER_PATTERN.test(text.replace(BULLET_MARKER_PATTERN, ''))) {
    return 'numberedItem';
  }
  return BULLET_MARKER_PATTERN.test(text) ? 'bulletItem' : 'line';
}

function removeListMarker(text: string): string {
  return text
    .replace(BULLET_MARKER_PATTERN, '')
    .replace(NUMBER_MARKER_PATTERN, '');
}

function toHeading(text: string): string {
  return isHeading(text) ? text : '';
}

function toQuestion(text: string): string {
  const lastSentence = text.split(SENTENCE_BREAK_PATTERN).at(-1) ?? '';
  return /^\D*(?:\?|[까나]요)$/.test(lastSentence) &&
    lastSentence.length <= MAX_QUESTION_LENGTH
    ? lastSentence
    : '';
}

function splitLine(line: Line, previousText: string): Sentence[] {
  return removeListMarker(line.text)
    .split(SENTENCE_BREAK_PATTERN)
    .filter(text => text !== '')
    .map((text, index, texts) => ({
      ...line,
      text,
      opens: index === 0 ? getLineOpening(line.text, previousText) : null,
      heading:
        index === 0
          ? toHeading(previousText) || toQuestion(previousText)
          : toQuestion(texts[index - 1]),
      rowHeading: '',
    }));
}

/** Splits prose into sentences and table rows into cells. Drops the row of a rejected application. */
export function splitSentences(lines: Line[]): Sentence[] {
  let headers: string[] = [];
  return lines.flatMap((line, lineIndex): Sentence[] => {
    const cells = splitCells(line.text);
    if (isTableHeader(cells)) {
      headers = cells;
      return [];
    }
    if (cells.length < MIN_COLUMN_COUNT || cells.length > headers.length) {
      return splitLine(
        line,
        removeListMarker(lines[lineIndex - 1]?.text ?? ''),
      );
    }
    if (cells.some(cell => REJECTED_ENTRY_PATTERN.test(cell))) {
      return [];
    }
    return cells.map((text, index) => ({
      ...line,
      text,
      opens: index === 0 ? 'tableRow' : null,
      heading: headers[index],
      rowHeading: cells[0],
    }));
  });
}

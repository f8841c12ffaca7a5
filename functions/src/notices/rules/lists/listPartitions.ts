import {isDeepStrictEqual} from 'node:util';
import {MAX_DRAFT_COUNT} from '../../../../../lib/Domain/limits';
import {
  assignDateRoles,
  isBareDate,
  isLabelledPostingDate,
} from '../fields/assignDateRoles';
import {findNames} from '../fields/findNames';
import {readTitle} from '../fields/readTitle';
import {hasSchedule} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {CARD_TAG_LINE_PATTERN} from '../vocabulary/layout';
import {
  CONJUNCTION_PATTERN,
  ENTRY_PREFIX_PATTERN,
  ORDINAL_PATTERN,
  SHARED_SENTENCE_PATTERN,
  TOPIC_WORD_PATTERN,
} from '../vocabulary/lists';
import {
  announcesCount,
  hasCampaignType,
  hasName,
  isProse,
  isTimeSlot,
  mentionsName,
} from './sentencePredicates';

/** One way to divide a text into campaigns. */
export interface Partition {
  /** The introduction, and the sentences that apply to every section. */
  shared: ParsedSentence[];
  sections: ParsedSentence[][];
  /** False when no list marker starts the sections, so a single notice can match too. */
  isMarked: boolean;
}

type StartTest = (sentence: ParsedSentence) => boolean;

const MAX_CARD_LINE_COUNT = 6;

function startsWithName({prose}: ParsedSentence): boolean {
  return findNames(prose.replace(CONJUNCTION_PATTERN, ''))[0]?.start === 0;
}

/** From the most explicit marker to the least. */
const MARKED_START_TESTS: StartTest[] = [
  ({opens}) => opens === 'tableRow',
  ({opens}) => opens === 'numberedItem',
  ({text}) => ORDINAL_PATTERN.test(text),
  ({text}) => ENTRY_PREFIX_PATTERN.test(text),
  sentence =>
    sentence.opens !== null && /^[[<]/.test(sentence.text) && hasName(sentence),
  sentence => sentence.opens === 'bulletItem' && hasName(sentence),
];

const UNMARKED_START_TESTS: StartTest[] = [
  sentence => hasCampaignType(sentence) && hasName(sentence),
  sentence => sentence.opens === 'line' && startsWithName(sentence),
  startsWithName,
  isTimeSlot,
];

/** A card starts at its title, or at the line of tags above that: "배송 · 블로그". */
function findCardStart(sentences: ParsedSentence[]): ParsedSentence | null {
  const lines = sentences
    .slice(sentences.findLastIndex(isProse) + 1)
    .slice(-MAX_CARD_LINE_COUNT)
    .filter(line => !line.isSubject && !hasSchedule(line));
  const title = readTitle(lines);
  const titleIndex = lines.findIndex(
    line => title && mentionsName(line, title.name),
  );
  if (titleIndex === -1) {
    return null;
  }
  const hasTags = CARD_TAG_LINE_PATTERN.test(lines[titleIndex - 1]?.text ?? '');
  return lines[hasTags ? titleIndex - 1 : titleIndex];
}

/** A site lists campaigns as cards of several lines, so one title lies between two posting dates. */
function createCardStartTest(sentences: ParsedSentence[]): StartTest {
  // `sentences` omits rejected groups, so its array indexes can differ from `ParsedSentence.index`.
  const arrayIndexes = new Map(
    sentences.map(({index}, arrayIndex) => [index, arrayIndex]),
  );
  const postingIndexes = assignDateRoles(sentences)
    .filter(isLabelledPostingDate)
    .flatMap(date => arrayIndexes.get(date.sentenceIndex) ?? []);
  const starts = new Set(
    postingIndexes.map((end, index) =>
      findCardStart(sentences.slice(postingIndexes[index - 1] ?? 0, end)),
    ),
  );
  return sentence => starts.has(sentence);
}

/** A row has a name and a date. A full sentence counts only when several campaigns are announced. */
function createRowStartTest(sentences: ParsedSentence[]): StartTest {
  const acceptsProse = announcesCount(sentences);
  return sentence =>
    hasSchedule(sentence) &&
    hasName(sentence) &&
    (acceptsProse || !isProse(sentence));
}

function listTopicNames({prose}: ParsedSentence): string[] {
  return (prose.match(TOPIC_WORD_PATTERN) ?? []).filter(
    word => findNames(word).length > 0,
  );
}

function mentionsOpeningName(
  sentence: ParsedSentence,
  opening: ParsedSentence,
): boolean {
  const [name] = findNames(opening.prose);
  return name !== undefined && mentionsName(sentence, name.value);
}

/** Finds the earlier section that "한복은 5/29까지" or "단백한끼만 2/1로 바꿨습니다" is about. */
function findReferencedSection(
  sentence: ParsedSentence,
  sections: ParsedSentence[][],
): ParsedSentence[] | undefined {
  const hasMarker = sentence.opens !== null && sentence.opens !== 'line';
  if (hasMarker || !hasSchedule(sentence)) {
    return undefined;
  }
  const isCorrection = sentence.dates.some(date => date.isRevision);
  const topics =
    sections.length >= 2 && !hasCampaignType(sentence)
      ? listTopicNames(sentence)
      : [];
  return sections
    .slice(0, MAX_DRAFT_COUNT)
    .find(
      ([opening]) =>
        (isCorrection && mentionsOpeningName(sentence, opening)) ||
        topics.some(topic => opening.text.includes(topic)),
    );
}

/** True for "휴가(7/24) 전에 쓸 체험단", whose date belongs to no campaign. */
function isListHeading([opening, ...rest]: ParsedSentence[]): boolean {
  return (
    opening.index === 0 &&
    rest.length === 0 &&
    hasCampaignType(opening) &&
    opening.offsets.length === 0 &&
    assignDateRoles([opening]).every(
      date => date.role === 'unrelated' || isBareDate(date),
    )
  );
}

/** Without markers, a heading and the sections above the first date are the introduction. */
function countIntroductorySections(sections: ParsedSentence[][]): number {
  const firstEntryIndex = sections.findIndex(
    section =>
      (section.some(hasSchedule) || isTimeSlot(section[0])) &&
      !isListHeading(section),
  );
  return Math.max(firstEntryIndex, 0);
}

function partitionSentences(
  sentences: ParsedSentence[],
  isStart: StartTest,
): Partition {
  const isMarked = MARKED_START_TESTS.includes(isStart);
  const shared: ParsedSentence[] = [];
  const sections: ParsedSentence[][] = [];
  let currentSection = shared;
  for (const sentence of sentences) {
    // A sentence about all entries ends an unmarked list.
    const isBelowList =
      !isMarked && currentSection === shared && sections.length >= 2;
    const referencedSection = findReferencedSection(sentence, sections);
    if (referencedSection) {
      currentSection = referencedSection;
    } else if (
      sentence.isSubject ||
      (sections.length === 0 &&
        sentence.opens !== 'tableRow' &&
        announcesCount([sentence])) ||
      SHARED_SENTENCE_PATTERN.test(sentence.text)
    ) {
      currentSection = shared;
    } else if (!isBelowList && isStart(sentence)) {
      currentSection = [];
      sections.push(currentSection);
    }
    currentSection.push(sentence);
  }
  const introduction = isMarked
    ? []
    : sections.splice(0, countIntroductorySections(sections));
  return {shared: [...introduction.flat(), ...shared], sections, isMarked};
}

function isSamePartition(left: Partition, right: Partition): boolean {
  return isDeepStrictEqual(
    [left.sections, left.shared],
    [right.sections, right.shared],
  );
}

/** Returns every distinct partition that has at least two sections, the most explicit first. */
export function listPartitions(sentences: ParsedSentence[]): Partition[] {
  const partitions = [
    ...MARKED_START_TESTS,
    createCardStartTest(sentences),
    ...UNMARKED_START_TESTS,
    createRowStartTest(sentences),
  ]
    .map(isStart => partitionSentences(sentences, isStart))
    .filter(({sections}) => sections.length >= 2);
  return partitions.filter(
    (partition, index) =>
      partitions.findIndex(other => isSamePartition(other, partition)) ===
      index,
  );
}

import type {StatedDeadline} from '../../noticeExtractor';
import {joinProse} from '../mentions/findMentions';
import type {Mention, ParsedSentence} from '../mentions/findMentions';
import {CAMPAIGN_TYPE_PATTERN, REVIEW_PATTERN} from '../vocabulary/campaigns';
import {
  DATE_LABELS,
  EXTENSION_REFUSAL_PATTERN,
  EXTENSION_REQUEST_PATTERN,
  POST_PATTERN,
} from '../vocabulary/dates';
import {filterDates, toStatedDate} from './assignDateRoles';
import type {AssignedDate} from './assignDateRoles';
import {
  CONFIDENCE,
  dropImplausibleDeadlines,
  getDateConfidence,
  hasOtherPredicate,
} from './deadlineConfidence';
import {readOffsetDeadline} from './readOffsets';
import {findPlatformNames, readPlatformNames} from './readPlatforms';

export interface Deadlines {
  shared: StatedDeadline | null;
  byPlatformName: Map<string, StatedDeadline>;
}

interface Candidate {
  deadline: StatedDeadline;
  mention: Mention<unknown>;
  /** Decides between two statements when neither corrects the other. */
  confidence: number;
}

// Each offset searches all dates for its base, so the count is bounded to keep linear time.
const MAX_OFFSET_COUNT = 20;
const SHARED_KEY = '';

export function asksForPost(sentences: ParsedSentence[]): boolean {
  const prose = joinProse(sentences);
  const hasDatedContent = sentences.some(
    sentence =>
      sentence.dates.length > 0 && DATE_LABELS.content.test(sentence.prose),
  );
  return (
    hasDatedContent ||
    CAMPAIGN_TYPE_PATTERN.test(prose) ||
    (readPlatformNames(sentences).length > 0 && REVIEW_PATTERN.test(prose))
  );
}

/** A requested deadline does not replace the first one when a later sentence refuses it. */
function dropRefusedExtensions(
  deadlines: AssignedDate[],
  sentences: ParsedSentence[],
): AssignedDate[] {
  const refusalIndex = sentences.findLastIndex(({prose}) =>
    EXTENSION_REFUSAL_PATTERN.test(prose),
  );
  return deadlines.filter(
    ({sentence, sentenceIndex}, index) =>
      index === 0 ||
      sentenceIndex >= refusalIndex ||
      !EXTENSION_REQUEST_PATTERN.test(sentence.text),
  );
}

function namesPostOrDeadline(text: string): boolean {
  return POST_PATTERN.test(text) || DATE_LABELS.deadline.test(text);
}

/** A notice with a publish date needs no deadline, so only one that names the post counts. */
function getMinConfidence(
  candidates: Candidate[],
  dates: AssignedDate[],
  isPostRequested: boolean,
): number {
  if (filterDates(dates, 'publish').length > 0) {
    return CONFIDENCE.bareNumber;
  }
  const hasLabelledCandidate = candidates.some(
    ({confidence}) => confidence > CONFIDENCE.unlabelled,
  );
  return isPostRequested && !hasLabelledCandidate
    ? CONFIDENCE.unlabelled
    : CONFIDENCE.otherSubject;
}

function listCandidates(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
  isPostRequested: boolean,
): Candidate[] {
  const deadlines = dropImplausibleDeadlines(
    dropRefusedExtensions(
      filterDates(dates, 'deadline').filter(date => !hasOtherPredicate(date)),
      sentences,
    ),
    dates,
  );
  const dateCandidates = deadlines.map((date, index) => ({
    deadline: {date: toStatedDate(date), offset: null},
    // In a chat, each new deadline answers the one before it.
    mention: {
      ...date,
      isRevision:
        date.isRevision || (index > 0 && date.sentence.speaker !== null),
    },
    confidence: getDateConfidence(date),
  }));
  const offsetCandidates = sentences
    .flatMap(sentence => sentence.offsets)
    .slice(0, MAX_OFFSET_COUNT)
    .flatMap(mention => {
      const deadline = readOffsetDeadline(mention, dates);
      // "14일 이내 새 제품으로 바꿔드립니다" changes a product, not the deadline.
      const isRevision =
        mention.isRevision && namesPostOrDeadline(mention.sentence.text);
      return deadline
        ? {
            deadline,
            mention: {...mention, isRevision},
            confidence: CONFIDENCE.offset,
          }
        : [];
    });
  const candidates: Candidate[] = [...dateCandidates, ...offsetCandidates];
  const minConfidence = getMinConfidence(candidates, dates, isPostRequested);
  return candidates
    .filter(
      ({confidence, mention}) =>
        confidence >= minConfidence || mention.isRevision,
    )
    .sort(
      (left, right) => left.mention.sentenceIndex - right.mention.sentenceIndex,
    );
}

function findOwnPlatformNames({
  before,
  clauseBefore,
  clauseAfter,
  hasNextInClause,
  sentence,
}: Mention<unknown>): string[] {
  const contexts = [
    clauseBefore,
    hasNextInClause ? '' : clauseAfter,
    before,
    sentence.rowHeading,
    clauseBefore === '' ? sentence.heading : '',
  ];
  return contexts.map(findPlatformNames).find(names => names.length > 0) ?? [];
}

/** With `isPostRequested`, a lone "5/19까지" is the deadline. */
export function readDeadlines(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
  isPostRequested: boolean,
): Deadlines {
  const selected = new Map<string, Candidate>();
  for (const candidate of listCandidates(sentences, dates, isPostRequested)) {
    const {mention, confidence} = candidate;
    const platformNames = findOwnPlatformNames(mention);
    if (mention.isRevision && platformNames.length === 0) {
      selected.clear();
    }
    for (const key of platformNames.length > 0 ? platformNames : [SHARED_KEY]) {
      if (
        mention.isRevision ||
        confidence > (selected.get(key)?.confidence ?? -1)
      ) {
        selected.set(key, candidate);
      }
    }
  }
  const shared = selected.get(SHARED_KEY)?.deadline ?? null;
  selected.delete(SHARED_KEY);
  return {
    shared,
    byPlatformName: new Map(
      [...selected].map(([name, {deadline}]) => [name, deadline]),
    ),
  };
}

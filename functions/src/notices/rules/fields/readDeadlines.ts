import type {StatedDeadline} from '../../noticeExtractor';
import {joinProse} from '../mentions/findMentions';
import type {Mention, ParsedSentence} from '../mentions/findMentions';
import {CAMPAIGN_TYPE_PATTERN, REVIEW_PATTERN} from '../vocabulary/campaigns';
import {DATE_LABELS} from '../vocabulary/dates';
import {filterDates, toStatedDate} from './assignDateRoles';
import type {AssignedDate} from './assignDateRoles';
import {
  CONFIDENCE,
  dropImplausibleDeadlines,
  getDateConfidence,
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

function asksForPost(sentences: ParsedSentence[]): boolean {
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

function listCandidates(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
): Candidate[] {
  const deadlines = dropImplausibleDeadlines(
    filterDates(dates, 'deadline'),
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
      return deadline ? {deadline, mention, confidence: CONFIDENCE.offset} : [];
    });
  const candidates: Candidate[] = [...dateCandidates, ...offsetCandidates];
  const acceptsUnlabelled =
    candidates.every(({confidence}) => confidence === CONFIDENCE.unlabelled) &&
    filterDates(dates, 'publish').length === 0 &&
    asksForPost(sentences);
  return candidates
    .filter(
      ({confidence, mention}) =>
        confidence > CONFIDENCE.unlabelled ||
        mention.isRevision ||
        acceptsUnlabelled,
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
}: Mention<unknown>): string[] {
  const contexts = [clauseBefore, hasNextInClause ? '' : clauseAfter, before];
  return contexts.map(findPlatformNames).find(names => names.length > 0) ?? [];
}

export function readDeadlines(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
): Deadlines {
  const selected = new Map<string, Candidate>();
  for (const candidate of listCandidates(sentences, dates)) {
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

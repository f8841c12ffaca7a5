import type {StatedDeadline} from '../../noticeExtractor';
import {isCalendarDay} from '../mentions/findDays';
import {joinProse} from '../mentions/findMentions';
import type {Mention, ParsedSentence} from '../mentions/findMentions';
import {TRADE_TERM_PATTERN} from '../vocabulary/campaigns';
import {filterDates, toStatedDate} from './assignDateRoles';
import type {AssignedDate} from './assignDateRoles';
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

const CONFIDENCE = {
  unlabelled: 0,
  offset: 1,
  relativeDay: 2,
  distantLabel: 3,
  adjacentLabel: 4,
};
// Each offset searches all dates for its base, so the count is bounded to keep linear time.
const MAX_OFFSET_COUNT = 20;
const SHARED_KEY = '';

function getDateConfidence({isLabelled, label, value}: AssignedDate): number {
  if (!isLabelled) {
    return CONFIDENCE.unlabelled;
  }
  if (!isCalendarDay(value.parts)) {
    return CONFIDENCE.relativeDay;
  }
  return label?.isAdjacent ? CONFIDENCE.adjacentLabel : CONFIDENCE.distantLabel;
}

function listCandidates(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
): Candidate[] {
  const dateCandidates = filterDates(dates, 'deadline').map(date => ({
    deadline: {date: toStatedDate(date), offset: null},
    mention: date,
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
    (readPlatformNames(sentences).length > 0 ||
      TRADE_TERM_PATTERN.test(joinProse(sentences)));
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
  clauseBefore,
  clauseAfter,
  hasNextInClause,
}: Mention<unknown>): string[] {
  const namesBefore = findPlatformNames(clauseBefore);
  return namesBefore.length > 0 || hasNextInClause
    ? namesBefore
    : findPlatformNames(clauseAfter);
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

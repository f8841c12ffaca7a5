import type {StatedDeadline} from '../../noticeExtractor';
import type {AssignedDate} from '../fields/assignDateRoles';
import {findPlatformNames, readPlatformNames} from '../fields/readPlatforms';
import {joinProse} from '../mentions/findMentions';
import type {Mention, ParsedSentence} from '../mentions/findMentions';
import {CAMPAIGN_TYPE_PATTERN, REVIEW_PATTERN} from '../vocabulary/campaigns';
import {DATE_LABELS} from '../vocabulary/dates';
import {listCandidates} from './deadlineCandidates';
import type {Candidate} from './deadlineCandidates';
import {readExtendedDeadline} from './deadlineExtension';
import {isRetracted} from './deadlineRevisions';

export interface Deadlines {
  shared: StatedDeadline | null;
  byPlatformName: Map<string, StatedDeadline>;
}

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

function outranks(candidate: Candidate, current?: Candidate): boolean {
  return (
    current === undefined ||
    candidate.mention.isRevision ||
    (!current.mention.isRevision && candidate.confidence > current.confidence)
  );
}

/** Returns the best candidate for each platform name, and for `SHARED_KEY`. */
function selectCandidates(candidates: Candidate[]): Map<string, Candidate> {
  const selected = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const platformNames = findOwnPlatformNames(candidate.mention);
    if (candidate.mention.isRevision && platformNames.length === 0) {
      selected.clear();
    }
    for (const key of platformNames.length > 0 ? platformNames : [SHARED_KEY]) {
      if (outranks(candidate, selected.get(key))) {
        selected.set(key, candidate);
      }
    }
  }
  return selected;
}

/** With `isPostRequested`, a lone "5/19까지" is the deadline. */
export function readDeadlines(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
  isPostRequested: boolean,
): Deadlines {
  const extendedDate = readExtendedDeadline(sentences, dates);
  if (extendedDate) {
    return {
      shared: {date: extendedDate, offset: null},
      byPlatformName: new Map(),
    };
  }
  const candidates = listCandidates(sentences, dates, isPostRequested);
  const lastCandidate = candidates.at(-1);
  if (lastCandidate && isRetracted(lastCandidate.mention, sentences)) {
    return {shared: null, byPlatformName: new Map()};
  }
  const selected = selectCandidates(candidates);
  const shared = selected.get(SHARED_KEY)?.deadline ?? null;
  selected.delete(SHARED_KEY);
  return {
    shared,
    byPlatformName: new Map(
      [...selected].map(([name, {deadline}]) => [name, deadline]),
    ),
  };
}

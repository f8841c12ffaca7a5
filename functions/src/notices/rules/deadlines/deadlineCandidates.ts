import type {StatedDeadline} from '../../noticeExtractor';
import {filterDates, toStatedDate} from '../fields/assignDateRoles';
import type {AssignedDate} from '../fields/assignDateRoles';
import type {Mention, ParsedSentence} from '../mentions/findMentions';
import {DATE_LABELS, POST_PATTERN} from '../vocabulary/dates';
import {
  CONFIDENCE,
  dropImplausibleDeadlines,
  getDateConfidence,
} from './deadlineConfidence';
import {applySentenceContext} from './deadlineRevisions';
import {readOffsetDeadline} from './readOffsets';

export interface Candidate {
  deadline: StatedDeadline;
  mention: Mention<unknown>;
  /** Decides between two statements when neither corrects the other. */
  confidence: number;
}

// Each offset searches all dates for its base, so the count is bounded to keep linear time.
const MAX_OFFSET_COUNT = 20;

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

/** Returns every statement of a deadline, in text order. */
export function listCandidates(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
  isPostRequested: boolean,
): Candidate[] {
  const deadlines = dropImplausibleDeadlines(
    applySentenceContext(filterDates(dates, 'deadline'), sentences),
    dates,
  );
  const dateCandidates = deadlines.map(date => ({
    deadline: {date: toStatedDate(date), offset: null},
    mention: date,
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

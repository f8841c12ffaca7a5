import type {StatedDate} from '../../noticeExtractor';
import {toStatedDate} from '../fields/assignDateRoles';
import type {AssignedDate} from '../fields/assignDateRoles';
import type {ParsedSentence} from '../mentions/findMentions';
import {findExtensions} from '../mentions/findOffsets';
import {
  EXTENSION_TOPIC_PATTERN,
  QUESTION_PATTERN,
} from '../vocabulary/deadlines';

/** False when `deadline` may already be the extended one: "일주일 연장해 드려요. 마감은 2/22". */
function mayExtend(
  {index, text}: ParsedSentence,
  deadline: AssignedDate,
): boolean {
  const isOldDeadline =
    deadline.isSuperseded ||
    (index > deadline.sentenceIndex && !deadline.isRevision);
  return (
    isOldDeadline &&
    EXTENSION_TOPIC_PATTERN.test(text) &&
    !QUESTION_PATTERN.test(text)
  );
}

/** Reads "원래 2/15 마감, 일주일 연장받음", which states the old deadline and no new one. */
export function readExtendedDeadline(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
): StatedDate | null {
  const deadlines = dates.filter(({role}) => role === 'deadline');
  if (deadlines.length !== 1) {
    return null;
  }
  const date = toStatedDate(deadlines[0]);
  const [extendedDate] = sentences
    .filter(sentence => mayExtend(sentence, deadlines[0]))
    .flatMap(({text}) =>
      findExtensions(text).map(({start, end, value}) => ({
        ...date,
        dayOffset: (date.dayOffset ?? 0) + value,
        quote: text.slice(start, end),
      })),
    );
  return extendedDate ?? null;
}

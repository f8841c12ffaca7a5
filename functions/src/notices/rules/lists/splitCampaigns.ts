import {MAX_DRAFT_COUNT} from '../../../../../lib/Domain/limits';
import type {StatedCampaign} from '../../noticeExtractor';
import {hasSchedule, joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {
  DECLINED_ENTRY_PATTERN,
  RESULT_HEADING_PATTERN,
} from '../vocabulary/lists';
import {countAppointments, isCampaignList} from './listEvidence';
import type {CampaignList} from './listEvidence';
import {listPartitions} from './listPartitions';
import {readEntries} from './readEntries';
import {readAnnouncedCount} from './sentencePredicates';

function findDeclinedSections(
  sections: ParsedSentence[][],
  sentences: ParsedSentence[],
): ParsedSentence[][] {
  const chatProse = joinProse(
    sentences.filter(({speaker}) => speaker !== null),
  );
  const refusals = [...chatProse.matchAll(DECLINED_ENTRY_PATTERN)].slice(
    0,
    MAX_DRAFT_COUNT,
  );
  return sections.filter(([opening], index) =>
    refusals.some(([, entryNumber, word]) =>
      word ? opening.text.includes(word) : Number(entryNumber) === index + 1,
    ),
  );
}

/** Removes the group below "NOT SELECTED" from a list that is grouped by result. */
function dropRejectedGroups(sentences: ParsedSentence[]): ParsedSentence[] {
  const firstHeadingIndex = sentences.findIndex(({text}) =>
    RESULT_HEADING_PATTERN.test(text),
  );
  if (firstHeadingIndex > sentences.findIndex(hasSchedule)) {
    return sentences;
  }
  let isRejected = false;
  return sentences.filter(({text}) => {
    const heading = RESULT_HEADING_PATTERN.exec(text);
    isRejected = heading ? heading[1] !== undefined : isRejected;
    return !isRejected;
  });
}

/** Without a count the longest list wins, since merging two campaigns loses a deadline. */
function selectList(
  lists: CampaignList[],
  announcedCount: number | null,
): CampaignList | undefined {
  const lengths = lists.map(({entries}) => entries.length);
  const expectedLength =
    lengths.find(length => length === announcedCount) ?? Math.max(...lengths);
  return lists
    .filter(({entries}) => entries.length === expectedLength)
    .sort(
      (left, right) =>
        countAppointments(right.entries) - countAppointments(left.entries),
    )[0];
}

/** Returns the campaigns of a text that lists several, or `null` for any other text. */
export function splitCampaigns(
  sentences: ParsedSentence[],
): StatedCampaign[] | null {
  const lists = listPartitions(dropRejectedGroups(sentences))
    .map(partition => ({...partition, entries: readEntries(partition)}))
    .filter(isCampaignList);
  const list = selectList(lists, readAnnouncedCount(sentences));
  if (!list) {
    return null;
  }
  const declinedSections = findDeclinedSections(list.sections, sentences);
  return list.entries
    .filter(({section}) => !declinedSections.includes(section))
    .map(({campaign}) => campaign);
}

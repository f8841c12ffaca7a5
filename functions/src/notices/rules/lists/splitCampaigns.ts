import type {StatedCampaign} from '../../noticeExtractor';
import {joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {DECLINED_ENTRY_PATTERN} from '../vocabulary/lists';
import {isCampaignList} from './listEvidence';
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
  return [...chatProse.matchAll(DECLINED_ENTRY_PATTERN)].map(
    ([, entryNumber]) => sections[Number(entryNumber) - 1],
  );
}

/** Without a count or a marker the longest list wins, since merging two campaigns loses a deadline. */
function selectList(
  lists: CampaignList[],
  announcedCount: number | null,
): CampaignList | undefined {
  const maxLength = Math.max(...lists.map(({entries}) => entries.length));
  return (
    lists.find(({entries}) => entries.length === announcedCount) ??
    lists.find(({isMarked}) => isMarked) ??
    lists.find(({entries}) => entries.length === maxLength)
  );
}

/** Returns the campaigns of a text that lists several, or `null` for any other text. */
export function splitCampaigns(
  sentences: ParsedSentence[],
): StatedCampaign[] | null {
  const lists = listPartitions(sentences)
    .map(partition => ({...partition, entries: readEntries(partition)}))
    .filter(list => isCampaignList(list, sentences));
  const list = selectList(lists, readAnnouncedCount(sentences));
  if (!list) {
    return null;
  }
  const declinedSections = findDeclinedSections(list.sections, sentences);
  return list.entries
    .filter(({section}) => !declinedSections.includes(section))
    .map(({campaign}) => campaign);
}

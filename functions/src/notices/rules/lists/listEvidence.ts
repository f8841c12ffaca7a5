import {hasPostingDate, isRejection} from '../campaignEvidence';
import {readPlatformNames} from '../fields/readPlatforms';
import {hasIntroducedName} from '../fields/readTitle';
import {hasSchedule} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {CARD_TAG_LINE_PATTERN} from '../vocabulary/layout';
import type {Partition} from './listPartitions';
import type {ListEntry} from './readEntries';
import {
  announcesCount,
  hasCampaignType,
  mentionsName,
} from './sentencePredicates';

export interface CampaignList extends Partition {
  /** The sections that are campaigns. */
  entries: ListEntry[];
}

const MAX_ENTRY_DISTANCE_SENTENCES = 10;

/** One campaign has one deadline for each platform. */
function repeatsPlatform(entries: ListEntry[]): boolean {
  const names = entries.flatMap(({section}) => readPlatformNames(section));
  return new Set(names).size < names.length;
}

function countStatedDates(
  entries: ListEntry[],
  field: 'visitAt' | 'publishAt',
): number {
  return entries.filter(({campaign}) => campaign[field] !== null).length;
}

/** One campaign has one visit and one publish date. */
function repeatsEvent(entries: ListEntry[]): boolean {
  return (
    countStatedDates(entries, 'visitAt') >= 2 ||
    countStatedDates(entries, 'publishAt') >= 2
  );
}

/** An introduction that names one business makes the list below it the details of one campaign. */
function introducesOneCampaign(
  sentences: ParsedSentence[],
  entries: ListEntry[],
): boolean {
  const [firstSentence] = entries[0].section;
  const introduction = sentences.slice(0, sentences.indexOf(firstSentence));
  return (
    hasIntroducedName(introduction) &&
    !announcesCount(introduction) &&
    !repeatsPlatform(entries) &&
    !repeatsEvent(entries) &&
    entries.filter(
      ({section}) =>
        section.some(hasCampaignType) || hasIntroducedName(section),
    ).length < 2
  );
}

/** One campaign has one name and one schedule, so a second of each proves a list. */
function areSeparateCampaigns(entries: ListEntry[]): boolean {
  const campaigns = entries.map(({campaign}) => campaign);
  const nameCount = new Set(campaigns.map(({title}) => title)).size;
  const postingCount = campaigns.filter(hasPostingDate).length;
  const visitCount = countStatedDates(entries, 'visitAt');
  return nameCount >= 2 && Math.max(postingCount, visitCount) >= 2;
}

function startsWithTitle({campaign, section}: ListEntry): boolean {
  const opening = section.find(({text}) => !CARD_TAG_LINE_PATTERN.test(text));
  return opening !== undefined && mentionsName(opening, campaign.title);
}

/** True when all entries or none name a platform, a visit or a kind. */
function areDescribedAlike(entries: ListEntry[]): boolean {
  const describedCount = entries.filter(
    ({campaign, section}) =>
      campaign.reviewTargets.length > 0 ||
      campaign.visitAt !== null ||
      section.some(hasCampaignType),
  ).length;
  return describedCount === 0 || describedCount === entries.length;
}

/** True when the entries start close to each other and fill most of the text. */
function isCompact({entries, sections}: CampaignList): boolean {
  const sentences = sections.flat();
  const startIndexes = entries.map(({section}) =>
    sentences.indexOf(section[0]),
  );
  const distances = startIndexes
    .slice(1)
    .map((start, index) => start - startIndexes[index]);
  return (
    Math.max(...distances) <= MAX_ENTRY_DISTANCE_SENTENCES &&
    entries.flatMap(({section}) => section).length * 2 >= sentences.length
  );
}

function isAppointmentWithSharedDeadline({
  campaign,
  hasOwnPostingDate,
}: ListEntry): boolean {
  return (
    Boolean(campaign.visitAt?.time) &&
    !hasOwnPostingDate &&
    hasPostingDate(campaign)
  );
}

/** Several visits alone can be proposals for one appointment. */
function hasProofBeyondVisits({entries, shared}: CampaignList): boolean {
  return (
    announcesCount(shared) ||
    entries.every(entry => entry.hasOwnPostingDate) ||
    entries.every(isAppointmentWithSharedDeadline) ||
    entries.every(({section}) => section.some(hasCampaignType))
  );
}

/** Such an entry corrects the one before it. */
function startsWithRevision({section}: ListEntry): boolean {
  const dates = section.find(hasSchedule)?.dates ?? [];
  return dates.some(date => date.isRevision);
}

function isUnmarkedList(list: CampaignList): boolean {
  const {entries} = list;
  return (
    isCompact(list) &&
    areDescribedAlike(entries) &&
    entries.every(startsWithTitle) &&
    !entries.some(startsWithRevision)
  );
}

/** False when the entries of `list` are parts of one notice. */
export function isCampaignList(
  list: CampaignList,
  sentences: ParsedSentence[],
): boolean {
  const {entries, isMarked, shared} = list;
  return (
    areSeparateCampaigns(entries) &&
    hasProofBeyondVisits(list) &&
    (isMarked || isUnmarkedList(list)) &&
    !introducesOneCampaign(sentences, entries) &&
    !isRejection(shared)
  );
}

import {isRejection} from '../evidence/outcomes';
import {hasPostingDate} from '../evidence/postingDates';
import {readPlatformNames} from '../fields/readPlatforms';
import {hasIntroducedName, readTitle} from '../fields/readTitle';
import {hasSchedule} from '../mentions/findMentions';
import {CARD_TAG_LINE_PATTERN} from '../vocabulary/layout';
import {sumScores} from '../vocabulary/signals';
import type {Partition} from './listPartitions';
import type {ListEntry} from './readEntries';
import {
  hasCampaignType,
  hasPlatformSubject,
  isTerseRow,
  mentionsName,
  readAnnouncedCount,
} from './sentencePredicates';

export interface CampaignList extends Partition {
  /** The sections that are campaigns. */
  entries: ListEntry[];
}

const MIN_LIST_SCORE = 8;
const MAX_ENTRY_DISTANCE_SENTENCES = 10;
const MAX_INTRODUCTION_SENTENCE_COUNT = 4;
const MIN_NOTICE_TITLE_SCORE = 10;

/** One campaign has one name and one schedule, so a list needs a second of each. */
function areSeparateCampaigns(entries: ListEntry[]): boolean {
  const campaigns = entries.map(({campaign}) => campaign);
  const nameCount = new Set(campaigns.map(({title}) => title)).size;
  const postingCount = campaigns.filter(hasPostingDate).length;
  const visitCount = campaigns.filter(({visitAt}) => visitAt !== null).length;
  return nameCount >= 2 && Math.max(postingCount, visitCount) >= 2;
}

function startsWithTitle({campaign, section}: ListEntry): boolean {
  const opening = section.find(({text}) => !CARD_TAG_LINE_PATTERN.test(text));
  return opening !== undefined && mentionsName(opening, campaign.title);
}

/** A Korean noun of one or two syllables is rarely a proper name. */
function hasLongTitleWord({campaign}: ListEntry): boolean {
  return /\S\S[^\s은는을를이가]|\S{4}/.test(campaign.title);
}

function namesPlatform({section}: ListEntry): boolean {
  return readPlatformNames(section).length > 0;
}

function statesAmount({section}: ListEntry): boolean {
  return section.some(({amounts}) => amounts.length > 0);
}

function correctsPreviousEntry({section}: ListEntry): boolean {
  const dates = section.find(hasSchedule)?.dates ?? [];
  return (
    dates.some(date => date.isRevision) &&
    !dates.some(date => date.isSuperseded) &&
    !section.some(hasCampaignType)
  );
}

/** One campaign can have a deadline for each platform: "릴스는 5/9까지, 레시피 블로그는 5/19까지". */
function describesPost({section}: ListEntry): boolean {
  return !section.some(hasCampaignType) && hasPlatformSubject(section[0]);
}

/** True when only the first entry states a kind, and each one adds another platform. */
function continuesFirstEntry(entries: ListEntry[]): boolean {
  const names = entries.flatMap(({section}) => readPlatformNames(section));
  return (
    entries.findLastIndex(({section}) => section.some(hasCampaignType)) === 0 &&
    new Set(names).size === names.length
  );
}

/** An appointment is a visit with a time. */
export function countAppointments(entries: ListEntry[]): number {
  return entries.filter(({campaign}) => campaign.visitAt?.time).length;
}

/** The entries of a list are alike, so a property counts when all of them have it. */
function scoreEntries(entries: ListEntry[]): number {
  const appointmentCount = countAppointments(entries);
  return sumScores([
    entries.every(namesPlatform) ? 4 : 0,
    entries.every(entry => entry.hasOwnPostingDate) ? 2 : 0,
    entries.every(statesAmount) ? 2 : 0,
    entries.every(({section}) => isTerseRow(section[0])) ? 2 : 0,
    appointmentCount >= 2 ? 2 : 0,
    entries.every(startsWithTitle) ? 1 : 0,
    entries.every(({section}) => hasIntroducedName(section)) ? 1 : 0,
    entries.every(hasLongTitleWord) ? 1 : 0,
    entries.some(correctsPreviousEntry) ? -6 : 0,
    appointmentCount < 2 && continuesFirstEntry(entries) ? -3 : 0,
    entries.some(describesPost) ? -4 : 0,
  ]);
}

function scoreLayout({entries, isMarked}: CampaignList): number {
  const startIndexes = entries.map(({section}) => section[0].index);
  const maxDistance = Math.max(
    ...startIndexes.slice(1).map((start, index) => start - startIndexes[index]),
  );
  return sumScores([
    isMarked ? 2 : 0,
    entries[0].section[0].opens === 'tableRow' ? 2 : 0,
    maxDistance <= MAX_ENTRY_DISTANCE_SENTENCES ? 2 : 0,
    maxDistance === 1 ? 1 : 0,
  ]);
}

/** A long introduction, or one that names a business, makes the entries details of one campaign. */
function scoreSharedText({entries, shared}: CampaignList): number {
  const firstIndex = entries[0].section[0].index;
  const introduction = shared.filter(({index}) => index < firstIndex);
  const titleScore = readTitle(introduction)?.score ?? 0;
  return sumScores([
    readAnnouncedCount(shared) === entries.length ? 4 : 0,
    shared.some(({index, isSubject}) => index > firstIndex && !isSubject)
      ? 2
      : 0,
    titleScore >= MIN_NOTICE_TITLE_SCORE ? -2 : 0,
    introduction.length > MAX_INTRODUCTION_SENTENCE_COUNT ? -3 : 0,
  ]);
}

/** False when the entries of `list` are parts of one notice. */
export function isCampaignList(list: CampaignList): boolean {
  return (
    areSeparateCampaigns(list.entries) &&
    !isRejection(list.shared) &&
    scoreEntries(list.entries) + scoreLayout(list) + scoreSharedText(list) >=
      MIN_LIST_SCORE
  );
}

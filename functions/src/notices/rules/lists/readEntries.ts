import {listStatedDeadlines} from '../../noticeExtractor';
import type {StatedCampaign, StatedDate} from '../../noticeExtractor';
import {isRejection} from '../evidence/outcomes';
import {hasPostingDate, isDeadlineStated} from '../evidence/postingDates';
import {assignDateRoles, readDate} from '../fields/assignDateRoles';
import {readKind} from '../fields/readKind';
import {readTitle} from '../fields/readTitle';
import {isVisitTime} from '../fields/readVisit';
import {hasSchedule, joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {readCampaign} from '../readCampaign';
import type {ListContext} from '../readCampaign';
import {DATE_LABELS} from '../vocabulary/dates';
import {REJECTED_ENTRY_PATTERN} from '../vocabulary/lists';
import type {Partition} from './listPartitions';
import {
  announcesCount,
  hasCampaignType,
  hasName,
  isProse,
  isTerseRow,
} from './sentencePredicates';

export interface ListEntry {
  campaign: StatedCampaign;
  section: ParsedSentence[];
  /** False when the posting date is absent, or shared by the whole list. */
  hasOwnPostingDate: boolean;
}

/** What the sentences outside the sections state. */
interface SharedEvidence {
  hasDeadline: boolean;
  hasCount: boolean;
  hasCampaignType: boolean;
}

function hasVisit({visitAt, visitWindowEnd}: StatedCampaign): boolean {
  return Boolean(visitWindowEnd || visitAt?.day || visitAt?.time);
}

function hasLabelledPostingDate(section: ParsedSentence[]): boolean {
  return section.some(
    sentence =>
      hasSchedule(sentence) &&
      [DATE_LABELS.content, DATE_LABELS.publish, DATE_LABELS.deadline].some(
        pattern => pattern.test(`${sentence.heading} ${sentence.prose}`),
      ),
  );
}

/** Tells a campaign from a private errand in the same list, and from a detail of one campaign. */
function isCampaignEntry(
  {campaign, section}: ListEntry,
  shared: SharedEvidence,
): boolean {
  const isTableRow = section[0].opens === 'tableRow';
  const opening = isTableRow ? section : section.slice(0, 2);
  const isRejected =
    isRejection(section) ||
    opening.some(({text}) => REJECTED_ENTRY_PATTERN.test(text));
  if (isRejected || !opening.some(hasName)) {
    return false;
  }
  if (shared.hasDeadline && shared.hasCount && !isProse(section[0])) {
    return true;
  }
  if (isTableRow || section.some(hasCampaignType) || shared.hasDeadline) {
    return (
      hasPostingDate(campaign) ||
      hasVisit(campaign) ||
      campaign.receivedAt !== null
    );
  }
  return (
    hasPostingDate(campaign) &&
    (shared.hasCount ||
      hasLabelledPostingDate(section) ||
      (shared.hasCampaignType && isTerseRow(section[0])))
  );
}

function inheritSharedValues(
  campaign: StatedCampaign,
  shared: StatedCampaign,
): StatedCampaign {
  const inheritsDeadline = !hasPostingDate(campaign);
  const sharedDeadline = listStatedDeadlines(shared).find(isDeadlineStated);
  const sharedTargets = shared.reviewTargets.map(target => ({
    ...target,
    deadline: campaign.reviewDeadline,
  }));
  return {
    ...campaign,
    reviewDeadline:
      inheritsDeadline && sharedDeadline
        ? sharedDeadline
        : campaign.reviewDeadline,
    reviewTargets:
      campaign.reviewTargets.length > 0
        ? campaign.reviewTargets
        : sharedTargets,
    receivedAt: campaign.receivedAt ?? shared.receivedAt,
    fees: campaign.fees.length > 0 ? campaign.fees : shared.fees,
    siteName: campaign.siteName ?? shared.siteName,
  };
}

/** A chat's speaker and the remarks after the last entry belong to the whole list. */
function readEntryTitle(section: ParsedSentence[]): string | undefined {
  const lastDate = assignDateRoles(section).findLast(
    ({role}) => role !== 'unrelated',
  );
  const ownSentences = section
    .filter(
      ({index, offsets}) =>
        index <= (lastDate?.sentenceIndex ?? section[0].index) ||
        offsets.length > 0,
    )
    .map(sentence => ({...sentence, speaker: null}));
  // An entry's name is often the topic of its sentence: "들꽃 공방은".
  return readTitle(ownSentences)?.name.replace(/(?<=\S\S)[은는]$/, '');
}

function readEntry(section: ParsedSentence[], context: ListContext): ListEntry {
  const campaign = readCampaign(section, context);
  return {
    campaign: {...campaign, title: readEntryTitle(section) ?? campaign.title},
    section,
    hasOwnPostingDate: hasPostingDate(campaign),
  };
}

/** An entry with only a time is on the day of the entry above it, or of the introduction. */
function inheritVisitDays(
  entries: ListEntry[],
  sharedDay: StatedDate | null,
): ListEntry[] {
  let day = sharedDay;
  return entries.map(entry => {
    const {campaign, section} = entry;
    const time = section[0].times.find(isVisitTime);
    day = campaign.visitAt ?? day;
    return day && time && campaign.visitAt === null
      ? {...entry, campaign: {...campaign, visitAt: {...day, time: time.value}}}
      : entry;
  });
}

/** Reads the sections that are campaigns. */
export function readEntries({shared, sections}: Partition): ListEntry[] {
  const sharedCampaign = readCampaign(shared);
  const sharedEvidence = {
    hasDeadline: hasPostingDate(sharedCampaign),
    hasCount: announcesCount(shared),
    hasCampaignType: shared.some(hasCampaignType),
  };
  const sharedProse = joinProse(shared);
  const context = {
    sharedKind: readKind(sharedProse, false),
    isInDeadlineList:
      !sharedEvidence.hasDeadline && DATE_LABELS.deadline.test(sharedProse),
  };
  const sharedDay = readDate(assignDateRoles(shared), 'visit');
  const entries = sections.map(section => readEntry(section, context));
  return inheritVisitDays(entries, sharedDay)
    .filter(entry => isCampaignEntry(entry, sharedEvidence))
    .map(entry => ({
      ...entry,
      campaign: inheritSharedValues(entry.campaign, sharedCampaign),
    }));
}

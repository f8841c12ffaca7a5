import type {CampaignKind} from '../../../../../lib/Domain/campaign';
import type {StatedCampaign} from '../../noticeExtractor';
import {
  hasPostingDate,
  isDeadlineStated,
  isRejection,
} from '../campaignEvidence';
import {readKind} from '../fields/readKind';
import {readTitle} from '../fields/readTitle';
import {hasSchedule, joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {readCampaign} from '../readCampaign';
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
    return hasPostingDate(campaign) || hasVisit(campaign);
  }
  return (
    hasPostingDate(campaign) &&
    (shared.hasCount ||
      hasLabelledPostingDate(section) ||
      (isTerseRow(section[0]) && shared.hasCampaignType))
  );
}

function inheritSharedValues(
  campaign: StatedCampaign,
  shared: StatedCampaign,
): StatedCampaign {
  const inheritsDeadline = !hasPostingDate(campaign);
  const sharedDeadline = [
    shared.reviewDeadline,
    ...shared.reviewTargets.map(target => target.deadline),
  ].find(isDeadlineStated);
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
    fees: campaign.fees.length > 0 ? campaign.fees : shared.fees,
    siteName: campaign.siteName ?? shared.siteName,
  };
}

/** Closing remarks follow the last entry, so the title comes from the text up to its last date. */
function readEntry(
  section: ParsedSentence[],
  sharedKind: CampaignKind | null,
): ListEntry {
  const campaign = readCampaign(section, sharedKind);
  const title = readTitle(
    section.slice(0, section.findLastIndex(hasSchedule) + 1),
  );
  return {
    campaign: {...campaign, title: title?.name ?? campaign.title},
    section,
    hasOwnPostingDate: hasPostingDate(campaign),
  };
}

/** Reads the sections that are campaigns. */
export function readEntries({shared, sections}: Partition): ListEntry[] {
  const sharedCampaign = readCampaign(shared);
  const sharedEvidence = {
    hasDeadline: hasPostingDate(sharedCampaign),
    hasCount: announcesCount(shared),
    hasCampaignType: shared.some(hasCampaignType),
  };
  const sharedKind = readKind(joinProse(shared), false);
  return sections
    .map(section => readEntry(section, sharedKind))
    .filter(entry => isCampaignEntry(entry, sharedEvidence))
    .map(entry => ({
      ...entry,
      campaign: inheritSharedValues(entry.campaign, sharedCampaign),
    }));
}

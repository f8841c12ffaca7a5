import type {StatedCampaign} from '../noticeExtractor';
import {
  hasPostingDate,
  isDeadlineStated,
  isRejection,
} from './campaignEvidence';
import {findNames} from './fields/findNames';
import {readKind} from './fields/readKind';
import {readPlatformNames} from './fields/readPlatforms';
import {hasIntroducedName} from './fields/readTitle';
import {joinProse} from './mentions/findMentions';
import type {ParsedSentence} from './mentions/findMentions';
import {readCampaign} from './readCampaign';
import {
  CAMPAIGN_COUNT_PATTERN,
  CAMPAIGN_FIELD_PATTERN,
  CAMPAIGN_TYPE_PATTERN,
  ORDINAL_PATTERN,
  SHARED_SENTENCE_PATTERN,
} from './vocabulary/campaigns';
import {DATE_LABELS} from './vocabulary/dates';

type StartTest = (sentence: ParsedSentence) => boolean;

interface Sections {
  /** The introduction, and the sentences that apply to every section. */
  shared: ParsedSentence[];
  sections: ParsedSentence[][];
}

interface ListedCampaign {
  campaign: StatedCampaign;
  section: ParsedSentence[];
}

function hasName({prose}: ParsedSentence): boolean {
  return findNames(prose).length > 0;
}

/** The ways in which a list marks the start of each campaign, from the most explicit. */
const MARKED_START_TESTS: StartTest[] = [
  ({opens}) => opens === 'tableRow',
  ({opens}) => opens === 'numberedItem',
  ({text}) => ORDINAL_PATTERN.test(text),
  ({text}) => CAMPAIGN_FIELD_PATTERN.test(text),
  sentence =>
    sentence.opens !== null && /^[[<]/.test(sentence.text) && hasName(sentence),
  sentence => sentence.opens === 'bulletItem' && hasName(sentence),
];

/** These also match inside a single notice, so their result must pass `isCompactList`. */
const UNMARKED_START_TESTS: StartTest[] = [
  sentence => CAMPAIGN_TYPE_PATTERN.test(sentence.prose) && hasName(sentence),
  ({opens, prose}) => opens === 'line' && findNames(prose)[0]?.start === 0,
  ({prose}) => findNames(prose)[0]?.start === 0,
];

function splitSections(
  sentences: ParsedSentence[],
  isStart: StartTest,
): Sections {
  const shared: ParsedSentence[] = [];
  const sections: ParsedSentence[][] = [];
  for (const sentence of sentences) {
    if (sentence.isSubject || SHARED_SENTENCE_PATTERN.test(sentence.text)) {
      shared.push(sentence);
    } else if (isStart(sentence)) {
      sections.push([sentence]);
    } else {
      (sections.at(-1) ?? shared).push(sentence);
    }
  }
  return {shared, sections};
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

/** Tells a campaign from a private errand in the same list, and from a detail of one campaign. */
function isListedCampaign(
  campaign: StatedCampaign,
  section: ParsedSentence[],
  shared: StatedCampaign,
): boolean {
  const prose = joinProse(section);
  const hasDate =
    hasPostingDate(campaign) ||
    campaign.visitAt !== null ||
    campaign.visitWindowEnd !== null;
  if (!section.slice(0, 2).some(hasName) || isRejection(section)) {
    return false;
  }
  if (
    section[0].opens === 'tableRow' ||
    CAMPAIGN_TYPE_PATTERN.test(prose) ||
    hasPostingDate(shared)
  ) {
    return hasDate;
  }
  return (
    hasPostingDate(campaign) &&
    [DATE_LABELS.content, DATE_LABELS.publish, /마감/].some(pattern =>
      pattern.test(prose),
    )
  );
}

/** One campaign has one deadline for each platform. */
function repeatsPlatform(listed: ListedCampaign[]): boolean {
  const names = listed.flatMap(({section}) => readPlatformNames(section));
  return new Set(names).size < names.length;
}

function countStatedDates(
  campaigns: StatedCampaign[],
  field: 'visitAt' | 'publishAt',
): number {
  return campaigns.filter(campaign => campaign[field] !== null).length;
}

/** One campaign has one visit and one publish date. */
function repeatsEvent(listed: ListedCampaign[]): boolean {
  const campaigns = listed.map(({campaign}) => campaign);
  return (
    countStatedDates(campaigns, 'visitAt') >= 2 ||
    countStatedDates(campaigns, 'publishAt') >= 2
  );
}

/** An introduction that names one business makes the list below it the details of one campaign. */
function introducesOneCampaign(
  sentences: ParsedSentence[],
  listed: ListedCampaign[],
): boolean {
  const [firstSentence] = listed[0].section;
  const introduction = sentences.slice(0, sentences.indexOf(firstSentence));
  return (
    firstSentence.opens !== 'tableRow' &&
    hasIntroducedName(introduction) &&
    !CAMPAIGN_COUNT_PATTERN.test(joinProse(introduction)) &&
    !repeatsPlatform(listed) &&
    !repeatsEvent(listed) &&
    listed.filter(
      ({section}) =>
        CAMPAIGN_TYPE_PATTERN.test(joinProse(section)) ||
        hasIntroducedName(section),
    ).length < 2
  );
}

function readSections({shared, sections}: Sections): ListedCampaign[] {
  const sharedCampaign = readCampaign(shared);
  const sharedKind = readKind(joinProse(shared), false);
  return sections.flatMap(section => {
    const campaign = readCampaign(section, sharedKind);
    return isListedCampaign(campaign, section, sharedCampaign)
      ? {campaign: inheritSharedValues(campaign, sharedCampaign), section}
      : [];
  });
}

/** One campaign has one name and one schedule, so a second of each proves a list. */
function areSeparateCampaigns(campaigns: StatedCampaign[]): boolean {
  const nameCount = new Set(campaigns.map(({title}) => title)).size;
  const postingCount = campaigns.filter(hasPostingDate).length;
  const visitCount = countStatedDates(campaigns, 'visitAt');
  return nameCount >= 2 && Math.max(postingCount, visitCount) >= 2;
}

/**
 * True when the campaigns are described alike, fill most of the text and start
 * with their names, and none corrects another.
 */
function isCompactList(
  listed: ListedCampaign[],
  sentenceCount: number,
): boolean {
  const sentences = listed.flatMap(({section}) => section);
  const describedCount = listed.filter(
    ({campaign, section}) =>
      campaign.reviewTargets.length > 0 ||
      campaign.visitAt !== null ||
      CAMPAIGN_TYPE_PATTERN.test(joinProse(section)),
  ).length;
  return (
    (describedCount === 0 || describedCount === listed.length) &&
    sentences.length * 2 >= sentenceCount &&
    listed.every(({campaign, section}) =>
      section[0].text.includes(campaign.title.split(' ')[0]),
    ) &&
    !sentences.some(({dates}) => dates.some(date => date.isRevision))
  );
}

/** Returns the campaigns of a text that lists several, or `null` for any other text. */
export function splitCampaigns(
  sentences: ParsedSentence[],
): StatedCampaign[] | null {
  for (const isStart of [...MARKED_START_TESTS, ...UNMARKED_START_TESTS]) {
    const split = splitSections(sentences, isStart);
    if (split.sections.length < 2 || isRejection(split.shared)) {
      continue;
    }
    const listed = readSections(split);
    const campaigns = listed.map(({campaign}) => campaign);
    const isList =
      MARKED_START_TESTS.includes(isStart) ||
      isCompactList(listed, split.sections.flat().length);
    if (
      isList &&
      areSeparateCampaigns(campaigns) &&
      !introducesOneCampaign(sentences, listed)
    ) {
      return campaigns;
    }
  }
  return null;
}

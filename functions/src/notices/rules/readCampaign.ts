import type {CampaignKind} from '../../../../lib/Domain/campaign';
import type {
  StatedCampaign,
  StatedDeadline,
  StatedTarget,
} from '../noticeExtractor';
import {asksForPost, readDeadlines} from './deadlines/readDeadlines';
import {readDate, selectDate, toStatedDate} from './fields/assignDateRoles';
import type {AssignedDate} from './fields/assignDateRoles';
import {readCampaignDates} from './fields/readCampaignDates';
import {readDetails} from './fields/readDetails';
import {readKind} from './fields/readKind';
import {readMoney} from './fields/readMoney';
import {readPlatformNames} from './fields/readPlatforms';
import {readTitle} from './fields/readTitle';
import {readVisit, selectVisit} from './fields/readVisit';
import {joinProse} from './mentions/findMentions';
import type {ParsedSentence} from './mentions/findMentions';
import {hasHangul} from './textSpans';
import {
  DELIVERY_PATTERN,
  OFFER_PATTERN,
  VISIT_OFFER_PATTERN,
} from './vocabulary/campaigns';

/** What the introduction of a list says about each entry. */
export interface ListContext {
  /** Applies to an entry that states no kind. */
  sharedKind: CampaignKind | null;
  isInDeadlineList: boolean;
}

const NO_LIST_CONTEXT: ListContext = {
  sharedKind: null,
  isInDeadlineList: false,
};
const NO_DEADLINE: StatedDeadline = {date: null, offset: null};
const MAX_NOTE_SENTENCE_COUNT = 4;

function toTarget(
  name: string,
  deadline: StatedDeadline = NO_DEADLINE,
): StatedTarget {
  return name === 'blog' || name === 'instagram'
    ? {platform: name, otherName: null, deadline}
    : {platform: 'other', otherName: name, deadline};
}

/** In a short note or a chat about a place, a date with no label is the visit. */
function acceptsBareVisit(
  sentences: ParsedSentence[],
  kind: CampaignKind,
): boolean {
  const isNoteOrChat =
    sentences.length <= MAX_NOTE_SENTENCE_COUNT ||
    sentences.some(sentence => sentence.speaker !== null);
  return (
    isNoteOrChat &&
    (kind === 'experience' || kind === 'visitSponsor') &&
    !DELIVERY_PATTERN.test(joinProse(sentences))
  );
}

/** For a text that names no kind: a direct offer is a sponsorship. */
function inferKind(
  sentences: ParsedSentence[],
  dates: AssignedDate[],
  hasVisit: boolean,
): CampaignKind {
  const isOffer =
    OFFER_PATTERN.test(joinProse(sentences)) &&
    selectDate(dates, 'window') === null;
  if (isOffer) {
    return hasVisit ? 'visitSponsor' : 'productSponsor';
  }
  return selectDate(dates, 'publish') && !hasVisit
    ? 'articlePublish'
    : 'experience';
}

/** Reads `sentences` as one campaign. */
export function readCampaign(
  sentences: ParsedSentence[],
  {sharedKind, isInDeadlineList}: ListContext = NO_LIST_CONTEXT,
): StatedCampaign {
  const prose = joinProse(sentences);
  const title =
    readTitle(sentences)?.name ??
    (hasHangul(prose) ? '새 캠페인' : 'New campaign');
  const dates = readCampaignDates(sentences, {
    title,
    isArticle: (readKind(prose, false) ?? sharedKind) === 'articlePublish',
    isInDeadlineList,
  });
  const statedVisit = selectVisit(dates, {acceptsBareDate: false});
  const hasVisit = statedVisit !== null;
  const kind =
    readKind(prose, hasVisit) ??
    sharedKind ??
    inferKind(sentences, dates, hasVisit);
  const deadlines = readDeadlines(
    sentences,
    dates,
    sharedKind !== null || asksForPost(sentences),
  );
  const visit =
    statedVisit ??
    selectVisit(dates, {acceptsBareDate: acceptsBareVisit(sentences, kind)});
  const window = selectDate(dates, 'window');
  const details = readDetails(sentences);
  const isVisited =
    visit !== null ||
    (kind !== 'articlePublish' &&
      (VISIT_OFFER_PATTERN.test(prose) || !DELIVERY_PATTERN.test(prose)));
  const platformNames = new Set([
    ...readPlatformNames(sentences),
    ...deadlines.byPlatformName.keys(),
  ]);

  return {
    title,
    kind: kind === 'productSponsor' && hasVisit ? 'visitSponsor' : kind,
    visitAt: visit && readVisit(visit, dates, sentences),
    visitWindowStart: window?.value.rangeStart
      ? toStatedDate(window, window.value.rangeStart)
      : null,
    visitWindowEnd: window && toStatedDate(window),
    receivedAt: readDate(dates, 'receipt'),
    draftDeadline: readDate(dates, 'draft'),
    publishAt: readDate(dates, 'publish'),
    reviewDeadline: deadlines.shared ?? NO_DEADLINE,
    reviewTargets: [...platformNames].map(name =>
      toTarget(name, deadlines.byPlatformName.get(name)),
    ),
    ...readMoney(sentences, kind, readDate(dates, 'payment')),
    ...details,
    // The only address in a notice about a parcel or an article is the sender's.
    address: isVisited ? details.address : null,
  };
}

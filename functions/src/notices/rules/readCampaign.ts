import type {CampaignKind} from '../../../../lib/Domain/campaign';
import type {
  StatedCampaign,
  StatedDeadline,
  StatedTarget,
} from '../noticeExtractor';
import {
  assignDateRoles,
  isLabelledPostingDate,
  readDate,
  selectDate,
  toStatedDate,
} from './fields/assignDateRoles';
import type {AssignedDate} from './fields/assignDateRoles';
import {isStatedAsDeadline} from './fields/getLabelledRole';
import {asksForPost, readDeadlines} from './fields/readDeadlines';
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

/** A supplied article has no visit, so its last unexplained date is the day of publication. */
function reassignArticleDates(assignedDates: AssignedDate[]): AssignedDate[] {
  const dates = assignedDates.map((date): AssignedDate =>
    date.role === 'deadline' && !isStatedAsDeadline(date)
      ? {...date, role: 'publish'}
      : date,
  );
  const hasPostingDate = dates.some(isLabelledPostingDate);
  const unexplainedDates = dates.filter(
    date => date.role === 'visit' && !date.isLabelled,
  );
  const publishDate = hasPostingDate ? null : unexplainedDates.at(-1);
  return dates.map(date =>
    date.role === 'visit' && !date.isLabelled
      ? {...date, role: date === publishDate ? 'publish' : 'unrelated'}
      : date,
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

/** Reads `sentences` as one campaign. `sharedKind` applies when they state no kind. */
export function readCampaign(
  sentences: ParsedSentence[],
  sharedKind: CampaignKind | null = null,
): StatedCampaign {
  const prose = joinProse(sentences);
  const assignedDates = assignDateRoles(sentences);
  const isArticle = (readKind(prose, false) ?? sharedKind) === 'articlePublish';
  const dates = isArticle ? reassignArticleDates(assignedDates) : assignedDates;
  const statedVisit = selectVisit(dates, {acceptsBareDate: false});
  const hasVisit = statedVisit !== null;
  const kind =
    readKind(prose, hasVisit) ??
    sharedKind ??
    inferKind(sentences, dates, hasVisit);
  const visit =
    statedVisit ??
    selectVisit(dates, {acceptsBareDate: acceptsBareVisit(sentences, kind)});
  const window = selectDate(dates, 'window');
  const details = readDetails(sentences);
  const isVisited =
    visit !== null ||
    (kind !== 'articlePublish' &&
      (VISIT_OFFER_PATTERN.test(prose) || !DELIVERY_PATTERN.test(prose)));
  const deadlines = readDeadlines(
    sentences,
    dates,
    sharedKind !== null || asksForPost(sentences),
  );
  const platformNames = new Set([
    ...readPlatformNames(sentences),
    ...deadlines.byPlatformName.keys(),
  ]);

  return {
    title:
      readTitle(sentences)?.name ??
      (hasHangul(prose) ? '새 캠페인' : 'New campaign'),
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

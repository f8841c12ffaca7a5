import type {CampaignKind} from '../../../../lib/Domain/campaign';
import type {
  StatedCampaign,
  StatedDeadline,
  StatedTarget,
} from '../noticeExtractor';
import {
  assignDateRoles,
  readDate,
  selectDate,
  toStatedDate,
} from './fields/assignDateRoles';
import {readDeadlines} from './fields/readDeadlines';
import {readDetails} from './fields/readDetails';
import {readKind} from './fields/readKind';
import {readMoney} from './fields/readMoney';
import {readPlatformNames} from './fields/readPlatforms';
import {readTitle} from './fields/readTitle';
import {readVisit, selectVisit} from './fields/readVisit';
import {joinProse} from './mentions/findMentions';
import type {ParsedSentence} from './mentions/findMentions';
import {hasHangul} from './textSpans';
import {DELIVERY_PATTERN} from './vocabulary/campaigns';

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

/** Reads `sentences` as one campaign. `sharedKind` applies when they state no kind. */
export function readCampaign(
  sentences: ParsedSentence[],
  sharedKind: CampaignKind | null = null,
): StatedCampaign {
  const prose = joinProse(sentences);
  const dates = assignDateRoles(sentences);
  const publishAt = readDate(dates, 'publish');
  const statedVisit = selectVisit(dates, 1);
  const defaultKind =
    publishAt && !statedVisit ? 'articlePublish' : 'experience';
  const kind =
    readKind(prose, statedVisit !== null) ?? sharedKind ?? defaultKind;
  const visit =
    statedVisit ??
    (acceptsBareVisit(sentences, kind) ? selectVisit(dates, 0) : null);
  const window = selectDate(dates, 'window');
  const deadlines = readDeadlines(sentences, dates);
  const platformNames = new Set([
    ...readPlatformNames(sentences),
    ...deadlines.byPlatformName.keys(),
  ]);

  return {
    title:
      readTitle(sentences)?.name ??
      (hasHangul(prose) ? '새 캠페인' : 'New campaign'),
    kind: kind === 'productSponsor' && visit ? 'visitSponsor' : kind,
    visitAt: visit && readVisit(visit, dates, sentences),
    visitWindowStart: window?.value.rangeStart
      ? toStatedDate(window, window.value.rangeStart)
      : null,
    visitWindowEnd: window && toStatedDate(window),
    receivedAt: readDate(dates, 'receipt'),
    draftDeadline: readDate(dates, 'draft'),
    publishAt,
    reviewDeadline: deadlines.shared ?? NO_DEADLINE,
    reviewTargets: [...platformNames].map(name =>
      toTarget(name, deadlines.byPlatformName.get(name)),
    ),
    ...readMoney(sentences, kind, readDate(dates, 'payment')),
    ...readDetails(sentences),
  };
}

import {isDeepStrictEqual} from 'node:util';
import {type} from 'arktype';
import {getDatePart, getTimePart} from '../../lib/Domain/dates';
import type {LocalDate, LocalTime} from '../../lib/Domain/dates';
import {dateSchema} from '../../lib/Domain/fieldSchemas';
import type {DraftFee, NoticeDraft} from '../../lib/Domain/Notice/noticeDraft';

const MAX_READABLE_TITLE_LENGTH = 40;

const expectedCampaignSchema = type({
  titleIncludes: 'string',
  kinds: 'string[]',
  visitDate: 'string | null',
  visitTime: 'string | null',
  publishAt: 'string | null',
  reviewDeadline: 'string | null',
  platforms: 'string[]',
  fees: type({amountKrw: 'number'}).array(),
});

export const noticeCaseSchema = type({
  id: 'string',
  today: dateSchema,
  text: 'string',
  expected: expectedCampaignSchema.array(),
});

export type NoticeCase = typeof noticeCaseSchema.infer;
type ExpectedCampaign = typeof expectedCampaignSchema.infer;

export interface DraftSummary extends Pick<
  NoticeDraft,
  'title' | 'kind' | 'publishAt' | 'reviewDeadline' | 'platforms'
> {
  visitDate: LocalDate | null;
  visitTime: LocalTime | null;
  fees: Pick<DraftFee, 'type' | 'amountKrw'>[];
}

export const SCORE_NAMES = [
  'deadline',
  'schedule',
  'title',
  'kind',
  'wrongDeadline',
] as const;

export type CaseScore = Record<(typeof SCORE_NAMES)[number], boolean>;

export function summarizeDraft(draft: NoticeDraft): DraftSummary {
  return {
    title: draft.title,
    kind: draft.kind,
    visitDate: draft.visitAt && getDatePart(draft.visitAt),
    visitTime: draft.visitAt && getTimePart(draft.visitAt),
    publishAt: draft.publishAt,
    reviewDeadline: draft.reviewDeadline,
    platforms: [...draft.platforms].sort(),
    fees: draft.fees.map(fee => ({type: fee.type, amountKrw: fee.amountKrw})),
  };
}

function getScheduleValues(
  campaign: DraftSummary | ExpectedCampaign,
): unknown[] {
  return [
    campaign.reviewDeadline,
    campaign.visitDate,
    campaign.visitTime,
    campaign.publishAt,
    [...campaign.platforms].sort(),
    campaign.fees.map(fee => fee.amountKrw).sort(),
  ];
}

export function scoreCase(
  drafts: DraftSummary[],
  expectedCampaigns: ExpectedCampaign[],
): CaseScore {
  function matchEveryDraft(
    isMatch: (draft: DraftSummary, expected: ExpectedCampaign) => boolean,
  ): boolean {
    return (
      drafts.length === expectedCampaigns.length &&
      drafts.every((draft, index) => isMatch(draft, expectedCampaigns[index]))
    );
  }

  const expectedDeadlines = expectedCampaigns.map(
    expected => expected.reviewDeadline,
  );
  return {
    deadline: matchEveryDraft(
      (draft, expected) => draft.reviewDeadline === expected.reviewDeadline,
    ),
    schedule: matchEveryDraft((draft, expected) =>
      isDeepStrictEqual(getScheduleValues(draft), getScheduleValues(expected)),
    ),
    title: matchEveryDraft(
      ({title}, expected) =>
        title.includes(expected.titleIncludes) &&
        title.length <= MAX_READABLE_TITLE_LENGTH,
    ),
    kind: matchEveryDraft((draft, expected) =>
      expected.kinds.includes(draft.kind),
    ),
    wrongDeadline: drafts.some(
      ({reviewDeadline}) =>
        reviewDeadline !== null && !expectedDeadlines.includes(reviewDeadline),
    ),
  };
}

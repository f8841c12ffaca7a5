import {
  createBlankPayment,
  createBlankReviewTarget,
} from '../../Domain/blankRecords';
import type {Campaign, Payment, ReviewTarget} from '../../Domain/campaign';
import {getVisitDate} from '../../Domain/campaignDates';
import {getTimePart, joinDateTime} from '../../Domain/dates';
import type {LocalDate, LocalTime} from '../../Domain/dates';
import {MAX_DEADLINE_OFFSET_DAYS} from '../../Domain/limits';

/** Fields that the user types, and that the schema parses. */
type TypedField =
  | 'title'
  | 'brand'
  | 'deadlineOffsetDays'
  | 'siteName'
  | 'sourceUrl'
  | 'address'
  | 'contactPhone'
  | 'benefitValueKrw'
  | 'expenseKrw'
  | 'keywords'
  | 'notes';

interface PickedValues extends Pick<
  Campaign,
  | 'kind'
  | 'visitWindowStart'
  | 'visitWindowEnd'
  | 'receivedAt'
  | 'draftDeadline'
  | 'publishAt'
  | 'reviewDeadline'
> {
  visitDate: LocalDate | null;
  visitTime: LocalTime | null;
}

type TargetOutput = Pick<
  ReviewTarget,
  'id' | 'platform' | 'otherName' | 'deadline'
>;
type PaymentOutput = Pick<
  Payment,
  'id' | 'type' | 'amountKrw' | 'hasWithholding' | 'expectedAt' | 'settledAt'
>;

export interface CampaignFormInput
  extends PickedValues, Record<TypedField | 'missions', string> {
  reviewTargets: (Omit<TargetOutput, 'otherName'> & {otherName: string})[];
  payments: (Omit<PaymentOutput, 'amountKrw'> & {amountKrw: string})[];
}

export interface CampaignFormOutput
  extends PickedValues, Pick<Campaign, TypedField> {
  missions: string[];
  reviewTargets: TargetOutput[];
  payments: PaymentOutput[];
}

/** Accepts `7`, `7일` and `7 days`. */
export function parseOffsetDays(text: string): number | null {
  const match = /^(\d+)\s*(일|days?)?$/i.exec(text.normalize('NFKC').trim());
  const dayCount = match ? Number(match[1]) : Infinity;
  return dayCount <= MAX_DEADLINE_OFFSET_DAYS ? dayCount : null;
}

export function toFormInput(campaign: Campaign): CampaignFormInput {
  return {
    title: campaign.title,
    brand: campaign.brand ?? '',
    kind: campaign.kind,
    visitDate: getVisitDate(campaign),
    visitTime: campaign.visitAt && getTimePart(campaign.visitAt),
    visitWindowStart: campaign.visitWindowStart,
    visitWindowEnd: campaign.visitWindowEnd,
    receivedAt: campaign.receivedAt,
    draftDeadline: campaign.draftDeadline,
    publishAt: campaign.publishAt,
    reviewDeadline: campaign.reviewDeadline,
    deadlineOffsetDays: String(campaign.deadlineOffsetDays ?? ''),
    siteName: campaign.siteName ?? '',
    sourceUrl: campaign.sourceUrl ?? '',
    address: campaign.address ?? '',
    contactPhone: campaign.contactPhone ?? '',
    benefitValueKrw: String(campaign.benefitValueKrw ?? ''),
    expenseKrw: String(campaign.expenseKrw ?? ''),
    keywords: campaign.keywords.join(', '),
    missions: campaign.missions.map(mission => mission.text).join('\n'),
    notes: campaign.notes ?? '',
    reviewTargets: campaign.reviewTargets.map(
      ({id, platform, otherName, deadline}) => ({
        id,
        platform,
        otherName: otherName ?? '',
        deadline,
      }),
    ),
    payments: campaign.payments.map(payment => ({
      id: payment.id,
      type: payment.type,
      amountKrw: String(payment.amountKrw),
      hasWithholding: payment.hasWithholding,
      expectedAt: payment.expectedAt,
      settledAt: payment.settledAt,
    })),
  };
}

/** Keeps what the form does not show: progress, posted URLs and ticked missions. */
export function applyFormOutput(
  campaign: Campaign,
  output: CampaignFormOutput,
): Campaign {
  const {visitDate, visitTime, missions, reviewTargets, payments, ...fields} =
    output;
  const campaignId = campaign.id;
  return {
    ...campaign,
    ...fields,
    visitAt: visitDate && joinDateTime(visitDate, visitTime),
    missions: missions.map(text => ({
      text,
      done: campaign.missions.some(
        mission => mission.text === text && mission.done,
      ),
    })),
    reviewTargets: reviewTargets.map(target => ({
      ...(campaign.reviewTargets.find(({id}) => id === target.id) ??
        createBlankReviewTarget({...target, campaignId})),
      ...target,
    })),
    payments: payments.map(payment => ({
      ...(campaign.payments.find(({id}) => id === payment.id) ??
        createBlankPayment({...payment, campaignId})),
      ...payment,
      settled: payment.settledAt !== null,
    })),
  };
}

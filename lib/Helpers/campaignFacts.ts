import type {Campaign, Payment, ReviewTarget} from '../Domain/campaign';
import {estimateWithholding} from '../Domain/payments';
import {
  describeExpectedDate,
  describeVisitWindow,
  getPlatformLabel,
  joinLabels,
} from './labels';
import type {Localizer} from './localizer';

/** One labelled value of a campaign, formatted for display. */
export interface Fact {
  /** A field name, or the id of `reviewTarget` or `payment`. */
  key: string;
  label: string;
  value: string;
  detail?: string | null;
  reviewTarget?: ReviewTarget;
  payment?: Payment;
}

type FactField =
  | 'visitWindow'
  | 'visitAt'
  | 'receivedAt'
  | 'draftDeadline'
  | 'publishAt'
  | 'reviewDeadline'
  | 'reviewTargets'
  | 'benefitValueKrw'
  | 'expenseKrw'
  | 'siteName'
  | 'sourceUrl'
  | 'address'
  | 'contactPhone'
  | 'keywords';

/** Fields without a value are left out. */
function toFacts(
  entries: [field: FactField, value: string | null, detail?: string | null][],
  {t}: Localizer,
): Fact[] {
  return entries.flatMap(([key, value, detail]) =>
    value ? [{key, label: t(`campaign.field.${key}`), value, detail}] : [],
  );
}

export function formatHashtags(keywords: string[]): string {
  return keywords.map(keyword => `#${keyword}`).join(' ');
}

/** Describes the net amount after withholding, and the payment's date. */
export function describePayment(
  payment: Payment,
  localizer: Localizer,
): string {
  const {t, formatAmount, formatDate} = localizer;
  const taxKrw = estimateWithholding(payment);
  return joinLabels([
    taxKrw > 0
      ? t('campaign.netAmount', {
          amount: formatAmount(payment.amountKrw - taxKrw),
        })
      : null,
    payment.settledAt === null
      ? describeExpectedDate(payment, localizer)
      : t('campaign.paymentReceived', {date: formatDate(payment.settledAt)}),
  ]);
}

export function listDateFacts(
  campaign: Campaign,
  localizer: Localizer,
): Fact[] {
  const {deadlineOffsetDays, reviewDeadline} = campaign;
  const formatValue = (date: string | null): string | null =>
    date && localizer.formatDateTime(date);
  const offsetText =
    deadlineOffsetDays === null
      ? null
      : localizer.t('campaign.deadlineOffset', {count: deadlineOffsetDays});
  return toFacts(
    [
      ['visitWindow', describeVisitWindow(campaign, localizer)],
      ['visitAt', formatValue(campaign.visitAt)],
      ['receivedAt', formatValue(campaign.receivedAt)],
      ['draftDeadline', formatValue(campaign.draftDeadline)],
      ['publishAt', formatValue(campaign.publishAt)],
      [
        'reviewDeadline',
        formatValue(reviewDeadline) ?? offsetText,
        reviewDeadline && offsetText,
      ],
    ],
    localizer,
  );
}

export function listValueFacts(
  campaign: Campaign,
  localizer: Localizer,
): Fact[] {
  const formatValue = (amountKrw: number | null): string | null =>
    amountKrw === null ? null : localizer.formatAmount(amountKrw);
  return toFacts(
    [
      ['benefitValueKrw', formatValue(campaign.benefitValueKrw)],
      ['expenseKrw', formatValue(campaign.expenseKrw)],
    ],
    localizer,
  );
}

function listPlatformFacts(
  {reviewTargets}: Campaign,
  localizer: Localizer,
): Fact[] {
  const {t, formatDateTime} = localizer;
  const platformLabels = reviewTargets.map(target =>
    getPlatformLabel(target, t),
  );
  const deadlineFacts = reviewTargets.flatMap((reviewTarget, index) =>
    reviewTarget.deadline === null
      ? []
      : {
          key: reviewTarget.id,
          label: t('agenda.platformDeadline', {
            platforms: platformLabels[index],
          }),
          value: formatDateTime(reviewTarget.deadline),
          reviewTarget,
        },
  );
  return [
    ...deadlineFacts,
    ...toFacts([['reviewTargets', joinLabels(platformLabels)]], localizer),
  ];
}

export function listCampaignFacts(
  campaign: Campaign,
  localizer: Localizer,
): Fact[] {
  return [
    ...listDateFacts(campaign, localizer),
    ...listPlatformFacts(campaign, localizer),
    ...campaign.payments.map(payment => ({
      key: payment.id,
      label: localizer.t(`campaign.paymentType.${payment.type}`),
      value: localizer.formatAmount(payment.amountKrw),
      detail:
        payment.hasWithholding || payment.expectedAt
          ? describePayment(payment, localizer)
          : null,
      payment,
    })),
    ...listValueFacts(campaign, localizer),
    ...toFacts(
      [
        ['siteName', campaign.siteName],
        ['sourceUrl', campaign.sourceUrl],
        ['address', campaign.address],
        ['contactPhone', campaign.contactPhone],
        ['keywords', formatHashtags(campaign.keywords)],
      ],
      localizer,
    ),
  ];
}

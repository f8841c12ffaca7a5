import type {Translator} from '../../../locales';
import type {Campaign} from '../../Domain/campaign';
import {getTargetDeadline, getVisitDate} from '../../Domain/campaignDates';
import {getTimePart, getZonedDate} from '../../Domain/dates';
import {sumPayments} from '../../Domain/Earnings/paymentTotals';
import type {ProgressEntry} from '../../Domain/Export/exportRecords';
import type {PaymentEntry} from '../../Domain/payments';
import {getPlatformLabel, getStatusLabel} from '../../Helpers/labels';
import {defineColumn} from './sheetTable';
import type {Column} from './sheetTable';

const NAME_WIDTH = 24;
const TITLE_WIDTH = 34;
const LONG_TEXT_WIDTH = 48;

const AMOUNT_KEYS = [
  'grossKrw',
  'taxKrw',
  'netKrw',
  'settledKrw',
  'unsettledKrw',
  'refundKrw',
] as const;

function joinValues(values: (string | null)[]): string | null {
  return values.filter(Boolean).join(', ') || null;
}

export function listCampaignColumns(t: Translator): Column<Campaign>[] {
  return [
    defineColumn(
      t('campaign.field.title'),
      'text',
      row => row.title,
      TITLE_WIDTH,
    ),
    defineColumn(
      t('campaign.field.brand'),
      'text',
      row => row.brand,
      NAME_WIDTH,
    ),
    defineColumn(
      t('campaign.field.kind'),
      'text',
      row => t(`campaign.kind.${row.kind}`),
      NAME_WIDTH,
    ),
    defineColumn(t('exporting.column.status'), 'text', row =>
      getStatusLabel(row, t),
    ),
    defineColumn(t('campaign.field.siteName'), 'text', row => row.siteName),
    defineColumn(t('campaign.field.visitDate'), 'date', getVisitDate),
    defineColumn(
      t('campaign.field.visitTime'),
      'time',
      row => row.visitAt && getTimePart(row.visitAt),
    ),
    defineColumn(t('campaign.field.receivedAt'), 'date', row => row.receivedAt),
    defineColumn(
      t('campaign.field.draftDeadline'),
      'date',
      row => row.draftDeadline,
    ),
    defineColumn(t('campaign.field.publishAt'), 'date', row => row.publishAt),
    defineColumn(
      t('campaign.field.reviewDeadline'),
      'date',
      row => row.reviewDeadline,
    ),
    defineColumn(
      t('campaign.field.benefitValueKrw'),
      'amount',
      row => row.benefitValueKrw,
    ),
    defineColumn(
      t('campaign.field.expenseKrw'),
      'amount',
      row => row.expenseKrw,
    ),
    defineColumn(
      t('exporting.column.platform'),
      'text',
      row =>
        joinValues(
          row.reviewTargets.map(target => getPlatformLabel(target, t)),
        ),
      NAME_WIDTH,
    ),
    defineColumn(
      t('exporting.column.postedUrl'),
      'text',
      row => joinValues(row.reviewTargets.map(target => target.postedUrl)),
      LONG_TEXT_WIDTH,
    ),
    defineColumn(
      t('campaign.field.notes'),
      'text',
      row => row.notes,
      LONG_TEXT_WIDTH,
    ),
  ];
}

function defineTitleColumn(t: Translator): Column<{campaign: Campaign}> {
  return defineColumn(
    t('campaign.field.title'),
    'text',
    row => row.campaign.title,
    TITLE_WIDTH,
  );
}

export function listProgressColumns(
  t: Translator,
  timezone: string,
): Column<ProgressEntry>[] {
  return [
    defineTitleColumn(t),
    defineColumn(
      t('campaign.field.kind'),
      'text',
      row => t(`campaign.kind.${row.campaign.kind}`),
      NAME_WIDTH,
    ),
    defineColumn(t('exporting.column.status'), 'text', row =>
      getStatusLabel(row.campaign, t),
    ),
    defineColumn(
      t('exporting.column.platform'),
      'text',
      ({target}) => target && getPlatformLabel(target, t),
    ),
    defineColumn(
      t('campaign.field.publishAt'),
      'date',
      row => row.campaign.publishAt,
    ),
    defineColumn(
      t('campaign.field.reviewDeadline'),
      'date',
      ({campaign, target}) =>
        target ? getTargetDeadline(campaign, target) : campaign.reviewDeadline,
    ),
    defineColumn(t('exporting.column.postedAt'), 'date', ({target}) =>
      target?.postedAt ? getZonedDate(target.postedAt, timezone) : null,
    ),
    defineColumn(
      t('exporting.column.postedUrl'),
      'text',
      ({target}) => target && target.postedUrl,
      LONG_TEXT_WIDTH,
    ),
  ];
}

export function listSettlementColumns(t: Translator): Column<PaymentEntry>[] {
  return [
    defineTitleColumn(t),
    defineColumn(
      t('campaign.field.brand'),
      'text',
      row => row.campaign.brand,
      NAME_WIDTH,
    ),
    defineColumn(t('exporting.column.paymentType'), 'text', ({payment}) =>
      t(`campaign.paymentType.${payment.type}`),
    ),
    defineColumn(t('exporting.column.status'), 'text', ({payment}) =>
      t(`campaign.paymentState.${payment.settled ? 'settled' : 'unsettled'}`),
    ),
    defineColumn(
      t('campaign.field.expectedAt'),
      'date',
      row => row.payment.expectedAt,
    ),
    defineColumn(
      t('campaign.field.settledAt'),
      'date',
      row => row.payment.settledAt,
    ),
    ...AMOUNT_KEYS.map(key =>
      defineColumn<PaymentEntry>(
        t(`exporting.column.${key}`),
        'amount',
        row => sumPayments([row.payment])[key],
      ),
    ),
  ];
}

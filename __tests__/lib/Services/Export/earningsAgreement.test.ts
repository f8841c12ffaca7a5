import fc from 'fast-check';
import {PAYMENT_TYPES} from '../../../../lib/Domain/campaign';
import {getMonthRange, shiftDate} from '../../../../lib/Domain/dates';
import {buildMonthlyEarnings} from '../../../../lib/Domain/Earnings/monthlyEarnings';
import {buildUnsettledSummary} from '../../../../lib/Domain/Earnings/unsettledSummary';
import {buildYearlyEarnings} from '../../../../lib/Domain/Earnings/yearlyEarnings';
import {getYearRange} from '../../../../lib/Domain/Earnings/years';
import {MAX_AMOUNT_KRW} from '../../../../lib/Domain/limits';
import {
  buildCampaign,
  buildPayment,
  NOW,
  TODAY,
} from '../../../support/builders';
import {exportWorkbook} from './exportFixture';
import {readRows} from './workbookSupport';

const dateArbitrary = fc.option(
  fc.nat(60).map(dayCount => shiftDate('2026-12-15', dayCount)),
  {freq: 3},
);
const timestampArbitrary = fc.constantFrom(null, null, null, NOW);

const paymentArbitrary = fc
  .record({
    type: fc.constantFrom(...PAYMENT_TYPES),
    amountKrw: fc.integer({min: 0, max: MAX_AMOUNT_KRW}),
    hasWithholding: fc.boolean(),
    expectedAt: dateArbitrary,
    settledAt: dateArbitrary,
  })
  .map(fields => buildPayment({...fields, settled: fields.settledAt !== null}));

const campaignArbitrary = fc
  .record({
    reviewDeadline: dateArbitrary,
    cancelledAt: timestampArbitrary,
    deletedAt: timestampArbitrary,
    payments: fc.array(paymentArbitrary, {maxLength: 4}),
  })
  .map(buildCampaign);

function assertProperty(checkCampaigns) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(campaignArbitrary, {minLength: 8}),
      checkCampaigns,
    ),
    {seed: 1, numRuns: 20},
  );
}

async function exportSettlements(campaigns, range) {
  const workbook = await exportWorkbook(campaigns, {
    range,
    sheetTypes: ['settlements'],
  });
  return readRows(workbook, 'Settlements');
}

function sumPeriodRows(rows, dateHeader, period) {
  const sumColumn = header =>
    rows
      .filter(row => row[dateHeader]?.toISOString().startsWith(period))
      .reduce((sum, row) => sum + row[header], 0);
  return {
    grossKrw: sumColumn('Fee (gross)'),
    taxKrw: sumColumn('Estimated tax'),
    netKrw: sumColumn('Net'),
    settledKrw: sumColumn('Settled'),
    unsettledKrw: sumColumn('Unsettled'),
    refundKrw: sumColumn('Refund'),
  };
}

test("the rows expected in a month add up to that month's earnings", () =>
  assertProperty(async campaigns => {
    const rows = await exportSettlements(campaigns, getMonthRange('2027-01'));

    expect(buildMonthlyEarnings(campaigns, '2027-01')).toMatchObject(
      sumPeriodRows(rows, 'Expected on', '2027-01'),
    );
  }));

test("the rows paid in a year add up to that year's earnings", () =>
  assertProperty(async campaigns => {
    const rows = await exportSettlements(campaigns, getYearRange(2027));

    expect(buildYearlyEarnings(campaigns, 2027)).toMatchObject(
      sumPeriodRows(rows, 'Paid on', '2027'),
    );
  }));

test('the total row of a full export equals the unsettled total', () =>
  assertProperty(async campaigns => {
    const rows = await exportSettlements(campaigns, 'all');

    expect(rows.at(-1)).toMatchObject({
      Title: 'Total',
      Unsettled: buildUnsettledSummary(campaigns, TODAY).feeKrw,
    });
  }));

import {buildMonthlyEarnings} from '../../../../lib/Domain/Earnings/monthlyEarnings';
import {buildCampaign, buildPayment, NOW} from '../../../support/builders';

const MONTH = '2027-05';
const DATE = '2027-05-20';

function buildEarnings(campaignFields) {
  return buildMonthlyEarnings([buildCampaign(campaignFields)], MONTH);
}

function buildMonthPayment(overrides = {}) {
  return buildPayment({expectedAt: DATE, ...overrides});
}

test('includes the fees expected on the first and last day of the month', () => {
  const {grossKrw} = buildEarnings({
    payments: [
      buildPayment({amountKrw: 1, expectedAt: '2027-04-30'}),
      buildPayment({amountKrw: 20, expectedAt: '2027-05-01'}),
      buildPayment({amountKrw: 300, expectedAt: '2027-05-31'}),
      buildPayment({amountKrw: 4000, expectedAt: '2027-06-01'}),
    ],
  });

  expect(grossKrw).toBe(320);
});

test('splits the expected fees into settled and unsettled, whatever their settledAt', () => {
  const earnings = buildEarnings({
    payments: [
      buildMonthPayment({amountKrw: 30_000}),
      buildMonthPayment({
        amountKrw: 50_000,
        settled: true,
        settledAt: '2027-06-02',
      }),
    ],
  });

  expect(earnings).toMatchObject({
    grossKrw: 80_000,
    settledKrw: 50_000,
    unsettledKrw: 30_000,
  });
});

test('estimates tax only for a fee with withholding', () => {
  const earnings = buildEarnings({
    payments: [
      buildMonthPayment({amountKrw: 50_000, hasWithholding: true}),
      buildMonthPayment({amountKrw: 10_000}),
    ],
  });

  expect(earnings).toMatchObject({
    grossKrw: 60_000,
    taxKrw: 1650,
    netKrw: 58_350,
  });
});

test('keeps a reimbursement out of income and tax', () => {
  const earnings = buildEarnings({
    payments: [
      buildMonthPayment({
        type: 'reimbursement',
        amountKrw: 32_000,
        hasWithholding: true,
      }),
    ],
  });

  expect(earnings).toMatchObject({grossKrw: 0, taxKrw: 0, refundKrw: 32_000});
});

test('drops only the unsettled fees of a cancelled campaign', () => {
  const earnings = buildEarnings({
    cancelledAt: NOW,
    payments: [
      buildMonthPayment({amountKrw: 1}),
      buildMonthPayment({amountKrw: 20, settled: true}),
      buildMonthPayment({amountKrw: 300, type: 'reimbursement'}),
    ],
  });

  expect(earnings).toMatchObject({grossKrw: 20, refundKrw: 300});
});

test('keeps the spending of a cancelled campaign but not its goods', () => {
  const earnings = buildEarnings({
    cancelledAt: NOW,
    visitAt: DATE,
    benefitValueKrw: 40_000,
    expenseKrw: 5000,
  });

  expect(earnings).toMatchObject({benefitValueKrw: 0, expenseKrw: 5000});
});

test('ignores a deleted campaign', () => {
  const earnings = buildEarnings({
    deletedAt: NOW,
    visitAt: DATE,
    benefitValueKrw: 40_000,
    expenseKrw: 5000,
    payments: [buildMonthPayment(), buildPayment()],
  });

  expect(earnings).toEqual(buildMonthlyEarnings([], MONTH));
});

test('assigns goods to the month of the visit instead of the deadline', () => {
  const {benefitValueKrw} = buildEarnings({
    visitAt: '2027-05-31T19:00',
    reviewDeadline: '2027-06-07',
    benefitValueKrw: 40_000,
  });

  expect(benefitValueKrw).toBe(40_000);
});

test('puts undated fees and goods in their own group', () => {
  const earnings = buildEarnings({
    benefitValueKrw: 40_000,
    payments: [buildPayment({amountKrw: 70_000})],
  });

  expect(earnings).toMatchObject({
    grossKrw: 0,
    benefitValueKrw: 0,
    undated: {grossKrw: 70_000, benefitValueKrw: 40_000},
  });
});

test('lists six months across New Year, including empty ones', () => {
  const {recentMonths} = buildEarnings({
    payments: [
      buildPayment({amountKrw: 1, expectedAt: '2026-11-30'}),
      buildPayment({amountKrw: 20, expectedAt: '2026-12-01'}),
      buildMonthPayment({amountKrw: 300}),
    ],
  });

  expect(recentMonths.map(({month, grossKrw}) => [month, grossKrw])).toEqual([
    ['2026-12', 20],
    ['2027-01', 0],
    ['2027-02', 0],
    ['2027-03', 0],
    ['2027-04', 0],
    ['2027-05', 300],
  ]);
});

import {buildYearlyEarnings} from '../../../../lib/Domain/Earnings/yearlyEarnings';
import {buildCampaign, buildPayment, NOW} from '../../../support/builders';

function buildSettledPayment(settledAt, overrides = {}) {
  return buildPayment({settled: true, settledAt, ...overrides});
}

function buildEarnings(payments, campaignFields = {}) {
  return buildYearlyEarnings(
    [buildCampaign({payments, ...campaignFields})],
    2027,
  );
}

test('assigns a fee to the year of settledAt instead of expectedAt', () => {
  const {grossKrw} = buildEarnings([
    buildSettledPayment('2027-01-02', {amountKrw: 1, expectedAt: '2026-12-30'}),
    buildSettledPayment('2028-01-02', {
      amountKrw: 20,
      expectedAt: '2027-12-30',
    }),
  ]);

  expect(grossKrw).toBe(1);
});

test('ignores an unsettled fee', () => {
  expect(
    buildEarnings([buildPayment({expectedAt: '2027-03-01'})]).grossKrw,
  ).toBe(0);
});

test('ignores a deleted campaign', () => {
  const payments = [buildSettledPayment('2027-03-01')];

  expect(buildEarnings(payments, {deletedAt: NOW}).grossKrw).toBe(0);
});

test('uses expectedAt for a settled fee with no settledAt', () => {
  const payment = buildSettledPayment(null, {
    amountKrw: 7000,
    expectedAt: '2027-03-01',
  });

  expect(buildEarnings([payment]).grossKrw).toBe(7000);
});

test('rounds the tax of each payment before summing', () => {
  const fields = {amountKrw: 15_000, hasWithholding: true};

  const earnings = buildEarnings([
    buildSettledPayment('2027-03-01', fields),
    buildSettledPayment('2027-03-02', fields),
  ]);

  expect(earnings).toMatchObject({taxKrw: 980, netKrw: 29_020});
});

test('lists only the months with income, oldest first', () => {
  const {incomeMonths} = buildEarnings([
    buildSettledPayment('2027-11-01'),
    buildSettledPayment('2027-06-01', {type: 'reimbursement'}),
    buildSettledPayment('2027-02-01'),
  ]);

  expect(incomeMonths.map(totals => totals.month)).toEqual([
    '2027-02',
    '2027-11',
  ]);
});

test("sums the goods of the year's campaigns", () => {
  const campaigns = [
    buildCampaign({receivedAt: '2027-12-31', benefitValueKrw: 1}),
    buildCampaign({receivedAt: '2028-01-01', benefitValueKrw: 20}),
  ];

  expect(buildYearlyEarnings(campaigns, 2027).benefitValueKrw).toBe(1);
});

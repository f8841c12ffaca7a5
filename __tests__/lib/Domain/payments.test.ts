import {
  estimateWithholding,
  listUnsettledPayments,
} from '../../../lib/Domain/payments';
import {buildCampaign, buildPayment, NOW} from '../../support/builders';

test.each([
  [50_000, 1650],
  [100_000, 3300],
  [15_000, 490],
  [33_333, 1080],
  [0, 0],
])('withholds from %i won a tax of %i won', (amountKrw, expected) => {
  expect(
    estimateWithholding(buildPayment({amountKrw, hasWithholding: true})),
  ).toBe(expected);
});

test('withholds nothing from a reimbursement', () => {
  expect(
    estimateWithholding(
      buildPayment({type: 'reimbursement', hasWithholding: true}),
    ),
  ).toBe(0);
});

test('lists unsettled payments by date, with undated ones last', () => {
  const payments = [null, '2027-06-01', '2027-05-01'].map(expectedAt =>
    buildPayment({expectedAt}),
  );
  const entries = listUnsettledPayments([buildCampaign({payments})]);

  expect(entries.map(({payment}) => payment.expectedAt)).toEqual([
    '2027-05-01',
    '2027-06-01',
    null,
  ]);
});

test('lists only the reimbursements of a cancelled campaign', () => {
  const payments = [buildPayment(), buildPayment({type: 'reimbursement'})];

  expect(
    listUnsettledPayments([buildCampaign({payments, cancelledAt: NOW})]),
  ).toMatchObject([{payment: {type: 'reimbursement'}}]);
});

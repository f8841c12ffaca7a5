import {screen} from '@testing-library/react-native';
import {
  buildCampaign,
  buildPayment,
  buildPostedTarget,
  TODAY,
} from '../support/builders';
import {
  failStorageWrites,
  launchSignedInApp,
  openTab,
  pressControl,
} from '../support/renderApp';
import {getLabelledValue} from '../support/labelledValue';

function buildPaidCampaign(title, paymentFields) {
  return buildCampaign({
    title,
    reviewTargets: [buildPostedTarget()],
    payments: [buildPayment({expectedAt: '2027-05-20', ...paymentFields})],
  });
}

async function openEarnings(campaigns) {
  const device = await launchSignedInApp({campaigns});
  await openTab('Earnings');
  return device;
}

test('acceptance 7: settling a fee settles its campaign and lowers the unsettled total', async () => {
  const device = await openEarnings([
    buildPaidCampaign('Granola', {amountKrw: 50_000}),
    buildPaidCampaign('Suitcase', {amountKrw: 18_000}),
  ]);
  expect(getLabelledValue('Unsettled total')).toHaveTextContent(/₩68,000/);

  await pressControl('Mark Granola as settled', 'checkbox');

  expect(getLabelledValue('Unsettled total')).toHaveTextContent(/₩18,000/);
  expect(await device.readStoredRecords('campaign')).toContainEqual(
    expect.objectContaining({title: 'Granola', status: 'settled'}),
  );
});

test('keeps a fee in the total when settling it fails', async () => {
  const device = await openEarnings([
    buildPaidCampaign('Granola', {amountKrw: 50_000}),
  ]);
  failStorageWrites(device);

  await pressControl('Mark Granola as settled', 'checkbox');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(getLabelledValue('Unsettled total')).toHaveTextContent(/₩50,000/);
});

test('offers to add a campaign when nothing is owed', async () => {
  await openEarnings([]);

  expect(
    screen.getByRole('button', {name: 'Add a campaign'}),
  ).toBeOnTheScreen();
});

test('lists late payments first and undated ones last', async () => {
  await openEarnings([
    buildPaidCampaign('Spa', {expectedAt: null}),
    buildPaidCampaign('Suitcase', {expectedAt: '2027-06-01'}),
    buildPaidCampaign('Granola', {expectedAt: '2027-04-01'}),
  ]);

  const titles = screen
    .getAllByText(/^(Spa|Suitcase|Granola)$/)
    .map(element => element.props.children);
  expect(titles).toEqual(['Granola', 'Suitcase', 'Spa']);
});

test('counts an undated fee in the unsettled total but not in the month', async () => {
  await openEarnings([
    buildPaidCampaign('Spa', {amountKrw: 70_000, expectedAt: null}),
  ]);

  expect(getLabelledValue('Expected')).toHaveTextContent(/₩0/);
  expect(getLabelledValue('Unsettled total')).toHaveTextContent(/₩70,000/);
});

test('keeps an undated fee visible after it is settled', async () => {
  await openEarnings([
    buildPaidCampaign('Spa', {amountKrw: 70_000, expectedAt: null}),
  ]);

  await pressControl('Mark Spa as settled', 'checkbox');

  expect(screen.getByText('No date')).toBeOnTheScreen();
  expect(screen.getByText('Includes ₩70,000 settled')).toBeOnTheScreen();
});

test('totals refunds apart from fees', async () => {
  await openEarnings([
    buildPaidCampaign('Granola', {amountKrw: 50_000}),
    buildPaidCampaign('Serum', {amountKrw: 32_000, type: 'reimbursement'}),
  ]);

  expect(getLabelledValue('Unsettled total')).toHaveTextContent(/₩50,000/);
  expect(getLabelledValue('Refunds due')).toHaveTextContent(/₩32,000/);
});

test("shows the month's value received and own spending", async () => {
  await openEarnings([
    buildCampaign({visitAt: TODAY, benefitValueKrw: 45_000, expenseKrw: 3000}),
  ]);

  expect(getLabelledValue('Value received')).toHaveTextContent(/₩45,000/);
  expect(getLabelledValue('Own spending')).toHaveTextContent(/₩3,000/);
});

test.each(['Previous month', 'April 2027, ₩30,000'])(
  'shows April after pressing "%s"',
  async controlName => {
    await openEarnings([
      buildPaidCampaign('Granola', {
        amountKrw: 30_000,
        expectedAt: '2027-04-10',
      }),
    ]);

    await pressControl(controlName);

    expect(getLabelledValue('Expected')).toHaveTextContent(/₩30,000/);
  },
);

test('returns to the current month', async () => {
  await openEarnings([]);
  await pressControl('Next month');

  await pressControl('This month');

  expect(screen.getByText('May 2027')).toBeOnTheScreen();
});

test("shows last year's gross, estimated tax and net", async () => {
  await openEarnings([
    buildPaidCampaign('Granola', {
      amountKrw: 50_000,
      hasWithholding: true,
      settled: true,
      settledAt: '2026-12-30',
    }),
  ]);

  await pressControl('Year', 'radio');
  await pressControl('Previous year');

  expect(getLabelledValue('Received (gross)')).toHaveTextContent(/₩50,000/);
  expect(getLabelledValue('Estimated tax (3.3%)')).toHaveTextContent(/₩1,650/);
  expect(getLabelledValue('Net')).toHaveTextContent(/₩48,350/);
});

test('opens the campaign of an unsettled payment', async () => {
  await openEarnings([
    {...buildPaidCampaign('Granola'), notes: 'Invoice sent'},
  ]);

  await pressControl('Granola');

  expect(screen.getByText('Invoice sent')).toBeOnTheScreen();
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  listSheetNames,
  readRows,
  readWorkbook,
} from '../lib/Services/Export/workbookSupport';
import {buildCampaign, buildPayment} from '../support/builders';
import {
  advanceTimers,
  launchSignedInApp,
  openTab,
  pickValue,
  pressControl,
} from '../support/renderApp';
import {getLabelledValue} from '../support/labelledValue';

jest.mock('../../lib/Services/Export/createWorkbook', () =>
  require('../lib/Services/Export/workbookSupport'),
);

// Fake time that covers every timer of writing or parsing a small workbook.
const WORKBOOK_DURATION_MS = 2000;

async function openExport(campaigns = []) {
  const device = await launchSignedInApp({campaigns});
  await openTab('Earnings');
  await pressControl('Export');
  return device;
}

function startExport() {
  fireEvent.press(screen.getByRole('button', {name: 'Generate'}));
  return act(async () => {});
}

async function generateFile() {
  await startExport();
  await advanceTimers(WORKBOOK_DURATION_MS);
}

async function readSharedWorkbook(device) {
  const workbook = readWorkbook(
    device.exportFiles.get(device.sharedFilePaths.at(-1)),
  );
  await advanceTimers(WORKBOOK_DURATION_MS);
  return workbook;
}

function buildPaidCampaign(date, amountKrw) {
  return buildCampaign({
    reviewDeadline: date,
    payments: [buildPayment({amountKrw, expectedAt: date})],
  });
}

test('acceptance 10: exports April as three sheets, five campaign rows and the Earnings total', async () => {
  const device = await openExport([
    ...[1, 2, 3, 4, 5].map(day =>
      buildPaidCampaign(`2027-04-0${day}`, day * 10_000),
    ),
    buildPaidCampaign('2027-05-01', 7000),
  ]);

  await pressControl('Last month', 'radio');
  await generateFile();
  const workbook = await readSharedWorkbook(device);
  await pressControl('Back');
  await pressControl('Previous month');

  expect(listSheetNames(workbook)).toEqual([
    'Campaigns',
    'Sponsorship progress',
    'Settlements',
  ]);
  expect(readRows(workbook, 'Campaigns')).toHaveLength(5);
  expect(readRows(workbook, 'Settlements').at(-1)).toMatchObject({
    Title: 'Total',
    'Fee (gross)': 150_000,
  });
  expect(getLabelledValue('Expected')).toHaveTextContent(/₩150,000/);
});

test('exports headers only and shows a notice for an empty range', async () => {
  const device = await openExport([buildPaidCampaign('2027-04-01', 7000)]);

  await generateFile();

  const {worksheets} = await readSharedWorkbook(device);
  expect(worksheets.map(worksheet => worksheet.rowCount)).toEqual([1, 1, 1]);
  expect(screen.getByText(/Nothing to export in this range/)).toBeOnTheScreen();
});

test('counts the rows of every year for all time', async () => {
  await openExport([buildPaidCampaign('2019-04-01', 7000)]);

  await pressControl('All time', 'radio');

  expect(screen.getByText('Campaigns · 1 row')).toBeOnTheScreen();
});

test('omits an unticked sheet', async () => {
  const device = await openExport();

  await pressControl(/^Sponsorship progress/, 'checkbox');
  await generateFile();

  expect(listSheetNames(await readSharedWorkbook(device))).toEqual([
    'Campaigns',
    'Settlements',
  ]);
});

test('rejects an export with no sheet', async () => {
  const device = await openExport();

  await pressControl(/^Campaigns/, 'checkbox');
  await pressControl(/^Sponsorship progress/, 'checkbox');
  await pressControl(/^Settlements/, 'checkbox');
  await generateFile();

  expect(screen.getByText('Choose at least one sheet.')).toBeOnTheScreen();
  expect(device.sharedFilePaths).toEqual([]);
});

test('rejects a reversed range', async () => {
  const device = await openExport();

  await pickValue('Start date', '2027-06-01');
  await generateFile();

  expect(
    screen.getByText('The end date is before the start date.'),
  ).toBeOnTheScreen();
  expect(device.sharedFilePaths).toEqual([]);
});

test('removes the file of the previous export', async () => {
  const device = await openExport();
  await generateFile();

  await pressControl('All time', 'radio');
  await generateFile();

  expect([...device.exportFiles.keys()]).toEqual(['/cache/magamkok_all.xlsx']);
});

test('shows an error when the disk is full', async () => {
  const {dependencies} = await openExport();
  jest
    .spyOn(dependencies.files, 'writeExportFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await generateFile();

  expect(screen.getByText(/Couldn't create the file/)).toBeOnTheScreen();
});

test('shows an error when the share sheet cannot open', async () => {
  const {dependencies} = await openExport();
  jest
    .spyOn(dependencies.shareSheet, 'shareFile')
    .mockRejectedValue(new Error('ActivityNotFoundException'));

  await generateFile();

  expect(screen.getByText(/Couldn't open the share sheet/)).toBeOnTheScreen();
});

test('shows progress while the file is written', async () => {
  await openExport();

  await startExport();

  expect(
    screen.getByRole('progressbar', {name: 'Creating your Excel file'}),
  ).toBeOnTheScreen();
});

test.each(['Cancel', 'Back'])(
  'opens no share sheet after %s',
  async controlName => {
    const device = await openExport();
    await startExport();

    await pressControl(controlName);
    await advanceTimers(WORKBOOK_DURATION_MS);

    expect(device.sharedFilePaths).toEqual([]);
  },
);

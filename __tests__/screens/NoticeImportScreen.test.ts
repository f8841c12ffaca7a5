import {screen} from '@testing-library/react-native';
import {ServerError} from '../../lib/Domain/serverError';
import {buildCampaign, buildReviewTarget} from '../support/builders';
import {
  emitEvent,
  enterText,
  failStorageWrites,
  launchSignedInApp,
  pressControl,
  restartApp,
} from '../support/renderApp';

const NOTICE = 'Visit 5/12, post blog review within 7 days, fee 50,000 won';

let device;

async function openImportScreen(campaigns = []) {
  device = await launchSignedInApp({campaigns});
  await pressControl('AI add');
}

async function analyseText(text) {
  await enterText('Notice text', text);
  await pressControl('Analyse');
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

describe('with a draft', () => {
  beforeEach(async () => {
    await openImportScreen();
    await analyseText(NOTICE);
  });

  test('acceptance 3: shows the visit, deadline, platform and fee', () => {
    for (const text of [
      'Wed 12 May',
      'Wed 19 May',
      'Blog',
      'Article fee',
      '₩50,000',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('acceptance 3: saves nothing until Confirm', async () => {
    expect(await device.readStoredRecords('campaign')).toEqual([]);

    await pressControl('Confirm');

    expect(await device.readStoredRecords('campaign')).toMatchObject([
      {
        createdBy: 'ai',
        visitAt: '2027-05-12',
        reviewDeadline: '2027-05-19',
        reviewTargets: [{platform: 'blog'}],
        payments: [{type: 'articleFee', amountKrw: 50_000}],
      },
    ]);
  });

  test('quotes the phrase that a value came from', () => {
    expect(screen.getByText(/^“.*within 7 days.*”$/)).toBeOnTheScreen();
  });

  test('saves the values edited in the form', async () => {
    await pressControl('Edit');
    await enterText('Title', 'Renamed');
    await pressControl('Save');

    expect(await device.readStoredRecords('campaign')).toMatchObject([
      {title: 'Renamed', reviewDeadline: '2027-05-19', sourceText: NOTICE},
    ]);
  });

  test('removes the draft once it is saved through the form', async () => {
    await pressControl('Edit');
    await pressControl('Save');

    expect(screen.queryByText('Found 1 schedule')).toBeNull();
  });

  test('removes a discarded draft', async () => {
    await pressControl('Discard');

    expect(screen.queryByText('Found 1 schedule')).toBeNull();
  });

  test('restores a discarded draft on Undo', async () => {
    await pressControl('Discard');
    await pressControl('Undo');

    expect(screen.getByText('Found 1 schedule')).toBeOnTheScreen();
  });

  test('keeps the draft across a restart', async () => {
    await restartApp(device);
    await pressControl('Continue');

    expect(screen.getByText('Found 1 schedule')).toBeOnTheScreen();
  });

  test('keeps the draft and says so when storage fails', async () => {
    failStorageWrites(device);

    await pressControl('Confirm');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(getButton('Confirm')).toBeEnabled();
  });
});

describe('without a draft', () => {
  beforeEach(() => openImportScreen());

  test('acceptance 4: disables Analyse offline and offers manual entry', async () => {
    await emitEvent(() => device.setOnline(false));
    await enterText('Notice text', NOTICE);

    expect(getButton('Analyse')).toBeDisabled();
    expect(
      screen.getByText('Connect to analyse; you can still add manually.'),
    ).toBeOnTheScreen();
  });

  test('keeps typed text across a restart', async () => {
    await enterText('Notice text', NOTICE);

    await restartApp(device);
    await pressControl('AI add');

    expect(screen.getByDisplayValue(NOTICE)).toBeOnTheScreen();
  });

  test('counts over-long pasted text instead of cutting it', async () => {
    device.clipboardText = '가'.repeat(8001);

    await pressControl('Paste');

    expect(screen.getByText('8,001 / 8,000')).toBeOnTheScreen();
    expect(getButton('Analyse')).toBeDisabled();
  });

  test.each([
    [
      "Couldn't read dates; please add manually",
      async () => ({error: 'unreadable'}),
    ],
    [/No campaign found/, async () => ({drafts: []})],
    [
      /didn't answer/,
      () => Promise.reject(new ServerError('unavailable', 'Timeout')),
    ],
    [
      /today's 100 analyses/,
      () => Promise.reject(new ServerError('quotaExceeded', 'Quota')),
    ],
  ])('keeps the text and shows %s', async (message, respond) => {
    device.dependencies.api.analyseText = respond;

    await analyseText(NOTICE);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(NOTICE)).toBeOnTheScreen();
  });

  test('stores unread text with the campaign that is added manually', async () => {
    await enterText('Notice text', 'An unreadable notice');

    await pressControl('Add manually');
    await enterText('Title', 'Hotpot');
    await pressControl('Save');

    expect(await device.readStoredRecords('campaign')).toMatchObject([
      {sourceText: 'An unreadable notice'},
    ]);
  });

  test('says that campaigns after the tenth were not read', async () => {
    const response = await device.backend.analyseText({
      text: NOTICE,
      timezone: 'Asia/Seoul',
    });
    device.dependencies.api.analyseText = async () => ({
      ...response,
      isTruncated: true,
    });

    await analyseText(NOTICE);

    expect(screen.getByText(/Only the first 10 campaigns/)).toBeOnTheScreen();
  });

  test('highlights a missing deadline', async () => {
    await analyseText('모닥모닥 체험단에 선정되셨습니다. 방문 5/20 오후 2시');

    expect(screen.getByText(/No deadline was found/)).toBeOnTheScreen();
  });
});

describe('with a date over 300 days ahead', () => {
  beforeEach(async () => {
    await openImportScreen();
    await analyseText(
      '모닥모닥 체험단에 선정되셨습니다. 블로그 리뷰 마감 5/10',
    );
  });

  test('disables Confirm until the year is chosen', () => {
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('saves the chosen year', async () => {
    await pressControl('10 May 2027');
    await pressControl('Confirm');

    expect(await device.readStoredRecords('campaign')).toMatchObject([
      {reviewDeadline: '2027-05-10'},
    ]);
  });
});

describe('with a corrected notice', () => {
  beforeEach(async () => {
    await openImportScreen([
      buildCampaign({
        title: '모닥모닥 샤브',
        reviewDeadline: '2027-05-20',
        reviewTargets: [buildReviewTarget()],
      }),
    ]);
    await analyseText('모닥모닥 체험단 블로그 리뷰 마감 5/25');
  });

  test('shows what would change', () => {
    expect(screen.getByText(/Was: Thu 20 May/)).toBeOnTheScreen();
  });

  test('updates the existing campaign', async () => {
    await pressControl('Update');

    expect(await device.readStoredRecords('campaign')).toMatchObject([
      {title: '모닥모닥 샤브', reviewDeadline: '2027-05-25'},
    ]);
  });

  test('adds a second campaign on request', async () => {
    await pressControl('Add as new', 'radio');
    await pressControl('Confirm');

    expect(await device.readStoredRecords('campaign')).toHaveLength(2);
  });
});

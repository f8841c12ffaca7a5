import {screen} from '@testing-library/react-native';
import {
  emitEvent,
  enterText,
  launchApp,
  launchSignedInApp,
  pressControl,
  restartApp,
} from '../support/renderApp';
import {
  createTestDevice,
  EMAIL,
  PASSWORD,
  seedAccount,
} from '../support/testDevice';

const FIRST_NOTICE = '모닥모닥 체험단에 선정되셨습니다. 블로그 리뷰 마감 5/20';
const SECOND_NOTICE = '바삭당 체험단에 선정되셨습니다. 블로그 리뷰 마감 5/25';

function launchWithColdStartShare(device = createTestDevice()) {
  device.shareText(FIRST_NOTICE);
  return launchSignedInApp({}, device);
}

test('acceptance 5: a share opens AI Import pre-filled and starts the analysis', async () => {
  const device = await launchSignedInApp();

  await emitEvent(() => device.shareText(FIRST_NOTICE));

  expect(screen.getByDisplayValue(FIRST_NOTICE)).toBeOnTheScreen();
  expect(screen.getByText('Found 1 schedule')).toBeOnTheScreen();
});

test('saves a complete shared notice with one tap', async () => {
  const device = await launchWithColdStartShare();

  await pressControl('Confirm');

  expect(await device.readStoredRecords('campaign')).toMatchObject([
    {
      title: '모닥모닥',
      reviewDeadline: '2027-05-20',
      createdBy: 'share',
      sourceText: FIRST_NOTICE,
    },
  ]);
});

test('analyses a cold-start share once, also across a restart', async () => {
  const device = createTestDevice();
  const analyseText = jest.spyOn(device.dependencies.api, 'analyseText');

  await launchWithColdStartShare(device);
  await restartApp(device);

  expect(analyseText).toHaveBeenCalledTimes(1);
});

test('keeps unconfirmed drafts when a second share arrives', async () => {
  const device = await launchWithColdStartShare();

  await emitEvent(() => device.shareText(SECOND_NOTICE));

  expect(screen.getByText('Found 2 schedules')).toBeOnTheScreen();
});

test('shows one draft when the same notice is shared twice', async () => {
  const device = await launchWithColdStartShare();

  await emitEvent(() => device.shareText(FIRST_NOTICE));

  expect(screen.getByText('Found 1 schedule')).toBeOnTheScreen();
});

test('holds a share across a restart until sign-in', async () => {
  const device = createTestDevice();
  const {auth} = device.dependencies;
  await seedAccount(device);
  await auth.signOut();
  await launchApp(device);

  await emitEvent(() => device.shareText(FIRST_NOTICE));
  await restartApp(device);
  await emitEvent(() => auth.signInWithEmail(EMAIL, PASSWORD));

  expect(screen.getByText('Found 1 schedule')).toBeOnTheScreen();
});

test('holds offline shares across a restart and analyses them on reconnect', async () => {
  const device = await launchSignedInApp();
  await emitEvent(() => device.setOnline(false));
  await emitEvent(() => device.shareText(FIRST_NOTICE));
  await emitEvent(() => device.shareText(SECOND_NOTICE));

  await restartApp(device);
  await pressControl('Continue');
  await emitEvent(() => device.setOnline(true));

  expect(screen.getByText('Found 2 schedules')).toBeOnTheScreen();
});

test('returns to typed text after the share that displaced it is confirmed', async () => {
  const device = await launchSignedInApp();
  await pressControl('AI add');
  await enterText('Notice text', 'Half-typed notice');

  await emitEvent(() => device.shareText(FIRST_NOTICE));
  await pressControl('Confirm');

  expect(screen.getByDisplayValue('Half-typed notice')).toBeOnTheScreen();
});

test('returns to a half-filled form after a share is confirmed', async () => {
  const device = await launchSignedInApp();
  await pressControl('Add manually');
  await enterText('Title', 'Unsaved');

  await emitEvent(() => device.shareText(FIRST_NOTICE));
  await pressControl('Confirm');

  expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
});

describe('a bare link', () => {
  let device;

  beforeEach(async () => {
    device = await launchSignedInApp();
    await emitEvent(() => device.shareText('https://example.com/campaign/7'));
  });

  test('makes the screen ask for the notice text', () => {
    expect(screen.getByText(/Copy the notice text/)).toBeOnTheScreen();
  });

  test('becomes the sourceUrl of the text pasted after it', async () => {
    await enterText('Notice text', FIRST_NOTICE);
    await pressControl('Analyse');
    await pressControl('Confirm');

    expect(await device.readStoredRecords('campaign')).toMatchObject([
      {sourceUrl: 'https://example.com/campaign/7'},
    ]);
  });
});

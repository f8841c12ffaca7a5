import {screen} from '@testing-library/react-native';
import {
  finishOnboarding,
  launchSettings,
  launchSignedOutApp,
  PHONE,
  readProfile,
  rejectOnce,
  requestCode,
  setSwitch,
  signInByPhone,
  stallCalls,
  verifyPhone,
} from '../support/accountActions';
import {buildCampaign, NOW, TODAY, USER_ID} from '../support/builders';
import {
  confirmPicker,
  emitEvent,
  failStorageWrites,
  pressControl,
} from '../support/renderApp';

const SWITCH_NAME = 'Receive on KakaoTalk';
const PHONE_WARNING = /Verify your mobile number to start/;
const CONSENT = {alimtalkOptIn: true, alimtalkConsentedAt: NOW};
const NO_CONSENT = {alimtalkOptIn: false, alimtalkConsentedAt: null};
const SUBSCRIBER = {phone: PHONE, profile: CONSENT};

async function launchMorningMessage(records) {
  const device = await launchSettings(records);
  await pressControl('Morning message');
  return device;
}

async function pullAccountStatus(device, status) {
  device.backend.syncServer.setAccountStatus(USER_ID, status);
  await emitEvent(device.enterForeground);
}

async function removeNumber() {
  await pressControl('Remove number');
  await pressControl('Remove');
}

describe('consent', () => {
  test('stores its time', async () => {
    const device = await launchMorningMessage({phone: PHONE});
    device.now += 1234;

    await setSwitch(SWITCH_NAME, true);

    expect(await readProfile(device)).toMatchObject({
      alimtalkOptIn: true,
      alimtalkConsentedAt: NOW + 1234,
    });
  });

  test('can be withdrawn without removing the number', async () => {
    const device = await launchMorningMessage(SUBSCRIBER);

    await setSwitch(SWITCH_NAME, false);

    expect(await readProfile(device)).toMatchObject(NO_CONSENT);
    expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
  });

  test('asks for a number, then uploads the subscription', async () => {
    const device = await launchMorningMessage();
    await setSwitch(SWITCH_NAME, true);

    await verifyPhone();

    expect(screen.queryByText(PHONE_WARNING)).toBeNull();
    expect(device.backend.syncServer.listRecords(USER_ID)).toMatchObject([
      {data: CONSENT},
    ]);
  });

  test('shows a warning while there is no verified number', async () => {
    await launchMorningMessage();
    await setSwitch(SWITCH_NAME, true);

    await pressControl('Close');

    expect(screen.getByText(PHONE_WARNING)).toBeOnTheScreen();
  });
});

describe('number', () => {
  test('is replaced once the new one is verified', async () => {
    await launchMorningMessage(SUBSCRIBER);
    await pressControl('Mobile number');

    await verifyPhone('01099998888');

    expect(screen.getByText('010-9999-8888')).toBeOnTheScreen();
  });

  test('is shown when the pull after its verification fails', async () => {
    const device = await launchMorningMessage();
    rejectOnce(device.dependencies.api, 'syncPull', 'unavailable');
    await pressControl('Mobile number');

    await verifyPhone();

    expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
  });

  test('stays when a change is abandoned', async () => {
    await launchMorningMessage(SUBSCRIBER);
    await pressControl('Mobile number');
    await requestCode('01099998888');

    await pressControl('Close');

    expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
  });

  test('is refused when another account has it', async () => {
    const device = await launchMorningMessage();
    device.backend.addAccount({phone: PHONE});
    await pressControl('Mobile number');

    await verifyPhone();

    expect(screen.getByText(/Another account uses/)).toBeOnTheScreen();
    expect(screen.getByText('Add a number')).toBeOnTheScreen();
  });

  test('is saved on a retry after a storage failure, with the same code', async () => {
    const device = await launchMorningMessage();
    const verifyCode = jest.spyOn(device.dependencies.api, 'verifyPhoneCode');
    const failingWrite = failStorageWrites(device);
    await pressControl('Mobile number');
    await verifyPhone();
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

    failingWrite.mockRestore();
    await pressControl('Verify');

    expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
    expect(verifyCode).toHaveBeenCalledTimes(1);
  });

  test('is asked for again after another device removes it', async () => {
    const device = await launchMorningMessage(SUBSCRIBER);

    await pullAccountStatus(device, {phone: null});

    expect(screen.getByText(PHONE_WARNING)).toBeOnTheScreen();
  });
});

describe('removing the number', () => {
  test('unlinks it on the server', async () => {
    const device = await launchMorningMessage(SUBSCRIBER);

    await removeNumber();

    expect(device.backend.findAccount('id', USER_ID).phone).toBeNull();
  });

  test('uploads the withdrawn consent', async () => {
    const device = await launchMorningMessage(SUBSCRIBER);

    await removeNumber();

    expect(device.backend.syncServer.listRecords(USER_ID)).toMatchObject([
      {data: NO_CONSENT},
    ]);
  });

  test('is shown when the following pull fails', async () => {
    const device = await launchMorningMessage(SUBSCRIBER);
    rejectOnce(device.dependencies.api, 'syncPull', 'unavailable');

    await removeNumber();

    expect(screen.getByText('Add a number')).toBeOnTheScreen();
  });

  test('shows progress until the server responds', async () => {
    const device = await launchMorningMessage(SUBSCRIBER);
    stallCalls(device.dependencies.api, 'removePhone');

    await removeNumber();

    expect(screen.getByLabelText('Removing number')).toBeOnTheScreen();
  });

  test.each([
    ['unavailable', /Couldn't reach the server/],
    ['onlySignInMethod', /your only way to sign in/],
  ])('shows the error %s', async (reason, expectedMessage) => {
    const device = await launchMorningMessage(SUBSCRIBER);
    rejectOnce(device.dependencies.api, 'removePhone', reason);

    await removeNumber();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the number and the consent after a failure', async () => {
    const device = await launchMorningMessage(SUBSCRIBER);
    rejectOnce(device.dependencies.api, 'removePhone', 'unavailable');

    await removeNumber();

    expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
    expect(await readProfile(device)).toMatchObject(CONSENT);
  });

  test('is not offered when it is the only sign-in method', async () => {
    await launchSignedOutApp();
    await signInByPhone();
    await finishOnboarding();

    await pressControl('Settings');
    await pressControl('Morning message');

    expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove number')).toBeNull();
  });
});

test('stores the send time', async () => {
  const device = await launchMorningMessage();

  await pressControl('Send time');
  await confirmPicker('06:45');

  expect(await readProfile(device)).toMatchObject({summaryTime: '06:45'});
});

test("previews today's items", async () => {
  await launchMorningMessage({
    campaigns: [buildCampaign({title: 'Hotpot', reviewDeadline: TODAY})],
  });

  expect(screen.getByText(/\[Today\] Hotpot/)).toBeOnTheScreen();
});

test('shows a labelled example when nothing is due', async () => {
  await launchMorningMessage();

  expect(screen.getByText('Example message')).toBeOnTheScreen();
  expect(screen.getByText(/brunch café.*Moisture cream/s)).toBeOnTheScreen();
});

test.each([
  ['queued', '11 May · Sending'],
  ['sent', '11 May · Sent'],
  ['failed', '11 May · Not sent'],
  ['cancelled', '11 May · Cancelled'],
])('shows a last result of %s', async (sentState, expectedText) => {
  const device = await launchMorningMessage();

  await pullAccountStatus(device, {
    lastDigest: {date: '2027-05-11', sentState},
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

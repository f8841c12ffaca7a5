import {screen} from '@testing-library/react-native';
import {
  finishOnboarding,
  launchSettings,
  launchSignedOutApp,
  PHONE,
  readProfile,
  requestCode,
  setSwitch,
  signInByPhone,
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
const SUBSCRIBER = {
  phone: PHONE,
  alimtalkOptIn: true,
  alimtalkConsentedAt: NOW,
};

async function launchMorningMessage(records) {
  const device = await launchSettings(records);
  await pressControl('Morning message');
  return device;
}

async function pullAccountStatus(device, status) {
  device.backend.syncServer.setAccountStatus(USER_ID, status);
  await emitEvent(device.enterForeground);
}

describe('consent', () => {
  test('stores its time', async () => {
    const device = await launchMorningMessage({profile: {phone: PHONE}});
    device.now += 1234;

    await setSwitch(SWITCH_NAME, true);

    expect(await readProfile(device)).toMatchObject({
      alimtalkOptIn: true,
      alimtalkConsentedAt: NOW + 1234,
    });
  });

  test('can be withdrawn without removing the number', async () => {
    const device = await launchMorningMessage({profile: SUBSCRIBER});

    await setSwitch(SWITCH_NAME, false);

    expect(await readProfile(device)).toMatchObject({
      phone: PHONE,
      alimtalkOptIn: false,
      alimtalkConsentedAt: null,
    });
  });

  test('asks for a number, then uploads the subscription', async () => {
    const device = await launchMorningMessage();
    await setSwitch(SWITCH_NAME, true);

    await verifyPhone();

    expect(screen.queryByText(PHONE_WARNING)).toBeNull();
    expect(device.backend.syncServer.listRecords(USER_ID)).toMatchObject([
      {data: SUBSCRIBER},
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
    await launchMorningMessage({profile: SUBSCRIBER});
    await pressControl('Mobile number');

    await verifyPhone('01099998888');

    expect(screen.getByText('010-9999-8888')).toBeOnTheScreen();
  });

  test('stays when a change is abandoned', async () => {
    const device = await launchMorningMessage({profile: SUBSCRIBER});
    await pressControl('Mobile number');
    await requestCode('01099998888');

    await pressControl('Close');

    expect(await readProfile(device)).toMatchObject(SUBSCRIBER);
  });

  test('is refused when another account has it', async () => {
    const device = await launchMorningMessage();
    device.backend.addAccount({phone: PHONE});
    await pressControl('Mobile number');

    await verifyPhone();

    expect(screen.getByText(/Another account uses/)).toBeOnTheScreen();
    expect(await readProfile(device)).toMatchObject({phone: null});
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

    expect(await readProfile(device)).toMatchObject({phone: PHONE});
    expect(verifyCode).toHaveBeenCalledTimes(1);
  });

  test('is marked when the server no longer has it verified', async () => {
    const device = await launchMorningMessage({profile: SUBSCRIBER});

    await pullAccountStatus(device, {verifiedPhone: null});

    expect(screen.getByText('010-1234-5678 · Not verified')).toBeOnTheScreen();
  });

  test('is removed together with the consent', async () => {
    const device = await launchMorningMessage({profile: SUBSCRIBER});

    await pressControl('Remove number');
    await pressControl('Remove');

    expect(await readProfile(device)).toMatchObject({
      phone: null,
      alimtalkOptIn: false,
      alimtalkConsentedAt: null,
    });
  });

  test('cannot be removed when it is the only sign-in method', async () => {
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
])('shows a last result of %s', async (sentState, expectedText) => {
  const device = await launchMorningMessage();

  await pullAccountStatus(device, {
    lastDigest: {date: '2027-05-11', sentState},
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

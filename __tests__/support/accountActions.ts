import {fireEvent, screen} from '@testing-library/react-native';
import {ServerError} from '../../lib/Domain/serverError';
import {openRecordStore} from '../../lib/Services/Records/recordStore';
import {buildCampaign, USER_ID} from './builders';
import {PHONE_CODE} from './fakeBackend';
import {
  advanceTimers,
  enterText,
  launchApp,
  pressControl,
  pressElement,
} from './renderApp';
import {createTestDevice, EMAIL, PASSWORD, seedAccount} from './testDevice';

export const PHONE = '+821012345678';

export function launchSignedOutApp(options = {}) {
  return launchApp(createTestDevice(options));
}

/** Signs in to an account that has no profile yet. */
export async function launchOnboarding() {
  const device = createTestDevice();
  device.backend.addAccount({id: USER_ID, email: EMAIL, password: PASSWORD});
  await device.dependencies.auth.signInWithEmail(EMAIL, PASSWORD);
  return launchApp(device);
}

/** `phone` is verified on the server. */
export async function launchSettings(
  {phone = null, ...records} = {},
  device = createTestDevice(),
) {
  await seedAccount(device, records);
  if (phone) {
    device.backend.verifyPhoneCode(USER_ID, {phone, code: PHONE_CODE});
  }
  await launchApp(device);
  await pressControl('Settings');
  return device;
}

export async function submitCredentials(
  email = EMAIL,
  password = PASSWORD,
  buttonName = 'Sign in',
) {
  await enterText('Email address', email);
  await enterText('Password', password);
  await pressControl(buttonName);
}

export async function signUp(email = EMAIL, password = PASSWORD) {
  await pressControl('Sign up');
  await submitCredentials(email, password, 'Create account');
}

export async function requestCode(phone = '010-1234-5678') {
  await enterText('Mobile number', phone);
  await pressControl('Send code');
}

export function enterCode(code = PHONE_CODE) {
  return enterText('Verification code', code);
}

export async function verifyPhone(phone) {
  await requestCode(phone);
  await enterCode();
}

export async function signInByPhone() {
  await pressControl('Phone', 'tab');
  await verifyPhone();
}

export async function finishOnboarding(displayName = 'Sodam') {
  await enterText('Name', displayName);
  await pressControl('Get started');
}

export async function changeName(displayName) {
  await pressControl('Name');
  await enterText('Name', displayName);
  await pressControl('Save');
}

/** Writes a dirty campaign to storage, where the app finds it at its next launch. */
export async function storeUnsyncedCampaign(device, overrides) {
  const {logger} = device.dependencies;
  const records = await openRecordStore(device.getUserStorage(), logger);
  const record = {type: 'campaign', data: buildCampaign(overrides)};
  await records.writeRecords(() => ({writes: [{record, isDirty: true}]}));
}

/** Presses "Sign out" on the screen, then in its dialog. */
export async function signOut() {
  await pressControl('Sign out');
  await pressElement(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
}

export async function setSwitch(name, isOn) {
  fireEvent(screen.getByRole('switch', {name}), 'valueChange', isOn);
  await advanceTimers();
}

export async function readProfile(device, userId = USER_ID) {
  const [profile] = await device.readStoredRecords('profile', userId);
  return profile;
}

/** Makes the next call of `gateway[methodName]` reject with a `ServerError`. */
export function rejectOnce(gateway, methodName, reason) {
  return jest
    .spyOn(gateway, methodName)
    .mockRejectedValueOnce(new ServerError(reason, 'Rejected by the test'));
}

/** Makes every later call of `gateway[methodName]` stay pending. */
export function stallCalls(gateway, methodName) {
  return jest.spyOn(gateway, methodName).mockReturnValue(new Promise(() => {}));
}

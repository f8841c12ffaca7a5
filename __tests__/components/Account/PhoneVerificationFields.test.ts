import {screen} from '@testing-library/react-native';
import {PHONE_CODE_RESEND_INTERVAL_MS} from '../../../lib/Domain/phoneCode';
import {
  enterCode,
  launchSignedOutApp,
  PHONE,
  rejectOnce,
  requestCode,
  verifyPhone,
} from '../../support/accountActions';
import {advanceTimers, pressControl} from '../../support/renderApp';

let device;
let api;

beforeEach(async () => {
  device = await launchSignedOutApp();
  api = device.dependencies.api;
  jest.spyOn(api, 'requestPhoneCode');
  jest.spyOn(api, 'verifyPhoneCode');
  await pressControl('Phone', 'tab');
});

/** Moves the clock but runs only one timer tick, as a return from the background does. */
async function advanceClock(durationMs) {
  device.now += durationMs;
  await advanceTimers(1000);
}

test.each(['010-1234-5678', '01012345678', '+82 10 1234 5678'])(
  'requests a code for %s in E.164 form',
  async text => {
    await requestCode(text);

    expect(api.requestPhoneCode).toHaveBeenCalledWith({
      phone: PHONE,
      language: 'en',
    });
  },
);

test('requests no code for a landline', async () => {
  await requestCode('02-123-4567');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a mobile number/);
  expect(api.requestPhoneCode).not.toHaveBeenCalled();
});

test.each([
  ['invalidPhone', /Enter a mobile number/],
  ['rateLimited', /Too many requests/],
  ['unavailable', /Couldn't reach the server/],
])('keeps the number after %s', async (reason, expectedMessage) => {
  rejectOnce(api, 'requestPhoneCode', reason);

  await requestCode('01012345678');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByDisplayValue('01012345678')).toBeOnTheScreen();
});

test('signs in as soon as a code with spaces is pasted', async () => {
  await requestCode();

  await enterCode(' 123 456 ');

  expect(screen.getByText('Welcome!')).toBeOnTheScreen();
});

test('shows no error while the code is being typed', async () => {
  await requestCode();

  await enterCode('123');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('spends no attempt on an incomplete code', async () => {
  await requestCode();
  await enterCode('123');

  await pressControl('Verify');

  expect(screen.getByRole('alert')).toHaveTextContent(/6-digit code/);
  expect(api.verifyPhoneCode).not.toHaveBeenCalled();
});

test.each([
  ['codeExpired', /has expired/],
  ['tooManyAttempts', /Too many wrong tries/],
  ['unavailable', /Couldn't reach the server/],
  ['wrongCode', /code isn't right/],
])('keeps the code entry after %s', async (reason, expectedMessage) => {
  rejectOnce(api, 'verifyPhoneCode', reason);

  await verifyPhone();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
});

test('signs in with the right code after a wrong one', async () => {
  await requestCode();
  await enterCode('000000');

  await enterCode();

  expect(screen.getByText('Welcome!')).toBeOnTheScreen();
});

test('retries a failed token exchange without sending the used code again', async () => {
  rejectOnce(device.dependencies.auth, 'signInWithCustomToken', 'unavailable');
  await verifyPhone();

  await pressControl('Verify');

  expect(screen.getByText('Welcome!')).toBeOnTheScreen();
  expect(api.verifyPhoneCode).toHaveBeenCalledTimes(1);
});

test('counts down to the resend by the clock', async () => {
  await requestCode();

  await advanceClock(45_000);

  expect(screen.getByText('Resend in 15s')).toBeOnTheScreen();
  expect(screen.queryByText('Resend code')).toBeNull();
});

test('resends the code after the interval and restarts the countdown', async () => {
  await requestCode();
  await advanceClock(PHONE_CODE_RESEND_INTERVAL_MS);

  await pressControl('Resend code');

  expect(api.requestPhoneCode).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Resend in 60s')).toBeOnTheScreen();
});

test('verifies the corrected number after a change', async () => {
  await requestCode('010-9999-8888');
  await pressControl('Change number');

  await verifyPhone('010-1234-5678');

  expect(api.verifyPhoneCode.mock.calls).toMatchObject([[{phone: PHONE}]]);
});

test('returns to the pending code when the number is left unchanged', async () => {
  await requestCode();
  await pressControl('Change number');

  await pressControl('Send code');

  expect(screen.getByText(/Sent to 010-1234-5678/)).toBeOnTheScreen();
  expect(api.requestPhoneCode).toHaveBeenCalledTimes(1);
});

import {fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {
  launchSignedOutApp,
  rejectOnce,
  signUp,
  stallCalls,
  submitCredentials,
} from '../support/accountActions';
import {emitEvent, enterText, pressControl} from '../support/renderApp';
import {EMAIL, PASSWORD} from '../support/testDevice';

async function launchWithAccount(password = PASSWORD) {
  const device = await launchSignedOutApp();
  device.backend.addAccount({email: EMAIL, password});
  return device;
}

test("shows the brand in the device's language", async () => {
  await launchSignedOutApp({language: 'ko'});

  expect(screen.getByRole('heading', {name: '마감콕'})).toBeOnTheScreen();
});

test('hides the brand only while the keyboard is open', async () => {
  await launchSignedOutApp();
  const event = {endCoordinates: {height: 300, screenY: 400}};

  await emitEvent(() => DeviceEventEmitter.emit('keyboardDidShow', event));
  expect(screen.queryByText('Magamkok')).toBeNull();

  await emitEvent(() => DeviceEventEmitter.emit('keyboardDidHide', event));
  expect(screen.getByText('Magamkok')).toBeOnTheScreen();
});

test('opens onboarding after sign-up', async () => {
  await launchSignedOutApp();

  await signUp();

  expect(screen.getByText('Welcome!')).toBeOnTheScreen();
});

test('trims the email address but not the password', async () => {
  const device = await launchSignedOutApp();

  await signUp(` ${EMAIL} `, ' spaced password ');

  expect(device.backend.findAccount('email', EMAIL)).toMatchObject({
    password: ' spaced password ',
  });
});

test('names both fields of an empty form', async () => {
  await launchSignedOutApp();

  await pressControl('Sign in');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('refuses a new password of 7 characters', async () => {
  const device = await launchSignedOutApp();

  await signUp(EMAIL, '1234567');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 8 characters/);
  expect(device.backend.findAccount('email', EMAIL)).toBeUndefined();
});

test('accepts an existing password of 6 characters', async () => {
  await launchWithAccount('123456');

  await submitCredentials(EMAIL, '123456');

  expect(screen.getByText('Welcome!')).toBeOnTheScreen();
});

test('keeps the typed values after a wrong password', async () => {
  await launchWithAccount();

  await submitCredentials(EMAIL, 'wrong-password');

  expect(screen.getByRole('alert')).toHaveTextContent(/password isn't right/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test.each([
  ['emailInUse', /already has an account/],
  ['invalidEmail', /Enter an email address/],
  ['rateLimited', /Too many requests/],
  ['unavailable', /Couldn't reach the server/],
  ['weakPassword', /too easy to guess/],
])('explains %s and stays signed out', async (reason, expectedMessage) => {
  const device = await launchSignedOutApp();
  rejectOnce(device.dependencies.auth, 'signUpWithEmail', reason);

  await signUp();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', {name: 'Create account'})).toBeEnabled();
});

test('signs in on a retry after the server was unreachable', async () => {
  const device = await launchWithAccount();
  rejectOnce(device.dependencies.auth, 'signInWithEmail', 'unavailable');
  await submitCredentials();

  await pressControl('Sign in');

  expect(screen.getByText('Welcome!')).toBeOnTheScreen();
});

test('ignores the return key while a request is pending', async () => {
  const device = await launchSignedOutApp();
  const signIn = stallCalls(device.dependencies.auth, 'signInWithEmail');
  await submitCredentials();

  const passwordInput = screen.getByLabelText('Password');
  await emitEvent(() => fireEvent(passwordInput, 'submitEditing'));

  expect(signIn).toHaveBeenCalledTimes(1);
});

test('shows the password on request', async () => {
  await launchSignedOutApp();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('keeps the typed email address across a visit to the phone tab', async () => {
  await launchSignedOutApp();
  await enterText('Email address', EMAIL);

  await pressControl('Phone', 'tab');
  await pressControl('Email', 'tab');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

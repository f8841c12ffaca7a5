import {screen} from '@testing-library/react-native';
import {
  finishOnboarding,
  launchOnboarding,
  launchSignedOutApp,
  readProfile,
  setSwitch,
  signInByPhone,
  verifyPhone,
} from '../support/accountActions';
import {NOW} from '../support/builders';
import {
  confirmPicker,
  enterText,
  failStorageWrites,
  pressControl,
  restartApp,
} from '../support/renderApp';

const CONSENT_LABEL = 'I agree to receive the morning message';

test('ends on an empty Home after only a name', async () => {
  await launchOnboarding();

  await finishOnboarding();

  expect(screen.getByText('Add your first campaign')).toBeOnTheScreen();
});

test('defaults to no consent, 08:00 and no wedding checklist', async () => {
  const device = await launchOnboarding();

  await finishOnboarding(' Sodam ');

  expect(await readProfile(device)).toMatchObject({
    displayName: 'Sodam',
    alimtalkOptIn: false,
    alimtalkConsentedAt: null,
    summaryTime: '08:00',
    weddingEnabled: false,
  });
});

test.each([
  ['a blank name', '  ', /required/],
  ['a name of 61 characters', 'a'.repeat(61), /at most 60/],
])('refuses %s', async (_description, displayName, expectedMessage) => {
  const device = await launchOnboarding();

  await finishOnboarding(displayName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await readProfile(device)).toBeUndefined();
});

test('stores the consent and its time once a number is verified', async () => {
  const device = await launchOnboarding();
  await pressControl(CONSENT_LABEL, 'checkbox');
  await verifyPhone();

  await finishOnboarding();

  expect(await readProfile(device)).toMatchObject({
    alimtalkOptIn: true,
    alimtalkConsentedAt: NOW,
  });
});

test('leaves the consent unticked when the verification is abandoned', async () => {
  await launchOnboarding();
  await pressControl(CONSENT_LABEL, 'checkbox');

  await pressControl('Close');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('does not treat a verified number as consent', async () => {
  await launchOnboarding();
  await pressControl('Mobile number');

  await verifyPhone();

  expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('keeps a verified number across a restart', async () => {
  const device = await launchOnboarding();
  await pressControl('Mobile number');
  await verifyPhone();

  await restartApp(device);

  expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();
});

test('asks for no second verification after a phone sign-in', async () => {
  await launchSignedOutApp();
  await signInByPhone();

  await pressControl(CONSENT_LABEL, 'checkbox');

  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(screen.queryByText('Verify your number')).toBeNull();
});

test('stores the chosen send time', async () => {
  const device = await launchOnboarding();
  await pressControl('Send time');
  await confirmPicker('07:30');

  await finishOnboarding();

  expect(await readProfile(device)).toMatchObject({summaryTime: '07:30'});
});

test('shows the wedding tab when the switch is on', async () => {
  await launchOnboarding();
  await setSwitch('Wedding checklist', true);

  await finishOnboarding();

  expect(screen.getByLabelText('Wedding')).toBeOnTheScreen();
});

test('addresses the example message to the typed name', async () => {
  await launchOnboarding();

  await enterText('Name', 'Sodam');

  expect(screen.getByText(/Sodam, here is your schedule/)).toBeOnTheScreen();
});

test('shows a failed save and keeps the answers', async () => {
  failStorageWrites(await launchOnboarding());

  await finishOnboarding('Sodam');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sodam');
});

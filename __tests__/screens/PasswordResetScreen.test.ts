import {screen} from '@testing-library/react-native';
import {launchSignedOutApp, rejectOnce} from '../support/accountActions';
import {enterText, pressControl} from '../support/renderApp';
import {EMAIL} from '../support/testDevice';

async function openPasswordReset(email) {
  const {auth} = (await launchSignedOutApp()).dependencies;
  jest.spyOn(auth, 'sendPasswordReset');
  await enterText('Email address', email);
  await pressControl('Forgot password?');
  return auth;
}

test('sends the link to the address that was typed at sign-in', async () => {
  const auth = await openPasswordReset(`${EMAIL} `);

  await pressControl('Send reset link');

  expect(auth.sendPasswordReset).toHaveBeenCalledWith(EMAIL, 'en');
  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

test('sends nothing to a malformed address', async () => {
  const auth = await openPasswordReset('reviewer@');

  await pressControl('Send reset link');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(auth.sendPasswordReset).not.toHaveBeenCalled();
});

test('reports no success when the server is unreachable', async () => {
  rejectOnce(
    await openPasswordReset(EMAIL),
    'sendPasswordReset',
    'unavailable',
  );

  await pressControl('Send reset link');

  expect(screen.getByRole('alert')).toHaveTextContent(/try again/);
  expect(screen.queryByText('Check your inbox')).toBeNull();
});

test('returns to the filled form when no email arrives', async () => {
  await openPasswordReset(EMAIL);
  await pressControl('Send reset link');

  await pressControl("I didn't get an email");

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

import {randomUUID} from 'node:crypto';
import {confirmPasswordReset, inMemoryPersistence} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {createDevCallables} from '../../dev/devCallables';
import {
  createEmulatorClient,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulatorClient';
import {createServerGateways} from '../../lib/Apis/serverGateways';

const PASSWORD = 'correct-password';

let api;
let auth;
let client;
let email;

beforeEach(() => {
  client = createEmulatorClient(
    LOOPBACK_HOST,
    inMemoryPersistence,
    randomUUID(),
  );
  ({api, auth} = createServerGateways(client));
  email = `${randomUUID()}@example.com`;
});

function getReportedUser() {
  return new Promise(resolve => auth.onUserChange(resolve));
}

async function createSignedOutAccount() {
  await auth.signUpWithEmail(email, PASSWORD);
  await auth.signOut();
}

async function fetchPasswordResetCode() {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const {oobCodes} = await response.json();
  return oobCodes.find(entry => entry.email === email).oobCode;
}

// Bypasses `api`, whose 10 s timeout a function's cold start can exceed.
async function fetchCustomToken(phone) {
  const {functions} = client;
  await httpsCallable(functions, 'requestPhoneCode')({phone});
  const {messages} = await createDevCallables(functions).devListOutbox();
  const {text} = messages.find(message => message.phone === phone);
  const [code] = text.match(/\d{6}/);
  const verifyPhoneCode = httpsCallable(functions, 'verifyPhoneCode');
  return (await verifyPhoneCode({phone, code})).data.customToken;
}

test('signs the user in after sign-up', async () => {
  await auth.signUpWithEmail(email, PASSWORD);

  expect(await getReportedUser()).toEqual({id: expect.any(String), email});
});

test('authorises callables after an email sign-in', async () => {
  await createSignedOutAccount();

  await auth.signInWithEmail(email, PASSWORD);

  expect(await api.syncPull({since: null})).toMatchObject({records: []});
});

test('refuses callables after sign-out', async () => {
  await createSignedOutAccount();

  await expect(api.syncPull({since: null})).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});

test('refuses a wrong password', async () => {
  await createSignedOutAccount();

  await expect(auth.signInWithEmail(email, 'wrong')).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });
});

test('refuses an unknown email with the reason of a wrong password', async () => {
  await expect(auth.signInWithEmail(email, PASSWORD)).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });
});

test('refuses sign-up with an email that has an account', async () => {
  await createSignedOutAccount();

  await expect(auth.signUpWithEmail(email, PASSWORD)).rejects.toMatchObject({
    reason: 'emailInUse',
  });
});

test('refuses sign-up with a short password', async () => {
  await expect(auth.signUpWithEmail(email, '123')).rejects.toMatchObject({
    reason: 'weakPassword',
  });
});

test('refuses sign-up with a malformed email', async () => {
  await expect(auth.signUpWithEmail('name', PASSWORD)).rejects.toMatchObject({
    reason: 'invalidEmail',
  });
});

test('accepts the new password after a reset', async () => {
  await createSignedOutAccount();

  await auth.sendPasswordReset(email, 'ko');
  const resetCode = await fetchPasswordResetCode();
  await confirmPasswordReset(client.auth, resetCode, 'new-password');
  await auth.signInWithEmail(email, 'new-password');

  expect(await getReportedUser()).toMatchObject({email});
});

test('resolves a password reset for an unknown email', async () => {
  await expect(auth.sendPasswordReset(email, 'ko')).resolves.toBeUndefined();
});

test('signs in with the custom token from a phone code', async () => {
  const customToken = await fetchCustomToken('+821055557301');

  await auth.signInWithCustomToken(customToken);

  expect(await getReportedUser()).toEqual({
    id: expect.any(String),
    email: null,
  });
});

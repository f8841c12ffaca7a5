import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {inMemoryPersistence} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {createDevCallables} from '../../../dev/devCallables';
import {
  createEmulatorClient,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../../dev/emulatorClient';
import {seedAccount} from '../../../dev/seedAccount';
import {PHONE_CODE_LENGTH} from '../../../lib/Domain/phoneCode';
import {buildProfile} from '../../support/builders';

const PHONE_CODE_PATTERN = new RegExp(`\\d{${PHONE_CODE_LENGTH}}`);

const {functions} = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence);
const devCallables = createDevCallables(functions);

export const runDigest = devCallables.devRunDigest;

async function deleteEmulatorData(host, path) {
  // Only emulators:exec sets the host, so the data of `npm run dev` is never deleted.
  if (!host) {
    throw new Error('Run Playwright through "npm run emulators:exec"');
  }
  const response = await fetch(
    `http://${host}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/${path}`,
    {method: 'DELETE'},
  );
  expect(response.status).toBe(200);
}

export async function resetEmulators(clockOffsetMs) {
  await deleteEmulatorData(process.env.FIREBASE_AUTH_EMULATOR_HOST, 'accounts');
  await deleteEmulatorData(
    process.env.FIRESTORE_EMULATOR_HOST,
    'databases/(default)/documents',
  );
  await devCallables.devSetClock({offsetMs: clockOffsetMs});
}

/** On a busy machine a function's cold start can exceed the app's 10 s timeout. */
export async function warmUpPhoneFunctions() {
  for (const functionName of ['requestPhoneCode', 'verifyPhoneCode']) {
    await expect(
      httpsCallable(functions, functionName)({}),
    ).rejects.toMatchObject({code: 'functions/invalid-argument'});
  }
}

/** Returns the messages of `kind` (`'phoneCode'` or `'digest'`), newest first. */
export async function readOutbox(kind) {
  const {messages} = await devCallables.devListOutbox();
  return messages.filter(message => message.kind === kind);
}

async function findPhoneCode(phone) {
  const messages = await readOutbox('phoneCode');
  const text = messages.find(message => message.phone === phone)?.text;
  return text?.match(PHONE_CODE_PATTERN)[0];
}

/** Returns the newest code sent to `phone`, an E.164 number. */
export async function waitForPhoneCode(phone) {
  await expect.poll(() => findPhoneCode(phone)).toBeDefined();
  return findPhoneCode(phone);
}

/** `profile: null` starts at onboarding. `phone`, an E.164 number, is verified. */
export async function createAccount({
  phone = null,
  profile = buildProfile({language: 'ko'}),
  campaigns = [],
  weddingItems = [],
} = {}) {
  const account = await seedAccount(
    {email: `${randomUUID()}@example.com`, password: 'e2e-password'},
    {profile, campaigns, weddingItems},
  );
  if (phone) {
    await account.api.requestPhoneCode({phone});
    const code = await waitForPhoneCode(phone);
    await account.api.verifyPhoneCode({phone, code});
  }
  return account;
}

import {Buffer} from 'node:buffer';
import {rescheduleDigest} from '../../functions/src/digest/rescheduleDigest';
import {
  removePhone,
  requestPhoneCode,
  verifyPhoneCode,
} from '../../functions/src/phone/phoneHandlers';
import {getUserReference} from '../../functions/src/shared/firestoreLayout';
import {syncPush} from '../../functions/src/sync/syncHandlers';
import {buildProfile, NOW} from '../support/builders';
import {
  buildCallableRequest,
  clearEmulators,
  closeConnections,
  createServerContext,
} from './support/emulators';

export const PHONE = '+821012345678';
export const OTHER_PHONE = '+821087654321';
const HASH_KEY = 'test-hash-key';

export const clock = {now: NOW};
export const context = createServerContext({getNow: () => clock.now});
export const sendMessage = jest.fn();

let revisionCount = 0;

beforeEach(async () => {
  clock.now = NOW;
  sendMessage.mockReset().mockResolvedValue({providerMessageId: 'message-1'});
  await clearEmulators();
});

afterAll(async () => {
  await clearEmulators();
  await closeConnections();
});

export function listMessages() {
  return sendMessage.mock.calls.map(([message]) => message);
}

/** Returns the code that was sent. */
export async function requestCode({
  userId = null,
  forwardedFor = '203.0.113.7',
  ...data
} = {}) {
  await requestPhoneCode(
    context,
    HASH_KEY,
    {sendMessage},
    {
      ...buildCallableRequest(userId, {phone: PHONE, ...data}),
      rawRequest: {headers: {'x-forwarded-for': forwardedFor}},
    },
  );
  return listMessages().at(-1).text.match(/\d{6}/)[0];
}

/** Returns the uid in the custom token. */
export async function verifyCode(code, {userId = null, phone = PHONE} = {}) {
  const {customToken} = await verifyPhoneCode(
    context,
    HASH_KEY,
    buildCallableRequest(userId, {phone, code}),
  );
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

/** Signs in, or links the number when `options.userId` is set. */
export async function verifyNumber(options = {}) {
  return verifyCode(await requestCode(options), options);
}

export function removeNumber(userId) {
  return removePhone(context, buildCallableRequest(userId));
}

export async function createEmailUser(uid) {
  await context.auth.createUser({
    uid,
    email: `${uid}@example.com`,
    password: 'password',
  });
}

export async function pushRecords(userId, records) {
  const {rejections} = await syncPush(
    context,
    buildCallableRequest(userId, {records}),
    () => rescheduleDigest(context, userId),
  );
  expect(rejections).toEqual([]);
}

/** Each profile is one second newer than the previous one. */
export function pushProfile(userId, fields = {}) {
  revisionCount += 1;
  const data = buildProfile({
    id: userId,
    updatedAt: NOW + revisionCount * 1000,
    ...fields,
  });
  return pushRecords(userId, [{type: 'profile', data}]);
}

export async function readUser(userId) {
  return (await getUserReference(context.firestore, userId).get()).data();
}

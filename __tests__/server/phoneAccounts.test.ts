import {signInWithCustomToken} from 'firebase/auth';
import {deleteAccount} from '../../functions/src/account/deleteAccount';
import {applyProfileWrite} from '../../functions/src/phone/verification';
import {syncPull} from '../../functions/src/sync/syncHandlers';
import {USER_ID} from '../support/builders';
import {
  context,
  createEmailUser,
  OTHER_PHONE,
  PHONE,
  pushProfile,
  readUser,
  requestCode,
  verifyCode,
  verifyNumber,
} from './phoneFixture';
import {buildCallableRequest, createSignedOutClient} from './support/emulators';

async function expectLinkedPhone(userId, expected) {
  const {phoneNumber = null} = await context.auth.getUser(userId);
  const {verifiedPhone} = await readUser(userId);
  expect({phoneNumber, verifiedPhone}).toEqual({
    phoneNumber: expected,
    verifiedPhone: expected,
  });
}

async function linkAndPushNumber(phone) {
  await verifyNumber({userId: USER_ID, phone});
  await pushProfile(USER_ID, {phone});
}

function pullChanges(since) {
  return syncPull(context, buildCallableRequest(USER_ID, {since}));
}

describe('a signed-out caller', () => {
  test('signs in to a new account through the callables', async () => {
    const {auth, callFunction} = createSignedOutClient();
    await callFunction('requestPhoneCode', {
      phone: '010-1234-5678',
      language: undefined,
    });
    const {messages} = await callFunction('devListOutbox');
    const [code] = messages[0].text.match(/\d{6}/);

    const {customToken} = await callFunction('verifyPhoneCode', {
      phone: PHONE,
      code,
    });
    const {user} = await signInWithCustomToken(auth, customToken);

    await expectLinkedPhone(user.uid, PHONE);
  });

  test('returns to the same account', async () => {
    const userId = await verifyNumber();

    expect(await verifyNumber()).toBe(userId);
  });

  test('gets no account before entering the code', async () => {
    await requestCode();

    expect((await context.auth.listUsers()).users).toEqual([]);
  });
});

describe('an account whose only sign-in method is its number', () => {
  let userId;

  beforeEach(async () => {
    userId = await verifyNumber();
    await pushProfile(userId, {phone: PHONE});
  });

  test('can still sign in after removing the number from its profile', async () => {
    await pushProfile(userId, {phone: null});

    expect(await readUser(userId)).toMatchObject({verifiedPhone: null});
    expect(await verifyNumber()).toBe(userId);
  });

  test('signs in with a new number after verifying it', async () => {
    await verifyNumber({userId, phone: OTHER_PHONE});

    expect(await verifyNumber({phone: OTHER_PHONE})).toBe(userId);
    expect(await verifyNumber({phone: PHONE})).not.toBe(userId);
  });
});

describe('an email account', () => {
  beforeEach(async () => {
    await createEmailUser(USER_ID);
    await pushProfile(USER_ID);
  });

  test('is opened by phone sign-in once the number is linked', async () => {
    await linkAndPushNumber(PHONE);

    expect(await verifyNumber()).toBe(USER_ID);
  });

  test('learns that a number is in use only from the correct code', async () => {
    const ownerId = await verifyNumber();
    const code = await requestCode({userId: USER_ID});
    const wrongCode = code.replace(/^\d/, digit => (Number(digit) + 1) % 10);

    await expect(
      verifyCode(wrongCode, {userId: USER_ID}),
    ).rejects.toHaveProperty('details.reason', 'wrongCode');
    await expect(verifyCode(code, {userId: USER_ID})).rejects.toHaveProperty(
      'details.reason',
      'phoneInUse',
    );
    await expectLinkedPhone(ownerId, PHONE);
  });

  test.each([
    ['removed', null],
    ['changed', OTHER_PHONE],
  ])('loses the verification when the number is %s', async (_, phone) => {
    await linkAndPushNumber(PHONE);

    await pushProfile(USER_ID, {phone});

    await expectLinkedPhone(USER_ID, null);
  });

  test('keeps a verification when a profile without the number arrives late', async () => {
    await verifyNumber({userId: USER_ID});

    await pushProfile(USER_ID, {phone: null});

    await expectLinkedPhone(USER_ID, PHONE);
  });

  test('keeps a verification when a profile with the old number arrives late', async () => {
    await linkAndPushNumber(PHONE);
    await verifyNumber({userId: USER_ID, phone: OTHER_PHONE});

    await pushProfile(USER_ID, {phone: PHONE});

    await expectLinkedPhone(USER_ID, OTHER_PHONE);
  });

  test("keeps both the number and a stale device's settings edit", async () => {
    await linkAndPushNumber(PHONE);
    const {cursor} = await pullChanges(null);

    await pushProfile(USER_ID, {phone: null, reminderLeadDays: 3});

    await expectLinkedPhone(USER_ID, PHONE);
    expect((await pullChanges(cursor)).records).toMatchObject([
      {data: {phone: PHONE, reminderLeadDays: 3}},
    ]);
  });

  test('can remove a number that the server restored', async () => {
    await linkAndPushNumber(PHONE);
    await pushProfile(USER_ID, {phone: null, reminderLeadDays: 3});

    await pushProfile(USER_ID, {phone: null, reminderLeadDays: 3});

    await expectLinkedPhone(USER_ID, null);
  });

  test('is unchanged by a repeated applyProfileWrite', async () => {
    await verifyNumber({userId: USER_ID});
    await pushProfile(USER_ID, {phone: PHONE, alimtalkOptIn: true});
    const expected = await readUser(USER_ID);

    await applyProfileWrite(context, USER_ID);

    expect(await readUser(USER_ID)).toEqual(expected);
  });
});

describe('a deleted account', () => {
  beforeEach(async () => {
    await createEmailUser(USER_ID);
    await linkAndPushNumber(PHONE);
    await deleteAccount(context, buildCallableRequest(USER_ID));
  });

  test('cannot request a code', async () => {
    await expect(requestCode({userId: USER_ID})).rejects.toHaveProperty(
      'details.reason',
      'accountDeleted',
    );
  });

  test('cannot link a number', async () => {
    const code = await requestCode();

    await expect(verifyCode(code, {userId: USER_ID})).rejects.toHaveProperty(
      'details.reason',
      'accountDeleted',
    );
  });

  test('is not recreated by a late applyProfileWrite', async () => {
    await applyProfileWrite(context, USER_ID);

    expect(await readUser(USER_ID)).toBeUndefined();
  });

  test('releases its number to a new account', async () => {
    expect(await verifyNumber()).not.toBe(USER_ID);
  });
});

import {signInWithCustomToken} from 'firebase/auth';
import {deleteAccount} from '../../functions/src/account/deleteAccount';
import {rescheduleDigest} from '../../functions/src/digest/rescheduleDigest';
import {DAY_MS} from '../../lib/Domain/dates';
import {USER_ID} from '../support/builders';
import {
  clock,
  context,
  createEmailUser,
  OTHER_PHONE,
  PHONE,
  pushProfile,
  readUser,
  removeNumber,
  requestCode,
  verifyCode,
  verifyNumber,
} from './phoneFixture';
import {
  buildCallableRequest,
  createSignedInClient,
  createSignedOutClient,
} from './support/emulators';

async function expectLinkedPhone(userId, expected) {
  const {phoneNumber = null} = await context.auth.getUser(userId);
  const {phone} = await readUser(userId);
  expect({phoneNumber, phone}).toEqual({
    phoneNumber: expected,
    phone: expected,
  });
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

  test('cannot remove a number', async () => {
    await expect(removeNumber(null)).rejects.toHaveProperty(
      'code',
      'unauthenticated',
    );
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
  });

  test('cannot remove the number', async () => {
    await expect(removeNumber(userId)).rejects.toHaveProperty(
      'details.reason',
      'onlySignInMethod',
    );
    await expectLinkedPhone(userId, PHONE);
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
    await verifyNumber({userId: USER_ID});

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

  test('is no longer opened by the old number after a change', async () => {
    await verifyNumber({userId: USER_ID});

    await verifyNumber({userId: USER_ID, phone: OTHER_PHONE});

    expect(await verifyNumber({phone: PHONE})).not.toBe(USER_ID);
    await expectLinkedPhone(USER_ID, OTHER_PHONE);
  });

  test('is no longer opened by a removed number', async () => {
    await verifyNumber({userId: USER_ID});

    await removeNumber(USER_ID);

    expect(await verifyNumber()).not.toBe(USER_ID);
  });

  test('removes its number through the callable', async () => {
    const {callFunction, userId} = await createSignedInClient();
    await verifyNumber({userId});

    await callFunction('removePhone', {});

    await expectLinkedPhone(userId, null);
  });

  test('can repeat a removal', async () => {
    await verifyNumber({userId: USER_ID});
    await removeNumber(USER_ID);

    await removeNumber(USER_ID);

    await expectLinkedPhone(USER_ID, null);
  });

  test('finishes a removal that stopped after unlinking the Auth number', async () => {
    await verifyNumber({userId: USER_ID});
    await context.auth.updateUser(USER_ID, {phoneNumber: null});

    await removeNumber(USER_ID);

    await expectLinkedPhone(USER_ID, null);
  });

  test("keeps its number after a stale device's profile push", async () => {
    await verifyNumber({userId: USER_ID});
    clock.now += 7 * DAY_MS;

    await pushProfile(USER_ID, {reminderLeadDays: 3});

    await expectLinkedPhone(USER_ID, PHONE);
  });

  test("does not regain a removed number from a stale device's profile push", async () => {
    await verifyNumber({userId: USER_ID});
    await removeNumber(USER_ID);

    await pushProfile(USER_ID, {alimtalkOptIn: true});

    await expectLinkedPhone(USER_ID, null);
  });

  test('is unchanged by a repeated rescheduleDigest', async () => {
    await verifyNumber({userId: USER_ID});
    await pushProfile(USER_ID, {alimtalkOptIn: true});
    const expected = await readUser(USER_ID);

    await rescheduleDigest(context, USER_ID);

    expect(await readUser(USER_ID)).toEqual(expected);
  });
});

describe('a deleted account', () => {
  beforeEach(async () => {
    await createEmailUser(USER_ID);
    await verifyNumber({userId: USER_ID});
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

  test('cannot remove a number', async () => {
    await expect(removeNumber(USER_ID)).rejects.toHaveProperty(
      'details.reason',
      'accountDeleted',
    );
  });

  test('is not recreated by a late rescheduleDigest', async () => {
    await rescheduleDigest(context, USER_ID);

    expect(await readUser(USER_ID)).toBeUndefined();
  });

  test('releases its number to a new account', async () => {
    expect(await verifyNumber()).not.toBe(USER_ID);
  });
});

import {deleteAccount} from '../../functions/src/account/deleteAccount';
import {
  getDeletionMarkerReference,
  getUserReference,
} from '../../functions/src/shared/firestoreLayout';
import {purgeDeletedRecords} from '../../functions/src/sync/purgeDeletedRecords';
import {HOUR_MS} from '../../lib/Domain/dates';
import {buildCampaign} from '../support/builders';
import {
  buildCallableRequest,
  clearEmulators,
  closeConnections,
  createServerContext,
  createSignedInClient,
  createSignedOutClient,
} from './support/emulators';

const PHONE = '+821012345678';
const DELETED_ACCOUNT = {
  collectionIds: [],
  hasUserDocument: false,
  hasAuthUser: false,
};

const context = createServerContext();
const {auth, firestore} = context;
let client;

function pushCampaign({callFunction, userId}) {
  return callFunction('syncPush', {
    records: [{type: 'campaign', data: buildCampaign({userId})}],
  });
}

async function describeAccount({userId}) {
  const reference = getUserReference(firestore, userId);
  return {
    collectionIds: (await reference.listCollections()).map(({id}) => id),
    hasUserDocument: (await reference.get()).exists,
    hasAuthUser: (await auth.getUsers([{uid: userId}])).users.length > 0,
  };
}

async function readMarker() {
  return (
    await getDeletionMarkerReference(firestore, client.userId).get()
  ).data();
}

beforeEach(async () => {
  await clearEmulators();
  client = await createSignedInClient();
  await pushCampaign(client);
  await auth.updateUser(client.userId, {phoneNumber: PHONE});
  const reference = getUserReference(firestore, client.userId);
  await reference.update({phone: PHONE});
  await reference.collection('quotas').doc('analysis').set({});
  await reference.collection('digests').doc('2027-05-12').set({});
});

afterEach(() => jest.restoreAllMocks());

afterAll(async () => {
  await clearEmulators();
  await closeConnections();
});

test('removes all server data and the Auth user', async () => {
  await client.callFunction('deleteAccount');

  expect(await describeAccount(client)).toEqual(DELETED_ACCOUNT);
});

test('releases the phone number', async () => {
  await client.callFunction('deleteAccount');

  await expect(auth.getUserByPhoneNumber(PHONE)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test("keeps another user's account", async () => {
  const otherClient = await createSignedInClient();
  await pushCampaign(otherClient);

  await client.callFunction('deleteAccount', {userId: otherClient.userId});

  expect(await describeAccount(otherClient)).toEqual({
    collectionIds: ['records'],
    hasUserDocument: true,
    hasAuthUser: true,
  });
});

test('leaves a marker without personal data that outlives an ID token', async () => {
  await client.callFunction('deleteAccount');

  const {expireAt, ...otherFields} = await readMarker();
  expect(otherFields).toEqual({isPending: false});
  expect(expireAt.toMillis()).toBeGreaterThan(Date.now() + HOUR_MS);
});

test.each([
  ['syncPull', () => client.callFunction('syncPull', {since: null})],
  ['syncPush', () => pushCampaign(client)],
])('%s refuses a token issued before the deletion', async (_, sendRequest) => {
  await client.callFunction('deleteAccount');

  await expect(sendRequest()).rejects.toMatchObject({
    details: {reason: 'accountDeleted'},
  });
});

test('succeeds again when the first response was lost', async () => {
  await client.callFunction('deleteAccount');

  await expect(client.callFunction('deleteAccount')).resolves.toBeNull();
});

test('leaves no record from a concurrent push', async () => {
  await Promise.allSettled([
    pushCampaign(client),
    client.callFunction('deleteAccount'),
  ]);

  expect(await describeAccount(client)).toEqual(DELETED_ACCOUNT);
});

test('refuses a signed-out caller', async () => {
  await expect(
    createSignedOutClient().callFunction('deleteAccount'),
  ).rejects.toMatchObject({code: 'functions/unauthenticated'});
});

describe.each([
  ['recursiveDelete', firestore],
  ['deleteUser', auth],
])('after %s fails', (methodName, service) => {
  beforeEach(async () => {
    const error = new Error('The service is unavailable');
    jest.spyOn(service, methodName).mockRejectedValueOnce(error);
    await expect(
      deleteAccount(context, buildCallableRequest(client.userId)),
    ).rejects.toBe(error);
  });

  test('the marker has no expiry', async () => {
    expect(await readMarker()).toEqual({isPending: true});
  });

  test('a second call finishes the deletion', async () => {
    await client.callFunction('deleteAccount');

    expect(await describeAccount(client)).toEqual(DELETED_ACCOUNT);
  });

  test('the daily purge finishes the deletion', async () => {
    await purgeDeletedRecords(context);

    expect(await describeAccount(client)).toEqual(DELETED_ACCOUNT);
  });
});

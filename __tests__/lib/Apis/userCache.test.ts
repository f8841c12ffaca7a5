/** @jest-environment node */
import {deleteApp} from 'firebase/app';
import {createMemoryStorage} from '../../../dev/memoryStorage';
import {
  createGateways,
  delayHandler,
  EMAIL,
  failRequest,
  resetFirebaseStub,
  stallRequest,
  stubEndpoint,
} from './firebaseStub';

const USER = {id: EMAIL, email: EMAIL};

let storage;
let logger;
let firstRun;

function startApp(appName) {
  const gateways = createGateways(appName, {
    logger,
    openStorage: () => storage,
  });
  const reportedUsers = [];
  gateways.auth.onUserChange(user => reportedUsers.push(user));
  return {...gateways, reportedUsers};
}

// `inMemoryPersistence` outlives an app, so a new app of the same name finds its user.
async function restartApp() {
  const {app, name} = firstRun.client.auth;
  await deleteApp(app);
  const secondRun = startApp(name);
  await jest.advanceTimersByTimeAsync(0);
  return secondRun;
}

beforeEach(async () => {
  resetFirebaseStub();
  storage = createMemoryStorage();
  logger = {logError: jest.fn()};
  firstRun = startApp();
  await firstRun.auth.signInWithEmail(EMAIL, 'password');
});

test('reports the user at once on a stalled network', async () => {
  stubEndpoint('lookup', stallRequest);

  const {client, reportedUsers} = await restartApp();

  expect(client.auth.currentUser).toBeNull();
  expect(reportedUsers).toEqual([USER]);
});

test.each([
  ['stalls', stallRequest],
  ['fails', failRequest],
])('stays signed in when the user reload %s', async (_, lookupHandler) => {
  stubEndpoint('lookup', lookupHandler);

  const {client, reportedUsers} = await restartApp();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(client.auth.currentUser.email).toBe(EMAIL);
  expect(reportedUsers).toEqual([USER]);
});

test('signs out when the user reload finds no account', async () => {
  stubEndpoint(
    'lookup',
    delayHandler(500, () =>
      Response.json({error: {message: 'USER_NOT_FOUND'}}, {status: 400}),
    ),
  );

  const {reportedUsers} = await restartApp();
  await jest.advanceTimersByTimeAsync(1000);

  expect(reportedUsers).toEqual([USER, null]);
});

test('reports no user after a sign-out', async () => {
  await firstRun.auth.signOut();

  const {reportedUsers} = await restartApp();

  expect(reportedUsers).toEqual([null]);
});

test('waits for Firebase when the cache is unreadable', async () => {
  storage.getItem = async () => '{"id":';

  const {reportedUsers} = await restartApp();

  expect(logger.logError).toHaveBeenCalledTimes(1);
  expect(reportedUsers).toEqual([USER]);
});

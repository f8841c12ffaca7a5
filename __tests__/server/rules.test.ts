import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {PROJECT_ID} from './support/emulators';

const USER_PATHS = [
  'users/owner',
  'users/owner/records/campaign:1',
  'users/owner/quotas/analysis',
  'users/owner/digests/2027-05-12',
];
const SERVER_ONLY_PATHS = [
  'phoneCodes/hash',
  'rateLimits/hash',
  'deletedUsers/deleted',
  'undeclared/owner',
];
const ALL_PATHS = [...USER_PATHS, ...SERVER_ONLY_PATHS];

let environment;

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
  await environment.clearFirestore();
  await runAsServer(firestore =>
    Promise.all(ALL_PATHS.map(path => firestore.doc(path).set({value: 1}))),
  );
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

function runAsServer(task) {
  return environment.withSecurityRulesDisabled(context =>
    task(context.firestore()),
  );
}

function connectAs(userId) {
  const context =
    userId === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId);
  return context.firestore();
}

async function expectDenied(operation) {
  await expect(operation).rejects.toMatchObject({code: 'permission-denied'});
}

describe('the owner', () => {
  test.each(USER_PATHS)('can read %s', async path => {
    expect((await connectAs('owner').doc(path).get()).data()).toEqual({
      value: 1,
    });
  });

  test('can list their records', async () => {
    expect(
      (await connectAs('owner').collection('users/owner/records').get()).size,
    ).toBe(1);
  });
});

describe.each([
  ['the owner', 'owner', SERVER_ONLY_PATHS],
  ['another user', 'other', ALL_PATHS],
  ['a signed-out caller', null, ALL_PATHS],
])('%s', (_, userId, unreadablePaths) => {
  test.each(unreadablePaths)('cannot read or list %s', async path => {
    const reference = connectAs(userId).doc(path);

    await expectDenied(reference.get());
    await expectDenied(reference.parent.get());
  });

  test.each(ALL_PATHS)('cannot create, update or delete %s', async path => {
    const reference = connectAs(userId).doc(path);

    await expectDenied(reference.parent.add({value: 1}));
    await expectDenied(reference.update({role: 'admin', plan: 'paid'}));
    await expectDenied(reference.delete());
  });

  test.each(['users', 'records', 'quotas', 'digests'])(
    'cannot query %s across users',
    async collectionId => {
      await expectDenied(connectAs(userId).collectionGroup(collectionId).get());
    },
  );
});

describe('an owner with a deletion marker', () => {
  beforeAll(() =>
    runAsServer(firestore =>
      firestore.doc('deletedUsers/owner').set({isPending: true}),
    ),
  );

  afterAll(() =>
    runAsServer(firestore => firestore.doc('deletedUsers/owner').delete()),
  );

  test.each([...USER_PATHS, 'deletedUsers/owner'])(
    'cannot read %s',
    async path => {
      await expectDenied(connectAs('owner').doc(path).get());
    },
  );

  test('cannot delete the marker', async () => {
    await expectDenied(connectAs('owner').doc('deletedUsers/owner').delete());
  });
});

import {randomUUID} from 'node:crypto';
import {analyseText} from '../../functions/src/notices/analyseText';
import {ruleExtractor} from '../../functions/src/notices/rules/ruleExtractor';
import {getDeletionMarkerReference} from '../../functions/src/shared/firestoreLayout';
import {
  buildCallableRequest,
  closeConnections,
  createServerContext,
  createSignedInClient,
  createSignedOutClient,
} from './support/emulators';

const REQUEST = {
  text: 'Visit 5/12, post blog review within 7 days, fee 50,000 won',
  timezone: 'Asia/Seoul',
};
const NOW = '2027-05-03T09:00:00+09:00';

function callHandler(userId, overrides = {}, now = NOW) {
  const context = createServerContext({getNow: () => Date.parse(now)});
  return analyseText(
    context,
    ruleExtractor,
    buildCallableRequest(userId, {...REQUEST, ...overrides}),
  );
}

function getQuotaReference(userId) {
  return createServerContext().firestore.doc(`users/${userId}/quotas/analysis`);
}

async function createUserWithQuotaCount(count) {
  const userId = randomUUID();
  await getQuotaReference(userId).set({date: '2027-05-03', count});
  return userId;
}

afterAll(closeConnections);

describe('the callable', () => {
  let client;

  beforeAll(async () => {
    client = await createSignedInClient();
  });

  test('returns drafts to a signed-in user', async () => {
    expect(await client.callFunction('analyseText', REQUEST)).toMatchObject({
      drafts: [
        {
          visitAt: expect.stringMatching(/-05-12$/),
          reviewDeadline: expect.stringMatching(/-05-19$/),
          platforms: ['blog'],
          fees: [{type: 'articleFee', amountKrw: 50_000}],
        },
      ],
    });
  });

  test('refuses a caller without a token', async () => {
    await expect(
      createSignedOutClient().callFunction('analyseText', REQUEST),
    ).rejects.toMatchObject({code: 'functions/unauthenticated'});
  });

  test('accepts 8,000 characters', async () => {
    expect(
      await client.callFunction('analyseText', {
        ...REQUEST,
        text: '가'.repeat(8000),
      }),
    ).toEqual({drafts: []});
  });

  test.each([
    ['8,001 characters', {text: '가'.repeat(8001)}],
    ['text that is not a string', {text: null}],
    ['an unknown timezone', {timezone: 'Mars/Olympus'}],
  ])('refuses %s', async (_name, overrides) => {
    await expect(
      client.callFunction('analyseText', {...REQUEST, ...overrides}),
    ).rejects.toMatchObject({code: 'functions/invalid-argument'});
  });
});

test("counts a relative day from the date in the caller's timezone", async () => {
  const response = await callHandler(randomUUID(), {
    text: '들녘화로 체험단 블로그 내일까지',
    timezone: 'America/Los_Angeles',
  });

  expect(response.drafts[0].reviewDeadline).toBe('2027-05-03');
});

test('refuses a deleted account and writes no quota for it', async () => {
  const userId = randomUUID();
  await getDeletionMarkerReference(createServerContext().firestore, userId).set(
    {},
  );

  await expect(callHandler(userId)).rejects.toMatchObject({
    details: {reason: 'accountDeleted'},
  });
  expect((await getQuotaReference(userId).get()).exists).toBe(false);
});

describe('the daily quota', () => {
  const QUOTA_REFUSAL = {
    code: 'resource-exhausted',
    details: {reason: 'quotaExceeded'},
  };

  test('lets only one of two concurrent calls be the 100th', async () => {
    const userId = await createUserWithQuotaCount(99);

    const results = await Promise.allSettled([
      callHandler(userId),
      callHandler(userId),
    ]);

    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: QUOTA_REFUSAL},
    ]);
  });

  test('is not reset by another timezone', async () => {
    const userId = await createUserWithQuotaCount(100);

    await expect(
      callHandler(userId, {timezone: 'America/Los_Angeles'}),
    ).rejects.toMatchObject(QUOTA_REFUSAL);
  });

  test('is reset at midnight in Seoul', async () => {
    const userId = await createUserWithQuotaCount(100);

    await callHandler(userId, {}, '2027-05-04T00:00:00+09:00');

    expect((await getQuotaReference(userId).get()).data()).toEqual({
      date: '2027-05-04',
      count: 1,
    });
  });
});

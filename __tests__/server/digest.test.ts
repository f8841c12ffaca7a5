import {deleteAccount} from '../../functions/src/account/deleteAccount';
import {getProfileReference} from '../../functions/src/messaging/accountState';
import {configureDigestSender} from '../../functions/src/messaging/senderSettings';
import {getDeletionMarkerReference} from '../../functions/src/shared/firestoreLayout';
import {DAY_MS} from '../../lib/Domain/dates';
import {buildWeddingItem, TODAY, USER_ID} from '../support/builders';
import {
  buildDueRecord,
  createSubscriber,
  getSeoulInstant,
  pushProfileAt,
  readDigest,
  runJobAt,
  TOMORROW,
} from './digestFixture';
import {
  context,
  createEmailUser,
  listMessages,
  OTHER_PHONE,
  readUser,
  removeNumber,
  sendMessage,
  verifyNumber,
} from './phoneFixture';
import {buildCallableRequest} from './support/emulators';

// Keeps the expected send failures out of the test output.
jest.mock('firebase-functions/logger');

async function createSubscribers(count) {
  for (let index = 1; index <= count; index += 1) {
    await createSubscriber({userId: `user-${index}`});
  }
}

test('stores the sent digest', async () => {
  await createSubscriber();

  await runJobAt('08:00');

  const {expireAt, ...digest} = await readDigest();
  expect(digest).toEqual({
    userId: USER_ID,
    date: TODAY,
    lines: ['[Today] 황토가마 장어 · Review due'],
    sentState: 'sent',
    providerMessageId: 'message-1',
    attemptCount: 1,
  });
  expect(expireAt.toMillis()).toBe(getSeoulInstant('08:00') + 30 * DAY_MS);
});

test('includes wedding items', async () => {
  const data = buildWeddingItem({title: 'Tour', dueAt: TODAY});
  await createSubscriber({
    profile: {weddingEnabled: true},
    records: [{type: 'weddingItem', data}],
  });

  await runJobAt('08:00');

  expect((await readDigest()).lines).toEqual(['[Today] Tour · Venue']);
});

test('fits twelve 120-character titles in one message', async () => {
  const records = Array.from({length: 12}, () =>
    buildDueRecord({title: '가'.repeat(120)}),
  );
  await createSubscriber({records});

  await runJobAt('08:00');

  const [{text}] = listMessages();
  expect(text.length).toBeLessThanOrEqual(1000);
  expect(text).toContain('and 2 more');
});

test.each([
  ['without consent', {profile: {alimtalkOptIn: false}}],
  ['without a number', {phone: null}],
  ['whose send time is later', {profile: {summaryTime: '08:01'}}],
])('does not process a user %s', async (_, overrides) => {
  await createSubscriber(overrides);

  expect(await runJobAt('08:00')).toEqual({
    sentCount: 0,
    skippedCount: 0,
    failedCount: 0,
  });
});

test('starts when a number is verified after the consent', async () => {
  await createEmailUser(USER_ID);
  await createSubscriber({phone: null});

  await verifyNumber({userId: USER_ID});

  expect(await runJobAt('08:00')).toMatchObject({sentCount: 1});
});

test('sends to the new number after a change', async () => {
  await createEmailUser(USER_ID);
  await createSubscriber();
  await verifyNumber({userId: USER_ID, phone: OTHER_PHONE});
  sendMessage.mockClear();

  await runJobAt('08:00');

  expect(listMessages()).toMatchObject([{phone: OTHER_PHONE}]);
});

test('clears the schedule when the number is removed', async () => {
  await createEmailUser(USER_ID);
  await createSubscriber();

  await removeNumber(USER_ID);

  expect((await readUser(USER_ID)).nextDigestAt).toBeNull();
});

test('does not resolve the sender when there is nothing to send', async () => {
  await createSubscriber({
    records: [buildDueRecord({reviewDeadline: TOMORROW})],
  });
  const getSender = jest.fn();

  await runJobAt('08:00', {getSender});

  expect(getSender).not.toHaveBeenCalled();
});

test('counts a missing sender setting as a failed send', async () => {
  await createSubscriber();
  const getSender = () => configureDigestSender({});

  expect(await runJobAt('08:00', {getSender})).toMatchObject({failedCount: 1});
});

test('skips a day with no items and sends on the next', async () => {
  await createSubscriber({
    records: [buildDueRecord({reviewDeadline: TOMORROW})],
  });

  expect(await runJobAt('08:00')).toMatchObject({
    sentCount: 0,
    skippedCount: 1,
  });
  expect(await runJobAt('08:00', {date: TOMORROW})).toMatchObject({
    sentCount: 1,
  });
});

test("uses the send time and the date of the user's timezone", async () => {
  await createSubscriber({
    profile: {timezone: 'America/Los_Angeles', summaryTime: '09:30'},
  });

  expect(await runJobAt('01:29', {date: TOMORROW})).toMatchObject({
    sentCount: 0,
  });
  await runJobAt('01:30', {date: TOMORROW});

  expect(listMessages()).toMatchObject([
    {text: expect.stringContaining('Wednesday 12 May')},
  ]);
});

test('a late run catches up, also after a profile edit', async () => {
  await createSubscriber();
  await pushProfileAt('10:00', {reminderLeadDays: 3});

  expect(await runJobAt('11:00')).toMatchObject({sentCount: 1});
});

test("sends only the current day's digest after an outage of a day", async () => {
  await createSubscriber();

  await runJobAt('07:00', {date: TOMORROW});
  await runJobAt('08:00', {date: TOMORROW});

  expect(listMessages()).toMatchObject([
    {text: expect.stringContaining('Thursday 13 May')},
  ]);
});

test('overlapping runs send one message', async () => {
  await createSubscriber();

  await Promise.all([runJobAt('08:00'), runJobAt('08:00')]);

  expect(sendMessage).toHaveBeenCalledTimes(1);
});

test('moving the send time later does not repeat the digest', async () => {
  await createSubscriber();
  await runJobAt('08:00');
  await pushProfileAt('08:30', {summaryTime: '09:00'});

  await runJobAt('09:00');

  expect(sendMessage).toHaveBeenCalledTimes(1);
  expect((await readUser(USER_ID)).nextDigestAt).toBe(
    getSeoulInstant('09:00', TOMORROW),
  );
});

test('reaches the users on every page', async () => {
  await createSubscribers(5);

  const summary = await runJobAt('08:00', {
    options: {pageSize: 2, concurrency: 2},
  });

  expect(summary).toEqual({sentCount: 5, skippedCount: 0, failedCount: 0});
});

test('claims no more users at once than the concurrency allows', async () => {
  await createSubscribers(6);
  const queuedUsers = context.firestore
    .collection('users')
    .where('lastDigest.sentState', '==', 'queued');
  const queuedCounts = [];
  sendMessage.mockImplementation(async () => {
    queuedCounts.push((await queuedUsers.get()).size);
    return {providerMessageId: 'message-1'};
  });

  await runJobAt('08:00', {options: {pageSize: 10, concurrency: 2}});

  expect(queuedCounts).toHaveLength(6);
  expect(Math.max(...queuedCounts)).toBeLessThanOrEqual(2);
});

test("one user's failed send stops no other user", async () => {
  await createSubscribers(3);
  sendMessage.mockRejectedValueOnce(new Error('Gateway failure'));

  expect(await runJobAt('08:00')).toMatchObject({sentCount: 2, failedCount: 1});
});

test("one user's unreadable profile stops no later page", async () => {
  await createSubscribers(3);
  await getProfileReference(context.firestore, USER_ID).update({json: '{'});

  const summary = await runJobAt('08:00', {
    options: {pageSize: 1, concurrency: 1},
  });

  expect(summary).toMatchObject({sentCount: 2, failedCount: 1});
});

test('sends nothing to an account whose deletion has started', async () => {
  await createSubscriber();
  await getDeletionMarkerReference(context.firestore, USER_ID).set({
    isPending: true,
  });

  await runJobAt('08:00');

  expect(sendMessage).not.toHaveBeenCalled();
});

test('recreates no document of an account deleted during the send', async () => {
  await createSubscriber();
  sendMessage.mockImplementation(async () => {
    await deleteAccount(context, buildCallableRequest(USER_ID));
    return {providerMessageId: 'message-1'};
  });

  await runJobAt('08:00');

  expect(await readUser(USER_ID)).toBeUndefined();
  expect(await readDigest()).toBeUndefined();
});

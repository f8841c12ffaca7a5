import {claimDigest} from '../../functions/src/digest/claimDigest';
import {NOW, TODAY, USER_ID} from '../support/builders';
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
  clock,
  context,
  createEmailUser,
  listMessages,
  pushRecords,
  readUser,
  removeNumber,
  sendMessage,
} from './phoneFixture';

// Keeps the expected send failures out of the test output.
jest.mock('firebase-functions/logger');

async function runFailingJobAt(time) {
  sendMessage.mockRejectedValueOnce(new Error('Gateway failure'));
  expect(await runJobAt(time)).toMatchObject({failedCount: 1});
  sendMessage.mockClear();
}

/** A run that stops between its claim and its send. */
function runCrashingJobAt(time) {
  clock.now = getSeoulInstant(time);
  return claimDigest(context, USER_ID);
}

async function expectSentState(sentState) {
  expect(await readDigest()).toMatchObject({sentState});
  expect((await readUser(USER_ID)).lastDigest).toEqual({
    date: TODAY,
    sentState,
  });
}

beforeEach(() =>
  createSubscriber({records: [buildDueRecord({id: 'campaign-1'})]}),
);

test('keeps a failed digest queued for 15 minutes', async () => {
  await runFailingJobAt('08:00');

  await runJobAt('08:14:59');

  expect(sendMessage).not.toHaveBeenCalled();
  await expectSentState('queued');
});

test('retries after 15 minutes', async () => {
  await runFailingJobAt('08:00');

  await runJobAt('08:15');

  expect(sendMessage).toHaveBeenCalledTimes(1);
  await expectSentState('sent');
});

test('marks the digest failed after the retry fails', async () => {
  await runFailingJobAt('08:00');
  await runFailingJobAt('08:15');

  await expectSentState('failed');
  await runJobAt('08:30');
  expect(sendMessage).not.toHaveBeenCalled();
});

test('sends again on the day after a failed digest', async () => {
  await runFailingJobAt('08:00');
  await runFailingJobAt('08:15');

  await runJobAt('08:00', {date: TOMORROW});

  expect(await readDigest(TOMORROW)).toMatchObject({sentState: 'sent'});
});

test('cancels the retry after the user opts out', async () => {
  await runFailingJobAt('08:00');
  await pushProfileAt('08:05', {alimtalkOptIn: false});

  await runJobAt('08:15');

  expect(sendMessage).not.toHaveBeenCalled();
  expect(await readUser(USER_ID)).toMatchObject({
    nextDigestAt: null,
    lastDigest: {sentState: 'cancelled'},
  });
});

test('cancels the retry after the number is removed', async () => {
  await createEmailUser(USER_ID);
  await runFailingJobAt('08:00');
  await removeNumber(USER_ID);

  await runJobAt('08:15');

  expect(sendMessage).not.toHaveBeenCalled();
  await expectSentState('cancelled');
});

test('cancels the retry after the only item is finished', async () => {
  await runFailingJobAt('08:00');
  await pushRecords(USER_ID, [
    buildDueRecord({
      id: 'campaign-1',
      manualStatus: 'posted',
      updatedAt: NOW + 1,
    }),
  ]);

  await runJobAt('08:15');

  expect(sendMessage).not.toHaveBeenCalled();
  await expectSentState('cancelled');
});

test('retries after an unrelated profile edit', async () => {
  await runFailingJobAt('08:00');
  await pushProfileAt('08:05', {reminderLeadDays: 3});

  await runJobAt('08:15');

  await expectSentState('sent');
});

test('retries a late-evening digest after midnight', async () => {
  await pushProfileAt('07:00', {summaryTime: '23:55'});
  await runFailingJobAt('23:55');

  await runJobAt('00:10', {date: TOMORROW});

  await expectSentState('sent');
});

test("replaces a retry that is a day late with the current day's digest", async () => {
  await runFailingJobAt('08:00');

  await runJobAt('08:00', {date: TOMORROW});
  await runJobAt('08:01', {date: TOMORROW});

  expect(await readDigest()).toMatchObject({sentState: 'failed'});
  expect(listMessages()).toMatchObject([
    {text: expect.stringContaining('Thursday 13 May')},
  ]);
});

test('retries the claim of a run that crashed', async () => {
  await runCrashingJobAt('08:00');

  await runJobAt('08:15');

  await expectSentState('sent');
});

test('makes no third attempt after two crashes', async () => {
  await runCrashingJobAt('08:00');
  await runCrashingJobAt('08:15');

  await runJobAt('08:30');

  expect(sendMessage).not.toHaveBeenCalled();
  await expectSentState('failed');
});

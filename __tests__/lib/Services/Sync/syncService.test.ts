import {HOUR_MS} from '../../../../lib/Domain/dates';
import {
  EDIT_DEBOUNCE_MS,
  FIRST_RETRY_DELAY_MS,
} from '../../../../lib/Services/Sync/syncScheduler';
import {buildCampaign, USER_ID} from '../../../support/builders';
import {createAccount, deliverRequest, dropRequest} from './testDevice';

let account, phone;

beforeEach(async () => {
  jest.useFakeTimers({now: 0});
  account = createAccount();
  phone = await account.addDevice();
});

afterEach(async () => {
  await phone.sync.stop();
  jest.useRealTimers();
});

async function startSync() {
  phone.sync.start();
  await jest.advanceTimersByTimeAsync(0);
}

function addServerCampaign() {
  const records = [{type: 'campaign', data: buildCampaign()}];
  return account.server.syncPush(USER_ID, {records});
}

/** Returns the function that delivers the responses. */
function delayResponses() {
  let deliverResponses;
  const delivery = new Promise(resolve => {
    deliverResponses = resolve;
  });
  phone.transport = ({send}) => send().finally(() => delivery);
  return deliverResponses;
}

test('syncs on start', async () => {
  await addServerCampaign();

  await startSync();

  expect(phone.getRecordState().campaigns.size).toBe(1);
});

test.each([
  ['foreground', () => phone.foreground.emit()],
  ['a push message', () => phone.pushMessages.emit()],
  ['reconnect', () => [false, true].forEach(phone.network.emit)],
])('syncs on %s', async (_, emitEvent) => {
  await startSync();
  await addServerCampaign();

  emitEvent();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getRecordState().campaigns.size).toBe(1);
});

test('logs a failed push registration and still syncs', async () => {
  const error = new Error('No push token');
  phone.registerPush = () => Promise.reject(error);

  await startSync();

  expect(phone.errors).toEqual([error]);
  expect(phone.getSyncState().hasCompletedPull).toBe(true);
});

test('sends consecutive edits in one push', async () => {
  await startSync();

  await phone.createCampaign();
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
  await phone.createCampaign();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.countRequests('syncPush')).toBe(1);
  expect(account.listServerRecords()).toHaveLength(2);
});

test('sends no request for an edit while offline', async () => {
  await startSync();
  phone.network.emit(false);
  phone.requests = [];

  await phone.createCampaign();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.requests).toEqual([]);
});

test('doubles the retry delay up to five minutes', async () => {
  const attemptSeconds = [];
  phone.transport = () => {
    attemptSeconds.push(Date.now() / 1000);
    return dropRequest();
  };

  await startSync();
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(attemptSeconds).toEqual([
    0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110,
  ]);
});

test('clears hasFailed when a retry succeeds', async () => {
  phone.transport = dropRequest;
  await startSync();
  expect(phone.getSyncState().hasFailed).toBe(true);

  phone.transport = deliverRequest;
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(phone.getSyncState().hasFailed).toBe(false);
});

test('schedules no retry for a rejected record', async () => {
  await startSync();

  await phone.storeDirtyCampaigns([
    buildCampaign({title: ''}),
    buildCampaign(),
  ]);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.countRequests('syncPush')).toBe(1);
});

test('syncNow calls made during a run share one later run', async () => {
  const deliverResponses = delayResponses();
  await startSync();
  await addServerCampaign();

  const runs = [phone.syncNow(), phone.syncNow()];
  deliverResponses();
  await Promise.all(runs);

  expect(phone.getRecordState().campaigns.size).toBe(1);
  expect(phone.countRequests('syncPull')).toBe(2);
});

test('applies no response that arrives after stop', async () => {
  await addServerCampaign();
  const deliverResponses = delayResponses();
  await startSync();

  await phone.sync.stop();
  deliverResponses();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(await phone.storage.getAllKeys()).toEqual(['formatVersion']);
});

test('sends no request after stop', async () => {
  await startSync();
  await phone.createCampaign();
  phone.requests = [];
  const queuedRun = phone.syncNow();

  await phone.sync.stop();
  phone.foreground.emit();
  await Promise.all([queuedRun, phone.syncNow()]);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.requests).toEqual([]);
});

test('syncs again when started after stop', async () => {
  await startSync();
  await phone.sync.stop();
  await phone.createCampaign();

  await startSync();

  expect(account.listServerRecords()).toHaveLength(1);
});

test('reports a deleted account once and stops', async () => {
  phone.onAccountDeleted = jest.fn();
  account.server.deleteUser(USER_ID);

  await startSync();
  await phone.syncNow();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.onAccountDeleted).toHaveBeenCalledTimes(1);
  expect(phone.requests).toHaveLength(1);
});

describe('setAccountPhone', () => {
  const PHONE_NUMBER = '+821012345678';

  test('stores the number without a pull', async () => {
    phone.transport = dropRequest;

    await phone.sync.setAccountPhone(PHONE_NUMBER);
    await phone.restart();

    expect(phone.getSyncState().account.phone).toBe(PHONE_NUMBER);
  });

  test('discards a pending pull that holds the previous number', async () => {
    const deliverResponses = delayResponses();
    await startSync();
    phone.transport = dropRequest;

    await phone.sync.setAccountPhone(PHONE_NUMBER);
    deliverResponses();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getSyncState().account.phone).toBe(PHONE_NUMBER);
  });

  test('repeats the run that it interrupts', async () => {
    await addServerCampaign();
    delayResponses();
    await startSync();
    phone.transport = deliverRequest;

    await phone.sync.setAccountPhone(null);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getRecordState().campaigns.size).toBe(1);
  });

  test('writes nothing after stop', async () => {
    await phone.sync.stop();

    await phone.sync.setAccountPhone(PHONE_NUMBER);

    expect(await phone.storage.getAllKeys()).toEqual(['formatVersion']);
  });
});

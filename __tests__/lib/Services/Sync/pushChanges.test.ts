import {DAY_MS} from '../../../../lib/Domain/dates';
import {
  MAX_NOTICE_LENGTH,
  MAX_STORED_CHILD_COUNT,
} from '../../../../lib/Domain/limits';
import {MAX_PUSH_BYTE_COUNT} from '../../../../lib/Domain/Sync/limits';
import {buildCampaign, buildPayment} from '../../../support/builders';
import {createAccount, deliverRequest, syncInOrder} from './testDevice';

let onProfileWrite, account, phone, tablet;

beforeEach(async () => {
  onProfileWrite = jest.fn();
  account = createAccount({onProfileWrite});
  phone = await account.addDevice();
  tablet = await account.addDevice();
});

function runBeforeNextPush(device, task) {
  device.transport = async ({name, send}) => {
    if (name === 'syncPush') {
      device.transport = deliverRequest;
      await task();
    }
    return send();
  };
}

test.each([
  ['record count', 450, null],
  ['byte count', 100, '가'.repeat(MAX_NOTICE_LENGTH)],
])('splits a push by %s', async (_, length, sourceText) => {
  await phone.storeDirtyCampaigns(
    Array.from({length}, () => buildCampaign({sourceText})),
  );

  await phone.syncNow();

  expect(phone.countRequests('syncPush')).toBe(3);
  expect(account.listServerRecords()).toHaveLength(length);
});

test('does not download the records that it pushed', async () => {
  const downloadedRecords = [];
  phone.transport = async ({send}) => {
    const response = await send();
    downloadedRecords.push(...response.records);
    return response;
  };
  await phone.storeDirtyCampaigns(Array.from({length: 450}, buildCampaign));

  await syncInOrder(phone, phone);

  expect(phone.getRecordState().dirtyRecords.size).toBe(0);
  expect(downloadedRecords).toEqual([]);
});

test('receives what another device wrote between its pull and its push', async () => {
  await phone.createCampaign();
  const id = await tablet.createCampaign();
  runBeforeNextPush(phone, tablet.syncNow);

  await phone.syncNow();

  expect(phone.getCampaign(id)).toEqual(tablet.getCampaign(id));
});

test('keeps an edit made during a push dirty', async () => {
  const id = await phone.createCampaign();
  runBeforeNextPush(phone, () => phone.updateCampaign(id, {title: 'Edited'}));

  await phone.syncNow();

  expect([...phone.getRecordState().dirtyRecords.values()]).toMatchObject([
    {data: {title: 'Edited'}},
  ]);
});

test("adopts the server's copy after a tie that its pull did not see", async () => {
  const id = await phone.createCampaign();
  await syncInOrder(phone, tablet);
  await phone.updateCampaign(id, {title: 'Phone'});
  await tablet.updateCampaign(id, {title: 'Tablet'});
  runBeforeNextPush(phone, tablet.syncNow);

  await phone.syncNow();

  expect(phone.getCampaign(id).title).toBe('Tablet');
});

test('overwrites an edit from a clock that is a year ahead', async () => {
  const futureDevice = await account.addDevice(365 * DAY_MS);
  const id = await futureDevice.createCampaign();
  await syncInOrder(futureDevice, phone);

  await phone.updateCampaign(id, {title: 'Edited'});
  await syncInOrder(phone, futureDevice);

  expect(futureDevice.getCampaign(id).title).toBe('Edited');
});

test('pushes the profile again after onProfileWrite failed', async () => {
  onProfileWrite.mockRejectedValueOnce(new Error('Auth is unavailable'));
  await phone.editor.updateProfile(blank => ({...blank, displayName: 'Mina'}));

  await syncInOrder(phone, phone);

  expect(onProfileWrite).toHaveBeenCalledTimes(2);
});

test('does not pull again after pushing the profile', async () => {
  await phone.editor.updateProfile(blank => ({...blank, displayName: 'Mina'}));
  phone.requests = [];

  await phone.syncNow();

  expect(phone.requests.map(({name}) => name)).toEqual([
    'syncPull',
    'syncPush',
  ]);
});

test.each([
  ['an invalid record', {title: ''}],
  ['a record larger than a push', {notes: 'x'.repeat(MAX_PUSH_BYTE_COUNT)}],
])('reports %s and syncs the others', async (_, fields) => {
  await phone.storeDirtyCampaigns([
    buildCampaign({...fields, id: 'invalid'}),
    buildCampaign(),
  ]);

  await phone.syncNow();

  expect(phone.getSyncState()).toMatchObject({
    hasFailed: false,
    rejections: [{record: {data: {id: 'invalid'}}}],
  });
  expect([...phone.getRecordState().dirtyRecords.keys()]).toEqual([
    'campaign:invalid',
  ]);
});

describe('when a merge would exceed the child limit', () => {
  let id;

  beforeEach(async () => {
    id = await phone.createCampaign({payments: []});
    await syncInOrder(phone, tablet);
    await tablet.updateCampaign(id, {
      payments: Array.from({length: MAX_STORED_CHILD_COUNT}, buildPayment),
    });
    await phone.updateCampaign(id, {payments: [buildPayment()]});
    await syncInOrder(tablet, phone);
  });

  test("keeps the device's edit and names the limit", () => {
    expect(phone.getCampaign(id).payments).toHaveLength(1);
    expect(phone.getSyncState().rejections[0].reason).toMatch(/payments.*100/);
  });

  test('converges once the user removes the extra child', async () => {
    await phone.updateCampaign(id, {payments: []});
    await syncInOrder(phone, tablet);

    expect(phone.getCampaign(id)).toEqual(tablet.getCampaign(id));
    expect(phone.getSyncState().rejections).toEqual([]);
  });
});

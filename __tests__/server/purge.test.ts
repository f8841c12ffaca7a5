import {getRecordsCollection} from '../../functions/src/shared/firestoreLayout';
import {purgeDeletedRecords} from '../../functions/src/sync/purgeDeletedRecords';
import {DAY_MS} from '../../lib/Domain/dates';
import {MAX_PAGE_RECORD_COUNT} from '../../lib/Domain/Sync/limits';
import {syncInOrder} from '../lib/Services/Sync/testDevice';
import {buildCampaign, NOW} from '../support/builders';
import {createEmulatorDevice} from './support/emulatorDevice';
import {
  clearEmulators,
  closeConnections,
  createServerContext,
  createSignedInClient,
} from './support/emulators';

const {firestore} = createServerContext();
let client, phone;

beforeAll(clearEmulators);

beforeEach(async () => {
  client = await createSignedInClient();
  phone = await createEmulatorDevice(client);
});

afterAll(closeConnections);

function purgeAfterDays(dayCount) {
  return purgeDeletedRecords(
    createServerContext({getNow: () => Date.now() + dayCount * DAY_MS}),
  );
}

async function countServerRecords({userId}) {
  return (await getRecordsCollection(firestore, userId).select().get()).size;
}

async function syncDeletedCampaign(device) {
  const id = await device.createCampaign();
  await device.deleteCampaign(id);
  await device.syncNow();
  return id;
}

test.each([0, -365, 365])(
  'purges after 30 days of server time when the device clock is %i days off',
  async offsetDays => {
    await syncDeletedCampaign(
      await createEmulatorDevice(client, offsetDays * DAY_MS),
    );

    await purgeAfterDays(29);
    expect(await countServerRecords(client)).toBe(1);

    await purgeAfterDays(30);
    expect(await countServerRecords(client)).toBe(0);
  },
);

test('keeps a restored record', async () => {
  const id = await syncDeletedCampaign(phone);
  await phone.updateCampaign(id, {deletedAt: null});
  await phone.syncNow();

  await purgeAfterDays(31);

  expect(await countServerRecords(client)).toBe(1);
});

test('purges every user, including one with more than a page of records', async () => {
  const otherClient = await createSignedInClient();
  await syncDeletedCampaign(await createEmulatorDevice(otherClient));
  await phone.storeDirtyCampaigns(
    Array.from({length: MAX_PAGE_RECORD_COUNT + 1}, () =>
      buildCampaign({userId: client.userId, deletedAt: NOW}),
    ),
  );
  await phone.syncNow();
  expect(await countServerRecords(client)).toBe(MAX_PAGE_RECORD_COUNT + 1);

  await purgeAfterDays(31);

  expect(await countServerRecords(client)).toBe(0);
  expect(await countServerRecords(otherClient)).toBe(0);
});

test('a device keeps only the deleted records that the server retains', async () => {
  await syncDeletedCampaign(phone);
  const retainedId = await syncDeletedCampaign(phone);
  await getRecordsCollection(firestore, client.userId)
    .doc(`campaign:${retainedId}`)
    .update({purgeAt: Date.now() + 40 * DAY_MS});
  await purgeAfterDays(31);

  await phone.syncNow();

  expect([...phone.getRecordState().campaigns.keys()]).toEqual([retainedId]);
});

test('a device that was away drops the purged record and keeps its new one', async () => {
  const tablet = await createEmulatorDevice(client);
  const deletedId = await phone.createCampaign();
  await syncInOrder(phone, tablet);
  const offlineId = await tablet.createCampaign();
  await phone.deleteCampaign(deletedId);
  await phone.syncNow();
  await purgeAfterDays(31);

  await syncInOrder(tablet, phone);

  expect([...tablet.getRecordState().campaigns.keys()]).toEqual([offlineId]);
  expect(phone.getRecordState()).toEqual(tablet.getRecordState());
});

import {removeSyncedData} from '../../../../lib/Services/Sync/removeSyncedData';
import {CrashError, createAccount} from './testDevice';

let account, phone, dirtyId;

beforeEach(async () => {
  account = createAccount();
  phone = await account.addDevice();
  await phone.createCampaign();
  await phone.syncNow();
  dirtyId = await phone.createCampaign();
  await phone.sync.stop();
});

test('keeps only dirty records and the keys of other services', async () => {
  await phone.storage.setMany({
    'campaign:corrupt': '{',
    'quarantine:campaign:earlier': '{',
    otherService: 'value',
  });

  await removeSyncedData(phone.storage, phone.logger);

  expect((await phone.storage.getAllKeys()).sort()).toEqual([
    `campaign:${dirtyId}`,
    'formatVersion',
    'otherService',
  ]);
});

test('the next sign-in uploads the dirty record', async () => {
  await removeSyncedData(phone.storage, phone.logger);

  await phone.restart();
  await phone.syncNow();

  expect(account.listServerRecords()).toHaveLength(2);
});

test.each([0, 1])(
  'the next sign-in has every record after a crash at write %i',
  async writeCount => {
    phone.storage.remainingWriteCount = writeCount;
    await expect(removeSyncedData(phone.storage, phone.logger)).rejects.toThrow(
      CrashError,
    );

    await phone.restart();
    await phone.syncNow();

    expect(phone.getRecordState().campaigns.size).toBe(2);
  },
);

import {createMemoryStorage} from '../../../../dev/memoryStorage';
import {
  serializeRecords,
  SYNC_CHECKPOINT_KEY,
} from '../../../../lib/Services/Records/recordStorage';
import {openRecordStore} from '../../../../lib/Services/Records/recordStore';
import {buildCampaign} from '../../../support/builders';

const logger = {logError: jest.fn()};

function toStoredRecord(data) {
  return {record: {type: 'campaign', data}, isDirty: true};
}

function writeCampaign(store, campaign) {
  return store.writeRecords(() => ({writes: [toStoredRecord(campaign)]}));
}

test('finds a written record and its dirty flag after reopening', async () => {
  const storage = createMemoryStorage();
  const campaign = buildCampaign();
  await writeCampaign(await openRecordStore(storage, logger), campaign);

  const {dirtyRecords} = (
    await openRecordStore(storage, logger)
  ).state.getState();

  expect([...dirtyRecords.values()]).toEqual([
    {type: 'campaign', data: campaign},
  ]);
});

test('applies only the writes that storage accepted', async () => {
  const storage = createMemoryStorage();
  const store = await openRecordStore(storage, logger);
  jest
    .spyOn(storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(
    writeCampaign(store, buildCampaign({id: 'failed'})),
  ).rejects.toThrow('SQLITE_FULL');
  await writeCampaign(store, buildCampaign({id: 'stored'}));

  expect([...store.state.getState().campaigns.keys()]).toEqual(['stored']);
});

test('reads at most 500 keys at a time', async () => {
  const records = Array.from({length: 1001}, () =>
    toStoredRecord(buildCampaign()),
  );
  const storage = createMemoryStorage(serializeRecords(records));
  const getMany = jest.spyOn(storage, 'getMany');

  await openRecordStore(storage, logger);

  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([
    500, 500, 1,
  ]);
});

describe.each(['{"record":', 'null', '{}'])(
  'with the corrupt value %s',
  corruptValue => {
    let storage;
    let store;

    beforeEach(async () => {
      storage = createMemoryStorage({
        ...serializeRecords([toStoredRecord(buildCampaign({id: 'intact'}))]),
        'campaign:corrupt': corruptValue,
        [SYNC_CHECKPOINT_KEY]: '{}',
      });
      store = await openRecordStore(storage, logger);
    });

    test('loads the other records', () => {
      expect([...store.state.getState().campaigns.keys()]).toEqual(['intact']);
    });

    test('quarantines the value', async () => {
      expect(await storage.getItem('quarantine:campaign:corrupt')).toBe(
        corruptValue,
      );
    });

    test('removes the sync checkpoint, so that the record is pulled again', async () => {
      expect(await storage.getItem(SYNC_CHECKPOINT_KEY)).toBeNull();
    });
  },
);

import {SYNC_CHECKPOINT_KEY} from '../../../../lib/Services/Records/recordStorage';
import {buildCampaign, NOW, USER_ID} from '../../../support/builders';
import {createAccount, syncInOrder} from './testDevice';

const IDS = ['a', 'b', 'c', 'd', 'e'];

let account, phone, tablet;

beforeEach(async () => {
  account = createAccount();
  account.server.setPageRecordCount(USER_ID, 2);
  phone = await account.addDevice();
  tablet = await account.addDevice();
  await phone.storeDirtyCampaigns(IDS.map(id => buildCampaign({id})));
  await phone.syncNow();
});

function listIds(device) {
  return [...device.getRecordState().campaigns.keys()].sort();
}

test('reports the progress of a first pull', async () => {
  const progressValues = new Set();
  tablet.sync.state.subscribe(state => progressValues.add(state.pullProgress));

  await tablet.syncNow();

  expect([...progressValues]).toEqual([
    null,
    {receivedCount: 2, totalCount: 5},
    {receivedCount: 4, totalCount: 5},
    {receivedCount: 5, totalCount: 5},
  ]);
});

describe('after a restart during the first pull', () => {
  beforeEach(async () => {
    tablet.storage.remainingWriteCount = 2;
    await tablet.syncNow();
    await tablet.restart();
    tablet.requests = [];
  });

  test('hasCompletedPull is false', () => {
    expect(tablet.getSyncState().hasCompletedPull).toBe(false);
  });

  test('requests only the missing page', async () => {
    await tablet.syncNow();

    expect(tablet.countRequests('syncPull')).toBe(1);
    expect(listIds(tablet)).toEqual(IDS);
  });
});

test('keeps the sync state across a restart', async () => {
  account.server.setAccountStatus(USER_ID, {phone: '+821012345678'});
  await tablet.syncNow();

  await tablet.restart();

  expect(tablet.getSyncState()).toMatchObject({
    hasCompletedPull: true,
    lastSyncedAt: NOW,
    account: {phone: '+821012345678'},
  });
});

test('pulls a corrupt record again', async () => {
  await phone.storage.setMany({'campaign:a': '{'});
  await phone.restart();

  await phone.syncNow();

  expect(listIds(phone)).toEqual(IDS);
});

test.each(['{', '{"cursor":7}'])(
  'pulls everything when the checkpoint is %s',
  async json => {
    await phone.storage.setMany({[SYNC_CHECKPOINT_KEY]: json});
    await phone.restart();
    phone.requests = [];

    await phone.syncNow();

    expect(phone.requests[0].request).toEqual({since: null});
  },
);

describe('after a purge', () => {
  const REMAINING_IDS = ['b', 'c', 'd', 'e'];

  beforeEach(async () => {
    await tablet.syncNow();
    await phone.deleteCampaign('a');
    await phone.syncNow();
    await account.purgeAfterRetention();
  });

  test('a device that saw the deletion drops the record without a full pull', async () => {
    phone.requests = [];

    await phone.syncNow();

    expect(listIds(phone)).toEqual(REMAINING_IDS);
    expect(phone.countRequests('syncPull')).toBe(1);
  });

  test.each([0, 1, 2, 3, 4])(
    'a device that missed the deletion drops the record despite a restart after %i writes',
    async writeCount => {
      tablet.storage.remainingWriteCount = writeCount;
      await tablet.syncNow();
      await tablet.restart();

      await tablet.syncNow();

      expect(listIds(tablet)).toEqual(REMAINING_IDS);
    },
  );

  test('a reset keeps a record that was created offline', async () => {
    const id = await tablet.createCampaign();

    await syncInOrder(tablet, phone);

    expect(listIds(phone)).toEqual([...REMAINING_IDS, id]);
  });

  test('an offline edit restores the purged record', async () => {
    await tablet.updateCampaign('a', {title: 'Edited'});

    await syncInOrder(tablet, phone);

    expect(phone.getCampaign('a')).toMatchObject({
      title: 'Edited',
      deletedAt: null,
    });
  });

  test('a save that changed nothing does not restore the purged record', async () => {
    await tablet.updateCampaign('a', {});

    await syncInOrder(tablet, phone);

    expect(listIds(phone)).toEqual(REMAINING_IDS);
  });
});

test('uploads the records that a restored server has lost', async () => {
  const restoredServer = createAccount().server;
  phone.transport = ({name, request}) => restoredServer[name](USER_ID, request);

  await phone.syncNow();

  expect(restoredServer.listRecords(USER_ID).map(({data}) => data.id)).toEqual(
    IDS,
  );
});

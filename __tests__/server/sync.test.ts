import {MAX_PUSH_RECORD_COUNT} from '../../lib/Domain/Sync/limits';
import {
  deliverRequest,
  dropRequest,
  syncInOrder,
} from '../lib/Services/Sync/testDevice';
import {
  buildCampaign,
  buildProfile,
  buildWeddingItem,
} from '../support/builders';
import {
  closeConnections,
  createSignedInClient,
  createSignedOutClient,
} from './support/emulators';
import {createEmulatorDevice} from './support/emulatorDevice';

let client, userId;

beforeEach(async () => {
  client = await createSignedInClient();
  userId = client.userId;
});

afterAll(closeConnections);

async function pullAllRecords({callFunction}) {
  const {records} = await callFunction('syncPull', {since: null});
  return records;
}

describe('two devices', () => {
  let phone, tablet;

  beforeEach(async () => {
    phone = await createEmulatorDevice(client);
    tablet = await createEmulatorDevice(client);
  });

  test('keep both offline edits of one campaign', async () => {
    const id = await phone.createCampaign();
    await syncInOrder(phone, tablet);
    await phone.updateChildren(id, 'payments', {settled: true});
    await tablet.updateChildren(id, 'reviewTargets', {
      postedUrl: 'https://example.com/review',
    });

    await syncInOrder(phone, tablet, phone);

    expect(phone.getCampaign(id).status).toBe('settled');
    expect(tablet.getCampaign(id)).toEqual(phone.getCampaign(id));
  });

  test('the second restores several pages and the profile', async () => {
    await phone.editor.updateProfile(blank => ({
      ...blank,
      displayName: '미나',
    }));
    await phone.storeDirtyCampaigns(
      Array.from({length: 520}, () => buildCampaign({userId})),
    );

    await syncInOrder(phone, tablet);

    expect(tablet.countRequests('syncPull')).toBe(2);
    expect(tablet.getRecordState()).toEqual(phone.getRecordState());
  });

  test('miss no record when they push at the same time', async () => {
    for (let round = 0; round < 3; round += 1) {
      await Promise.all([phone.createCampaign(), tablet.createCampaign()]);
      await Promise.all([phone.syncNow(), tablet.syncNow()]);
    }

    await syncInOrder(phone, tablet, phone);

    expect(phone.getRecordState().campaigns.size).toBe(6);
    expect(tablet.getRecordState()).toEqual(phone.getRecordState());
  });

  test('keep a deletion when a push whose response was dropped is repeated', async () => {
    const id = await phone.createCampaign();
    phone.transport = ({name, send}) =>
      name === 'syncPush' ? send().then(dropRequest) : send();
    await syncInOrder(phone, tablet);
    await tablet.deleteCampaign(id);
    phone.transport = deliverRequest;

    await syncInOrder(tablet, phone, tablet);

    expect(phone.getCampaign(id).deletedAt).toEqual(expect.any(Number));
    expect(phone.getRecordState()).toEqual(tablet.getRecordState());
  });
});

describe('syncPush', () => {
  test.each([
    ['phone', '+821012345678'],
    ['role', 'admin'],
    ['plan', 'paid'],
    ['nextDigestAt', 0],
    ['sequence', 0],
  ])('rejects the server-only field %s', async (fieldName, value) => {
    const data = buildProfile({id: userId});
    const records = [
      {type: 'profile', data: {...data, [fieldName]: value}},
      {type: 'profile', data, [fieldName]: value},
    ];

    const {rejections} = await client.callFunction('syncPush', {records});

    const reason = expect.stringContaining(fieldName);
    expect(rejections).toEqual([
      {index: 0, reason},
      {index: 1, reason},
    ]);
    expect(await pullAllRecords(client)).toEqual([]);
  });

  test("rejects another user's id", async () => {
    const otherClient = await createSignedInClient();
    const records = [
      {type: 'profile', data: buildProfile({id: otherClient.userId})},
      {type: 'campaign', data: buildCampaign({userId: otherClient.userId})},
      {
        type: 'weddingItem',
        data: buildWeddingItem({userId: otherClient.userId}),
      },
    ];

    const {rejections} = await client.callFunction('syncPush', {records});

    expect(rejections).toHaveLength(3);
    expect(await pullAllRecords(client)).toEqual([]);
    expect(await pullAllRecords(otherClient)).toEqual([]);
  });

  test('stores text that ends in half of a surrogate pair', async () => {
    const records = [
      {type: 'campaign', data: buildCampaign({userId, title: '맛집 \ud83d'})},
    ];

    await client.callFunction('syncPush', {records});

    expect(await pullAllRecords(client)).toEqual(records);
  });
});

test("syncPull returns none of another user's records", async () => {
  const records = [{type: 'campaign', data: buildCampaign({userId})}];
  await client.callFunction('syncPush', {records});

  expect(await pullAllRecords(await createSignedInClient())).toEqual([]);
});

test.each([
  [
    'syncPush',
    String(MAX_PUSH_RECORD_COUNT),
    {records: Array(MAX_PUSH_RECORD_COUNT + 1).fill({})},
  ],
  ['syncPush', 'userId', {records: [], userId: 'other'}],
  ['syncPull', 'since', {}],
  ['syncPull', 'sequence', {since: {sequence: -1, purgedSequence: 0}}],
])(
  '%s refuses a bad request and names %s',
  async (name, expectedText, data) => {
    await expect(client.callFunction(name, data)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining(expectedText),
    });
  },
);

test.each([
  ['syncPull', {since: null}],
  ['syncPush', {records: []}],
])('%s refuses a signed-out caller', async (name, data) => {
  await expect(
    createSignedOutClient().callFunction(name, data),
  ).rejects.toMatchObject({code: 'functions/unauthenticated'});
});

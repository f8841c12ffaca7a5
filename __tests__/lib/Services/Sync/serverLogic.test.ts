import {buildRecordDocument} from '../../../../functions/src/sync/recordDocument';
import {MAX_NOTICE_LENGTH, MAX_URL_LENGTH} from '../../../../lib/Domain/limits';
import {
  countJsonBytes,
  MAX_PAGE_BYTE_COUNT,
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_RECORD_COUNT,
  MAX_RECORD_BYTE_COUNT,
  MAX_REJECTION_REASON_LENGTH,
  MAX_USER_RECORD_COUNT,
} from '../../../../lib/Domain/Sync/limits';
import {
  buildCampaign,
  buildProfile,
  buildReviewTarget,
  buildWeddingItem,
  NOW,
  TODAY,
  USER_ID,
} from '../../../support/builders';
import {createAccount} from './testDevice';

const onProfileWrite = jest.fn();
let account;

beforeEach(() => {
  onProfileWrite.mockClear();
  account = createAccount({onProfileWrite});
});

function pushRecords(records) {
  return account.server.syncPush(USER_ID, {records});
}

function pushCampaigns(...campaigns) {
  return pushRecords(campaigns.map(data => ({type: 'campaign', data})));
}

/** About 300 kB. */
function buildLargeCampaign(overrides) {
  const postedUrl = 'https://example.com/'.padEnd(MAX_URL_LENGTH, '가');
  const reviewTargets = Array.from({length: 50}, () =>
    buildReviewTarget({postedUrl}),
  );
  return buildCampaign({...overrides, reviewTargets});
}

test('assigns no sequence number to a repeated push', async () => {
  const campaign = buildCampaign();
  await pushCampaigns(campaign);

  expect(await pushCampaigns(campaign)).toEqual({
    records: [],
    rejections: [],
    previousSequence: 1,
    sequence: 1,
  });
});

test('returns the stored version when it wins', async () => {
  const campaign = buildCampaign();
  await pushCampaigns(campaign);

  const {records} = await pushCampaigns({
    ...campaign,
    title: 'Stale',
    updatedAt: NOW - 1,
  });

  expect(records).toEqual([{type: 'campaign', data: campaign}]);
});

test.each([[null], [7], ['text'], [[]], [{}], [{type: 'role', data: {}}]])(
  'rejects the value %j alone',
  async value => {
    const valid = {type: 'weddingItem', data: buildWeddingItem()};

    const {rejections} = await pushRecords([value, valid]);

    expect(rejections).toEqual([{index: 0, reason: expect.any(String)}]);
    expect(account.listServerRecords()).toEqual([valid]);
  },
);

test('rejects the second copy of a record in one push', async () => {
  const campaign = buildCampaign();

  const {rejections} = await pushCampaigns(campaign, campaign);

  expect(rejections).toEqual([
    {index: 1, reason: expect.stringContaining('at most once')},
  ]);
});

test.each([
  ['title', {title: 'x'.repeat(121)}, /^data.title.*120/],
  ['keywords', {keywords: Array(51).fill('keyword')}, /^data.keywords.*50/],
  ['record', {notes: 'x'.repeat(MAX_RECORD_BYTE_COUNT)}, /500000 bytes/],
])('names the limit of an oversized %s', async (_, fields, expectedReason) => {
  const {rejections} = await pushCampaigns(buildCampaign(fields));

  expect(rejections[0].reason).toMatch(expectedReason);
});

test('truncates a reason that quotes a long field name', async () => {
  const {rejections} = await pushCampaigns(
    buildCampaign({['x'.repeat(5000)]: true}),
  );

  expect(rejections[0].reason.length).toBeLessThanOrEqual(
    MAX_REJECTION_REASON_LENGTH,
  );
});

test('rejects a copy whose merge would exceed the record size limit', async () => {
  await pushCampaigns(buildLargeCampaign({id: 'large'}));

  const {rejections} = await pushCampaigns(buildLargeCampaign({id: 'large'}));

  expect(rejections[0].reason).toContain(`${MAX_RECORD_BYTE_COUNT} bytes`);
});

test('refuses a push with too many records', async () => {
  const campaigns = Array.from(
    {length: MAX_PUSH_RECORD_COUNT + 1},
    buildCampaign,
  );

  await expect(pushCampaigns(...campaigns)).rejects.toThrow(
    String(MAX_PUSH_RECORD_COUNT),
  );
});

test('refuses a push with too many bytes', async () => {
  const sourceText = '가'.repeat(MAX_NOTICE_LENGTH);
  const campaigns = Array.from({length: 50}, () => buildCampaign({sourceText}));

  await expect(pushCampaigns(...campaigns)).rejects.toThrow(
    `${MAX_PUSH_BYTE_COUNT} bytes`,
  );
});

describe('at the record limit', () => {
  const campaign = buildCampaign();

  beforeEach(async () => {
    account.server.setRecordCount(USER_ID, MAX_USER_RECORD_COUNT - 1);
    await pushCampaigns(campaign);
  });

  test('rejects a new record and accepts an edit', async () => {
    const {rejections} = await pushCampaigns(buildCampaign(), {
      ...campaign,
      updatedAt: NOW + 1,
    });

    expect(rejections).toEqual([
      {
        index: 0,
        reason: expect.stringContaining(`${MAX_USER_RECORD_COUNT} records`),
      },
    ]);
  });

  test('accepts a new record after a purge', async () => {
    await pushCampaigns({...campaign, deletedAt: NOW, updatedAt: NOW + 1});
    await account.purgeAfterRetention();

    expect((await pushCampaigns(buildCampaign())).rejections).toEqual([]);
  });
});

test('keeps a page of large records within the byte limit', async () => {
  for (let index = 0; index < 30; index += 1) {
    await pushCampaigns(buildLargeCampaign());
  }

  const page = await account.server.syncPull(USER_ID, {since: null});

  expect(countJsonBytes(page.records)).toBeLessThan(MAX_PAGE_BYTE_COUNT);
  expect(page.records.length + page.remainingCount).toBe(30);
});

test('requires a reset for a cursor that is ahead of the server', async () => {
  const since = {sequence: 5, purgedSequence: 0};

  expect(await account.server.syncPull(USER_ID, {since})).toEqual({
    resetRequired: true,
    isServerBehind: true,
  });
});

test('calls onProfileWrite only for a push that contains a valid profile', async () => {
  await pushCampaigns(buildCampaign());
  await pushRecords([{type: 'profile', data: buildProfile({plan: 'pro'})}]);
  await pushRecords([{type: 'profile', data: buildProfile()}]);

  expect(onProfileWrite.mock.calls).toEqual([[USER_ID]]);
});

test.each([
  ['an unfinished campaign', true, 'campaign', buildCampaign()],
  [
    'a posted campaign',
    false,
    'campaign',
    buildCampaign({manualStatus: 'posted'}),
  ],
  ['a deleted campaign', false, 'campaign', buildCampaign({deletedAt: NOW})],
  ['a due wedding item', true, 'weddingItem', buildWeddingItem({dueAt: TODAY})],
  ['an undated wedding item', false, 'weddingItem', buildWeddingItem()],
  [
    'a done wedding item',
    false,
    'weddingItem',
    buildWeddingItem({dueAt: TODAY, done: true}),
  ],
  [
    'a deleted wedding item',
    false,
    'weddingItem',
    buildWeddingItem({dueAt: TODAY, deletedAt: NOW}),
  ],
  ['the profile', false, 'profile', buildProfile()],
])('stores %s with isOpen %s', (_, expected, type, data) => {
  expect(buildRecordDocument({type, data}, 1, NOW).isOpen).toBe(expected);
});

import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../lib/Domain/dates';
import {launchSettings} from '../support/accountActions';
import {buildCampaign, buildWeddingItem, NOW} from '../support/builders';
import {emitEvent, failStorageWrites, pressControl} from '../support/renderApp';

const EMPTY_TITLE = 'Nothing deleted recently';
const campaigns = [
  buildCampaign({title: 'Hotpot', deletedAt: NOW - 5 * DAY_MS}),
];
const weddingItems = [buildWeddingItem({title: 'Dress tour', deletedAt: NOW})];

async function launchRecentlyDeleted(records) {
  const device = await launchSettings(records);
  await pressControl('Recently deleted');
  return device;
}

test('shows the empty state when no record is deleted', async () => {
  await launchRecentlyDeleted({campaigns: [buildCampaign()]});

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('shows the days left to restore a record', async () => {
  await launchRecentlyDeleted({campaigns});

  expect(screen.getByText('25 days left')).toBeOnTheScreen();
});

test.each([
  ['campaign', 'Hotpot'],
  ['weddingItem', 'Dress tour'],
])('restores a %s', async (type, title) => {
  const device = await launchRecentlyDeleted({
    profile: {weddingEnabled: true},
    campaigns,
    weddingItems,
  });

  await pressControl(`Restore ${title}`);

  expect(screen.queryByText(title)).toBeNull();
  expect(await device.readStoredRecords(type)).toMatchObject([
    {title, deletedAt: null},
  ]);
});

test('hides wedding items while the checklist is off', async () => {
  await launchRecentlyDeleted({weddingItems});

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('keeps the record listed when the restore fails', async () => {
  failStorageWrites(await launchRecentlyDeleted({campaigns}));

  await pressControl('Restore Hotpot');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('Hotpot')).toBeOnTheScreen();
});

test('drops a record that the server has purged', async () => {
  const device = await launchRecentlyDeleted({campaigns});

  device.now += 31 * DAY_MS;
  await device.backend.syncServer.purgeDeletedRecords();
  await emitEvent(device.enterForeground);

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('renders only a window of 500 deleted campaigns', async () => {
  await launchRecentlyDeleted({
    campaigns: Array.from({length: 500}, () => buildCampaign({deletedAt: NOW})),
  });

  expect(screen.getAllByText('30 days left').length).toBeLessThan(50);
});

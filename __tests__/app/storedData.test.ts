import {screen} from '@testing-library/react-native';
import databases from '../fixtures/storedData/device.v1.json';
import documents from '../fixtures/storedData/firestore.v1.json';
import {USER_ID} from '../support/builders';
import {
  emitEvent,
  launchApp,
  openTab,
  pressControl,
} from '../support/renderApp';
import {createTestDevice, EMAIL, PASSWORD} from '../support/testDevice';

const serverRecords = Object.values(documents)
  .filter(({json}) => json)
  .map(({json}) => JSON.parse(json));

// The fixture is what an installed app has stored. Never edit it: add a migration instead.
describe('device data in format version 1', () => {
  let device;

  beforeEach(async () => {
    device = createTestDevice();
    for (const [databaseName, entries] of Object.entries(databases)) {
      await device.dependencies.openStorage(databaseName).setMany(entries);
    }
    device.backend.addAccount({id: USER_ID, email: EMAIL, password: PASSWORD});
    await device.dependencies.auth.signInWithEmail(EMAIL, PASSWORD);
    await device.dependencies.api.syncPush({records: serverRecords});
    device.setOnline(false);
    await launchApp(device);
  });

  test('opens with no value reported as corrupt', () => {
    expect(device.loggedErrors).toEqual([]);
  });

  test('keeps every field of a campaign through an edit', async () => {
    const {data} = JSON.parse(
      databases['user-user-1']['campaign:campaign-1'],
    ).record;

    await pressControl(/^노을결필름 웨딩 스냅/);
    await pressControl(/Article fee/, 'checkbox');

    const [campaign] = await device.readStoredRecords('campaign');
    expect(campaign).toMatchObject({
      ...data,
      payments: [{settled: true}, data.payments[1]],
    });
  });

  test('shows the wedding item', async () => {
    await openTab('Wedding');

    expect(screen.getByText('스냅 사진 고르기')).toBeOnTheScreen();
  });

  test('uploads the unsynced campaign', async () => {
    await emitEvent(() => device.setOnline(true));

    const {records} = await device.dependencies.api.syncPull({since: null});
    expect(records.at(-1).data.title).toBe('Unsynced campaign');
  });

  test('shows the pending draft', async () => {
    await pressControl('Continue');

    expect(screen.getByText('Found 1 schedule')).toBeOnTheScreen();
  });

  test('adds a draft for each of the two queued shares', async () => {
    await pressControl('Continue');
    await emitEvent(() => device.setOnline(true));

    expect(screen.getByText('Found 3 schedules')).toBeOnTheScreen();
  });
});

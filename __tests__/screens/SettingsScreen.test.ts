import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../lib/Domain/dates';
import {MAX_USER_RECORD_COUNT} from '../../lib/Domain/Sync/limits';
import {
  changeName,
  launchSettings,
  readProfile,
  rejectOnce,
  setSwitch,
  storeUnsyncedCampaign,
} from '../support/accountActions';
import {
  buildCampaign,
  buildWeddingItem,
  TODAY,
  USER_ID,
} from '../support/builders';
import {
  emitEvent,
  failStorageWrites,
  pressControl,
  restartApp,
} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

const PERMISSION_BANNER = /Notifications are turned off/;

function launchWithDeadline(notificationPermission = 'granted') {
  const device = createTestDevice();
  device.notificationPermission = notificationPermission;
  const campaigns = [buildCampaign({reviewDeadline: '2027-05-20'})];
  return launchSettings({campaigns}, device);
}

describe('reminders', () => {
  test('acceptance 12: shows the permission banner and schedules no reminders when notifications are denied', async () => {
    const device = await launchWithDeadline('denied');

    expect(screen.getByText(PERMISSION_BANNER)).toBeOnTheScreen();
    expect(device.reminders).toEqual([]);
  });

  test('opens the system settings from the banner', async () => {
    const device = await launchWithDeadline('denied');

    await pressControl('Open phone settings');

    expect(device.systemSettingsOpenCount).toBe(1);
  });

  test('removes the banner and schedules on a return with permission', async () => {
    const device = await launchWithDeadline('denied');

    device.notificationPermission = 'granted';
    await emitEvent(device.enterForeground);

    expect(screen.queryByText(PERMISSION_BANNER)).toBeNull();
    expect(device.reminders).toHaveLength(1);
  });

  test('offers a retry when scheduling fails', async () => {
    const device = await launchWithDeadline();
    device.reminders = [];
    jest
      .spyOn(device.dependencies.notifications, 'replaceReminders')
      .mockRejectedValueOnce(new Error('AlarmManager is unavailable'));
    await emitEvent(device.enterForeground);

    await pressControl('Try again');

    expect(screen.queryByText(/Couldn't schedule/)).toBeNull();
    expect(device.reminders).toHaveLength(1);
  });

  test.each([
    [/^On the day/, '2027-05-20T09:00+09:00'],
    [/^3 days before/, '2027-05-17T09:00+09:00'],
  ])('moves the reminder for %s', async (optionName, expectedTime) => {
    const device = await launchWithDeadline();

    await pressControl('Deadline reminder');
    await pressControl(optionName, 'radio');

    expect(device.reminders).toMatchObject([
      {fireAt: Date.parse(expectedTime)},
    ]);
  });
});

describe('profile', () => {
  test('stores a new name', async () => {
    const device = await launchSettings();

    await changeName('Sodam');

    expect(await readProfile(device)).toMatchObject({displayName: 'Sodam'});
  });

  test('switches the language at once', async () => {
    await launchSettings();

    await pressControl('Language');
    await pressControl('한국어', 'radio');

    expect(screen.getByRole('heading', {name: '설정'})).toBeOnTheScreen();
  });

  test("changes Home's date with the timezone", async () => {
    const device = createTestDevice();
    device.dependencies.deviceLocale.timezone = 'America/Mexico_City';
    await launchSettings({}, device);

    await pressControl('Time zone');
    await pressControl('America/Mexico City (GMT-6)', 'radio');
    await pressControl('Back');

    expect(screen.getByText('Tuesday 11 May')).toBeOnTheScreen();
  });
});

describe('wedding switch', () => {
  const records = {
    profile: {weddingEnabled: true},
    weddingItems: [buildWeddingItem({title: 'Dress tour', dueAt: TODAY})],
  };

  test('hides the tab and the due items', async () => {
    await launchSettings(records);

    await setSwitch('Wedding checklist', false);
    await pressControl('Back');

    expect(screen.getByLabelText('Earnings')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Wedding')).toBeNull();
    expect(screen.queryByText('Dress tour')).toBeNull();
  });

  test('keeps the items for when it is on again', async () => {
    await launchSettings(records);
    await setSwitch('Wedding checklist', false);

    await setSwitch('Wedding checklist', true);
    await pressControl('Back');

    expect(screen.getByText('Dress tour')).toBeOnTheScreen();
  });

  test('reverts and shows the error when the save fails', async () => {
    failStorageWrites(await launchSettings(records));

    await setSwitch('Wedding checklist', false);

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('sync', () => {
  test('counts the changes that wait for a connection', async () => {
    const device = await launchSettings();
    await emitEvent(() => device.setOnline(false));

    await changeName('Sodam');

    expect(screen.getByText('1 change to sync')).toBeOnTheScreen();
  });

  test("shows the time of a manual sync in the profile's timezone", async () => {
    const device = await launchSettings({profile: {timezone: 'Asia/Bangkok'}});
    device.now += HOUR_MS;

    await pressControl('Sync now');

    expect(screen.getByText('Last synced 12 May, 6:00 AM')).toBeOnTheScreen();
  });

  test('shows a failed sync', async () => {
    const device = await launchSettings();
    rejectOnce(device.dependencies.api, 'syncPull', 'unavailable');

    await pressControl('Sync now');

    expect(screen.getByText(/Couldn't sync/)).toBeOnTheScreen();
  });

  test('names a record that the server rejected', async () => {
    const device = await launchSettings();
    device.backend.syncServer.setRecordCount(USER_ID, MAX_USER_RECORD_COUNT);
    await storeUnsyncedCampaign(device, {title: 'Hotpot'});
    await restartApp(device);

    await pressControl('Settings');

    expect(screen.getByText(/only on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Hotpot')).toBeOnTheScreen();
  });
});

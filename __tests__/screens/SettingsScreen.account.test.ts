import {screen} from '@testing-library/react-native';
import {SYNC_WAIT_TIMEOUT_MS} from '../../lib/Hooks/useSyncWithTimeout';
import {buildSignedOutSnapshot} from '../../lib/Services/Widget/widgetSnapshot';
import {
  changeName,
  finishOnboarding,
  launchSettings,
  launchSignedOutApp,
  rejectOnce,
  signInByPhone,
  signOut,
  signUp,
  stallCalls,
  storeUnsyncedCampaign,
  submitCredentials,
  verifyPhone,
} from '../support/accountActions';
import {buildCampaign, USER_ID} from '../support/builders';
import {
  advanceTimers,
  emitEvent,
  pressControl,
  restartApp,
} from '../support/renderApp';

let device;

beforeEach(async () => {
  device = await launchSettings({
    campaigns: [buildCampaign({title: 'Synced', reviewDeadline: '2027-05-15'})],
  });
});

function listServerRecords(type, userId = USER_ID) {
  return device.backend.syncServer
    .listRecords(userId)
    .filter(record => record.type === type)
    .map(record => record.data);
}

async function signOutWithUnsyncedCampaign() {
  await emitEvent(() => device.setOnline(false));
  await storeUnsyncedCampaign(device, {title: 'Unsynced'});
  await restartApp(device);
  await pressControl('Settings');
  await signOut();
  await emitEvent(() => device.setOnline(true));
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete forever');
}

async function launchSecondDevice() {
  screen.unmount();
  await launchSignedOutApp({backend: device.backend});
}

describe('sign-out', () => {
  test('clears the reminders and the widget', async () => {
    expect(device.reminders).toHaveLength(1);
    expect(JSON.stringify(device.widgetSnapshot)).toContain('Synced');

    await signOut();

    expect(device.reminders).toEqual([]);
    expect(device.widgetSnapshot).toEqual(buildSignedOutSnapshot('en'));
  });

  test('removes only the synced records from the device', async () => {
    await signOutWithUnsyncedCampaign();

    expect(await device.readStoredRecords('campaign')).toMatchObject([
      {title: 'Unsynced'},
    ]);
  });

  test('uploads a pending change first', async () => {
    await changeName('Sodam');

    await signOut();

    expect(listServerRecords('profile')).toMatchObject([
      {displayName: 'Sodam'},
    ]);
  });

  test('says that a change stays on the phone when the sync times out', async () => {
    stallCalls(device.dependencies.api, 'syncPush');
    await changeName('Sodam');

    await pressControl('Sign out');
    await advanceTimers(SYNC_WAIT_TIMEOUT_MS);

    expect(
      screen.getByText(/^1 change.*stays on this phone/),
    ).toBeOnTheScreen();
  });

  test('shows and uploads unsynced changes at the next sign-in', async () => {
    await signOutWithUnsyncedCampaign();

    await submitCredentials();

    expect(screen.getByText('Unsynced')).toBeOnTheScreen();
    expect(listServerRecords('campaign')).toHaveLength(2);
  });

  test('does nothing when cancelled', async () => {
    await pressControl('Sign out');

    await pressControl('Cancel');

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });

  test('shows a failure', async () => {
    rejectOnce(device.dependencies.auth, 'signOut', 'unavailable');

    await signOut();

    expect(screen.getByText(/Couldn't sign out/)).toBeOnTheScreen();
  });
});

describe('another user on the same device', () => {
  let syncPush;

  beforeEach(async () => {
    await signOutWithUnsyncedCampaign();
    syncPush = jest.spyOn(device.dependencies.api, 'syncPush');
    await signUp('second@example.com');
    await finishOnboarding('Second user');
    await emitEvent(device.enterForeground);
  });

  test("sees none of the first user's records", () => {
    expect(screen.getByText('Add your first campaign')).toBeOnTheScreen();
  });

  test("uploads none of the first user's records", () => {
    expect(syncPush.mock.calls.flatMap(([{records}]) => records)).toMatchObject(
      [{type: 'profile', data: {displayName: 'Second user'}}],
    );
  });
});

describe('a second device', () => {
  test('skips onboarding and shows the records', async () => {
    await launchSecondDevice();

    await submitCredentials();

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('opens the same account with a number verified in Settings', async () => {
    await pressControl('Mobile number');
    await verifyPhone();
    await launchSecondDevice();

    await signInByPhone();

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('removes the server copy and returns to sign-in', async () => {
    await deleteAccount();

    expect(device.backend.syncServer.listRecords(USER_ID)).toEqual([]);
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });

  test("removes the device's copy, unsynced changes included", async () => {
    stallCalls(device.dependencies.api, 'syncPush');
    await changeName('Sodam');

    await deleteAccount();

    expect(await device.getUserStorage().getAllKeys()).toEqual([]);
  });

  test("removes the device's copy after a deletion on another device", async () => {
    device.backend.syncServer.deleteUser(USER_ID);

    await emitEvent(device.enterForeground);

    expect(await device.getUserStorage().getAllKeys()).toEqual([]);
  });

  test('does nothing when cancelled', async () => {
    await pressControl('Delete account');

    await pressControl('Cancel');

    expect(listServerRecords('campaign')).toHaveLength(1);
  });

  test("shows a failure and keeps the device's copy", async () => {
    rejectOnce(device.dependencies.api, 'deleteAccount', 'unavailable');

    await deleteAccount();

    expect(screen.getByText(/Couldn't finish deleting/)).toBeOnTheScreen();
    expect(await device.readStoredRecords('campaign')).toHaveLength(1);
  });

  test('can be repeated after a failure', async () => {
    rejectOnce(device.dependencies.api, 'deleteAccount', 'unavailable');
    await deleteAccount();

    await deleteAccount();

    expect(
      screen.getByText('Your account has been deleted.'),
    ).toBeOnTheScreen();
  });
});

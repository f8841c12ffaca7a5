import {screen} from '@testing-library/react-native';
import {rejectOnce, signOut, stallCalls} from '../support/accountActions';
import {buildCampaign, buildProfile, NOW, USER_ID} from '../support/builders';
import {emitEvent, launchApp, pressControl} from '../support/renderApp';
import {createTestDevice, seedAccount} from '../support/testDevice';

let device;

beforeEach(async () => {
  device = createTestDevice();
  await seedAccount(device, {
    campaigns: [buildCampaign({title: 'Hotpot'}), buildCampaign()],
  });
});

test('shows how many records have arrived', async () => {
  const {syncServer} = device.backend;
  const profile = buildProfile({displayName: 'Sodam', updatedAt: NOW + 1});
  // The edit moves the profile to the second page.
  await syncServer.syncPush(USER_ID, {
    records: [{type: 'profile', data: profile}],
  });
  syncServer.setPageRecordCount(USER_ID, 2);
  stallCalls(device.dependencies.api, 'syncPull').mockImplementationOnce(
    request => syncServer.syncPull(USER_ID, request),
  );

  await launchApp(device);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('waits offline instead of starting onboarding', async () => {
  device.setOnline(false);

  await launchApp(device);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('continues when the connection returns', async () => {
  device.setOnline(false);
  await launchApp(device);

  await emitEvent(() => device.setOnline(true));

  expect(screen.getByText('Hotpot')).toBeOnTheScreen();
});

test('restores the records on a retry after a failed pull', async () => {
  rejectOnce(device.dependencies.api, 'syncPull', 'unavailable');
  await launchApp(device);
  expect(screen.getByText("Couldn't load your account")).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByText('Hotpot')).toBeOnTheScreen();
});

test('signs out while a pull is stalled', async () => {
  stallCalls(device.dependencies.api, 'syncPull');
  await launchApp(device);

  await signOut();

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

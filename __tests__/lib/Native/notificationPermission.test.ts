import {
  AUTHORIZED,
  DENIED,
  loadNotificationGateway,
  NOT_DETERMINED,
} from './support/notifeeHost';

test.each([
  [{platform: 'ios', authorizationStatus: NOT_DETERMINED}, 'undetermined'],
  [{platform: 'ios', authorizationStatus: DENIED}, 'denied'],
  [{platform: 'ios', authorizationStatus: AUTHORIZED}, 'granted'],
  [{apiLevel: 33, authorizationStatus: DENIED}, 'undetermined'],
  [{apiLevel: 32, authorizationStatus: DENIED}, 'denied'],
  [{apiLevel: 33, authorizationStatus: AUTHORIZED}, 'granted'],
])('reports %j as %s before any prompt', async (device, expectedPermission) => {
  const {gateway} = loadNotificationGateway(device);

  expect(await gateway.getPermission()).toBe(expectedPermission);
});

test('reports denied on Android after the user refuses the prompt', async () => {
  const {gateway} = loadNotificationGateway({authorizationStatus: DENIED});

  await gateway.requestPermission();

  expect(await gateway.getPermission()).toBe('denied');
});

test('returns granted when the user accepts the prompt', async () => {
  const {gateway, nativeModule, settings} = loadNotificationGateway({
    authorizationStatus: DENIED,
  });
  nativeModule.requestPermission.mockImplementation(async () =>
    Object.assign(settings, {authorizationStatus: AUTHORIZED}),
  );

  expect(await gateway.requestPermission()).toBe('granted');
});

test('reports denied when only the reminder channel is blocked', async () => {
  const {gateway, nativeModule} = loadNotificationGateway();
  nativeModule.isChannelBlocked.mockResolvedValue(true);

  expect(await gateway.getPermission()).toBe('denied');
});

test('opens the notification settings on Android', async () => {
  const {gateway, nativeModule} = loadNotificationGateway();

  await gateway.openSystemSettings();

  expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
});

test("opens the app's settings on iOS", async () => {
  const {gateway, Linking} = loadNotificationGateway({platform: 'ios'});

  await gateway.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

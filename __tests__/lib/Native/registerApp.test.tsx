import {render} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import {AndroidDateTimePicker} from '../../../lib/Native/DateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from '../../../lib/Native/DateTimePicker/IosDateTimePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-share', () => ({}));
jest.mock('../../../lib/Apis/serverGateways', () => ({
  createServerGateways: () => ({}),
}));

NativeModules.NotifeeApiModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// Notifee binds to the native module when it loads.
const {registerApp} = require('../../../lib/Native/registerApp');

function mountRegisteredApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const App = jest.fn(() => null);
  registerApp(App, {firebaseClient: {}, push: null});
  const [name, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  return {name, dependencies: App.mock.lastCall[0].dependencies};
}

test('registers the component name that the native projects start', () => {
  expect(mountRegisteredApp().name).toBe('Magamkok');
});

test.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
])('passes the %s date picker to the app', (platform, expectedPicker) => {
  Platform.OS = platform;

  expect(mountRegisteredApp().dependencies.DateTimePicker).toBe(expectedPicker);
});

test('registers the Android widget task without mounting the app', () => {
  Platform.OS = 'android';
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();

  registerApp(jest.fn(), {firebaseClient: {}, push: null});

  expect(registerTask).toHaveBeenCalledWith(
    'RNWidgetBackgroundTask',
    expect.any(Function),
  );
});

test('generates version 4 UUIDs', () => {
  const {generateId} = mountRegisteredApp().dependencies;

  expect(generateId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});

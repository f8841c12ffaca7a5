import NetInfo from '@react-native-community/netinfo';
import {createNetworkGateway} from '../../../lib/Native/networkGateway';
import {mockPlatformEvents} from './support/platformEvents';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetworkGateway().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])(
  'on app state %s refreshes the network state %i times',
  (appState, refreshCount) => {
    const {emitAppState} = mockPlatformEvents();
    createNetworkGateway().subscribe(jest.fn());

    emitAppState(appState);

    expect(NetInfo.refresh).toHaveBeenCalledTimes(refreshCount);
  },
);

test("disables the library's reachability requests", () => {
  createNetworkGateway();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

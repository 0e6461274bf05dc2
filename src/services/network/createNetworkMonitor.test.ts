import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  createNetworkMonitor().subscribe(listener);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as isOnline=%s', (isConnected, expected) => {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: null });

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('reads the network state again on a return to the foreground', () => {
  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

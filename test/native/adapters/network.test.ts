import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from '../../../src/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('disables the reachability probe', () => {
  createNetworkMonitor();
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('does not reconfigure on subscribe, which would remove listeners', () => {
  const network = createNetworkMonitor();
  network.subscribe(jest.fn());
  network.subscribe(jest.fn());
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

test.each([
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, true],
  [{type: 'unknown', isConnected: false}, true],
  [{type: 'unknown', isConnected: null}, true],
  [{type: 'none', isConnected: false}, false],
])('reports %j as isOnline = %p', (state, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation(handler => handler(state));
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('unsubscribing removes the native listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);
  const unsubscribe = createNetworkMonitor().subscribe(jest.fn());
  unsubscribe();
  expect(removeListener).toHaveBeenCalled();
});

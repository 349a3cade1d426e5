import NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../types/device';

function isOnline({type, isConnected}: NetInfoState): boolean {
  // Android reports `unknown` and not connected until its first callback.
  return type === 'unknown' || isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe requests a Google host, which is blocked in China.
  // `configure` removes all listeners, so it must precede any subscription.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}

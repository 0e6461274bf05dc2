import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './types';

export type { NetworkMonitor };

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe contacts a third-party host; failed API requests give the same signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      // A null `isConnected` means unknown, which must not stop the sync.
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

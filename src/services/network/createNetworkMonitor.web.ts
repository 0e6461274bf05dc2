import type { NetworkMonitor } from './types';

export type { NetworkMonitor };

// In Chromium netinfo listens to `navigator.connection` alone, which can miss a reconnection.
export function createNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      reportState();
      return () => {
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
  };
}

import type { NetworkMonitor } from '@/src/services/network/types';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setIsOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor({ isOnline = false } = {}): FakeNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

import type { NetworkMonitor, NetworkStatus } from '../../src/platform/NetworkMonitor';

interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<() => void>();
  let status: NetworkStatus = { isOnline: true, isCellular: false };
  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline) {
      status = { ...status, isOnline };
      listeners.forEach((listener) => listener());
    },
  };
}

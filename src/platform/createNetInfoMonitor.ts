import { addEventListener, configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor, NetworkStatus } from './NetworkMonitor';

/** Call once: the monitor listens for the lifetime of the app. */
export function createNetInfoMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let status: NetworkStatus = { isOnline: true, isCellular: false };

  // By default, iOS polls a Google server. Without that, `isInternetReachable` is always false there.
  configure({ reachabilityShouldRun: () => false });

  addEventListener(({ isConnected, type }) => {
    const isOnline = isConnected !== false;
    const isCellular = type === NetInfoStateType.cellular;
    if (isOnline === status.isOnline && isCellular === status.isCellular) return;
    status = { isOnline, isCellular };
    listeners.forEach((listener) => listener());
  });

  // iOS sends no event for a change that happened in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refresh();
  });

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

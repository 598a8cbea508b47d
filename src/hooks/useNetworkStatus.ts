import { useSyncExternalStore } from 'react';
import { useDependencies } from './useDependencies';

export function useNetworkStatus(): { isOnline: boolean } {
  const { networkMonitor } = useDependencies();
  const isOnline = useSyncExternalStore(networkMonitor.subscribe, () => networkMonitor.getStatus().isOnline);
  return { isOnline };
}

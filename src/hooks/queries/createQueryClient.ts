import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { NetworkMonitor } from '../../platform/NetworkMonitor';
import { isAppInForeground, subscribeToAppState } from '../appActivity';
import { PERSISTED_QUERY_LIFETIME_MS, queryKeys } from './queryKeys';

export function createQueryClient(networkMonitor: NetworkMonitor): QueryClient {
  focusManager.setFocused(isAppInForeground());
  focusManager.setEventListener((setFocused) => subscribeToAppState(() => setFocused(isAppInForeground())));
  onlineManager.setEventListener((setOnline) => {
    const updateOnline = (): void => setOnline(networkMonitor.getStatus().isOnline);
    updateOnline();
    return networkMonitor.subscribe(updateOnline);
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      // The HTTP layer retries. A request is sent even when the system reports no network, since that report can be wrong.
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    },
  });
  queryClient.setQueryDefaults(queryKeys.allHomeConnections, { gcTime: PERSISTED_QUERY_LIFETIME_MS });
  queryClient.setQueryDefaults(queryKeys.allDisruptions, { gcTime: PERSISTED_QUERY_LIFETIME_MS });
  return queryClient;
}

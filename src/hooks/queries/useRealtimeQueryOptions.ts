import { useIsFocused } from '@react-navigation/native';
import { REALTIME_REFRESH_INTERVAL_MS, STALE_TIMES_MS } from './queryKeys';

interface RealtimeQueryOptions {
  enabled: boolean;
  staleTime: number;
  refetchInterval: number;
  refetchOnWindowFocus: 'always';
}

/** Options that refresh a query every minute and on return to the foreground, but only on the visible screen. */
export function useRealtimeQueryOptions(isEnabled = true): RealtimeQueryOptions {
  const isFocused = useIsFocused();
  return {
    enabled: isEnabled && isFocused,
    staleTime: STALE_TIMES_MS.realtime,
    refetchInterval: REALTIME_REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  };
}

import { useIsFocused } from '@react-navigation/native';
import { hasErrorKind } from '../../services/http/ServiceError';
import { REALTIME_REFRESH_INTERVAL_MS, STALE_TIMES_MS } from './queryKeys';

interface QueryWithError {
  state: { error: Error | null };
}

interface RealtimeQueryOptions {
  enabled: boolean;
  staleTime: number;
  refetchInterval: (query: QueryWithError) => number | false;
  refetchOnWindowFocus: 'always';
}

/** Polling cannot bring a date into the provider's timetable. */
function getRefetchInterval({ state }: QueryWithError): number | false {
  return hasErrorKind(state.error, 'dateOutsideTimetable') ? false : REALTIME_REFRESH_INTERVAL_MS;
}

/** Options that refresh a query every minute and on return to the foreground, but only on the visible screen. */
export function useRealtimeQueryOptions(isEnabled = true): RealtimeQueryOptions {
  const isFocused = useIsFocused();
  return {
    enabled: isEnabled && isFocused,
    staleTime: STALE_TIMES_MS.realtime,
    refetchInterval: getRefetchInterval,
    refetchOnWindowFocus: 'always',
  };
}

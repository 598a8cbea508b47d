import { useQueries, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { getRoutingTarget } from '../../domain/timetable/endpoint';
import { useDependencies } from '../useDependencies';
import { fetchConnectionList, type Journey, type SearchTime } from './fetchConnectionList';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

/** One query a page. Pages are requested by time, because the provider's page numbers repeat results. */
export function useSearchConnections(journey: Journey, pageTimes: SearchTime[]): UseQueryResult<ConnectionList>[] {
  const dependencies = useDependencies();
  const realtimeOptions = useRealtimeQueryOptions();
  const from = getRoutingTarget(journey.origin);
  const to = getRoutingTarget(journey.destination);
  return useQueries({
    queries: pageTimes.map((pageTime) => ({
      ...realtimeOptions,
      queryKey: queryKeys.searchConnections({ from, to, modes: journey.modes, ...pageTime }),
      queryFn: (context: QueryFunctionContext) =>
        fetchConnectionList(dependencies, { ...journey, ...pageTime }, context),
    })),
  });
}

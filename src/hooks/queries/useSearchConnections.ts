import { useQueries, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { getRoutingTarget } from '../../domain/timetable/endpoint';
import { useDependencies } from '../useDependencies';
import { fetchConnectionList, type Journey, type SearchTime } from './fetchConnectionList';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

/** One query a page. Pages are requested by time, because the provider's page numbers repeat results. */
export function useSearchConnections(
  journey: Journey | null,
  pageTimes: SearchTime[],
): UseQueryResult<ConnectionList>[] {
  const dependencies = useDependencies();
  const realtimeOptions = useRealtimeQueryOptions();
  const requests = journey === null ? [] : pageTimes.map((pageTime) => ({ ...journey, ...pageTime }));
  return useQueries({
    queries: requests.map((request) => ({
      ...realtimeOptions,
      queryKey: queryKeys.searchConnections({
        ...request,
        origin: getRoutingTarget(request.origin),
        destination: getRoutingTarget(request.destination),
      }),
      queryFn: (context: QueryFunctionContext) => fetchConnectionList(dependencies, request, context),
    })),
  });
}

import {
  hashKey,
  useQueries,
  useQueryClient,
  type QueryFunctionContext,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { getRoutingTarget, isSameEndpoint } from '../../domain/timetable/endpoint';
import type { TransportMode } from '../../domain/timetable/modes';
import type { Endpoint } from '../../domain/timetable/types';
import { useDependencies } from '../useDependencies';
import { DEPART_NOW, fetchConnectionList } from './fetchConnectionList';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

/**
 * One query a destination. The key omits the origin, so that the cached list is found wherever the rider is;
 * a list from another origin is requested again.
 */
export function useHomeConnections(
  origin: Endpoint,
  destinations: Endpoint[],
  modes: TransportMode[],
): UseQueryResult<ConnectionList>[] {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const realtimeOptions = useRealtimeQueryOptions();
  const queryOptions = destinations.map((destination) => ({
    ...realtimeOptions,
    queryKey: queryKeys.homeConnections(getRoutingTarget(destination), modes),
    queryFn: (context: QueryFunctionContext) =>
      fetchConnectionList(dependencies, { origin, destination, modes, ...DEPART_NOW }, context),
  }));
  const queries = useQueries({ queries: queryOptions });

  const refetchOtherOrigins = useEffectEvent(() => {
    queries.forEach(({ data }, index) => {
      if (data === undefined || isSameEndpoint(data.origin, origin)) return;
      void queryClient.refetchQueries({ queryKey: queryOptions[index].queryKey }, { cancelRefetch: false });
    });
  });
  const originsHash = hashKey([origin, ...queries.map(({ data }) => data?.origin)]);
  useEffect(() => {
    if (realtimeOptions.enabled) refetchOtherOrigins();
  }, [realtimeOptions.enabled, originsHash]);

  return queries;
}

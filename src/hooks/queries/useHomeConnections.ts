import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { getRoutingTarget, isSameEndpoint } from '../../domain/timetable/endpoint';
import { useDependencies } from '../useDependencies';
import { DEPART_NOW, fetchConnectionList, type Journey } from './fetchConnectionList';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

/** The key omits the origin, so that the cached list is found wherever the rider is; the data names its own origin. */
export function useHomeConnections(journey: Journey, isEnabled = true): UseQueryResult<ConnectionList> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const realtimeOptions = useRealtimeQueryOptions(isEnabled);
  const queryKey = queryKeys.homeConnections(getRoutingTarget(journey.destination), journey.modes);
  const query = useQuery({
    ...realtimeOptions,
    queryKey,
    queryFn: (context) => fetchConnectionList(dependencies, { ...journey, ...DEPART_NOW }, context),
  });

  const listOrigin = query.data?.origin;
  const needsRefetch =
    realtimeOptions.enabled && listOrigin !== undefined && !isSameEndpoint(listOrigin, journey.origin);
  const refetch = useEffectEvent(() => queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }));
  useEffect(() => {
    if (needsRefetch) void refetch();
  }, [needsRefetch, journey.origin, query.dataUpdatedAt]);

  return query;
}

import { replaceEqualDeep, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { IsoInstant } from '../../domain/time/duration';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { hasArrived } from '../../domain/timetable/connectionTimes';
import { getJourneyKey, markPlatformChanges } from '../../domain/timetable/mergeConnections';
import type { Connection } from '../../domain/timetable/types';
import { useAppDispatch } from '../../store/hooks';
import { updateOpenedConnection } from '../../store/openedConnectionsSlice';
import { useClockValue } from '../useClockValue';
import { useDependencies } from '../useDependencies';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

interface FetchedConnection {
  connection: Connection;
  fetchedAt: IsoInstant;
}

interface RefreshedConnection extends FetchedConnection {
  error: Error | null;
  refetch(): void;
}

function getNewer(known: FetchedConnection, refreshed: FetchedConnection | undefined): FetchedConnection {
  return refreshed !== undefined && refreshed.fetchedAt >= known.fetchedAt ? refreshed : known;
}

function replaceInLists(queryClient: QueryClient, connection: Connection): void {
  const journeyKey = getJourneyKey(connection);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: queryKeys.connectionLists })) {
    const list = state.data as ConnectionList | undefined;
    if (list === undefined) continue;
    const connections = list.connections.map((listed) => (getJourneyKey(listed) === journeyKey ? connection : listed));
    // A write restarts the refresh interval of the list, so regular writes would stop it from refreshing.
    if (replaceEqualDeep(list.connections, connections) === list.connections) continue;
    // The other connections are no fresher, so the list keeps its age.
    queryClient.setQueryData(queryKey, { ...list, connections }, { updatedAt: state.dataUpdatedAt });
  }
}

/** Keeps one connection current, cancellations included, and writes each update to the lists that contain it. */
export function useRefreshedConnection(known: FetchedConnection, isEnabled = true): RefreshedConnection {
  const { timetableApi, getCurrentTime } = useDependencies();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const queryKey = queryKeys.refreshedConnection(getJourneyKey(known.connection));
  const getLatest = (): FetchedConnection => getNewer(known, queryClient.getQueryData<FetchedConnection>(queryKey));
  const isFinished = useClockValue((now) => hasArrived(getLatest().connection, now));
  const { data, error, refetch } = useQuery({
    ...useRealtimeQueryOptions(isEnabled && !isFinished),
    queryKey,
    async queryFn({ signal }): Promise<FetchedConnection> {
      const previous = getLatest().connection;
      const connection = markPlatformChanges(previous, await timetableApi.refreshConnection(previous, signal));
      const refreshed = { connection, fetchedAt: getCurrentTime().toISOString() };
      replaceInLists(queryClient, connection);
      dispatch(updateOpenedConnection(refreshed));
      return refreshed;
    },
  });
  const { connection, fetchedAt } = getNewer(known, data);
  return { connection, fetchedAt, error, refetch };
}

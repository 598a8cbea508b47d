import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { IsoInstant } from '../../domain/time/duration';
import type { TransportMode } from '../../domain/timetable/modes';
import type { Departure } from '../../domain/timetable/types';
import { useDependencies } from '../useDependencies';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

const DEPARTURE_LIMIT = 20;

interface DepartureList {
  departures: Departure[];
  fetchedAt: IsoInstant;
}

/** The next departures of `mode` at a stop, or of every mode when it is null. */
export function useDepartures(
  stopId: string,
  mode: TransportMode | null,
  isEnabled: boolean,
): UseQueryResult<DepartureList> {
  const { timetableApi, getCurrentTime } = useDependencies();
  return useQuery({
    ...useRealtimeQueryOptions(isEnabled),
    queryKey: queryKeys.departures(stopId, mode),
    async queryFn({ signal }): Promise<DepartureList> {
      const departures = await (mode === null
        ? timetableApi.getDepartures(stopId, DEPARTURE_LIMIT, signal)
        : timetableApi.getDeparturesOfMode(stopId, mode, DEPARTURE_LIMIT, signal));
      return { departures, fetchedAt: getCurrentTime().toISOString() };
    },
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { IsoInstant } from '../../domain/time/duration';
import type { Trip, TripReference } from '../../domain/timetable/types';
import { useDependencies } from '../useDependencies';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

interface FetchedTrip {
  /** Null without a trip reference, or when the provider does not know the trip. */
  trip: Trip | null;
  fetchedAt: IsoInstant;
}

export function useTrip(tripReference: TripReference | null): UseQueryResult<FetchedTrip> {
  const { timetableApi, getCurrentTime } = useDependencies();
  return useQuery({
    ...useRealtimeQueryOptions(),
    queryKey: queryKeys.trip(tripReference),
    async queryFn({ signal }): Promise<FetchedTrip> {
      const trip = tripReference && (await timetableApi.getTrip(tripReference, signal));
      return { trip, fetchedAt: getCurrentTime().toISOString() };
    },
  });
}

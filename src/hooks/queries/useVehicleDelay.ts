import { skipToken, useQuery } from '@tanstack/react-query';
import { findDepartureDelay } from '../../domain/map/selectedVehicle';
import type { VehiclePosition, VehicleRouteStop } from '../../domain/vehicles/types';
import { useDependencies } from '../useDependencies';
import { queryKeys } from './queryKeys';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

/** Reaches about half an hour ahead at the busiest stations. */
const DEPARTURE_LIMIT = 40;

/**
 * The vehicle's own delay in minutes or, without realtime data, the delay that the board of `nextStop` shows for it.
 * Null when neither is known.
 */
export function useVehicleDelay(
  vehicle: VehiclePosition,
  direction: string,
  nextStop: VehicleRouteStop,
): number | null {
  const { timetableApi } = useDependencies();
  const { mode, line, delayMin } = vehicle;
  const stopId = delayMin === null ? nextStop.stopId : null;
  const { data: departures } = useQuery({
    ...useRealtimeQueryOptions(),
    queryKey: queryKeys.nextStopDepartures(stopId, mode),
    queryFn:
      stopId === null
        ? skipToken
        : ({ signal }) => timetableApi.getDeparturesOfMode(stopId, mode, DEPARTURE_LIMIT, signal),
  });
  if (departures === undefined) return delayMin;
  return findDepartureDelay(departures, { line, direction, planned: nextStop.planned });
}

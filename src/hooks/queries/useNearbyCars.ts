import type { QueryClient } from '@tanstack/react-query';
import type { Position } from '../../domain/geometry/position';
import { groupCarsByStation, mergePartialStations } from '../../domain/sharedMobility/carStations';
import { getOffersWithinRadius, NEARBY_RADIUS_METERS } from '../../domain/sharedMobility/nearby';
import type { CarStation } from '../../domain/sharedMobility/types';
import { PartialResultError } from '../../services/sharedMobility/PartialResultError';
import { useDependencies } from '../useDependencies';
import { queryKeys } from './queryKeys';
import { useNearbyStations, type NearbyStations, type StationResult } from './useNearbyStations';

/** The stations of the most recent result for any position, as far as they are near `center`. */
function getPreviousStations(client: QueryClient, center: Position): CarStation[] {
  const [latestQuery] = client
    .getQueryCache()
    .findAll({ queryKey: queryKeys.allNearbyCars })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const result = latestQuery && client.getQueryData<StationResult<CarStation>>(latestQuery.queryKey);
  return getOffersWithinRadius(result?.stations ?? [], center, NEARBY_RADIUS_METERS);
}

/** The car stations within 2 km, free and booked. */
export function useNearbyCars(position: Position | null): NearbyStations<CarStation> {
  const { sharedMobilityApi } = useDependencies();
  return useNearbyStations(position, queryKeys.nearbyCars, async (center, { signal, client }) => {
    try {
      const cars = await sharedMobilityApi.getNearbyCars(center, NEARBY_RADIUS_METERS, signal);
      return { stations: groupCarsByStation(cars), partialError: null };
    } catch (error) {
      if (!(error instanceof PartialResultError)) throw error;
      const stations = mergePartialStations(groupCarsByStation(error.cars), getPreviousStations(client, center));
      return { stations, partialError: error.cause instanceof Error ? error.cause : error };
    }
  });
}

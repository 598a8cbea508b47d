import type { Position } from '../../domain/geometry/position';
import { NEARBY_RADIUS_METERS } from '../../domain/sharedMobility/nearby';
import type { BikeStation } from '../../domain/sharedMobility/types';
import { useDependencies } from '../useDependencies';
import { queryKeys } from './queryKeys';
import { useNearbyStations, type NearbyStations } from './useNearbyStations';

/** The bike stations within 2 km. */
export function useNearbyBikeStations(position: Position | null): NearbyStations<BikeStation> {
  const { sharedMobilityApi } = useDependencies();
  return useNearbyStations(position, queryKeys.nearbyBikeStations, async (center, { signal }) => ({
    stations: await sharedMobilityApi.getNearbyBikeStations(center, NEARBY_RADIUS_METERS, signal),
    partialError: null,
  }));
}

import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { VehicleRoute } from '../../domain/vehicles/types';
import { useDependencies } from '../useDependencies';
import { queryKeys, STALE_TIMES_MS } from './queryKeys';

export function useVehicleRoute(tripId: string | null): UseQueryResult<VehicleRoute | null> {
  const { vehicleFeed } = useDependencies();
  return useQuery({
    queryKey: queryKeys.vehicleRoute(tripId),
    queryFn: tripId === null ? skipToken : ({ signal }) => vehicleFeed.getRoute(tripId, signal),
    staleTime: STALE_TIMES_MS.stops,
  });
}

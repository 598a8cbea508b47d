import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { roundPosition, type Position } from '../../domain/geometry/position';
import type { Stop } from '../../domain/timetable/types';
import { useDependencies } from '../useDependencies';
import { useSettledPosition } from '../useSettledPosition';
import { queryKeys, STALE_TIMES_MS } from './queryKeys';

export function useNearbyStops(position: Position | null): UseQueryResult<Stop[]> {
  const { timetableApi } = useDependencies();
  const settledPosition = useSettledPosition(position);
  const center = settledPosition && roundPosition(settledPosition);
  return useQuery({
    queryKey: queryKeys.nearbyStops(center),
    queryFn: center === null ? skipToken : ({ signal }) => timetableApi.getNearbyStops(center, signal),
    staleTime: STALE_TIMES_MS.stops,
  });
}

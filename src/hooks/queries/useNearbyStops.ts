import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { roundPosition, type Position } from '../../domain/geometry/position';
import type { Stop } from '../../domain/timetable/types';
import { useDependencies } from '../useDependencies';
import { useSettledPosition } from '../useSettledPosition';
import { queryKeys, STALE_TIMES_MS } from './queryKeys';

export function useNearbyStops(position: Position | null): UseQueryResult<Stop[]> {
  const { timetableApi } = useDependencies();
  const isFocused = useIsFocused();
  const settledPosition = useSettledPosition(position);
  const center = settledPosition && roundPosition(settledPosition);
  return useQuery({
    queryKey: queryKeys.nearbyStops(center),
    queryFn: center === null ? skipToken : ({ signal }) => timetableApi.getNearbyStops(center, signal),
    enabled: isFocused,
    staleTime: STALE_TIMES_MS.stops,
  });
}

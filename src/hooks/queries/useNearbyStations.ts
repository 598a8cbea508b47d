import { skipToken, useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { roundPosition, type Position } from '../../domain/geometry/position';
import { useLastDefined } from '../useLastDefined';
import { useSettledPosition } from '../useSettledPosition';
import { useRealtimeQueryOptions } from './useRealtimeQueryOptions';

export interface NearbyStations<Station> {
  /** The latest stations received. They stay after an error, and while those of a new position load. */
  stations: Station[];
  /** True until the first result or error for the current position. */
  isLoading: boolean;
  error: Error | null;
  refetch(): void;
}

export interface StationResult<Station> {
  stations: Station[];
  /** Set when only some of the provider's queries succeeded. */
  partialError: Error | null;
}

type FetchStations<Station> = (
  center: Position,
  context: { signal: AbortSignal; client: QueryClient },
) => Promise<StationResult<Station>>;

const NO_STATIONS: never[] = [];

/** The query behind the car and bike hooks. A `position` of null requests nothing and gives no stations. */
export function useNearbyStations<Station>(
  position: Position | null,
  getQueryKey: (center: Position | null) => QueryKey,
  fetchStations: FetchStations<Station>,
): NearbyStations<Station> {
  const settledPosition = useSettledPosition(position);
  const center = settledPosition && roundPosition(settledPosition);
  const query = useQuery({
    ...useRealtimeQueryOptions(center !== null),
    queryKey: getQueryKey(center),
    queryFn: center === null ? skipToken : (context) => fetchStations(center, context),
  });
  const latestStations = useLastDefined(query.data?.stations) ?? NO_STATIONS;
  return {
    stations: center === null ? NO_STATIONS : latestStations,
    isLoading: center !== null && query.isPending,
    error: query.error ?? query.data?.partialError ?? null,
    refetch: () => void query.refetch(),
  };
}

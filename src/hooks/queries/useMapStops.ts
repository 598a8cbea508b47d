import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getViewportBounds, type Viewport } from '../../domain/geometry/mercator';
import type { Position } from '../../domain/geometry/position';
import { createMapStop, type MapStop } from '../../domain/map/mapStops';
import { getStopLimit, MIN_ZOOM } from '../../domain/map/zoomLevels';
import { useDependencies } from '../useDependencies';
import { useLastDefined } from '../useLastDefined';
import { queryKeys, STALE_TIMES_MS } from './queryKeys';
import { useNearbyStops } from './useNearbyStops';

interface MapStopsQuery {
  stops: MapStop[];
  error: Error | null;
  refetch(): void;
}

/** The most important stops in `viewport` from the snapshot or, without one, the stops nearest to `center`. */
export function useMapStops(viewport: Viewport | null, center: Position): MapStopsQuery {
  const { vehicleFeed } = useDependencies();
  const zoom = viewport?.zoom ?? 0;
  const limit = getStopLimit(zoom);
  const bounds = viewport && limit > 0 ? getViewportBounds(viewport) : null;
  const { data: snapshotStops } = useQuery({
    queryKey: queryKeys.mapStops(bounds, limit),
    queryFn: bounds === null ? skipToken : ({ signal }) => vehicleFeed.getStops(bounds, limit, signal),
    staleTime: STALE_TIMES_MS.stops,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const needsNearbyStops = snapshotStops === null && zoom >= MIN_ZOOM.nearbyStops;
  const { data, error, refetch } = useNearbyStops(needsNearbyStops ? center : null);
  const nearbyStops = useLastDefined(data);

  const loadedStops = needsNearbyStops ? nearbyStops : snapshotStops;
  const isVisible = bounds !== null;
  const stops = useMemo(() => (isVisible ? (loadedStops ?? []).map(createMapStop) : []), [isVisible, loadedStops]);
  return { stops, error, refetch };
}

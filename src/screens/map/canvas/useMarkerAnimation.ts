import { useEffect, type RefObject } from 'react';
import { createProjection, type Point, type Viewport } from '../../../domain/geometry/mercator';
import { getPointDistance } from '../../../domain/map/camera';
import type { Projected } from '../../../domain/map/projectItems';
import { getVehiclePositionAt } from '../../../domain/map/selectedVehicle';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useDependencies } from '../../../hooks/useDependencies';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type { MapHandle } from '../../../platform/map/MapProps';

const TICK_INTERVAL_MS = 250;
/** Each move is a native call, so a move that the rider cannot see is skipped. */
const MIN_MOVE_POINTS = 0.5;

/** Moves the markers of `vehicles` along their segments from one timer, without a React render. */
export function useMarkerAnimation(
  mapRef: RefObject<MapHandle | null>,
  vehicles: readonly Projected<VehiclePosition>[],
  viewport: Viewport | null,
): void {
  const { getCurrentTime } = useDependencies();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive || viewport === null || vehicles.length === 0) return undefined;
    const { projectPosition } = createProjection(viewport);
    const shownPoints: Point[] = [...vehicles];

    function moveMarkers(): void {
      const nowMs = getCurrentTime().getTime();
      vehicles.forEach(({ item }, index) => {
        const position = getVehiclePositionAt(item, nowMs);
        const point = projectPosition(position);
        if (getPointDistance(shownPoints[index], point) < MIN_MOVE_POINTS) return;
        shownPoints[index] = point;
        mapRef.current?.moveMarker(item.tripId, position);
      });
    }

    moveMarkers();
    const timer = setInterval(moveMarkers, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive, viewport, vehicles, mapRef, getCurrentTime]);
}

import { useEffect, useEffectEvent, useState } from 'react';
import { createProjection } from '../../../domain/geometry/mercator';
import type { Position } from '../../../domain/geometry/position';
import { getPointDistance } from '../../../domain/map/camera';
import { getVehiclePositionAt } from '../../../domain/map/selectedVehicle';
import { MIN_ZOOM } from '../../../domain/map/zoomLevels';
import { SECOND_MS } from '../../../domain/time/duration';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useDependencies } from '../../../hooks/useDependencies';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type { MapCamera } from './useMapCamera';

/** Longer than a camera animation, so that the camera comes to rest and the markers are selected again. */
const FOLLOW_INTERVAL_MS = SECOND_MS;
const MAX_DRIFT_POINTS = 24;

export interface VehicleFollowing {
  isFollowing: boolean;
  toggle(): void;
  stop(): void;
}

/** While it is on, moves the camera back to `vehicle` whenever that has drifted from the centre. */
export function useVehicleFollowing(
  { viewport, focus, moveCamera }: MapCamera,
  vehicle: VehiclePosition | null,
): VehicleFollowing {
  const { getCurrentTime } = useDependencies();
  const [isFollowing, setIsFollowing] = useState(false);
  const isActive = useIsScreenActive() && isFollowing;

  function getCurrentPosition(): Position | null {
    return vehicle && getVehiclePositionAt(vehicle, getCurrentTime().getTime());
  }

  const correctDrift = useEffectEvent(() => {
    const position = getCurrentPosition();
    if (position === null || viewport === null) return;
    const { projectPosition } = createProjection(viewport);
    const driftPoints = getPointDistance(projectPosition(position), projectPosition(focus.center));
    if (driftPoints > MAX_DRIFT_POINTS) moveCamera(position, focus.zoom);
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(() => correctDrift(), FOLLOW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  return {
    isFollowing,
    toggle() {
      const position = getCurrentPosition();
      if (!isFollowing && position !== null) moveCamera(position, Math.max(focus.zoom, MIN_ZOOM.localVehicles));
      setIsFollowing(!isFollowing);
    },
    stop: () => setIsFollowing(false),
  };
}

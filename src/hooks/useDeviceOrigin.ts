import { useMemo } from 'react';
import type { Position } from '../domain/geometry/position';
import { createPositionEndpoint, createStopEndpoint } from '../domain/timetable/endpoint';
import { findStation } from '../domain/timetable/findStation';
import type { Endpoint } from '../domain/timetable/types';
import { useNearbyStops } from './queries/useNearbyStops';
import { useDeviceLocation } from './useDeviceLocation';
import { useSettledPosition } from './useSettledPosition';

/** Beyond this accuracy, a fix cannot tell which stop or Place the rider is at. */
const MAX_PRECISE_ACCURACY_METERS = 500;

export interface DeviceOrigin {
  /** The railway station that the rider is at, so that no walk hides a train; else the rider's position. */
  endpoint: Endpoint;
  position: Position;
  nearestStopName: string | null;
  isApproximate: boolean;
}

/** Null without a location fix. */
export function useDeviceOrigin(): DeviceOrigin | null {
  const { fix } = useDeviceLocation();
  const position = useSettledPosition(fix);
  const isApproximate = fix !== null && fix.accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
  const { data: nearbyStops } = useNearbyStops(position);
  return useMemo(() => {
    if (position === null) return null;
    const station = isApproximate ? undefined : findStation(position, nearbyStops ?? []);
    return {
      endpoint: station ? createStopEndpoint(station) : createPositionEndpoint(position),
      position,
      nearestStopName: (station ?? nearbyStops?.at(0))?.name ?? null,
      isApproximate,
    };
  }, [position, nearbyStops, isApproximate]);
}

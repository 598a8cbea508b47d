import { useMemo } from 'react';
import type { Position } from '../domain/geometry/position';
import { isSameArea } from '../domain/profile/proximity';
import { SECOND_MS } from '../domain/time/duration';
import { createPositionEndpoint, createStopEndpoint } from '../domain/timetable/endpoint';
import { findStation } from '../domain/timetable/findStation';
import type { Endpoint, Stop } from '../domain/timetable/types';
import { useNearbyStops } from './queries/useNearbyStops';
import { useDeviceLocation } from './useDeviceLocation';
import { useLastDefined } from './useLastDefined';
import { useSettledPosition } from './useSettledPosition';
import { useThrottledValue } from './useThrottledValue';

/** Beyond this accuracy, a fix cannot tell which stop or Place the rider is at. */
const MAX_PRECISE_ACCURACY_METERS = 500;
/** Each new position costs several requests, and on a train there is one every few seconds. */
const MOVE_INTERVAL_MS = 30 * SECOND_MS;

export interface DeviceOrigin {
  /** The railway station that the rider is at, so that no walk hides a train; else the rider's position. */
  endpoint: Endpoint;
  position: Position;
  /** Nearest first. */
  nearbyStops: Stop[];
  nearestStopName: string | null;
  isApproximate: boolean;
}

/** While the stops of a new position load or fail, the previous ones in its area stand in, so that a station stays. */
function useStopsAround(position: Position | null): Stop[] {
  const { data: stops } = useNearbyStops(position);
  const lastStops = useLastDefined(stops);
  return useMemo(
    () => stops ?? lastStops?.filter((stop) => position !== null && isSameArea(stop, position)) ?? [],
    [stops, lastStops, position],
  );
}

/** `fallbackPosition` stands in for a missing location fix. Null without either. */
export function useDeviceOrigin(fallbackPosition: Position | null = null): DeviceOrigin | null {
  const { fix, isFixCurrent } = useDeviceLocation();
  const isApproximate = fix !== null && fix.accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
  // A cached or approximate fix gives way to the next one at once.
  const intervalMs = isFixCurrent && !isApproximate ? MOVE_INTERVAL_MS : 0;
  const position = useThrottledValue(useSettledPosition(fix ?? fallbackPosition), intervalMs);
  const nearbyStops = useStopsAround(position);
  return useMemo(() => {
    if (position === null) return null;
    const station = isApproximate ? undefined : findStation(position, nearbyStops);
    return {
      endpoint: station ? createStopEndpoint(station) : createPositionEndpoint(position),
      position,
      nearbyStops,
      nearestStopName: (station ?? nearbyStops.at(0))?.name ?? null,
      isApproximate,
    };
  }, [position, nearbyStops, isApproximate]);
}

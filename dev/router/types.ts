import type { Position } from '../../src/domain/geometry/position';
import type { TransportMode } from '../../src/domain/timetable/modes';
import type { DemoTrip, EpochMinute } from '../network/types';

/** A stop, or a position when `id` is null. */
export interface Waypoint extends Position {
  id: string | null;
  name: string;
}

export interface RouteQuery {
  from: Waypoint;
  to: Waypoint;
  modes: readonly TransportMode[];
}

export interface RouteRide {
  trip: DemoTrip;
  boardingIndex: number;
  alightingIndex: number;
}

export interface RouteLeg {
  from: Waypoint;
  to: Waypoint;
  departureMinute: EpochMinute;
  arrivalMinute: EpochMinute;
  /** Null for a walk. */
  ride: RouteRide | null;
}

export interface Route {
  departureMinute: EpochMinute;
  arrivalMinute: EpochMinute;
  legs: RouteLeg[];
}

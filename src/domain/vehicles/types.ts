import type { Position } from '../geometry/position';
import type { IsoInstant } from '../time/duration';
import type { TransportMode } from '../timetable/modes';

/** One run from a stop to the next. Times are epoch milliseconds and include the delay. */
export interface VehicleSegment {
  departureMs: number;
  arrivalMs: number;
  /** At least two points. */
  path: Position[];
  toStopId: string | null;
  toStopName: string;
}

export interface VehiclePosition extends Position {
  /** Unique in a report, and stable between reports. */
  tripId: string;
  line: string;
  mode: TransportMode;
  /** Empty when the source names none; `VehicleRoute` always has it. */
  direction: string;
  /** Degrees clockwise from north. */
  bearing: number;
  nextStopId: string | null;
  /** Null without realtime data. */
  delayMin: number | null;
  estimated: boolean;
  updatedAt: IsoInstant;
  /** The current and upcoming segments in order; never empty. */
  segments: VehicleSegment[];
}

export interface VehicleRouteStop extends Position {
  stopId: string | null;
  name: string;
  /** Planned departure, or planned arrival at the last stop. */
  planned: IsoInstant;
}

export interface VehicleRoute {
  direction: string;
  path: Position[];
  stops: VehicleRouteStop[];
}

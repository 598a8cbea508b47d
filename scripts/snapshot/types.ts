import type { Position } from '../../src/domain/geometry/position';
import type { TransportMode } from '../../src/domain/timetable/modes';

/** A platform or a whole station. Stops with the same `stationId` are one stop on the map, named after the first. */
export interface StopInput extends Position {
  /** The id that `TimetableApi` uses. */
  stationId: string;
  name: string;
}

export interface RouteInput {
  /** The `route_id` that GTFS-RT updates name. */
  id: string;
  line: string;
  mode: TransportMode;
}

export interface NetworkInput {
  /** `YYYY-MM-DD` */
  releaseDate: string;
  /** The first service day, as `YYYY-MM-DD`. */
  startDate: string;
  dayCount: number;
  stops: StopInput[];
  routes: RouteInput[];
  /** Each has `dayCount` flags from `startDate` on: 1 on a day of service, else 0. */
  calendars: ArrayLike<number>[];
}

/** The runs of a route that differ only in their start. Indices refer to the arrays of `NetworkInput`. */
export interface TripInput {
  routeIndex: number;
  calendarIndex: number;
  /** When empty, the name of the last stop is used. */
  headsign: string;
  stopIndices: number[];
  /** The departure and arrival of each segment in whole minutes after the start: `[0, arrival1, departure1, …]`. */
  segmentMinutes: number[];
  /** First departures in whole minutes after the start of the service day; they can exceed 24 hours. */
  startMinutes: number[];
}

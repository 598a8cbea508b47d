import type { Position } from '../geometry/position';
import type { IsoInstant } from '../time/duration';
import type { LegMode, TransportMode } from './modes';

// In every record a realtime value of null means "no realtime data", which differs from "on time".

export interface Stop extends Position {
  id: string;
  name: string;
  modes: TransportMode[];
}

/** The origin or destination of a journey: a stop, or a named position when `stopId` is null. */
export interface Endpoint extends Position {
  name: string;
  stopId: string | null;
}

export interface TripReference {
  id: string;
  /** The service day as `YYYY-MM-DD`; a departure at 00:23 carries the previous date. */
  date: string;
}

/** One call of a trip at a stop. The first call has no arrival and the last no departure. */
export interface StopCall {
  stopId: string;
  stopName: string;
  position: Position | null;
  platform: string | null;
  arrivePlanned: IsoInstant | null;
  arriveRealtime: IsoInstant | null;
  departPlanned: IsoInstant | null;
  departRealtime: IsoInstant | null;
}

export interface Leg {
  mode: LegMode;
  /** Such as "IR 15", "S1" or "10"; empty for a walk. */
  line: string;
  /** Empty for a walk, or when the provider names none. */
  direction: string;
  /** Null when the leg starts at a position that is not a stop; likewise `toStopId`. */
  fromStopId: string | null;
  fromStopName: string;
  fromPosition: Position | null;
  toStopId: string | null;
  toStopName: string;
  toPosition: Position | null;
  platform: string | null;
  /** The platform shown before a refresh changed `platform`; likewise `previousArrivalPlatform`. */
  previousPlatform: string | null;
  arrivalPlatform: string | null;
  previousArrivalPlatform: string | null;
  departPlanned: IsoInstant;
  departRealtime: IsoInstant | null;
  arrivePlanned: IsoInstant;
  arriveRealtime: IsoInstant | null;
  cancelled: boolean;
  intermediateStops: StopCall[];
  tripReference: TripReference | null;
}

/** A leg in a vehicle. */
export interface Ride extends Leg {
  mode: TransportMode;
}

export interface Connection {
  /** Derived from the rides alone, so it is the same in every response that contains them. */
  id: string;
  from: string | null;
  to: string | null;
  /** The start of the first leg, which can be a walk. */
  departPlanned: IsoInstant;
  departRealtime: IsoInstant | null;
  /** The end of the last leg, which can be a walk. */
  arrivePlanned: IsoInstant;
  arriveRealtime: IsoInstant | null;
  transfers: number;
  /** Never empty. */
  legs: Leg[];
}

export interface Departure {
  stopId: string;
  line: string;
  mode: TransportMode;
  destination: string;
  platform: string | null;
  planned: IsoInstant;
  realtime: IsoInstant | null;
  cancelled: boolean;
  tripReference: TripReference | null;
}

export interface Trip {
  line: string;
  mode: TransportMode;
  direction: string;
  cancelled: boolean;
  stops: StopCall[];
}

// The parts of gtfs-realtime.proto that the app reads. An absent value is null.
// An `…Offset` is the position of a value in the feed's bytes, for `FeedReader`.
import type { Position } from '../../../domain/geometry/position';

export const TRIP_RELATIONSHIP = { scheduled: 0, added: 1, cancelled: 3, deleted: 7, new: 8 };

export const STOP_RELATIONSHIP = { scheduled: 0, skipped: 1, noData: 2 };

export interface TripDescriptor {
  tripIdOffset: number | null;
  routeIdOffset: number | null;
  startTimeOffset: number | null;
  startDateOffset: number | null;
  relationship: number;
}

export interface StopTimeUpdate {
  stopSequence: number | null;
  stopIdOffset: number | null;
  relationship: number;
  arrivalDelaySeconds: number | null;
  arrivalEpochSeconds: number | null;
  departureDelaySeconds: number | null;
  departureEpochSeconds: number | null;
}

export interface TripUpdate {
  trip: TripDescriptor;
  lengthOffset: number;
}

export interface MeasuredVehicle {
  trip: TripDescriptor;
  position: Position;
}

export interface FeedEntity {
  tripUpdate: TripUpdate | null;
  vehicle: MeasuredVehicle | null;
}

/** Reads one GTFS-RT FeedMessage piece by piece. Each method throws when the bytes are malformed. */
export interface FeedReader {
  /** The header's timestamp in epoch seconds. */
  readTimestamp(): number | null;
  /** Null after the last entity. */
  readNextEntity(): FeedEntity | null;
  listUpdateOffsets(tripUpdate: TripUpdate): number[];
  readStopTimeUpdate(updateOffset: number): StopTimeUpdate;
  /** Strings are decoded on demand: most are never needed, and they would dominate the run time. Empty for null. */
  readString(offset: number | null): string;
  /** The digits of a date or time as a number, such as 72000 for `07:20:00`: a cache key without a decoded string. */
  readDigits(offset: number | null): number;
}

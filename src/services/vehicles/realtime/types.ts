// The parts of gtfs-realtime.proto that the app reads. An absent number is null, an absent string is empty.
import type { Position } from '../../../domain/geometry/position';

export const TRIP_RELATIONSHIP = { scheduled: 0, added: 1, cancelled: 3, deleted: 7, new: 8 };

export const STOP_RELATIONSHIP = { scheduled: 0, skipped: 1, noData: 2 };

export interface TripDescriptor {
  tripId: string;
  routeId: string;
  startTime: string;
  startDate: string;
  relationship: number;
}

export interface StopTimeEvent {
  delaySeconds: number | null;
  epochSeconds: number | null;
}

export interface StopTimeUpdate {
  stopSequence: number | null;
  /** Where the `stop_id` is in the feed's bytes. Most are never read, and decoding them would dominate the run time. */
  stopIdOffset: number | null;
  arrival: StopTimeEvent | null;
  departure: StopTimeEvent | null;
  relationship: number;
}

export interface TripUpdate {
  trip: TripDescriptor;
  firstStopTimeUpdate: StopTimeUpdate | null;
  /** The byte range of the message, for `readStopTimeUpdates`. */
  startOffset: number;
  endOffset: number;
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
  readStopTimeUpdates(tripUpdate: TripUpdate): StopTimeUpdate[];
  readStopId(update: StopTimeUpdate): string;
}

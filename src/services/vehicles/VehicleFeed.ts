import type { BoundingBox } from '../../domain/geometry/boundingBox';
import type { IsoInstant } from '../../domain/time/duration';
import type { Stop } from '../../domain/timetable/types';
import type { VehiclePosition, VehicleRoute } from '../../domain/vehicles/types';
import type { ServiceError } from '../http/ServiceError';

export interface VehicleReport {
  /** `pending`: nothing is at hand yet. `boxTooWide`: no valid snapshot exists and the box is too wide for live segments. */
  source: 'live' | 'snapshot' | 'pending' | 'boxTooWide';
  vehicles: VehiclePosition[];
  /** The instant that the positions were computed for. */
  computedAt: IsoInstant;
  /** When the realtime data in use was created, or else received; null when every position is planned. */
  realtimeUpdatedAt: IsoInstant | null;
  /** The release date of the snapshot's timetable as `YYYY-MM-DD`; null without a valid snapshot. */
  snapshotDate: string | null;
  /** The failure of the latest request for this box's realtime data, until a request succeeds. */
  error: ServiceError | null;
}

export interface VehicleFeed {
  /** Computes positions from the data at hand without waiting for the network, and starts the requests that are due. */
  getPositions(boundingBox: BoundingBox, signal?: AbortSignal): Promise<VehicleReport>;
  /** For the rider's Retry: lets `getPositions` repeat a failed request as early as its provider's limit permits. */
  allowRetry(): void;
  /** Calls `listener` when `getPositions` has a new result: a request ended or a deferred one became due. */
  subscribe(listener: () => void): () => void;
  /** Null when no source knows `tripId`. */
  getRoute(tripId: string, signal?: AbortSignal): Promise<VehicleRoute | null>;
  /** The `limit` most important stops in the box, most important first; null without a snapshot. */
  getStops(boundingBox: BoundingBox, limit: number, signal?: AbortSignal): Promise<Stop[] | null>;
}

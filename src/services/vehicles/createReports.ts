import type { BoundingBox } from '../../domain/geometry/boundingBox';
import type { LiveSegments } from './live/createLiveClient';
import { locateLiveTrips } from './live/locateLiveTrips';
import type { RealtimeState } from './realtime/RealtimeState';
import type { SnapshotSource } from './snapshot/createSnapshotSource';
import type { VehicleReport } from './VehicleFeed';

/** The part of a report that depends on its source. */
export type SourceReport = Pick<VehicleReport, 'source' | 'vehicles' | 'computedAt' | 'realtimeUpdatedAt'>;

function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function createEmptyReport(source: 'pending' | 'boxTooWide', nowMs: number): SourceReport {
  return { source, vehicles: [], computedAt: formatInstant(nowMs), realtimeUpdatedAt: null };
}

/** Once `segments` have expired, the vehicles stay at their last known positions. */
export function createLiveReport(segments: LiveSegments, box: BoundingBox, nowMs: number): SourceReport {
  const computedAtMs = Math.min(nowMs, segments.expiresAtMs - 1);
  return {
    source: 'live',
    vehicles: locateLiveTrips(segments.trips, box, computedAtMs),
    computedAt: formatInstant(computedAtMs),
    realtimeUpdatedAt: formatInstant(segments.receivedAtMs),
  };
}

export function createSnapshotReport(
  snapshotSource: SnapshotSource,
  realtime: RealtimeState | null,
  box: BoundingBox,
  nowMs: number,
): SourceReport {
  return {
    source: 'snapshot',
    vehicles: snapshotSource.getVehicles(box, nowMs, realtime),
    computedAt: formatInstant(nowMs),
    realtimeUpdatedAt: realtime && formatInstant(realtime.updatedAtMs),
  };
}

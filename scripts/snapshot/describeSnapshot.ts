import type { BoundingBox } from '../../src/domain/geometry/boundingBox';
import { TRANSPORT_MODES } from '../../src/domain/timetable/modes';
import type { VehiclePosition } from '../../src/domain/vehicles/types';
import { joinTripUpdates } from '../../src/services/vehicles/realtime/joinTripUpdates';
import { isRealtimeCurrent } from '../../src/services/vehicles/realtime/realtimeAge';
import { createSnapshotSource } from '../../src/services/vehicles/snapshot/createSnapshotSource';
import { openSnapshot } from '../../src/services/vehicles/snapshot/openSnapshot';
import { coversInstant } from '../../src/services/vehicles/snapshot/serviceDays';

export const WORLD_BOX: BoundingBox = { south: -90, west: -180, north: 90, east: 180 };

type VehicleDescription = Omit<VehiclePosition, 'segments'>;

interface SnapshotDescription {
  byteLength: number;
  releaseDate: string;
  validity: { startDate: string; endDate: string; isValid: boolean };
  stationCount: number;
  routeCount: number;
  profileCount: number;
  tripCount: number;
  tripUpdates?: {
    updatedAt: string;
    isCurrent: boolean;
    updateCount: number;
    matchedCount: number;
    addedCount: number;
    skippedCount: number;
  };
  vehicleCountByMode: Record<string, number>;
  vehicles: VehicleDescription[];
}

function describeVehicle(vehicle: VehiclePosition): VehicleDescription {
  const { tripId, line, mode, direction, lat, lon, bearing, nextStopId, delayMin, estimated, updatedAt } = vehicle;
  return { tripId, line, mode, direction, lat, lon, bearing, nextStopId, delayMin, estimated, updatedAt };
}

/** What the app would show at `now`: no vehicles from an expired snapshot, and no delays from an old GTFS-RT feed. */
export async function describeSnapshot(
  snapshotBytes: Uint8Array,
  now: Date,
  tripUpdatesBytes: Uint8Array | null = null,
): Promise<SnapshotDescription> {
  const nowMs = now.getTime();
  const snapshot = openSnapshot(snapshotBytes);
  const source = createSnapshotSource(snapshot);
  const isValid = coversInstant(snapshot, nowMs);
  const realtime = tripUpdatesBytes && (await joinTripUpdates(source, tripUpdatesBytes, nowMs));
  const isCurrent = realtime !== null && isRealtimeCurrent(realtime.updatedAtMs, nowMs);
  const vehicles = isValid ? source.getVehicles(WORLD_BOX, nowMs, isCurrent ? realtime : null) : [];
  return {
    byteLength: snapshotBytes.length,
    releaseDate: snapshot.releaseDate,
    validity: { startDate: snapshot.startDate, endDate: snapshot.endDate, isValid },
    stationCount: snapshot.stationIds.length,
    routeCount: snapshot.routeIds.length,
    profileCount: snapshot.profilePatterns.length,
    tripCount: snapshot.tripWords.length,
    tripUpdates: realtime
      ? {
          updatedAt: new Date(realtime.updatedAtMs).toISOString(),
          isCurrent,
          updateCount: realtime.updateCount,
          matchedCount: realtime.matchedUpdateCount,
          addedCount: realtime.addedRunById.size,
          skippedCount: realtime.skippedUpdateCount,
        }
      : undefined,
    vehicleCountByMode: Object.fromEntries(
      TRANSPORT_MODES.map((mode) => [mode, vehicles.filter((vehicle) => vehicle.mode === mode).length]),
    ),
    vehicles: vehicles.map(describeVehicle),
  };
}

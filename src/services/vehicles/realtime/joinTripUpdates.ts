import { MINUTE_MS, SECOND_MS } from '../../../domain/time/duration';
import { createTimeSlicer } from '../../timeSlicing';
import type { SnapshotSource } from '../snapshot/createSnapshotSource';
import { createPlannedRun, type TripRun } from '../snapshot/TripRun';
import { getDurationMinutes, getStartMs, type DatedTrip } from '../snapshot/trips';
import { applyDelays } from './applyDelays';
import { createAddedRun } from './createAddedRun';
import { createFeedReader } from './createFeedReader';
import { createTripIndex, type TripStart } from './createTripIndex';
import { joinMeasuredVehicles } from './joinMeasuredVehicles';
import { matchTrip } from './matchTrip';
import { readUpdateWindow } from './readUpdateWindow';
import { HORIZON_MS } from './realtimeAge';
import type { Join, RealtimeState } from './RealtimeState';
import { TRIP_RELATIONSHIP, type MeasuredVehicle, type TripDescriptor, type TripUpdate } from './types';

/** Half of the 50 ms from which a pause is noticeable, since the last update of a slice can overrun it. */
const JOIN_SLICE_MS = 25;

/** The feed keeps a trip for a while after its end. Its last update shows that without decoding the others. */
function hasEnded({ snapshot, reader, updatedAtMs }: Join, trip: DatedTrip, updateOffsets: number[]): boolean {
  const plannedEndMs = getStartMs(trip) + getDurationMinutes(snapshot, trip.profileIndex) * MINUTE_MS;
  if (plannedEndMs > updatedAtMs || updateOffsets.length === 0) return false;
  const lastUpdate = reader.readStopTimeUpdate(updateOffsets[updateOffsets.length - 1]);
  const delaySeconds = lastUpdate.departureDelaySeconds ?? lastUpdate.arrivalDelaySeconds;
  return delaySeconds !== null && plannedEndMs + delaySeconds * SECOND_MS <= updatedAtMs;
}

function joinScheduledTrip(
  join: Join,
  descriptor: TripDescriptor,
  start: TripStart,
  updateOffsets: number[],
): TripRun | null {
  const { state, reader } = join;
  const firstUpdate = updateOffsets.length > 0 ? reader.readStopTimeUpdate(updateOffsets[0]) : null;
  const trip = matchTrip(join, descriptor, start, firstUpdate);
  state.updateCount++;
  if (trip === null) return null;
  state.matchedUpdateCount++;

  const { relationship } = descriptor;
  const isCancelled = relationship === TRIP_RELATIONSHIP.cancelled || relationship === TRIP_RELATIONSHIP.deleted;
  const isRemoved = isCancelled || hasEnded(join, trip, updateOffsets);
  const plannedRun = isRemoved ? null : (join.plannedRunByKey.get(trip.key) ?? createPlannedRun(join.snapshot, trip));
  const run = plannedRun && applyDelays(plannedRun, readUpdateWindow(join, plannedRun, updateOffsets));
  state.runByKey.set(trip.key, run);
  return run;
}

function joinAddedTrip(join: Join, descriptor: TripDescriptor, updateOffsets: number[]): TripRun | null {
  const addedRun = createAddedRun(join, descriptor, updateOffsets.map(join.reader.readStopTimeUpdate));
  if (addedRun) join.state.addedRunById.set(addedRun.run.tripId, addedRun);
  return addedRun && addedRun.run;
}

function joinTripUpdate(join: Join, tripUpdate: TripUpdate): void {
  const { trip: descriptor } = tripUpdate;
  // The feed lists trips up to three hours ahead.
  const start = join.tripIndex.getStart(descriptor);
  if (start.startMs !== null && start.startMs > join.updatedAtMs + HORIZON_MS) {
    join.state.skippedUpdateCount++;
    return;
  }

  const isAdded =
    descriptor.relationship === TRIP_RELATIONSHIP.added || descriptor.relationship === TRIP_RELATIONSHIP.new;
  const updateOffsets = join.reader.listUpdateOffsets(tripUpdate);
  const run = isAdded
    ? joinAddedTrip(join, descriptor, updateOffsets)
    : joinScheduledTrip(join, descriptor, start, updateOffsets);
  if (run) join.updatedRuns.push({ tripIdOffset: descriptor.tripIdOffset, run });
}

/** Decodes a GTFS-RT feed and applies it to the snapshot's trips, in time slices. Rejects when `bytes` is malformed. */
export async function joinTripUpdates(
  { snapshot, getPlannedRuns }: SnapshotSource,
  bytes: Uint8Array,
  nowMs: number,
): Promise<RealtimeState> {
  const timeSlicer = createTimeSlicer(JOIN_SLICE_MS);
  const reader = createFeedReader(bytes);
  const updatedAtMs = Math.min(nowMs, (reader.readTimestamp() || Infinity) * SECOND_MS);
  const state: RealtimeState = {
    updatedAtMs,
    runByKey: new Map(),
    addedRunById: new Map(),
    updateCount: 0,
    matchedUpdateCount: 0,
    skippedUpdateCount: 0,
  };
  const join: Join = {
    snapshot,
    reader,
    tripIndex: createTripIndex(snapshot, reader),
    updatedAtMs,
    state,
    plannedRunByKey: getPlannedRuns(nowMs),
    updatedRuns: [],
  };

  const measuredVehicles: MeasuredVehicle[] = [];
  for (let entity = reader.readNextEntity(); entity; entity = reader.readNextEntity()) {
    if (entity.tripUpdate) joinTripUpdate(join, entity.tripUpdate);
    if (entity.vehicle) measuredVehicles.push(entity.vehicle);
    if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
  }
  if (measuredVehicles.length > 0) await joinMeasuredVehicles(join, measuredVehicles, timeSlicer);
  for (const { repeatedTrip } of state.addedRunById.values()) {
    if (repeatedTrip) state.runByKey.set(repeatedTrip.key, null);
  }
  return state;
}

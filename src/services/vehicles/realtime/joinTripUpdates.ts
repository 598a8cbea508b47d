import { MINUTE_MS, SECOND_MS } from '../../../domain/time/duration';
import type { Snapshot } from '../snapshot/openSnapshot';
import { createPlannedRun, type TripRun } from '../snapshot/TripRun';
import { getDurationMinutes, getStartMs, type DatedTrip } from '../snapshot/trips';
import { applyDelays } from './applyDelays';
import { createAddedRun, type AddedRun } from './createAddedRun';
import { createFeedReader } from './createFeedReader';
import { createTimeSlicer, type TimeSlicer } from './createTimeSlicer';
import { createTripIndex, type TripStart } from './createTripIndex';
import { matchTrip, type JoinContext } from './matchTrip';
import { readUpdateWindow } from './readUpdateWindow';
import { HORIZON_MS } from './realtimeAge';
import { TRIP_RELATIONSHIP, type MeasuredVehicle, type TripDescriptor, type TripUpdate } from './types';

export interface RealtimeState {
  /** When the provider created the data, in epoch milliseconds. */
  updatedAtMs: number;
  /** Replaces the planned run with the same `DatedTrip.key`; null removes it. */
  runByKey: Map<number, TripRun | null>;
  addedRunById: Map<string, AddedRun>;
  /** Counts of the updates for scheduled trips that start before the horizon. */
  updateCount: number;
  matchedUpdateCount: number;
}

interface Join extends JoinContext {
  state: RealtimeState;
  /** The runs with the feed's own trip ids, which its measured positions refer to. */
  updatedRuns: { tripIdOffset: number | null; run: TripRun }[];
}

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
  const { state, snapshot, reader } = join;
  const firstUpdate = updateOffsets.length > 0 ? reader.readStopTimeUpdate(updateOffsets[0]) : null;
  const trip = matchTrip(join, descriptor, start, firstUpdate);
  state.updateCount++;
  if (trip === null) return null;
  state.matchedUpdateCount++;

  const { relationship } = descriptor;
  const isCancelled = relationship === TRIP_RELATIONSHIP.cancelled || relationship === TRIP_RELATIONSHIP.deleted;
  const plannedRun = isCancelled || hasEnded(join, trip, updateOffsets) ? null : createPlannedRun(snapshot, trip);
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
  if (start.startMs !== null && start.startMs > join.updatedAtMs + HORIZON_MS) return;

  const isAdded =
    descriptor.relationship === TRIP_RELATIONSHIP.added || descriptor.relationship === TRIP_RELATIONSHIP.new;
  const updateOffsets = join.reader.listUpdateOffsets(tripUpdate);
  const run = isAdded
    ? joinAddedTrip(join, descriptor, updateOffsets)
    : joinScheduledTrip(join, descriptor, start, updateOffsets);
  if (run) join.updatedRuns.push({ tripIdOffset: descriptor.tripIdOffset, run });
}

/** For a vehicle whose trip id no update has. */
function joinMeasuredVehicle(join: Join, { trip: descriptor, position }: MeasuredVehicle): void {
  const trip = matchTrip(join, descriptor, join.tripIndex.getStart(descriptor), null);
  if (trip === null) return;
  const { runByKey } = join.state;
  const run = runByKey.has(trip.key) ? runByKey.get(trip.key) : createPlannedRun(join.snapshot, trip);
  if (run) runByKey.set(trip.key, { ...run, measuredPosition: position });
}

async function joinMeasuredVehicles(join: Join, vehicles: MeasuredVehicle[], timeSlicer: TimeSlicer): Promise<void> {
  const runByFeedTripId = new Map<string, TripRun>();
  for (const { tripIdOffset, run } of join.updatedRuns) {
    if (tripIdOffset !== null) runByFeedTripId.set(join.reader.readString(tripIdOffset), run);
    if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
  }
  for (const vehicle of vehicles) {
    const updatedRun = runByFeedTripId.get(join.reader.readString(vehicle.trip.tripIdOffset));
    if (updatedRun) updatedRun.measuredPosition = vehicle.position;
    else joinMeasuredVehicle(join, vehicle);
    if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
  }
}

/** Decodes a GTFS-RT feed and applies it to the snapshot's trips, in time slices. Rejects when `bytes` is malformed. */
export async function joinTripUpdates(snapshot: Snapshot, bytes: Uint8Array, nowMs: number): Promise<RealtimeState> {
  const timeSlicer = createTimeSlicer();
  const reader = createFeedReader(bytes);
  const updatedAtMs = Math.min(nowMs, (reader.readTimestamp() || Infinity) * SECOND_MS);
  const state: RealtimeState = {
    updatedAtMs,
    runByKey: new Map(),
    addedRunById: new Map(),
    updateCount: 0,
    matchedUpdateCount: 0,
  };
  const join: Join = {
    snapshot,
    reader,
    tripIndex: createTripIndex(snapshot, reader),
    updatedAtMs,
    state,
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

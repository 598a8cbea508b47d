import { MINUTE_MS, SECOND_MS } from '../../../domain/time/duration';
import type { Snapshot } from '../snapshot/openSnapshot';
import { createPlannedRun, type TripRun } from '../snapshot/TripRun';
import type { DatedTrip } from '../snapshot/trips';
import { applyDelays } from './applyDelays';
import { createAddedRun, type AddedRun } from './createAddedRun';
import { createFeedReader } from './createFeedReader';
import { createTimeSlicer } from './createTimeSlicer';
import { createTripIndex } from './createTripIndex';
import { alignUpdates, matchTrip, type JoinContext } from './matchTrips';
import { TRIP_RELATIONSHIP, type MeasuredVehicle, type TripUpdate } from './types';

const REALTIME_MAX_AGE_MS = 5 * MINUTE_MS;
/** A trip that starts later cannot be underway before the data expires, even when it leaves two minutes early. */
const START_HORIZON_MS = REALTIME_MAX_AGE_MS + 2 * MINUTE_MS;

export interface RealtimeState {
  /** When the provider created the data, in epoch milliseconds. */
  updatedAtMs: number;
  /** Replaces the planned run with the same `DatedTrip.key`; null removes it. */
  runByKey: Map<number, TripRun | null>;
  addedRunById: Map<string, AddedRun>;
  /** Counts of the updates that refer to scheduled trips. */
  updateCount: number;
  matchedUpdateCount: number;
}

interface Join extends JoinContext {
  state: RealtimeState;
  /** By the feed's own trip ids, which its measured positions refer to. */
  runByFeedTripId: Map<string, TripRun>;
}

export function isRealtimeCurrent(updatedAtMs: number, nowMs: number): boolean {
  return nowMs - updatedAtMs <= REALTIME_MAX_AGE_MS;
}

function isBeyondHorizon({ state }: Join, { day, startMinute }: DatedTrip): boolean {
  return day.startMs + startMinute * MINUTE_MS > state.updatedAtMs + START_HORIZON_MS;
}

function joinScheduledTrip(join: Join, tripUpdate: TripUpdate): void {
  const { state, snapshot, reader } = join;
  const { relationship, tripId } = tripUpdate.trip;
  const trip = matchTrip(join, tripUpdate.trip, tripUpdate.firstStopTimeUpdate);
  state.updateCount++;
  if (trip === null) return;
  state.matchedUpdateCount++;
  if (isBeyondHorizon(join, trip)) return;

  const isCancelled = relationship === TRIP_RELATIONSHIP.cancelled || relationship === TRIP_RELATIONSHIP.deleted;
  const plannedRun = isCancelled ? null : createPlannedRun(snapshot, trip);
  const run =
    plannedRun &&
    applyDelays(plannedRun, alignUpdates(join, plannedRun.stopIndices, reader.readStopTimeUpdates(tripUpdate)));
  state.runByKey.set(trip.key, run);
  if (run) join.runByFeedTripId.set(tripId, run);
}

function joinTripUpdate(join: Join, tripUpdate: TripUpdate): void {
  const { relationship, tripId } = tripUpdate.trip;
  if (relationship !== TRIP_RELATIONSHIP.added && relationship !== TRIP_RELATIONSHIP.new) {
    joinScheduledTrip(join, tripUpdate);
    return;
  }
  const addedRun = createAddedRun(join, tripUpdate);
  if (addedRun === null) return;
  join.state.addedRunById.set(addedRun.run.tripId, addedRun);
  join.runByFeedTripId.set(tripId, addedRun.run);
}

function joinMeasuredVehicle(join: Join, { trip: descriptor, position }: MeasuredVehicle): void {
  const updatedRun = descriptor.tripId === '' ? undefined : join.runByFeedTripId.get(descriptor.tripId);
  if (updatedRun) {
    updatedRun.measuredPosition = position;
    return;
  }
  const trip = matchTrip(join, descriptor, null);
  if (trip === null) return;
  const { runByKey } = join.state;
  const run = runByKey.has(trip.key) ? runByKey.get(trip.key) : createPlannedRun(join.snapshot, trip);
  if (run) runByKey.set(trip.key, { ...run, measuredPosition: position });
}

/** Decodes a GTFS-RT feed and applies it to the snapshot's trips, in time slices. Rejects when `bytes` is malformed. */
export async function joinTripUpdates(snapshot: Snapshot, bytes: Uint8Array, nowMs: number): Promise<RealtimeState> {
  const timeSlicer = createTimeSlicer();
  const reader = createFeedReader(bytes);
  const state: RealtimeState = {
    updatedAtMs: Math.min(nowMs, (reader.readTimestamp() || Infinity) * SECOND_MS),
    runByKey: new Map(),
    addedRunById: new Map(),
    updateCount: 0,
    matchedUpdateCount: 0,
  };
  const join: Join = { snapshot, reader, tripIndex: createTripIndex(snapshot), state, runByFeedTripId: new Map() };

  const measuredVehicles: MeasuredVehicle[] = [];
  for (let entity = reader.readNextEntity(); entity; entity = reader.readNextEntity()) {
    if (entity.tripUpdate) joinTripUpdate(join, entity.tripUpdate);
    if (entity.vehicle) measuredVehicles.push(entity.vehicle);
    if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
  }
  for (const vehicle of measuredVehicles) {
    joinMeasuredVehicle(join, vehicle);
    if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
  }
  for (const { repeatedTrip } of state.addedRunById.values()) {
    if (repeatedTrip) state.runByKey.set(repeatedTrip.key, null);
  }
  return state;
}

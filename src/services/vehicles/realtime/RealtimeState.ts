import type { TripRun } from '../snapshot/TripRun';
import type { AddedRun } from './createAddedRun';
import type { JoinContext } from './matchTrip';

export interface RealtimeState {
  /** When the provider created the data, in epoch milliseconds. */
  updatedAtMs: number;
  /** Replaces the planned run with the same `DatedTrip.key`; null removes it. */
  runByKey: Map<number, TripRun | null>;
  addedRunById: Map<string, AddedRun>;
  /** Counts of the updates for scheduled trips that start before the horizon. */
  updateCount: number;
  matchedUpdateCount: number;
  /** The updates for trips that start after the horizon, which are neither matched nor decoded. */
  skippedUpdateCount: number;
}

/** A join in progress. */
export interface Join extends JoinContext {
  state: RealtimeState;
  /** The runs that the map has already decoded, which are most of those that a feed updates. */
  plannedRunByKey: ReadonlyMap<number, TripRun>;
  /** The runs with the feed's own trip ids, which its measured positions refer to. */
  updatedRuns: { tripIdOffset: number | null; run: TripRun }[];
}

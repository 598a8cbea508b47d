import type { TimeSlicer } from '../../timeSlicing';
import { createPlannedRun, type TripRun } from '../snapshot/TripRun';
import { matchTrip } from './matchTrip';
import type { Join } from './RealtimeState';
import type { MeasuredVehicle } from './types';

/** For a vehicle whose trip id no update has. */
function joinMeasuredVehicle(join: Join, { trip: descriptor, position }: MeasuredVehicle): void {
  const trip = matchTrip(join, descriptor, join.tripIndex.getStart(descriptor), null);
  if (trip === null) return;
  const { runByKey } = join.state;
  const run = runByKey.has(trip.key) ? runByKey.get(trip.key) : createPlannedRun(join.snapshot, trip);
  if (run) runByKey.set(trip.key, { ...run, measuredPosition: position });
}

/** Replaces the estimates with the feed's measured positions. Runs after the trip updates, whose trip ids it needs. */
export async function joinMeasuredVehicles(
  join: Join,
  vehicles: MeasuredVehicle[],
  timeSlicer: TimeSlicer,
): Promise<void> {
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

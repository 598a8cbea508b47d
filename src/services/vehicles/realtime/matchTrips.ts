import { getStationId } from '../../../domain/timetable/getStationId';
import type { Snapshot } from '../snapshot/openSnapshot';
import { getStopId } from '../snapshot/stations';
import { getStopIndices, type DatedTrip } from '../snapshot/trips';
import type { TripIndex } from './createTripIndex';
import type { FeedReader, StopTimeUpdate, TripDescriptor } from './types';

export interface JoinContext {
  snapshot: Snapshot;
  reader: FeedReader;
  tripIndex: TripIndex;
}

/** Empty when the update names no stop. */
export function readStationId({ reader }: JoinContext, update: StopTimeUpdate): string {
  return getStationId(reader.readStopId(update));
}

/**
 * The only scheduled trip with the descriptor's route, start date and start time that serves the station of
 * `firstUpdate`. That is the origin, unless the feed omits the first stops. Null when none or several match.
 */
export function matchTrip(
  context: JoinContext,
  descriptor: TripDescriptor,
  firstUpdate: StopTimeUpdate | null,
): DatedTrip | null {
  const { snapshot, tripIndex } = context;
  const routeIndex = tripIndex.findRouteIndex(descriptor.routeId);
  if (routeIndex === undefined) return null;
  let trips = tripIndex.getTripsByRoute(descriptor).get(routeIndex) ?? [];

  const stationId = firstUpdate ? readStationId(context, firstUpdate) : '';
  if (stationId !== '') {
    const isStation = (stopIndex: number): boolean => getStopId(snapshot, stopIndex) === stationId;
    const isOrigin = firstUpdate?.stopSequence === 1;
    trips = trips.filter((trip) => {
      const stopIndices = getStopIndices(snapshot, trip);
      return isOrigin ? isStation(stopIndices[0]) : stopIndices.some(isStation);
    });
  }
  return trips.length === 1 ? trips[0] : null;
}

/**
 * Returns the update of each of the trip's stops, by position. The Swiss feed numbers stops from 1 without gaps. When
 * the last update contradicts that, because the trip changed since the snapshot, stops are matched by station instead.
 */
export function alignUpdates(
  context: JoinContext,
  stopIndices: ArrayLike<number>,
  updates: StopTimeUpdate[],
): (StopTimeUpdate | undefined)[] {
  const alignedUpdates = new Array<StopTimeUpdate | undefined>(stopIndices.length);
  if (updates.length === 0) return alignedUpdates;
  const servesAt = (position: number, stationId: string): boolean =>
    position >= 0 && position < stopIndices.length && getStopId(context.snapshot, stopIndices[position]) === stationId;

  const lastUpdate = updates[updates.length - 1];
  const lastStationId = readStationId(context, lastUpdate);
  if (lastStationId === '' || servesAt((lastUpdate.stopSequence ?? 0) - 1, lastStationId)) {
    for (const update of updates) {
      if (update.stopSequence && update.stopSequence <= stopIndices.length)
        alignedUpdates[update.stopSequence - 1] = update;
    }
    return alignedUpdates;
  }

  let nextPosition = 0;
  for (const update of updates) {
    const stationId = readStationId(context, update);
    let position = nextPosition;
    while (position < stopIndices.length && !servesAt(position, stationId)) position++;
    if (position === stopIndices.length) continue;
    alignedUpdates[position] = update;
    nextPosition = position + 1;
  }
  return alignedUpdates;
}

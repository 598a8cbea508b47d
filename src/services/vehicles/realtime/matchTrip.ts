import { getStationId } from '../../../domain/timetable/getStationId';
import type { Snapshot } from '../snapshot/openSnapshot';
import { getStopId } from '../snapshot/stations';
import { getOriginStopIndex, getStopIndices, type DatedTrip } from '../snapshot/trips';
import type { TripIndex, TripStart } from './createTripIndex';
import type { FeedReader, StopTimeUpdate, TripDescriptor } from './types';

export interface JoinContext {
  snapshot: Snapshot;
  reader: FeedReader;
  tripIndex: TripIndex;
  /** When the provider created the feed, in epoch milliseconds. */
  updatedAtMs: number;
}

/** Empty when the update names no stop. */
export function readStationId({ reader }: JoinContext, update: StopTimeUpdate): string {
  return getStationId(reader.readString(update.stopIdOffset));
}

/**
 * The only scheduled trip with the descriptor's route and `start` that serves the station of `firstUpdate`. That is
 * the origin, unless the feed omits the first stops. Null when none or several match.
 */
export function matchTrip(
  context: JoinContext,
  descriptor: TripDescriptor,
  start: TripStart,
  firstUpdate: StopTimeUpdate | null,
): DatedTrip | null {
  const { snapshot, reader, tripIndex } = context;
  const routeIndex = tripIndex.findRouteIndex(reader.readString(descriptor.routeIdOffset));
  if (routeIndex === undefined) return null;
  let trips = start.listTrips(routeIndex);

  const stationId = firstUpdate ? readStationId(context, firstUpdate) : '';
  if (stationId !== '') {
    const isOrigin = (firstUpdate?.stopSequence ?? 1) <= 1;
    trips = trips.filter((trip) =>
      isOrigin
        ? getStopId(snapshot, getOriginStopIndex(snapshot, trip)) === stationId
        : getStopIndices(snapshot, trip).some((stopIndex) => getStopId(snapshot, stopIndex) === stationId),
    );
  }
  return trips.length === 1 ? trips[0] : null;
}

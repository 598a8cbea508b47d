import { transit_realtime as gtfsRealtime } from 'gtfs-realtime-bindings';
import { createFeedReader } from '../../src/services/vehicles/realtime/createFeedReader';

/** Every value that the app's reader can return. */
export function decodeWithApp(bytes: Uint8Array) {
  const reader = createFeedReader(bytes);
  const timestamp = reader.readTimestamp();
  const tripUpdates = [];
  for (let entity = reader.readNextEntity(); entity; entity = reader.readNextEntity()) {
    if (!entity.tripUpdate) continue;
    const { tripIdOffset, routeIdOffset, startDateOffset, startTimeOffset, relationship } = entity.tripUpdate.trip;
    tripUpdates.push({
      trip: [...[tripIdOffset, routeIdOffset, startDateOffset, startTimeOffset].map(reader.readString), relationship],
      stops: reader
        .listUpdateOffsets(entity.tripUpdate)
        .map(reader.readStopTimeUpdate)
        .map(({ stopIdOffset, ...values }) => ({ stopId: reader.readString(stopIdOffset), ...values })),
    });
  }
  return { timestamp, tripUpdates };
}

/** The same values from the reference decoder. */
export function decodeWithBindings(bytes: Uint8Array) {
  const { FeedMessage } = gtfsRealtime;
  const { header, entity } = FeedMessage.toObject(FeedMessage.decode(bytes), { longs: Number, arrays: true });
  return {
    timestamp: header.timestamp ?? null,
    tripUpdates: entity.map(({ tripUpdate: { trip, stopTimeUpdate } }) => ({
      trip: [
        ...[trip.tripId, trip.routeId, trip.startDate, trip.startTime].map((text) => text ?? ''),
        trip.scheduleRelationship ?? 0,
      ],
      stops: stopTimeUpdate.map(({ stopId, stopSequence, scheduleRelationship, arrival, departure }) => ({
        stopId: stopId ?? '',
        stopSequence: stopSequence ?? null,
        relationship: scheduleRelationship ?? 0,
        arrivalDelaySeconds: arrival?.delay ?? null,
        arrivalEpochSeconds: arrival?.time ?? null,
        departureDelaySeconds: departure?.delay ?? null,
        departureEpochSeconds: departure?.time ?? null,
      })),
    })),
  };
}

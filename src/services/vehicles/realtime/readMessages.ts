// Each function reads the message whose length is at `pbf.pos`. Field numbers are those of gtfs-realtime.proto.
import type { PbfReader } from 'pbf';
import type { Position } from '../../../domain/geometry/position';
import type { FeedEntity, MeasuredVehicle, TripDescriptor, TripUpdate } from './types';

const FEED_HEADER = { timestamp: 3 };
const FEED_ENTITY = { tripUpdate: 3, vehicle: 4 };
const TRIP_UPDATE = { trip: 1 };
const TRIP_DESCRIPTOR = { tripId: 1, startTime: 2, startDate: 3, relationship: 4, routeId: 5 };
const VEHICLE_POSITION = { trip: 1, position: 2 };
const POSITION = { latitude: 1, longitude: 2 };

/** pbf reads past the end of its buffer without an error, so a truncated feed is detected here. */
function readEndOffset(pbf: PbfReader): number {
  const endOffset = pbf.readVarint() + pbf.pos;
  if (endOffset > pbf.length) throw new RangeError(`Message ends at byte ${endOffset} of ${pbf.length}`);
  return endOffset;
}

function readTripDescriptor(pbf: PbfReader): TripDescriptor {
  const trip: TripDescriptor = {
    tripIdOffset: null,
    routeIdOffset: null,
    startTime: '',
    startDate: '',
    relationship: 0,
  };
  const endOffset = readEndOffset(pbf);
  for (let field = pbf.nextField(endOffset); field; field = pbf.nextField(endOffset)) {
    if (field === TRIP_DESCRIPTOR.tripId) trip.tripIdOffset = pbf.pos;
    else if (field === TRIP_DESCRIPTOR.startTime) trip.startTime = pbf.readString();
    else if (field === TRIP_DESCRIPTOR.startDate) trip.startDate = pbf.readString();
    else if (field === TRIP_DESCRIPTOR.relationship) trip.relationship = pbf.readVarint();
    else if (field === TRIP_DESCRIPTOR.routeId) trip.routeIdOffset = pbf.pos;
  }
  return trip;
}

/** Reads the descriptor, and jumps over the stop time updates. */
function readTripUpdate(pbf: PbfReader): TripUpdate | null {
  const endOffset = readEndOffset(pbf);
  const startOffset = pbf.pos;
  let field = pbf.nextField(endOffset);
  while (field && field !== TRIP_UPDATE.trip) field = pbf.nextField(endOffset);
  const trip = field ? readTripDescriptor(pbf) : null;
  pbf.pos = endOffset;
  return trip && { trip, startOffset, endOffset };
}

function readPosition(pbf: PbfReader): Position {
  const position = { lat: NaN, lon: NaN };
  const endOffset = readEndOffset(pbf);
  for (let field = pbf.nextField(endOffset); field; field = pbf.nextField(endOffset)) {
    if (field === POSITION.latitude) position.lat = pbf.readFloat();
    else if (field === POSITION.longitude) position.lon = pbf.readFloat();
  }
  return position;
}

function readMeasuredVehicle(pbf: PbfReader): MeasuredVehicle | null {
  const endOffset = readEndOffset(pbf);
  let trip: TripDescriptor | null = null;
  let position: Position | null = null;
  for (let field = pbf.nextField(endOffset); field; field = pbf.nextField(endOffset)) {
    if (field === VEHICLE_POSITION.trip) trip = readTripDescriptor(pbf);
    else if (field === VEHICLE_POSITION.position) position = readPosition(pbf);
  }
  // A receiver without a fix reports 0, 0.
  return trip && position?.lat && position.lon ? { trip, position } : null;
}

export function readEntity(pbf: PbfReader): FeedEntity {
  const entity: FeedEntity = { tripUpdate: null, vehicle: null };
  const endOffset = readEndOffset(pbf);
  for (let field = pbf.nextField(endOffset); field; field = pbf.nextField(endOffset)) {
    if (field === FEED_ENTITY.tripUpdate) entity.tripUpdate = readTripUpdate(pbf);
    else if (field === FEED_ENTITY.vehicle) entity.vehicle = readMeasuredVehicle(pbf);
  }
  return entity;
}

export function readHeaderTimestamp(pbf: PbfReader): number | null {
  const endOffset = readEndOffset(pbf);
  for (let field = pbf.nextField(endOffset); field; field = pbf.nextField(endOffset)) {
    if (field === FEED_HEADER.timestamp) return pbf.readVarint();
  }
  return null;
}

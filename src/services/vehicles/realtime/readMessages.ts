// Each function reads the message whose length is at `pbf.pos`. Field numbers are those of gtfs-realtime.proto.
import type { PbfReader } from 'pbf';
import type { Position } from '../../../domain/geometry/position';
import type { FeedEntity, MeasuredVehicle, StopTimeEvent, StopTimeUpdate, TripDescriptor, TripUpdate } from './types';

const FEED_HEADER = { timestamp: 3 };
const FEED_ENTITY = { tripUpdate: 3, vehicle: 4 };
const TRIP_UPDATE = { trip: 1, stopTimeUpdate: 2 };
const TRIP_DESCRIPTOR = { tripId: 1, startTime: 2, startDate: 3, relationship: 4, routeId: 5 };
const STOP_TIME_UPDATE = { stopSequence: 1, arrival: 2, departure: 3, stopId: 4, relationship: 5 };
const STOP_TIME_EVENT = { delay: 1, time: 2 };
const VEHICLE_POSITION = { trip: 1, position: 2 };
const POSITION = { latitude: 1, longitude: 2 };

/** pbf reads past the end of its buffer without an error, so a truncated feed is detected here. */
function readEndOffset(pbf: PbfReader): number {
  const endOffset = pbf.readVarint() + pbf.pos;
  if (endOffset > pbf.length) throw new RangeError(`Message ends at byte ${endOffset} of ${pbf.length}`);
  return endOffset;
}

function readStopTimeEvent(pbf: PbfReader): StopTimeEvent {
  const event: StopTimeEvent = { delaySeconds: null, epochSeconds: null };
  const endOffset = readEndOffset(pbf);
  while (pbf.pos < endOffset) {
    const tag = pbf.readVarint();
    const field = tag >> 3;
    if (field === STOP_TIME_EVENT.delay) event.delaySeconds = pbf.readVarint(true) | 0;
    else if (field === STOP_TIME_EVENT.time) event.epochSeconds = pbf.readVarint(true);
    else pbf.skip(tag);
  }
  return event;
}

function readStopTimeUpdate(pbf: PbfReader): StopTimeUpdate {
  const update: StopTimeUpdate = {
    stopSequence: null,
    stopIdOffset: null,
    arrival: null,
    departure: null,
    relationship: 0,
  };
  const endOffset = readEndOffset(pbf);
  while (pbf.pos < endOffset) {
    const tag = pbf.readVarint();
    const field = tag >> 3;
    if (field === STOP_TIME_UPDATE.stopSequence) update.stopSequence = pbf.readVarint();
    else if (field === STOP_TIME_UPDATE.arrival) update.arrival = readStopTimeEvent(pbf);
    else if (field === STOP_TIME_UPDATE.departure) update.departure = readStopTimeEvent(pbf);
    else if (field === STOP_TIME_UPDATE.relationship) update.relationship = pbf.readVarint();
    else {
      if (field === STOP_TIME_UPDATE.stopId) update.stopIdOffset = pbf.pos;
      pbf.skip(tag);
    }
  }
  return update;
}

function readTripDescriptor(pbf: PbfReader): TripDescriptor {
  const trip = { tripId: '', routeId: '', startTime: '', startDate: '', relationship: 0 };
  const endOffset = readEndOffset(pbf);
  for (let field = pbf.nextField(endOffset); field; field = pbf.nextField(endOffset)) {
    if (field === TRIP_DESCRIPTOR.tripId) trip.tripId = pbf.readString();
    else if (field === TRIP_DESCRIPTOR.startTime) trip.startTime = pbf.readString();
    else if (field === TRIP_DESCRIPTOR.startDate) trip.startDate = pbf.readString();
    else if (field === TRIP_DESCRIPTOR.relationship) trip.relationship = pbf.readVarint();
    else if (field === TRIP_DESCRIPTOR.routeId) trip.routeId = pbf.readString();
  }
  return trip;
}

/** Reads only what the join needs, and jumps over the remaining stop time updates. */
function readTripUpdate(pbf: PbfReader): TripUpdate | null {
  const endOffset = readEndOffset(pbf);
  const startOffset = pbf.pos;
  let trip: TripDescriptor | null = null;
  let firstStopTimeUpdate: StopTimeUpdate | null = null;
  for (let field = pbf.nextField(endOffset); field; field = pbf.nextField(endOffset)) {
    if (field === TRIP_UPDATE.trip) trip = readTripDescriptor(pbf);
    else if (field === TRIP_UPDATE.stopTimeUpdate) firstStopTimeUpdate ??= readStopTimeUpdate(pbf);
    if (trip && firstStopTimeUpdate) pbf.pos = endOffset;
  }
  return trip && { trip, firstStopTimeUpdate, startOffset, endOffset };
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

export function readStopTimeUpdates(pbf: PbfReader, { startOffset, endOffset }: TripUpdate): StopTimeUpdate[] {
  const updates: StopTimeUpdate[] = [];
  pbf.pos = startOffset;
  while (pbf.pos < endOffset) {
    const tag = pbf.readVarint();
    if (tag >> 3 === TRIP_UPDATE.stopTimeUpdate) updates.push(readStopTimeUpdate(pbf));
    else pbf.skip(tag);
  }
  return updates;
}

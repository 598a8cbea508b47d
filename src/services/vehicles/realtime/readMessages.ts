// Each function reads the message whose length is at `lengthOffset`. Field numbers are those of gtfs-realtime.proto.
import type { PbfReader } from 'pbf';
import { findFields } from './findFields';
import type { FeedEntity, MeasuredVehicle, TripDescriptor, TripUpdate } from './types';

const FEED_HEADER = { timestamp: 3 };
const FEED_ENTITY = { tripUpdate: 3, vehicle: 4 };
const TRIP_UPDATE = { trip: 1 };
const TRIP_DESCRIPTOR = { tripId: 1, startTime: 2, startDate: 3, relationship: 4, routeId: 5 };
const VEHICLE_POSITION = { trip: 1, position: 2 };
const POSITION = { latitude: 1, longitude: 2 };

function readVarintAt(pbf: PbfReader, offset: number | null): number | null {
  if (offset === null) return null;
  pbf.pos = offset;
  return pbf.readVarint();
}

function readFloatAt(pbf: PbfReader, offset: number | null): number | null {
  if (offset === null) return null;
  pbf.pos = offset;
  return pbf.readFloat();
}

function readTripDescriptor(pbf: PbfReader, lengthOffset: number): TripDescriptor {
  const fields = findFields(pbf, lengthOffset);
  return {
    tripIdOffset: fields[TRIP_DESCRIPTOR.tripId],
    routeIdOffset: fields[TRIP_DESCRIPTOR.routeId],
    startTimeOffset: fields[TRIP_DESCRIPTOR.startTime],
    startDateOffset: fields[TRIP_DESCRIPTOR.startDate],
    relationship: readVarintAt(pbf, fields[TRIP_DESCRIPTOR.relationship]) ?? 0,
  };
}

function readTripUpdate(pbf: PbfReader, lengthOffset: number): TripUpdate | null {
  const tripOffset = findFields(pbf, lengthOffset, TRIP_UPDATE.trip)[TRIP_UPDATE.trip];
  return tripOffset === null ? null : { trip: readTripDescriptor(pbf, tripOffset), lengthOffset };
}

function readMeasuredVehicle(pbf: PbfReader, lengthOffset: number): MeasuredVehicle | null {
  const fields = findFields(pbf, lengthOffset);
  const tripOffset = fields[VEHICLE_POSITION.trip];
  const positionOffset = fields[VEHICLE_POSITION.position];
  if (tripOffset === null || positionOffset === null) return null;
  const positionFields = findFields(pbf, positionOffset);
  const lat = readFloatAt(pbf, positionFields[POSITION.latitude]);
  const lon = readFloatAt(pbf, positionFields[POSITION.longitude]);
  // A receiver without a fix reports 0, 0.
  return lat && lon ? { trip: readTripDescriptor(pbf, tripOffset), position: { lat, lon } } : null;
}

export function readEntity(pbf: PbfReader, lengthOffset: number): FeedEntity {
  const fields = findFields(pbf, lengthOffset);
  const tripUpdateOffset = fields[FEED_ENTITY.tripUpdate];
  const vehicleOffset = fields[FEED_ENTITY.vehicle];
  return {
    tripUpdate: tripUpdateOffset === null ? null : readTripUpdate(pbf, tripUpdateOffset),
    vehicle: vehicleOffset === null ? null : readMeasuredVehicle(pbf, vehicleOffset),
  };
}

export function readHeaderTimestamp(pbf: PbfReader, lengthOffset: number): number | null {
  return readVarintAt(pbf, findFields(pbf, lengthOffset)[FEED_HEADER.timestamp]);
}

import type { PbfReader } from 'pbf';
import {
  LENGTH_DELIMITED_WIRE_TYPE,
  readEndOffset,
  skipField,
  UNCOMMON_TAG_BITS,
  VARINT_CONTINUATION_BIT,
} from './findFields';
import type { StopTimeUpdate } from './types';

// Tags of gtfs-realtime.proto: the field number times 8, plus 2 for a length-delimited value.
const STOP_TIME_UPDATE_TAG = 0x12;
const STOP_SEQUENCE_TAG = 0x08;
const ARRIVAL_TAG = 0x12;
const DEPARTURE_TAG = 0x1a;
const STOP_ID_TAG = 0x22;
const RELATIONSHIP_TAG = 0x28;
const EVENT_DELAY_TAG = 0x08;
const EVENT_TIME_TAG = 0x10;

/**
 * Reads the StopTimeUpdate whose length is at `lengthOffset`. This is the hottest code of the join, so one loop reads
 * the message and its two events, and calls pbf only for values of several bytes.
 */
export function readStopTimeUpdate(pbf: PbfReader, lengthOffset: number): StopTimeUpdate {
  const update: StopTimeUpdate = {
    stopSequence: null,
    stopIdOffset: null,
    relationship: 0,
    arrivalDelaySeconds: null,
    arrivalEpochSeconds: null,
    departureDelaySeconds: null,
    departureEpochSeconds: null,
  };
  const bytes = pbf.buf;
  const endOffset = readEndOffset(pbf, lengthOffset);
  let offset = pbf.pos;
  let eventEndOffset = 0;
  let isArrival = false;

  while (offset < endOffset) {
    const tagOffset = offset;
    const tag = bytes[offset];
    if (tag & UNCOMMON_TAG_BITS) {
      offset = skipField(pbf, offset);
      continue;
    }
    let value = bytes[offset + 1];
    offset += 2;
    if (value & VARINT_CONTINUATION_BIT) {
      pbf.pos = tagOffset + 1;
      value = pbf.readVarint(!(tag & LENGTH_DELIMITED_WIRE_TYPE));
      offset = pbf.pos;
    }

    if (tagOffset < eventEndOffset) {
      if (tag === EVENT_DELAY_TAG && isArrival) update.arrivalDelaySeconds = value | 0;
      else if (tag === EVENT_DELAY_TAG) update.departureDelaySeconds = value | 0;
      else if (tag === EVENT_TIME_TAG && isArrival) update.arrivalEpochSeconds = value;
      else if (tag === EVENT_TIME_TAG) update.departureEpochSeconds = value;
      else if (tag & LENGTH_DELIMITED_WIRE_TYPE) offset += value;
    } else if (tag === ARRIVAL_TAG || tag === DEPARTURE_TAG) {
      isArrival = tag === ARRIVAL_TAG;
      eventEndOffset = offset + value;
    } else if (tag === STOP_SEQUENCE_TAG) {
      update.stopSequence = value;
    } else if (tag === RELATIONSHIP_TAG) {
      update.relationship = value;
    } else if (tag & LENGTH_DELIMITED_WIRE_TYPE) {
      if (tag === STOP_ID_TAG) update.stopIdOffset = tagOffset + 1;
      offset += value;
    }
  }
  return update;
}

/** Locates the updates of the TripUpdate whose length is at `lengthOffset`. */
export function listUpdateOffsets(pbf: PbfReader, lengthOffset: number): number[] {
  const bytes = pbf.buf;
  const updateOffsets: number[] = [];
  const endOffset = readEndOffset(pbf, lengthOffset);
  let offset = pbf.pos;
  while (offset < endOffset) {
    const isUpdate = bytes[offset] === STOP_TIME_UPDATE_TAG;
    const lengthByte = bytes[offset + 1];
    if (isUpdate) updateOffsets.push(offset + 1);
    offset = isUpdate && lengthByte < VARINT_CONTINUATION_BIT ? offset + 2 + lengthByte : skipField(pbf, offset);
  }
  return updateOffsets;
}

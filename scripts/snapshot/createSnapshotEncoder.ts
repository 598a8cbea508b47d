// This directory imports nothing from Node, because the dev entry encodes its demo network on the phone.
import { TRANSPORT_MODES } from '../../src/domain/timetable/modes';
import { getCalendarByteCount, TIME_CONTINUATION_BYTE } from '../../src/services/vehicles/snapshot/format';
import { assertValidTrip } from './assertValidTrip';
import { createStringPool } from './createStringPool';
import { createTripTable } from './createTripTable';
import { encodeStops } from './encodeStops';
import { rankStations, type PatternUsage } from './rankStations';
import { SequencePool } from './SequencePool';
import type { NetworkInput, TripInput } from './types';
import { writeSections } from './writeSections';

export interface SnapshotEncoder {
  /** Drops a trip whose calendar has no day of service. Throws a RangeError for an invalid `trip`. */
  addTrip(trip: TripInput): void;
  encodeSnapshot(): Uint8Array;
}

function packCalendar(dayFlags: ArrayLike<number>, dayCount: number): { bits: number[]; serviceDayCount: number } {
  const bits = new Array<number>(getCalendarByteCount(dayCount)).fill(0);
  let serviceDayCount = 0;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    if (!dayFlags[dayIndex]) continue;
    bits[dayIndex >> 3] |= 1 << (dayIndex & 7);
    serviceDayCount++;
  }
  return { bits, serviceDayCount };
}

function encodeTimeSequence(segmentMinutes: number[]): number[] {
  const bytes: number[] = [];
  let encodedMinutes = 0;
  for (const minutes of segmentMinutes) {
    for (; minutes - encodedMinutes >= TIME_CONTINUATION_BYTE; encodedMinutes += TIME_CONTINUATION_BYTE) {
      bytes.push(TIME_CONTINUATION_BYTE);
    }
    bytes.push(minutes - encodedMinutes);
    encodedMinutes = minutes;
  }
  return bytes;
}

/** Takes trips one by one and keeps only their deduplicated parts, so a feed of any size can be streamed into it. */
export function createSnapshotEncoder(network: NetworkInput): SnapshotEncoder {
  const { stops, routes } = network;
  const strings = createStringPool();
  const calendarPool = new SequencePool(Uint8Array);
  const stopSequences = new SequencePool(Uint32Array);
  const timeSequences = new SequencePool(Uint8Array);
  const timeSequenceDurations: number[] = [];
  const patterns = new SequencePool(Uint32Array);
  const profiles = new SequencePool(Uint32Array);
  const tripTable = createTripTable();
  const patternUsages: PatternUsage[] = [];
  const calendars = network.calendars.map((dayFlags) => {
    const { bits, serviceDayCount } = packCalendar(dayFlags, network.dayCount);
    return { calendarIndex: calendarPool.addSequence(bits), serviceDayCount };
  });

  function addTrip(trip: TripInput): void {
    assertValidTrip(network, trip);
    const { routeIndex, stopIndices, segmentMinutes, startMinutes } = trip;
    const { calendarIndex, serviceDayCount } = calendars[trip.calendarIndex];
    if (serviceDayCount === 0) return;

    const headsignIndex = strings.addString(trip.headsign || stops[stopIndices[stopIndices.length - 1]].name);
    const patternIndex = patterns.addSequence([routeIndex, headsignIndex, stopSequences.addSequence(stopIndices)]);
    const timeSequenceIndex = timeSequences.addSequence(encodeTimeSequence(segmentMinutes));
    const profileIndex = profiles.addSequence([patternIndex, timeSequenceIndex]);
    patternUsages[patternIndex] ??= { routeIndex, stopIndices: [...stopIndices], runCount: 0 };
    patternUsages[patternIndex].runCount += serviceDayCount * startMinutes.length;

    const durationMinutes = segmentMinutes[segmentMinutes.length - 1];
    timeSequenceDurations[timeSequenceIndex] = durationMinutes;
    for (const startMinute of startMinutes) {
      tripTable.addRow({ profileIndex, calendarIndex, startMinute, durationMinutes });
    }
  }

  function encodeSnapshot(): Uint8Array {
    const { sections, encodedStopIndices } = encodeStops(stops, rankStations(network, patternUsages), strings);
    const routeIds = Uint32Array.from(routes, ({ id }) => strings.addString(id));
    const routeNames = Uint32Array.from(routes, ({ line }) => strings.addString(line));
    return writeSections(network, {
      ...sections,
      ...strings.encodeStrings(),
      ...tripTable.encodeRows(),
      routeIds,
      routeNames,
      routeModes: Uint8Array.from(routes, ({ mode }) => TRANSPORT_MODES.indexOf(mode)),
      calendarBits: calendarPool.items.toArray(),
      stopSequenceOffsets: stopSequences.offsets.toArray(),
      stopSequences: stopSequences.items.toArray().map((stopIndex) => encodedStopIndices[stopIndex]),
      timeSequenceOffsets: timeSequences.offsets.toArray(),
      timeSequences: timeSequences.items.toArray(),
      timeSequenceDurations: new Uint16Array(timeSequenceDurations),
      patternRoutes: patterns.getColumn(0),
      patternHeadsigns: patterns.getColumn(1),
      patternStopSequences: patterns.getColumn(2),
      profilePatterns: profiles.getColumn(0),
      profileTimeSequences: profiles.getColumn(1),
    });
  }

  return { addTrip, encodeSnapshot };
}

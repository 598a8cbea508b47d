// This directory imports nothing from Node, because the dev entry encodes its demo network on the phone.
import { TRANSPORT_MODES } from '../../src/domain/timetable/modes';
import { getCalendarByteCount } from '../../src/services/vehicles/snapshot/format';
import { assertValidTrip } from './assertValidTrip';
import { createTripTable } from './createTripTable';
import { encodeStops } from './encodeStops';
import { createSequencePool, createStringPool, getPoolColumn } from './pools';
import { rankStations, type PatternUsage } from './rankStations';
import type { NetworkInput, TripInput } from './types';
import { writeSections } from './writeSections';

export interface SnapshotEncoder {
  /** Drops a trip whose calendar has no day of service. Throws a RangeError for an invalid `trip`. */
  addTrip(trip: TripInput): void;
  encodeSnapshot(): Uint8Array;
}

function packCalendar(dayFlags: ArrayLike<number>, dayCount: number): { bits: Uint8Array; serviceDayCount: number } {
  const bits = new Uint8Array(getCalendarByteCount(dayCount));
  let serviceDayCount = 0;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    if (!dayFlags[dayIndex]) continue;
    bits[dayIndex >> 3] |= 1 << (dayIndex & 7);
    serviceDayCount++;
  }
  return { bits, serviceDayCount };
}

/** Takes trips one by one and keeps only their deduplicated parts, so a feed of any size can be streamed into it. */
export function createSnapshotEncoder(network: NetworkInput): SnapshotEncoder {
  const { stops, routes } = network;
  const strings = createStringPool();
  const calendarPool = createSequencePool();
  const stopSequences = createSequencePool();
  const timeSequences = createSequencePool();
  const patterns = createSequencePool();
  const profiles = createSequencePool();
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
    const profileIndex = profiles.addSequence([patternIndex, timeSequences.addSequence(segmentMinutes)]);
    patternUsages[patternIndex] ??= { routeIndex, stopIndices: [...stopIndices], runCount: 0 };
    patternUsages[patternIndex].runCount += serviceDayCount * startMinutes.length;

    const durationMinutes = segmentMinutes[segmentMinutes.length - 1];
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
      calendarBits: new Uint8Array(calendarPool.values),
      stopSequenceOffsets: new Uint32Array(stopSequences.offsets),
      stopSequences: new Uint32Array(stopSequences.values).map((stopIndex) => encodedStopIndices[stopIndex]),
      timeSequenceOffsets: new Uint32Array(timeSequences.offsets),
      timeSequences: new Uint16Array(timeSequences.values),
      patternRoutes: getPoolColumn(patterns, 0),
      patternHeadsigns: getPoolColumn(patterns, 1),
      patternStopSequences: getPoolColumn(patterns, 2),
      profilePatterns: getPoolColumn(profiles, 0),
      profileTimeSequences: getPoolColumn(profiles, 1),
    });
  }

  return { addTrip, encodeSnapshot };
}

import { MINUTE_MS, MINUTES_PER_DAY } from '../../../domain/time/duration';
import {
  DURATION_LIMITS,
  TIME_CONTINUATION_BYTE,
  TRIP_BYTE_BITS,
  TRIP_CALENDAR_SHIFT,
  TRIP_PROFILE_MASK,
} from './format';
import type { Snapshot } from './openSnapshot';
import { getDayIndex, getServiceDay, type ServiceDay } from './serviceDays';

/** A row of the trip table on one service day. */
export interface DatedTrip {
  /** Unique among the trips of all days. */
  key: number;
  day: ServiceDay;
  startMinute: number;
  profileIndex: number;
}

/** Calls `visitTrip` for each trip of one duration class that runs on `day` and starts in the inclusive range. */
function scanBuckets(
  snapshot: Snapshot,
  day: ServiceDay,
  durationClass: number,
  [firstMinute, lastMinute]: [number, number],
  visitTrip: (tripIndex: number, startMinute: number, profileIndex: number) => void,
): void {
  const { bucketOffsets, tripWords, tripBytes, calendarByteCount, startMinuteCount } = snapshot;
  const dayBytes = snapshot.calendarBits.subarray(day.index >> 3);
  const dayMask = 1 << (day.index & 7);
  // Copies of the imported constants, which the bundler would otherwise look up on the module in each iteration.
  const [calendarShift, profileMask, byteBits] = [TRIP_CALENDAR_SHIFT, TRIP_PROFILE_MASK, TRIP_BYTE_BITS];
  const endMinute = Math.min(lastMinute + 1, startMinuteCount);
  for (let startMinute = Math.max(firstMinute, 0); startMinute < endMinute; startMinute++) {
    const bucketIndex = durationClass * startMinuteCount + startMinute;
    const endIndex = bucketOffsets[bucketIndex + 1];
    for (let tripIndex = bucketOffsets[bucketIndex]; tripIndex < endIndex; tripIndex++) {
      const word = tripWords[tripIndex];
      if (dayBytes[(word >>> calendarShift) * calendarByteCount] & dayMask) {
        visitTrip(tripIndex, startMinute, ((word & profileMask) << byteBits) | tripBytes[tripIndex]);
      }
    }
  }
}

function createDatedTrip(
  snapshot: Snapshot,
  day: ServiceDay,
  tripIndex: number,
  startMinute: number,
  profileIndex: number,
): DatedTrip {
  return { key: day.index * snapshot.tripWords.length + tripIndex, day, startMinute, profileIndex };
}

export function getDurationMinutes(snapshot: Snapshot, profileIndex: number): number {
  return snapshot.timeSequenceDurations[snapshot.profileTimeSequences[profileIndex]];
}

export function listTripsStartingAt(snapshot: Snapshot, day: ServiceDay, minute: number): DatedTrip[] {
  const trips: DatedTrip[] = [];
  DURATION_LIMITS.forEach((_, durationClass) => {
    scanBuckets(snapshot, day, durationClass, [minute, minute], (tripIndex, startMinute, profileIndex) => {
      trips.push(createDatedTrip(snapshot, day, tripIndex, startMinute, profileIndex));
    });
  });
  return trips;
}

/** The trips with first departure <= `nowMs` < last arrival by the timetable that started in the last `minuteCount`. */
export function listTripsUnderway(snapshot: Snapshot, nowMs: number, minuteCount: number): DatedTrip[] {
  const todayIndex = getDayIndex(snapshot, nowMs);
  const pastDayCount = Math.ceil((snapshot.startMinuteCount + Math.max(...DURATION_LIMITS)) / MINUTES_PER_DAY);
  const trips: DatedTrip[] = [];
  // The day on which DST starts counts from 23:00 of the day before, so tomorrow is included.
  for (let dayIndex = todayIndex - pastDayCount; dayIndex <= todayIndex + 1; dayIndex++) {
    const day = getServiceDay(snapshot, dayIndex);
    if (day === null) continue;
    const minute = Math.floor((nowMs - day.startMs) / MINUTE_MS);
    const addIfUnderway = (tripIndex: number, startMinute: number, profileIndex: number): void => {
      if (minute < startMinute + getDurationMinutes(snapshot, profileIndex)) {
        trips.push(createDatedTrip(snapshot, day, tripIndex, startMinute, profileIndex));
      }
    };
    DURATION_LIMITS.forEach((limit, durationClass) => {
      scanBuckets(snapshot, day, durationClass, [minute - Math.min(limit, minuteCount) + 1, minute], addIfUnderway);
    });
  }
  return trips;
}

export function getRouteIndex(snapshot: Snapshot, { profileIndex }: DatedTrip): number {
  return snapshot.patternRoutes[snapshot.profilePatterns[profileIndex]];
}

export function getStopIndices(snapshot: Snapshot, { profileIndex }: DatedTrip): Uint32Array {
  const { stopSequenceOffsets: offsets } = snapshot;
  const sequenceIndex = snapshot.patternStopSequences[snapshot.profilePatterns[profileIndex]];
  return snapshot.stopSequences.subarray(offsets[sequenceIndex], offsets[sequenceIndex + 1] ?? 0);
}

/** Equals `getStopIndices(snapshot, trip)[0]`, without creating a view. */
export function getOriginStopIndex(snapshot: Snapshot, { profileIndex }: DatedTrip): number {
  const sequenceIndex = snapshot.patternStopSequences[snapshot.profilePatterns[profileIndex]];
  return snapshot.stopSequences[snapshot.stopSequenceOffsets[sequenceIndex]];
}

export function getStartMs({ day, startMinute }: DatedTrip): number {
  return day.startMs + startMinute * MINUTE_MS;
}

/** The planned departure and arrival of each segment, in milliseconds after the trip's start. */
export function getPlannedOffsetsMs(snapshot: Snapshot, { profileIndex }: DatedTrip): number[] {
  const { timeSequenceOffsets, timeSequences } = snapshot;
  const sequenceIndex = snapshot.profileTimeSequences[profileIndex];
  const bytes = timeSequences.subarray(timeSequenceOffsets[sequenceIndex], timeSequenceOffsets[sequenceIndex + 1] ?? 0);
  const byteCount = bytes.length;
  const offsetsMs = new Array<number>(byteCount);
  let eventCount = 0;
  let offsetMs = 0;
  for (let index = 0; index < byteCount; index++) {
    const minutes = bytes[index];
    offsetMs += minutes * MINUTE_MS;
    if (minutes !== TIME_CONTINUATION_BYTE) offsetsMs[eventCount++] = offsetMs;
  }
  if (eventCount < byteCount) offsetsMs.length = eventCount;
  return offsetsMs;
}

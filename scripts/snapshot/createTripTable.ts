import {
  DURATION_LIMITS,
  MAX_TRIP_REFERENCE_COUNT,
  TRIP_BYTE_BITS,
  TRIP_CALENDAR_SHIFT,
  type Sections,
} from '../../src/services/vehicles/snapshot/format';
import { IntegerList } from './IntegerList';

interface TripRow {
  profileIndex: number;
  calendarIndex: number;
  startMinute: number;
  durationMinutes: number;
}

export interface TripTable {
  addRow(row: TripRow): void;
  /** Sorts the trips into one bucket for each duration class and start minute. */
  encodeRows(): Pick<Sections, 'bucketOffsets' | 'tripWords' | 'tripBytes'>;
}

export function createTripTable(): TripTable {
  // Columns instead of objects, because a year has over two million rows.
  const profileIndices = new IntegerList(Uint32Array);
  const calendarIndices = new IntegerList(Uint32Array);
  const startMinutes = new IntegerList(Uint32Array);
  const durationClasses = new IntegerList(Uint8Array);
  let startMinuteCount = 1;

  function addRow({ profileIndex, calendarIndex, startMinute, durationMinutes }: TripRow): void {
    if (Math.max(profileIndex, calendarIndex) >= MAX_TRIP_REFERENCE_COUNT) {
      throw new RangeError(`The format holds at most ${MAX_TRIP_REFERENCE_COUNT} profiles and as many calendars`);
    }
    profileIndices.push(profileIndex);
    calendarIndices.push(calendarIndex);
    startMinutes.push(startMinute);
    durationClasses.push(DURATION_LIMITS.findIndex((limit) => durationMinutes <= limit));
    startMinuteCount = Math.max(startMinuteCount, startMinute + 1);
  }

  function encodeRows(): ReturnType<TripTable['encodeRows']> {
    const rowCount = startMinutes.length;
    const getBucketIndex = (rowIndex: number): number =>
      durationClasses.values[rowIndex] * startMinuteCount + startMinutes.values[rowIndex];

    const bucketOffsets = new Uint32Array(DURATION_LIMITS.length * startMinuteCount + 1);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) bucketOffsets[getBucketIndex(rowIndex) + 1]++;
    for (let index = 1; index < bucketOffsets.length; index++) bucketOffsets[index] += bucketOffsets[index - 1];

    const nextTripIndices = bucketOffsets.slice();
    const tripWords = new Uint32Array(rowCount);
    const tripBytes = new Uint8Array(rowCount);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const tripIndex = nextTripIndices[getBucketIndex(rowIndex)]++;
      const profileIndex = profileIndices.values[rowIndex];
      tripWords[tripIndex] =
        (calendarIndices.values[rowIndex] << TRIP_CALENDAR_SHIFT) | (profileIndex >> TRIP_BYTE_BITS);
      tripBytes[tripIndex] = profileIndex % 2 ** TRIP_BYTE_BITS;
    }
    return { bucketOffsets, tripWords, tripBytes };
  }

  return { addRow, encodeRows };
}

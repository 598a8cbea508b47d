import { HOUR_MS, MINUTES_PER_DAY } from '../../../domain/time/duration';
import { createZurichInstant, formatZurichDate } from '../../../domain/time/zurichTime';
import { formatEpochDay, toEpochDay } from './epochDay';
import type { Snapshot } from './openSnapshot';

export interface ServiceDay {
  /** Days after the snapshot's start date. */
  index: number;
  /** The instant that the day's stop times count from, in epoch milliseconds. */
  startMs: number;
}

/** GTFS counts from noon minus 12 hours, which is not midnight on the two DST days. */
export function getServiceDayStartMs(epochDay: number): number {
  return createZurichInstant(formatEpochDay(epochDay), MINUTES_PER_DAY / 2).getTime() - 12 * HOUR_MS;
}

/** Null for a day outside the snapshot. */
export function getServiceDay(snapshot: Snapshot, dayIndex: number): ServiceDay | null {
  if (!(dayIndex >= 0 && dayIndex < snapshot.dayCount)) return null;
  return { index: dayIndex, startMs: getServiceDayStartMs(snapshot.startEpochDay + dayIndex) };
}

/** The day index of the Zurich date at `instantMs`, which can be outside the snapshot. */
export function getDayIndex(snapshot: Snapshot, instantMs: number): number {
  return toEpochDay(formatZurichDate(new Date(instantMs))) - snapshot.startEpochDay;
}

export function coversInstant(snapshot: Snapshot, instantMs: number): boolean {
  return getServiceDay(snapshot, getDayIndex(snapshot, instantMs)) !== null;
}

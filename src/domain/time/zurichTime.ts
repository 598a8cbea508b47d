// Time zone libraries need Intl features that Hermes lacks, so Europe/Zurich is computed from the EU DST rule.
import { DAY_MS, HOUR_MS, MINUTE_MS, type IsoInstant } from './duration';

const STANDARD_OFFSET_MINUTES = 60;
const SUMMER_OFFSET_MINUTES = 120;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** DST starts and ends at 01:00 UTC on the last Sunday of the month. */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0));
  return lastDayOfMonth.getTime() - lastDayOfMonth.getUTCDay() * DAY_MS + HOUR_MS;
}

export function getZurichOffsetMinutes(instant: Date): number {
  const year = instant.getUTCFullYear();
  const instantMs = instant.getTime();
  const isSummer = instantMs >= getTransitionMs(year, MARCH_INDEX) && instantMs < getTransitionMs(year, OCTOBER_INDEX);
  return isSummer ? SUMMER_OFFSET_MINUTES : STANDARD_OFFSET_MINUTES;
}

/** Returns a Date whose UTC fields are the Zurich wall clock at `instant`. */
function shiftToWallClock(instant: Date | IsoInstant): Date {
  const date = new Date(instant);
  return new Date(date.getTime() + getZurichOffsetMinutes(date) * MINUTE_MS);
}

/** `YYYY-MM-DD` */
export function formatZurichDate(instant: Date | IsoInstant): string {
  return shiftToWallClock(instant).toISOString().slice(0, 10);
}

/** `HH:mm` */
export function formatZurichTime(instant: Date | IsoInstant): string {
  return shiftToWallClock(instant).toISOString().slice(11, 16);
}

/** 1 (Monday) to 7 (Sunday). */
export function getZurichWeekday(instant: Date | IsoInstant): number {
  return shiftToWallClock(instant).getUTCDay() || 7;
}

/** 0 to 1439. */
export function getZurichMinuteOfDay(instant: Date | IsoInstant): number {
  const wallClock = shiftToWallClock(instant);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** Zurich calendar days from `now` to `instant`: 0 for today, 1 for tomorrow, -1 for yesterday. */
export function getZurichDayOffset(instant: Date | IsoInstant, now: Date): number {
  return (Date.parse(formatZurichDate(instant)) - Date.parse(formatZurichDate(now))) / DAY_MS;
}

/**
 * The instant at which Zurich clocks show `minuteOfDay` on `date` (`YYYY-MM-DD`).
 * A time skipped by DST resolves to one hour later, and a repeated time to its second occurrence.
 */
export function createZurichInstant(date: string, minuteOfDay: number): Date {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetMinutes = getZurichOffsetMinutes(new Date(wallClockMs - STANDARD_OFFSET_MINUTES * MINUTE_MS));
  const instant = new Date(wallClockMs - offsetMinutes * MINUTE_MS);
  const isSkippedTime = getZurichOffsetMinutes(instant) !== offsetMinutes;
  return isSkippedTime ? new Date(instant.getTime() + HOUR_MS) : instant;
}

/** `HH:mm` for a minute of day. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` writes it. */
export type IsoInstant = string;

/** Whole minutes from `start` to `end`, rounded down; negative when `end` is earlier. */
export function getMinutesBetween(start: IsoInstant, end: IsoInstant): number {
  return Math.floor((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
}

/** The difference between the clock minute of `instant` and that of `now`: 08:00 is 1 minute from 07:59:50. */
export function getMinutesUntil(instant: IsoInstant, now: Date): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS) - Math.floor(now.getTime() / MINUTE_MS);
}

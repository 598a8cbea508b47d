import { DAY_MS } from '../../../domain/time/duration';

/** Days from 1970-01-01 to `date` (`YYYY-MM-DD`). */
export function toEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** `YYYY-MM-DD` */
export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

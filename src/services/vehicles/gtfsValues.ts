// Value formats that GTFS and GTFS-RT share.
import { formatEpochDay, toEpochDay } from './snapshot/epochDay';

export const SECONDS_PER_MINUTE = 60;

const TIME_PATTERN = /^\d{1,3}:[0-5]\d:[0-5]\d$/;
const DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const ZERO_CHARACTER_CODE = 48;

function readDigits(text: string, startIndex: number, endIndex: number): number {
  let number = 0;
  for (let index = startIndex; index < endIndex; index++) {
    number = number * 10 + text.charCodeAt(index) - ZERO_CHARACTER_CODE;
  }
  return number;
}

/** Seconds after the start of the service day for `H:MM:SS`, which can exceed 24 hours; null for any other text. */
export function parseGtfsTime(text: string): number | null {
  if (!TIME_PATTERN.test(text)) return null;
  // No capture groups, because a national feed has 70 million times.
  const { length } = text;
  const minutes = readDigits(text, 0, length - 6) * 60 + readDigits(text, length - 5, length - 3);
  return minutes * SECONDS_PER_MINUTE + readDigits(text, length - 2, length);
}

/** Days since 1970-01-01 for `YYYYMMDD`; null for any other text. */
export function parseGtfsDate(text: string): number | null {
  if (!DATE_PATTERN.test(text)) return null;
  const isoDate = text.replace(DATE_PATTERN, '$1-$2-$3');
  const epochDay = toEpochDay(isoDate);
  return Number.isInteger(epochDay) && formatEpochDay(epochDay) === isoDate ? epochDay : null;
}

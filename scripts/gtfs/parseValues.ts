import { parseGtfsDate, parseGtfsTime } from '../../src/services/vehicles/gtfsValues';
import { formatEpochDay, toEpochDay } from '../../src/services/vehicles/snapshot/epochDay';

/** Days since 1970-01-01. */
export function requireDate(column: string, value: string): number {
  const epochDay = parseGtfsDate(value);
  if (epochDay === null) throw new Error(`${column} "${value}" is not a date of the form YYYYMMDD`);
  return epochDay;
}

/** Seconds after the start of the service day. */
export function requireTime(column: string, value: string): number {
  const seconds = parseGtfsTime(value);
  if (seconds === null) throw new Error(`${column} "${value}" is not a time of the form HH:MM:SS`);
  return seconds;
}

export function requireNumber(column: string, value: string, min: number, max: number): number {
  const number = value === '' ? NaN : Number(value);
  if (!(number >= min && number <= max)) throw new Error(`${column} "${value}" is not a number from ${min} to ${max}`);
  return number;
}

/** In V8 a parsed value is a slice that keeps its whole block of CSV in memory, so values that are kept are copied. */
export function copyString(value: string): string {
  return Buffer.from(value).toString();
}

/** Days since 1970-01-01. */
export function requireIsoDate(name: string, value: string): number {
  const epochDay = toEpochDay(value);
  if (Number.isInteger(epochDay) && formatEpochDay(epochDay) === value) return epochDay;
  throw new Error(`${name} "${value}" is not a date of the form YYYY-MM-DD`);
}

/** Caches `parse` for a column with few distinct values in millions of rows. */
export function memoize<Result>(parse: (value: string) => Result): (value: string) => Result {
  const resultByValue = new Map<string, Result>();
  return (value) => {
    const cachedResult = resultByValue.get(value);
    if (cachedResult !== undefined) return cachedResult;
    const copiedValue = copyString(value);
    const result = parse(copiedValue);
    resultByValue.set(copiedValue, result);
    return result;
  };
}

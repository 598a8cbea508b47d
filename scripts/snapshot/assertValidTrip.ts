import { DURATION_LIMITS } from '../../src/services/vehicles/snapshot/format';
import type { NetworkInput, TripInput } from './types';

const MAX_MINUTES = DURATION_LIMITS[DURATION_LIMITS.length - 1];

function isValidMinute(minute: number): boolean {
  return Number.isInteger(minute) && minute >= 0 && minute <= MAX_MINUTES;
}

export function assertValidTrip({ stops, routes, calendars }: NetworkInput, trip: TripInput): void {
  const { routeIndex, calendarIndex, stopIndices, segmentMinutes, startMinutes } = trip;
  if (!routes[routeIndex]) throw new RangeError(`routeIndex ${routeIndex} is not in routes`);
  if (!calendars[calendarIndex]) throw new RangeError(`calendarIndex ${calendarIndex} is not in calendars`);
  if (stopIndices.length < 2 || !stopIndices.every((stopIndex) => stops[stopIndex])) {
    throw new RangeError(`stopIndices [${stopIndices}] must be at least two indices of stops`);
  }
  if (segmentMinutes.length !== 2 * (stopIndices.length - 1) || segmentMinutes[0] !== 0) {
    throw new RangeError(`segmentMinutes [${segmentMinutes}] must start at 0 and have two values for each segment`);
  }
  if (
    !segmentMinutes.every((minute, index) => isValidMinute(minute) && minute >= segmentMinutes[Math.max(index - 1, 0)])
  ) {
    throw new RangeError(`segmentMinutes [${segmentMinutes}] must be ascending integers up to ${MAX_MINUTES}`);
  }
  if (!startMinutes.every(isValidMinute)) {
    throw new RangeError(`startMinutes [${startMinutes}] must be integers from 0 to ${MAX_MINUTES}`);
  }
}

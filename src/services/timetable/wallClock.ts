import { HOUR_MS } from '../../domain/time/duration';
import { formatZurichTime } from '../../domain/time/zurichTime';

/**
 * True during the second pass through 02:00 to 02:59 on the night that DST ends.
 * The provider reads such a wall-clock time as its first occurrence, one hour earlier.
 */
export function isRepeatedWallClockTime(instant: Date): boolean {
  return formatZurichTime(instant) === formatZurichTime(new Date(instant.getTime() - HOUR_MS));
}

import type { Position } from '../geometry/position';
import { getEventOrigin, isSameArea } from '../profile/proximity';
import type { TripEvent } from '../profile/types';
import { getCyclicDistance } from '../time/cyclicDistance';
import { DAY_MS, MINUTES_PER_DAY } from '../time/duration';

const FULL_WEIGHT_MINUTES = 60;
const HALF_WEIGHT_MINUTES = 120;
const SAME_DAY_TYPE_WEIGHT = 0.4;
const OTHER_DAY_TYPE_WEIGHT = 0.1;
const DISTANT_ORIGIN_WEIGHT = 0.2;
const HALF_LIFE_MS = 14 * DAY_MS;
const SATURDAY = 6;

export function getTimeWeight(event: TripEvent, minuteOfDay: number): number {
  const distanceMinutes = getCyclicDistance(event.minuteOfDay, minuteOfDay, MINUTES_PER_DAY);
  if (distanceMinutes <= FULL_WEIGHT_MINUTES) return 1;
  return distanceMinutes <= HALF_WEIGHT_MINUTES ? 0.5 : 0;
}

export function getDayWeight(event: TripEvent, weekday: number): number {
  if (event.weekday === weekday) return 1;
  const isEventOnWeekend = event.weekday >= SATURDAY;
  const isWeekend = weekday >= SATURDAY;
  return isEventOnWeekend === isWeekend ? SAME_DAY_TYPE_WEIGHT : OTHER_DAY_TYPE_WEIGHT;
}

export function getOriginWeight(event: TripEvent, position: Position): number {
  return isSameArea(getEventOrigin(event), position) ? 1 : DISTANT_ORIGIN_WEIGHT;
}

/** At most 1, also when the device clock was set back to before `event.createdAt`. */
export function getAgeWeight(event: TripEvent, nowMs: number): number {
  return 0.5 ** (Math.max(0, nowMs - Date.parse(event.createdAt)) / HALF_LIFE_MS);
}

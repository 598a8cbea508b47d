import type { Position } from '../geometry/position';
import { getEventOrigin, isSameArea } from '../profile/proximity';
import type { TripEvent } from '../profile/types';
import { DAY_MS } from '../time/duration';
import { getZurichDayOffset, getZurichMinuteOfDay, getZurichWeekday } from '../time/zurichTime';
import { getTimeWeight } from './eventWeights';

export const MIN_HABIT_WEEK_COUNT = 2;
const HABIT_WINDOW_MS = 35 * DAY_MS;
const DAYS_PER_WEEK = 7;

/**
 * The weeks in which `tripEvents` has a recent trip on the weekday and around the time of `now`: 0 for today, 1 for a
 * week ago. A trip that was searched in advance counts for the first such weekday after its `createdAt`.
 */
export function getTripWeekOffsets(tripEvents: readonly TripEvent[], now: Date): number[] {
  const weekday = getZurichWeekday(now);
  const minuteOfDay = getZurichMinuteOfDay(now);
  const weekOffsets = tripEvents
    .filter((event) => event.weekday === weekday && getTimeWeight(event, minuteOfDay) > 0)
    .filter((event) => now.getTime() - Date.parse(event.createdAt) <= HABIT_WINDOW_MS)
    .map((event) => Math.max(0, Math.floor(-getZurichDayOffset(event.createdAt, now) / DAYS_PER_WEEK)));
  return [...new Set(weekOffsets)];
}

/** Whether `placeEvents`, the events of one Place, repeat from `position` on the weekday and around the time of `now`. */
export function hasWeeklyHabit(placeEvents: readonly TripEvent[], position: Position, now: Date): boolean {
  const localEvents = placeEvents.filter((event) => isSameArea(getEventOrigin(event), position));
  return getTripWeekOffsets(localEvents, now).length >= MIN_HABIT_WEEK_COUNT;
}

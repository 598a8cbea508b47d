import type { Place } from '../profile/types';
import { getZurichMinuteOfDay, getZurichWeekday } from '../time/zurichTime';
import { getTimeWeight } from './eventWeights';
import type { PredictionInput } from './types';
import { getTripWeekOffsets, hasWeeklyHabit, MIN_HABIT_WEEK_COUNT } from './weeklyHabit';

export type Explanation =
  /** A trip around this time on `matchCount` (at least 2) of the last `weekCount` such weekdays before today. */
  | { kind: 'sameWeekday'; weekday: number; matchCount: number; weekCount: number }
  /** `tripCount` (at least 1) trips around this time, on any day. */
  | { kind: 'sameTime'; tripCount: number }
  /** `tripCount` (at least 1) trips, all at other times of day. */
  | { kind: 'frequent'; tripCount: number }
  | { kind: 'saved' };

type ExplanationInput = Omit<PredictionInput, 'places'> & { place: Place };

/** The most specific reason for offering `place`. Counts include every origin, because the sentence names none. */
export function explainPrediction({ place, tripEvents, position, now }: ExplanationInput): Explanation {
  const placeEvents = tripEvents.filter((event) => event.destPlaceId === place.id);
  if (placeEvents.length === 0) return { kind: 'saved' };

  const pastWeekOffsets = getTripWeekOffsets(placeEvents, now).filter((weekOffset) => weekOffset > 0);
  if (pastWeekOffsets.length >= MIN_HABIT_WEEK_COUNT && hasWeeklyHabit(placeEvents, position, now)) {
    return {
      kind: 'sameWeekday',
      weekday: getZurichWeekday(now),
      matchCount: pastWeekOffsets.length,
      weekCount: Math.max(...pastWeekOffsets),
    };
  }

  const minuteOfDay = getZurichMinuteOfDay(now);
  const sameTimeCount = placeEvents.filter((event) => getTimeWeight(event, minuteOfDay) > 0).length;
  if (sameTimeCount > 0) return { kind: 'sameTime', tripCount: sameTimeCount };
  return { kind: 'frequent', tripCount: placeEvents.length };
}

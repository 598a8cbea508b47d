import type { Place } from '../profile/types';
import { getZurichMinuteOfDay, getZurichWeekday } from '../time/zurichTime';
import { getAgeWeight, getDayWeight, getOriginWeight, getTimeWeight } from './eventWeights';
import type { PredictionInput } from './types';

export interface PlaceScore {
  place: Place;
  score: number;
  /** The part of `score` that comes from events on today's weekday. */
  sameWeekdayScore: number;
  /** The score without the time weight. */
  allDayScore: number;
}

/** Scores every Place in one pass over `tripEvents`. Events to a Place that is not in `places` are ignored. */
export function scorePlaces({ places, tripEvents, position, now }: PredictionInput): PlaceScore[] {
  const weekday = getZurichWeekday(now);
  const minuteOfDay = getZurichMinuteOfDay(now);
  const nowMs = now.getTime();
  const scoresByPlaceId = new Map(
    places.map((place) => [place.id, { place, score: 0, sameWeekdayScore: 0, allDayScore: 0 }]),
  );

  for (const event of tripEvents) {
    const placeScore = scoresByPlaceId.get(event.destPlaceId);
    if (placeScore === undefined) continue;
    const allDayWeight = getDayWeight(event, weekday) * getOriginWeight(event, position) * getAgeWeight(event, nowMs);
    const weight = getTimeWeight(event, minuteOfDay) * allDayWeight;
    placeScore.allDayScore += allDayWeight;
    placeScore.score += weight;
    if (event.weekday === weekday) placeScore.sameWeekdayScore += weight;
  }
  return [...scoresByPlaceId.values()];
}

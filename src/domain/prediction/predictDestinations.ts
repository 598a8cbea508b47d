import { comparePlaceKinds } from '../profile/places';
import { isAtPosition } from '../profile/proximity';
import { scorePlaces, type PlaceScore } from './scorePlaces';
import type { Confidence, Prediction, PredictionInput } from './types';
import { hasWeeklyHabit } from './weeklyHabit';

const HIGH_CONFIDENCE_SCORE = 3;
const HIGH_CONFIDENCE_RATIO = 2;
const MEDIUM_CONFIDENCE_SCORE = 1;

/** One prediction for each Place that the rider is not at, best first. */
export function predictDestinations(input: PredictionInput): Prediction[] {
  const places = input.places.filter((place) => !isAtPosition(place, input.position));
  if (places.length === 0) return [];

  const ranking = applyWeekdayException(scorePlaces({ ...input, places }).sort(compareScores), input);
  const confidence = getConfidence(ranking[0].score, ranking[1]?.score ?? 0);
  return ranking.map(({ place, score }, index) => ({
    destPlaceId: place.id,
    score,
    confidence: index === 0 ? confidence : 'low',
  }));
}

function compareScores(first: PlaceScore, second: PlaceScore): number {
  return (
    second.score - first.score || second.allDayScore - first.allDayScore || comparePlaceKinds(first.place, second.place)
  );
}

/** Four other weekdays at weight 0.4 outweigh one at weight 1, so the score alone never ranks a weekly trip first. */
function applyWeekdayException(ranking: PlaceScore[], { tripEvents, position, now }: PredictionInput): PlaceScore[] {
  const weekdayBest = ranking.reduce((best, next) => (next.sameWeekdayScore > best.sameWeekdayScore ? next : best));
  if (weekdayBest === ranking[0]) return ranking;

  const placeEvents = tripEvents.filter((event) => event.destPlaceId === weekdayBest.place.id);
  if (!hasWeeklyHabit(placeEvents, position, now)) return ranking;
  return [weekdayBest, ...ranking.filter((placeScore) => placeScore !== weekdayBest)];
}

function getConfidence(firstScore: number, secondScore: number): Confidence {
  if (firstScore >= HIGH_CONFIDENCE_SCORE && firstScore >= HIGH_CONFIDENCE_RATIO * secondScore) return 'high';
  return firstScore >= MEDIUM_CONFIDENCE_SCORE ? 'medium' : 'low';
}

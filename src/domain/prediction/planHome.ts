import type { Position } from '../geometry/position';
import { getEventOrigin, isAtPosition } from '../profile/proximity';
import type { Place } from '../profile/types';
import { predictDestinations } from './predictDestinations';
import type { Confidence, Prediction, PredictionInput } from './types';

const MAX_CANDIDATE_COUNT = 3;

export type HomePlan =
  /** Learning is on and there is no history. `shortcuts` are the saved Places that the rider is not at. */
  | { kind: 'empty'; shortcuts: Place[] }
  /** Learning is off and neither a home nor a work Place exists. */
  | { kind: 'savePlaces' }
  /** One to three Places, best first. `confidence` is null when learning is off. */
  | { kind: 'candidates'; candidates: Place[]; confidence: Confidence | null }
  /** The rider is at the only Place. `position` is the origin of the last trip. */
  | { kind: 'wayBack'; position: Position }
  | { kind: 'noCandidate' };

export function planHome(input: PredictionInput & { learningEnabled: boolean }): HomePlan {
  if (!input.learningEnabled) return planWithoutLearning(input);

  const predictions = predictDestinations(input);
  if (input.tripEvents.length === 0) {
    const shortcuts = getPredictedPlaces(predictions, input.places).filter((place) => place.kind !== 'learned');
    return { kind: 'empty', shortcuts };
  }
  if (predictions.length === 0) return planWayBack(input);

  const candidates = getPredictedPlaces(predictions.slice(0, MAX_CANDIDATE_COUNT), input.places);
  return { kind: 'candidates', candidates, confidence: predictions[0].confidence };
}

function planWithoutLearning({ places, position, now }: PredictionInput): HomePlan {
  const homeAndWork = places.filter((place) => place.kind === 'home' || place.kind === 'work');
  if (homeAndWork.length === 0) return { kind: 'savePlaces' };

  const predictions = predictDestinations({ places: homeAndWork, tripEvents: [], position, now });
  if (predictions.length === 0) return { kind: 'noCandidate' };
  return { kind: 'candidates', candidates: getPredictedPlaces(predictions, homeAndWork), confidence: null };
}

function planWayBack({ tripEvents, position }: PredictionInput): HomePlan {
  const lastEvent = tripEvents.reduce((latest, event) => (event.createdAt >= latest.createdAt ? event : latest));
  const origin = getEventOrigin(lastEvent);
  return isAtPosition(origin, position) ? { kind: 'noCandidate' } : { kind: 'wayBack', position: origin };
}

function getPredictedPlaces(predictions: Prediction[], places: readonly Place[]): Place[] {
  return predictions.flatMap(({ destPlaceId }) => places.filter((place) => place.id === destPlaceId));
}

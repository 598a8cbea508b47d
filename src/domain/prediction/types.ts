import type { Position } from '../geometry/position';
import type { Place, TripEvent } from '../profile/types';

export type Confidence = 'high' | 'medium' | 'low';

export interface Prediction {
  destPlaceId: string;
  score: number;
  /** Low for every prediction but the first. */
  confidence: Confidence;
}

export interface PredictionInput {
  places: readonly Place[];
  tripEvents: readonly TripEvent[];
  position: Position;
  now: Date;
}

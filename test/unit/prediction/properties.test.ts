import * as fc from 'fast-check';
import { predictDestinations } from '../../../src/domain/prediction/predictDestinations';
import type { PredictionInput } from '../../../src/domain/prediction/types';
import { buildTripTo, GYM, HOME, THUN, WORK } from '../../support/profileBuilders';

const PLACES = [HOME, WORK, GYM, THUN];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

// The range includes the start of DST on 28 March.
const instantArbitrary = fc.integer({ min: Date.parse('2027-03-01'), max: Date.parse('2027-04-15') });
const placeArbitrary = fc.constantFrom(...PLACES);
const eventArbitrary = fc
  .tuple(placeArbitrary, instantArbitrary, placeArbitrary)
  .map(([place, instantMs, origin]) => buildTripTo(place, instantMs, { originLat: origin.lat, originLon: origin.lon }));
const inputArbitrary = fc.record({
  places: fc.constant(PLACES),
  tripEvents: fc.array(eventArbitrary, { maxLength: 200, size: 'max' }),
  position: placeArbitrary,
  now: instantArbitrary.map((instantMs) => new Date(instantMs)),
});

function getPlaceScore(input: PredictionInput, placeId: string): number {
  return predictDestinations(input).find(({ destPlaceId }) => destPlaceId === placeId)?.score ?? 0;
}

test('ranks each Place once, except the one that the rider is at', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const placeIds = predictDestinations(input).map(({ destPlaceId }) => destPlaceId);

      expect([...placeIds, input.position.id].sort()).toEqual(['gym', 'home', 'thun', 'work']);
    }),
    PROPERTY_OPTIONS,
  );
});

test('orders every prediction after the first by score', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const [, second, third] = predictDestinations(input);

      expect(second.score).toBeGreaterThanOrEqual(third.score);
    }),
    PROPERTY_OPTIONS,
  );
});

test('scores a history as the sum of its events', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const eventScores = input.tripEvents.map((event) => getPlaceScore({ ...input, tripEvents: [event] }, 'home'));

      expect(getPlaceScore(input, 'home')).toBeCloseTo(
        eventScores.reduce((sum, score) => sum + score, 0),
        8,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('ranks the same whatever the order of the Places', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(predictDestinations({ ...input, places: [THUN, GYM, WORK, HOME] })).toEqual(predictDestinations(input));
    }),
    PROPERTY_OPTIONS,
  );
});

import { predictDestinations } from '../../../src/domain/prediction/predictDestinations';
import type { Prediction, PredictionInput } from '../../../src/domain/prediction/types';
import {
  buildJanuaryTrips,
  buildTripTo,
  GYM,
  HOME,
  moveNorth,
  OFFICE_POSITION,
  THUN,
  WORK,
} from '../../support/profileBuilders';

const WEDNESDAY = new Date('2027-01-27T18:00+01:00');
const DAILY_HOME_TRIPS = buildJanuaryTrips(HOME, [4, 5, 7, 8, 11, 12, 14, 15, 18, 19, 21, 22, 25, 26]);

function predict(input: Partial<PredictionInput>): Prediction[] {
  return predictDestinations({
    places: [HOME, GYM],
    tripEvents: [],
    position: OFFICE_POSITION,
    now: WEDNESDAY,
    ...input,
  });
}

function rankPlaceIds(input: Partial<PredictionInput>): string[] {
  return predict(input).map((prediction) => prediction.destPlaceId);
}

test.each([
  [299, ['gym']],
  [301, ['home', 'gym']],
])('ranks, %d m from Home, the Places %j', (distanceMeters, expectedIds) => {
  expect(rankPlaceIds({ position: moveNorth(HOME, distanceMeters) })).toEqual(expectedIds);
});

test('orders equal scores by the score without the time weight', () => {
  expect(rankPlaceIds({ tripEvents: [buildTripTo(GYM, '2027-01-26T08:00+01:00')] })).toEqual(['gym', 'home']);
});

test('orders Places without trips as home, work, custom, learned', () => {
  const placeIds = rankPlaceIds({ places: [THUN, GYM, WORK, HOME], position: { lat: 47.4, lon: 8.5 } });

  expect(placeIds).toEqual(['home', 'work', 'gym', 'thun']);
});

test('ignores events to a Place that no longer exists', () => {
  expect(rankPlaceIds({ tripEvents: buildJanuaryTrips(THUN, [20]) })).toEqual(['home', 'gym']);
});

test.each([
  [0, 0, 'low'],
  [1, 0, 'medium'],
  [2, 0, 'medium'],
  [3, 1, 'high'],
  [3, 2, 'medium'],
  [4, 2, 'high'],
])('rates the scores %d and %d as %s confidence', (firstScore, secondScore, expectedConfidence) => {
  const tripEvents = [
    ...buildJanuaryTrips(HOME, Array(firstScore).fill(27)),
    ...buildJanuaryTrips(GYM, Array(secondScore).fill(27)),
  ];

  expect(predict({ tripEvents })[0].confidence).toBe(expectedConfidence);
});

describe('weekday exception', () => {
  const tripEvents = [...DAILY_HOME_TRIPS, ...buildJanuaryTrips(GYM, [6, 13, 20])];

  test('ranks the Wednesday trip first without changing the scores', () => {
    expect(predict({ tripEvents })).toEqual([
      { destPlaceId: 'gym', score: expect.closeTo(1.56), confidence: 'medium' },
      { destPlaceId: 'home', score: expect.closeTo(3.25), confidence: 'low' },
    ]);
  });

  test('ranks the daily trip first on Thursday', () => {
    expect(rankPlaceIds({ tripEvents, now: new Date('2027-01-28T18:05+01:00') })).toEqual(['home', 'gym']);
  });

  test('applies after two Wednesdays', () => {
    expect(rankPlaceIds({ tripEvents: [...DAILY_HOME_TRIPS, ...buildJanuaryTrips(GYM, [13, 20])] })[0]).toBe('gym');
  });

  test.each([
    ['one Wednesday', buildJanuaryTrips(GYM, [20])],
    ['two events on one Wednesday', buildJanuaryTrips(GYM, [20, 20])],
    ['two advance searches for one Wednesday', buildJanuaryTrips(GYM, [18, 19], { weekday: 3 })],
    [
      'a second Wednesday over 35 days ago',
      [buildTripTo(GYM, '2026-12-16T18:00+01:00'), ...buildJanuaryTrips(GYM, [20])],
    ],
    ['trips from another origin', buildJanuaryTrips(GYM, [13, 20], { originLat: 47.4 })],
    ['a second trip at noon', [buildTripTo(GYM, '2027-01-13T12:00+01:00'), ...buildJanuaryTrips(GYM, [20])]],
    ['a habit that has ended', [...buildJanuaryTrips(GYM, [6, 13]), ...buildJanuaryTrips(HOME, [20, 27])]],
  ])('does not apply to %s', (_name, otherEvents) => {
    expect(rankPlaceIds({ tripEvents: [...DAILY_HOME_TRIPS, ...otherEvents] })[0]).toBe('home');
  });
});

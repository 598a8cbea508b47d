import { explainPrediction, type Explanation } from '../../../src/domain/prediction/explainPrediction';
import type { TripEvent } from '../../../src/domain/profile/types';
import { buildJanuaryTrips, buildTripTo, GYM, HOME, OFFICE_POSITION } from '../../support/profileBuilders';

function explainGym(tripEvents: TripEvent[], now = '2027-01-27T18:05+01:00'): Explanation {
  return explainPrediction({ place: GYM, tripEvents, position: OFFICE_POSITION, now: new Date(now) });
}

test.each([
  ['three Wednesdays in a row', [6, 13, 20], 3, 3],
  ['a skipped Wednesday', [6, 20], 2, 3],
  ['a repeated trip on one Wednesday', [13, 20, 20], 2, 2],
  ["today's trip as not yet made", [13, 20, 27], 2, 2],
])('counts %s', (_name, days, matchCount, weekCount) => {
  expect(explainGym(buildJanuaryTrips(GYM, days))).toEqual({ kind: 'sameWeekday', weekday: 3, matchCount, weekCount });
});

test('counts a Wednesday on which the trip started elsewhere', () => {
  const tripEvents = [...buildJanuaryTrips(GYM, [6, 20]), ...buildJanuaryTrips(GYM, [13], { originLat: 47.4 })];

  expect(explainGym(tripEvents)).toMatchObject({ matchCount: 3, weekCount: 3 });
});

test('counts weeks across the start of DST', () => {
  const tripEvents = [buildTripTo(GYM, '2027-03-17T18:00+01:00'), buildTripTo(GYM, '2027-03-24T18:00+01:00')];

  expect(explainGym(tripEvents, '2027-03-31T18:00+02:00')).toMatchObject({ matchCount: 2, weekCount: 2 });
});

test('counts the trips around this time without a weekly habit', () => {
  const tripEvents = [...buildJanuaryTrips(GYM, [25, 26]), buildTripTo(GYM, '2027-01-26T08:00+01:00')];

  expect(explainGym(tripEvents)).toEqual({ kind: 'sameTime', tripCount: 2 });
});

test('counts all trips when none was around this time', () => {
  expect(explainGym([buildTripTo(GYM, '2027-01-26T08:00+01:00')])).toEqual({ kind: 'frequent', tripCount: 1 });
});

test('names a Place without trips as saved', () => {
  expect(explainGym(buildJanuaryTrips(HOME, [20]))).toEqual({ kind: 'saved' });
});

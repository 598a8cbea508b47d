import { predictDestinations } from '../../../src/domain/prediction/predictDestinations';
import type { TripEvent } from '../../../src/domain/profile/types';
import { buildTripTo, HOME, moveNorth, OFFICE_POSITION } from '../../support/profileBuilders';

const WEDNESDAY_18_00 = '2027-01-27T18:00+01:00';

function getScore(overrides: Partial<TripEvent>, now = WEDNESDAY_18_00): number {
  const tripEvents = [buildTripTo(HOME, now, overrides)];
  return predictDestinations({ places: [HOME], tripEvents, position: OFFICE_POSITION, now: new Date(now) })[0].score;
}

test.each([
  [60, 1],
  [61, 0.5],
  [120, 0.5],
  [121, 0],
])('weights a trip %d minutes from now as %d', (offsetMinutes, expectedScore) => {
  expect(getScore({ minuteOfDay: 1080 - offsetMinutes })).toBe(expectedScore);
});

test('treats 23:50 and 00:10 as 20 minutes apart', () => {
  expect(getScore({ minuteOfDay: 1430 }, '2027-01-27T00:10+01:00')).toBe(1);
});

test.each([
  ['Friday on a Wednesday', 5, WEDNESDAY_18_00, 0.4],
  ['Saturday on a Wednesday', 6, WEDNESDAY_18_00, 0.1],
  ['Saturday on a Sunday', 6, '2027-01-31T18:00+01:00', 0.4],
  ['Monday on a Sunday', 1, '2027-01-31T18:00+01:00', 0.1],
])('weights a trip from %s', (_name, weekday, now, expectedScore) => {
  expect(getScore({ weekday }, now)).toBe(expectedScore);
});

test.each([
  [499, 1],
  [501, 0.2],
])('weights an origin %d m away as %d', (distanceMeters, expectedScore) => {
  expect(getScore({ originLat: moveNorth(OFFICE_POSITION, distanceMeters).lat })).toBe(expectedScore);
});

test('halves the weight every 14 days', () => {
  expect(getScore({ createdAt: '2026-12-30T17:00:00.000Z' })).toBe(0.25);
});

test('gives an event created in the future no extra weight', () => {
  expect(getScore({ createdAt: '2028-01-01T00:00:00.000Z' })).toBe(1);
});

test('multiplies the four weights', () => {
  const score = getScore({ minuteOfDay: 990, weekday: 1, originLat: 47.4, createdAt: '2027-01-13T17:00:00.000Z' });

  expect(score).toBeCloseTo(0.02, 10);
});

test.each([
  ['starts', '2027-03-24T17:00+01:00', '2027-03-31T18:00+02:00', '2027-03-24T19:00+01:00'],
  ['ends', '2027-10-27T17:00+02:00', '2027-11-03T18:00+01:00', '2027-10-27T19:00+02:00'],
])('compares Zurich wall clock times in the week when DST %s', (_name, earlierTrip, now, laterTrip) => {
  const scores = [earlierTrip, laterTrip].map((instant) =>
    getScore({ minuteOfDay: buildTripTo(HOME, instant).minuteOfDay }, now),
  );

  expect(scores).toEqual([1, 1]);
});

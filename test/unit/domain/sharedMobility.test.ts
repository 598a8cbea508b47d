import { groupCarsByStation, mergePartialStations } from '../../../src/domain/sharedMobility/carStations';
import { estimateWalk } from '../../../src/domain/sharedMobility/estimateWalk';
import { isOutdated } from '../../../src/domain/sharedMobility/isOutdated';
import { getNearestFreeStations } from '../../../src/domain/sharedMobility/nearby';
import { OFFICE } from '../../support/builders';
import { buildSharedCar } from '../../support/feedBuilders';

function getNearestNames(cars) {
  return getNearestFreeStations(groupCarsByStation(cars), OFFICE).map((station) => station.name);
}

function buildCarsAt(distancesMeters: number[]) {
  return distancesMeters.map((distanceMeters) =>
    buildSharedCar({ stationName: `${distanceMeters} m`, distanceMeters }),
  );
}

describe('groupCarsByStation', () => {
  test('counts the free cars of a station', () => {
    const cars = [buildSharedCar(), buildSharedCar({ index: 1 }), buildSharedCar({ index: 2, available: false })];

    expect(groupCarsByStation(cars)).toMatchObject([{ id: 'Casino-Parking', freeCarCount: 2 }]);
  });

  test('joins parking spaces with one name at one site', () => {
    const cars = [buildSharedCar({ id: 'a#0' }), buildSharedCar({ id: 'b#0', distanceMeters: 250 })];

    expect(groupCarsByStation(cars)).toHaveLength(1);
  });

  test.each([
    ['stations with one name at different sites', {}, { distanceMeters: 900 }],
    ['providers at one site', {}, { providerName: 'edrive' }],
    ['free-floating cars', { stationName: '' }, { stationName: '' }],
  ])('separates %s', (_, first, second) => {
    const cars = [buildSharedCar({ id: 'a', ...first }), buildSharedCar({ id: 'b', ...second })];

    expect(groupCarsByStation(cars)).toHaveLength(2);
  });
});

describe('getNearestFreeStations', () => {
  test('returns the 5 nearest, nearest first', () => {
    const cars = buildCarsAt([600, 100, 500, 200, 400, 300]);

    expect(getNearestNames(cars)).toEqual(['100 m', '200 m', '300 m', '400 m', '500 m']);
  });

  test('ends at 2 km', () => {
    expect(getNearestNames(buildCarsAt([1999, 2001]))).toEqual(['1999 m']);
  });

  test('omits a booked station', () => {
    expect(getNearestNames([buildSharedCar({ available: false })])).toEqual([]);
  });
});

test('mergePartialStations prefers the new count and keeps the stations that were not refreshed', () => {
  const previous = groupCarsByStation([buildSharedCar({ stationName: 'A' }), buildSharedCar({ stationName: 'B' })]);
  const partial = groupCarsByStation([buildSharedCar({ stationName: 'A', available: false })]);

  expect(mergePartialStations(partial, previous)).toMatchObject([
    { name: 'A', freeCarCount: 0 },
    { name: 'B', freeCarCount: 1 },
  ]);
});

test.each([
  ['07:05:00', false],
  ['07:05:01', true],
])('data of 07:00 is outdated at %s: %s', (time, expected) => {
  const car = buildSharedCar({ updatedAt: '2027-01-11T07:00:00Z' });

  expect(isOutdated(car, new Date(`2027-01-11T${time}Z`))).toBe(expected);
});

test.each([
  [4, { distanceMeters: 0, durationMinutes: 1 }],
  [243, { distanceMeters: 240, durationMinutes: 3 }],
  [2000, { distanceMeters: 2000, durationMinutes: 25 }],
])('estimateWalk for %i m', (distanceMeters, expected) => {
  expect(estimateWalk(OFFICE, buildSharedCar({ distanceMeters }))).toEqual(expected);
});

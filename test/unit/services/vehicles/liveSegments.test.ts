import { encode } from '@googlemaps/polyline-codec';
import * as fc from 'fast-check';
import { ServiceError } from '../../../../src/services/http/ServiceError';
import { locateLiveTrips } from '../../../../src/services/vehicles/live/locateLiveTrips';
import { parseLiveRoute, tripResponseSchema } from '../../../../src/services/vehicles/live/parseLiveRoute';
import { parseLiveTrips } from '../../../../src/services/vehicles/live/parseLiveTrips';
import { buildLiveSegment, buildLiveStop, COUNTRY_BOX, createMondayInstant } from '../../../support/vehicleFixtures';

async function getVehicles(rows: unknown[], time = '08:06:00') {
  return locateLiveTrips(await parseLiveTrips(rows), COUNTRY_BOX, createMondayInstant(time).getTime());
}

describe('segments', () => {
  test.each([
    [
      'follows its polyline',
      {},
      { line: '9', mode: 'tram', lat: expect.closeTo(47.02, 6), delayMin: 2, nextStopId: '8500002' },
    ],
    ['moves straight without a polyline', { polyline: '' }, { lat: 47, lon: 7.05 }],
    ['has no delay without realtime data', { realTime: false }, { delayMin: null }],
    ['of an unknown mode is a bus', { mode: 'HOVERCRAFT' }, { mode: 'bus' }],
    ['heads for a stop without an id', { to: { ...buildLiveStop(1), id: null } }, { nextStopId: null }],
    [
      'heads for a stop with a Parent id',
      { to: { ...buildLiveStop(1), id: 'Parentch:1:sloid:7000' } },
      { nextStopId: '8507000' },
    ],
  ])('a vehicle %s', async (_, overrides, expectedVehicle) => {
    expect(await getVehicles([buildLiveSegment(overrides)])).toMatchObject([expectedVehicle]);
  });

  test('a vehicle waits at a stop before its next departure', async () => {
    expect(await getVehicles([buildLiveSegment()], '08:02:00')).toMatchObject([{ lat: 47, lon: 7 }]);
  });

  test('a trip that has not started is hidden', async () => {
    expect(await getVehicles([buildLiveSegment({ trip: '20270111_08:04_ch_tram' })], '08:02:00')).toEqual([]);
  });

  test('a vehicle is gone after its last segment', async () => {
    expect(await getVehicles([buildLiveSegment()], '08:08:00')).toEqual([]);
  });

  test('rows in any order give the order of travel, also with zero durations', async () => {
    const rows = [0, 1, 2].map((index) =>
      buildLiveSegment({
        from: buildLiveStop(index),
        to: buildLiveStop(index + 1),
        arrival: index < 2 ? '2027-01-11T07:04:00Z' : '2027-01-11T07:05:00Z',
      }),
    );
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: 3 }), async (shuffledRows) => {
        const [trip] = await parseLiveTrips(shuffledRows);
        expect(trip.segments.map(({ toStopName }) => toStopName)).toEqual(['Biel', 'Cham', 'Davos']);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('any value in any field of a row leaves the other vehicles and finite positions', async () => {
    const field = fc.constantFrom(...Object.keys(buildLiveSegment()));
    await fc.assert(
      fc.asyncProperty(field, fc.oneof(fc.jsonValue(), fc.string()), async (name, value) => {
        const vehicles = await getVehicles([buildLiveSegment({ [name]: value }), buildLiveSegment({ trip: 'intact' })]);
        expect(vehicles.at(-1).tripId).toBe('intact');
        expect(vehicles.filter(({ lat, lon, bearing }) => !Number.isFinite(lat + lon + bearing))).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('a changed format is an error, not an empty map', async () => {
    await expect(parseLiveTrips([{ tripId: 'renamed' }])).rejects.toThrow(ServiceError);
  });
});

describe('routes', () => {
  const response = {
    headsign: 'Biel, Bahnhof',
    polyline: encode(
      [
        [47, 7],
        [47.000001, 7.1],
      ],
      6,
    ),
    stops: [
      { ...buildLiveStop(0), scheduledArrival: null, scheduledDeparture: '2027-01-11T07:02:00Z' },
      { ...buildLiveStop(1), scheduledArrival: '2027-01-11T07:06:00Z', scheduledDeparture: null },
    ],
  };

  test('a route has its headsign, a path of precision 6 and planned times', () => {
    expect(parseLiveRoute(response)).toEqual({
      direction: 'Biel, Bahnhof',
      path: [
        { lat: 47, lon: 7 },
        { lat: expect.closeTo(47.000001, 9), lon: expect.closeTo(7.1, 9) },
      ],
      stops: [
        { stopId: '8500001', name: 'Aarberg', lat: 47, lon: 7, planned: '2027-01-11T07:02:00.000Z' },
        { stopId: '8500002', name: 'Biel', lat: 47, lon: 7.1, planned: '2027-01-11T07:06:00.000Z' },
      ],
    });
  });

  test('any headsign and polyline give a direction and a drawable path', () => {
    fc.assert(
      fc.property(fc.jsonValue(), fc.oneof(fc.jsonValue(), fc.string()), (headsign, polyline) => {
        const { direction, path } = parseLiveRoute(tripResponseSchema.parse({ ...response, headsign, polyline }));
        expect(direction).not.toBe('');
        expect(path.filter(({ lat }) => Math.abs(lat) <= 90).length).toBeGreaterThanOrEqual(2);
      }),
      { seed: 1 },
    );
  });
});

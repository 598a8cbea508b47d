import * as fc from 'fast-check';
import { interpolatePosition } from '../../../../src/domain/vehicles/interpolatePosition';
import { createSnapshotSource } from '../../../../src/services/vehicles/snapshot/createSnapshotSource';
import { openSnapshot } from '../../../../src/services/vehicles/snapshot/openSnapshot';
import { listStations } from '../../../../src/services/vehicles/snapshot/stations';
import { buildSnapshot, buildTrip, COUNTRY_BOX, createMondayInstant, STOPS } from '../../../support/vehicleFixtures';

function getVehicles(bytes: Uint8Array, instant: Date | string, box = COUNTRY_BOX) {
  return createSnapshotSource(openSnapshot(bytes)).getVehicles(box, new Date(instant).getTime(), null);
}

describe('vehicles', () => {
  test.each([
    ['07:59:59', 0],
    ['08:00:00', 1],
    ['08:29:59', 1],
    ['08:30:00', 0],
  ])('at %s a trip of 08:00 to 08:30 gives %d', (time, expectedCount) => {
    expect(getVehicles(buildSnapshot(), createMondayInstant(time))).toHaveLength(expectedCount);
  });

  test('a vehicle has its line, direction, bearing and next stop, and no delay', () => {
    expect(getVehicles(buildSnapshot(), createMondayInstant('08:15:00'))).toMatchObject([
      {
        line: 'IC 1',
        direction: 'Davos',
        lat: 47,
        lon: 7.15,
        bearing: 90,
        nextStopId: '8500003',
        delayMin: null,
        estimated: true,
      },
    ]);
  });

  test('a vehicle outside the box is left out', () => {
    expect(getVehicles(buildSnapshot(), createMondayInstant('08:15:00'), { ...COUNTRY_BOX, east: 7.1 })).toEqual([]);
  });

  test.each([
    ['DST starts', '2027-03-28T08:05:00+02:00'],
    ['DST ends', '2027-10-31T08:05:00+01:00'],
  ])('08:00 is clock time on the day that %s', (_, instant) => {
    expect(getVehicles(buildSnapshot(), instant)).toMatchObject([{ lon: 7.05 }]);
  });

  test('00:00 of the day that DST starts is 23:00 the evening before', () => {
    expect(getVehicles(buildSnapshot([buildTrip({ startMinutes: [0] })]), '2027-03-27T23:05:00+01:00')).toHaveLength(1);
  });
});

describe('stations', () => {
  const busTrip = buildTrip({ routeIndex: 1, stopIndices: [2, 1], segmentMinutes: [0, 5] });
  const trainTrip = buildTrip({ stopIndices: [0, 1], segmentMinutes: [0, 5] });
  const snapshot = openSnapshot(buildSnapshot([busTrip, trainTrip]));

  test('served stations are listed by importance', () => {
    expect(listStations(snapshot, COUNTRY_BOX, 9).map(({ name }) => name)).toEqual(['Biel', 'Aarberg', 'Cham']);
  });

  test('the limit keeps the most important station of the box, with its modes', () => {
    expect(listStations(snapshot, { ...COUNTRY_BOX, west: 7.05 }, 1)).toEqual([
      { id: '8500002', name: 'Biel', lat: 47, lon: 7.1, modes: ['train', 'bus'] },
    ]);
  });

  test('platforms are one station at their centre', () => {
    const stops = STOPS.map((stop) => ({ ...stop, stationId: '1' }));
    expect(listStations(openSnapshot(buildSnapshot(undefined, { stops })), COUNTRY_BOX, 9)).toMatchObject([
      { lon: 7.15 },
    ]);
  });
});

describe('round trip', () => {
  const START_MS = Date.parse('2027-01-10T00:00:00+01:00');
  const step = fc.oneof(fc.nat(3), fc.integer({ min: 250, max: 260 }));
  const trip = fc
    .record({
      legs: fc.array(fc.tuple(fc.nat(3), step, step), { minLength: 1, maxLength: 5 }),
      startMinute: fc.nat(1800),
      calendarIndex: fc.nat(1),
    })
    .map(({ legs, startMinute, calendarIndex }) => {
      let minute = 0;
      const segmentMinutes = legs.flatMap(([, wait, travel], index) => [(minute += index && wait), (minute += travel)]);
      return buildTrip({
        stopIndices: [0, ...legs.map(([stopIndex]) => stopIndex)],
        segmentMinutes,
        startMinutes: [startMinute],
        calendarIndex,
      });
    });
  const calendars = fc.array(fc.array(fc.nat(1), { minLength: 10, maxLength: 10 }), { minLength: 2, maxLength: 2 });
  const seconds = fc.array(fc.integer({ min: 86_400, max: 9 * 86_400 }), { minLength: 1, maxLength: 5 });
  const network = fc.record({ trips: fc.array(trip, { maxLength: 30 }), calendars });

  function listExpectedRoutes({ trips, calendars: dayFlags }, nowMs: number) {
    return trips.flatMap(({ calendarIndex, startMinutes, segmentMinutes, stopIndices }) =>
      dayFlags[calendarIndex].flatMap((flag: number, dayIndex: number) => {
        const getMs = (minute: number) => START_MS + (dayIndex * 1440 + startMinutes[0] + minute) * 60_000;
        if (!flag || nowMs < getMs(0) || nowMs >= getMs(segmentMinutes.at(-1))) return [];
        const getPlanned = (index: number) => new Date(getMs(segmentMinutes[2 * index] ?? segmentMinutes.at(-1)));
        return stopIndices.map((stopIndex, index) => STOPS[stopIndex].name + getPlanned(index).toISOString()).join();
      }),
    );
  }

  function createSource({ trips, calendars: dayFlags }) {
    return createSnapshotSource(openSnapshot(buildSnapshot(trips, { calendars: dayFlags, dayCount: 10 })));
  }

  test('one source reports exactly the trips underway, with their stops and times, at instants in any order', () => {
    fc.assert(
      fc.property(network, seconds, (input, instants) => {
        const source = createSource(input);
        for (const nowMs of instants.flatMap((second) => [0, 70].map((later) => START_MS + (second + later) * 1000))) {
          const routes = source.getVehicles(COUNTRY_BOX, nowMs, null).map(({ tripId }) =>
            source
              .getRoute(tripId, null)
              .stops.map(({ name, planned }) => name + planned)
              .join(),
          );
          expect(routes.sort()).toEqual(listExpectedRoutes(input, nowMs).sort());
        }
      }),
      { seed: 1 },
    );
  });

  test('lat and lon equal the interpolation of the segments', () => {
    fc.assert(
      fc.property(network, seconds, (input, [second]) => {
        const nowMs = START_MS + second * 1000;
        for (const { lon, segments } of createSource(input).getVehicles(COUNTRY_BOX, nowMs, null)) {
          expect(interpolatePosition(segments, nowMs).lon).toBeCloseTo(lon, 9);
        }
      }),
      { seed: 1 },
    );
  });

  test('holds more stops, calendars and profiles than 16 bits can count, as the national feed has', () => {
    const indices = Array.from({ length: 70_000 }, (_, index) => index);
    const stops = indices.map((index) => ({ stationId: `${index}`, name: `Stop ${index}`, lat: 47, lon: 7 }));
    // The days of calendar `index` are the bits of that number, so only those from 65,536 on include day 16.
    const dayCount = 17;
    const calendars = indices.map((index) => Array.from({ length: dayCount }, (_, day) => (index >> day) & 1));
    const trips = indices.map((index) =>
      buildTrip({ calendarIndex: index, headsign: '', stopIndices: [0, index], segmentMinutes: [0, 5] }),
    );

    const vehicles = getVehicles(buildSnapshot(trips, { stops, calendars, dayCount }), '2027-01-26T08:00:00+01:00');

    expect(vehicles.map(({ nextStopId }) => Number(nextStopId))).toEqual(indices.slice(65_536));
  });

  test('opens bytes at an unaligned offset', () => {
    const bytes = new Uint8Array([0, ...buildSnapshot()]).subarray(1);
    expect(getVehicles(bytes, createMondayInstant('08:15:00'))).toHaveLength(1);
  });
});

describe('invalid input', () => {
  const setByte = (index: number, value: number) =>
    buildSnapshot().map((byte, byteIndex) => (byteIndex === index ? value : byte));

  test.each([
    ['the header is incomplete', new Uint8Array()],
    ['the magic number is wrong', setByte(0, 0)],
    ['format version is 9', setByte(4, 9)],
    ['the header is damaged', setByte(30, 99)],
    ['length is 1000 bytes', buildSnapshot().slice(0, 1000)],
  ])('opening fails because %s', (expectedMessage, bytes) => {
    expect(() => openSnapshot(bytes)).toThrow(expectedMessage);
  });

  test('any damaged byte is rejected on opening or gives finite positions', () => {
    const intactBytes = buildSnapshot([buildTrip({ startMinutes: [0] })]);
    for (let index = 0; index < intactBytes.length; index++) {
      const bytes = intactBytes.slice();
      bytes[index] ^= 0xff;
      let points = [];
      try {
        points = getVehicles(bytes, createMondayInstant('00:15:00')).flatMap(({ segments }) =>
          segments.flatMap(({ path }) => path),
        );
      } catch (error) {
        expect(error.message).toMatch(/^Invalid timetable snapshot/);
      }
      expect(points.filter(({ lat, lon }) => !Number.isFinite(lat + lon))).toEqual([]);
    }
  });

  test.each([
    [{ routeIndex: 7 }, 'routeIndex 7'],
    [{ stopIndices: [0, 1, 2, 9] }, 'stopIndices [0,1,2,9]'],
    [{ segmentMinutes: [0, 10, 9, 20, 20, 30] }, 'must be ascending'],
    [{ startMinutes: [0.5] }, 'startMinutes [0.5]'],
  ])('the encoder rejects %j', (overrides, expectedMessage) => {
    expect(() => buildSnapshot([buildTrip(overrides)])).toThrow(expectedMessage);
  });
});

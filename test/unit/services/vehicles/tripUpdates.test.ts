import * as fc from 'fast-check';
import { joinTripUpdates } from '../../../../src/services/vehicles/realtime/joinTripUpdates';
import { createSnapshotSource } from '../../../../src/services/vehicles/snapshot/createSnapshotSource';
import { openSnapshot } from '../../../../src/services/vehicles/snapshot/openSnapshot';
import {
  buildSnapshot,
  buildStopUpdate,
  buildTrip,
  buildTripUpdate,
  COUNTRY_BOX,
  createMondayInstant,
  encodeFeedMessage,
  TRIP_DESCRIPTOR,
} from '../../../support/vehicleFixtures';

const SKIPPED = { scheduleRelationship: 1 };
const CANCELED = { scheduleRelationship: 3 };
const RETURN_TRIP = buildTrip({ headsign: 'Aarberg', stopIndices: [3, 2, 1, 0] });

const getEpochSeconds = (time: string) => createMondayInstant(time).getTime() / 1000;

async function applyFeed(time: string, entities: object[], trips = [buildTrip()]) {
  const now = createMondayInstant(time);
  const source = createSnapshotSource(openSnapshot(buildSnapshot(trips)));
  const realtime = await joinTripUpdates(source, encodeFeedMessage(entities, now), now.getTime());
  return {
    realtime,
    vehicles: source.getVehicles(COUNTRY_BOX, now.getTime(), realtime),
    getLaterVehicles: (seconds: number) => source.getVehicles(COUNTRY_BOX, now.getTime() + seconds * 1000, realtime),
    getRoute: (tripId: string) => source.getRoute(tripId, realtime),
  };
}

describe('delays', () => {
  test.each([
    ['carries forward over omitted stops', '08:20:00', [buildStopUpdate(1, 300)], { lon: 7.15, delayMin: 5 }],
    [
      'changes at the next update',
      '08:12:00',
      [buildStopUpdate(1, 0), buildStopUpdate(2, 600)],
      { lon: 7.06, delayMin: 10 },
    ],
    ['keeps a vehicle after its planned arrival', '08:35:00', [buildStopUpdate(1, 600)], { lon: 7.25, delayMin: 10 }],
    ['shows an early vehicle as on time', '07:59:30', [buildStopUpdate(1, -60)], { lon: 7.005, delayMin: 0 }],
    ['is unknown before the first update', '08:05:00', [buildStopUpdate(3, 60)], { lon: 7.05, delayMin: null }],
    [
      'ends at NO_DATA',
      '08:15:00',
      [buildStopUpdate(1, 60), buildStopUpdate(2, undefined, { scheduleRelationship: 2 })],
      { lon: 7.15, delayMin: null },
    ],
    [
      'follows from an absolute time',
      '08:07:00',
      [buildStopUpdate(1, undefined, { departure: { time: getEpochSeconds('08:02:00') } })],
      { lon: 7.05, delayMin: 2 },
    ],
    [
      'is matched by station when stop numbers differ',
      '08:12:00',
      [buildStopUpdate(1, 0), buildStopUpdate(2, 600, { stopSequence: 3 })],
      { lon: 7.06, delayMin: 10 },
    ],
  ])('a delay %s', async (_, time, updates, expectedVehicle) => {
    expect((await applyFeed(time, [buildTripUpdate(updates)])).vehicles).toMatchObject([expectedVehicle]);
  });

  test('a trip that starts just before the feed is dropped has its delay', async () => {
    const { getLaterVehicles } = await applyFeed('07:56:00', [buildTripUpdate([buildStopUpdate(1, 60)])]);
    expect(getLaterVehicles(300)).toMatchObject([{ delayMin: 1 }]);
  });

  test('a trip that has arrived early is gone', async () => {
    const update = buildTripUpdate([buildStopUpdate(1, 0), buildStopUpdate(4, -120)]);
    expect((await applyFeed('08:29:00', [update])).vehicles).toEqual([]);
  });

  test('a vehicle passes a skipped stop', async () => {
    const { vehicles } = await applyFeed('08:05:00', [
      buildTripUpdate([buildStopUpdate(1, 0), buildStopUpdate(2, undefined, SKIPPED)]),
    ]);
    expect(vehicles).toMatchObject([{ lon: 7.05, nextStopId: '8500003' }]);
  });

  test('decoding only the updates around a vehicle gives the position of all of them for 5 minutes', async () => {
    const delays = fc.array(fc.integer({ min: -60, max: 500 }), { minLength: 4, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(delays, fc.nat(40), fc.nat(300), async (delaysSeconds, minute, laterSeconds) => {
        const update = buildTripUpdate(delaysSeconds.map((delay, index) => buildStopUpdate(index + 1, delay)));
        const { getLaterVehicles } = await applyFeed(`08:${String(minute).padStart(2, '0')}:00`, [update]);

        const second = minute * 60 + laterSeconds;
        const times = delaysSeconds.map((delay, index) => index * 600 + delay);
        const from = times.findLastIndex((time) => time <= second);
        const expectedLons =
          from === -1 || from === 3 ? [] : [7 + (from + (second - times[from]) / (times[from + 1] - times[from])) / 10];
        expect(getLaterVehicles(laterSeconds).map(({ lon }) => lon)).toEqual(
          expectedLons.map((lon) => expect.closeTo(lon, 6)),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('matching', () => {
  const lateUpdate = buildTripUpdate([buildStopUpdate(1, 120)]);

  test('the origin tells two directions with the same start apart', async () => {
    const { vehicles } = await applyFeed('08:05:00', [lateUpdate], [buildTrip(), RETURN_TRIP]);
    expect(vehicles).toMatchObject([
      { direction: 'Aarberg', delayMin: null },
      { direction: 'Davos', delayMin: 2 },
    ]);
  });

  test('an ambiguous update is dropped', async () => {
    const { vehicles } = await applyFeed('08:05:00', [lateUpdate], [buildTrip(), buildTrip({ headsign: 'Other' })]);
    expect(vehicles).toMatchObject([{ delayMin: null }, { delayMin: null }]);
  });

  test.each([{ routeId: '92-10-j27-1' }, { startDate: '20270112' }, { startTime: '08:01:00' }, { startTime: 'x' }])(
    'an update with %j is for another trip',
    async (trip) => {
      expect((await applyFeed('08:05:00', [buildTripUpdate([buildStopUpdate(1, 120)], trip)])).vehicles).toMatchObject([
        { delayMin: null },
      ]);
    },
  );

  test("a start time past 24:00 refers to the previous day's trip", async () => {
    const update = buildTripUpdate([buildStopUpdate(1, 120)], { startDate: '20270110', startTime: '24:10:00' });
    expect((await applyFeed('00:15:00', [update], [buildTrip({ startMinutes: [1450] })])).vehicles).toMatchObject([
      { delayMin: 2 },
    ]);
  });

  test('the update of a trip that starts after the feed is dropped counts as skipped, not as matched', async () => {
    expect((await applyFeed('07:50:00', [lateUpdate])).realtime).toMatchObject({
      updateCount: 0,
      matchedUpdateCount: 0,
      skippedUpdateCount: 1,
    });
  });

  test('a cancelled trip is removed', async () => {
    expect((await applyFeed('08:05:00', [buildTripUpdate([], CANCELED)])).vehicles).toEqual([]);
  });

  test('an ambiguous cancellation removes nothing', async () => {
    expect(
      (await applyFeed('08:05:00', [buildTripUpdate([], CANCELED)], [buildTrip(), RETURN_TRIP])).vehicles,
    ).toHaveLength(2);
  });
});

describe('added trips', () => {
  function buildAddedTrip(routeId: string, startTime: string) {
    const stops = [
      buildStopUpdate(1, undefined, { departure: { time: getEpochSeconds('08:02:00'), delay: 120 } }),
      buildStopUpdate(4, undefined, { arrival: { time: getEpochSeconds('08:32:00'), delay: 120 } }),
    ];
    return buildTripUpdate(stops, { tripId: 'ojp:1', routeId, startTime, scheduleRelationship: 1 });
  }

  test('an added trip runs by its absolute times, under the line of its route', async () => {
    const { vehicles } = await applyFeed('08:31:00', [buildAddedTrip('ojp:92010:_:R:j27', '08:00:00')]);
    expect(vehicles).toMatchObject([{ line: '10', mode: 'bus', direction: 'Davos', lon: 7.29, delayMin: 2 }]);
  });

  test('an added trip on an unknown route takes the mode of its stops', async () => {
    expect((await applyFeed('08:31:00', [buildAddedTrip('ojp:x', '08:02:00')])).vehicles).toMatchObject([
      { line: '', mode: 'train' },
    ]);
  });

  test('an added trip that repeats a scheduled one replaces it', async () => {
    expect((await applyFeed('08:05:00', [buildAddedTrip('ojp:x', '08:00:00')])).vehicles).toMatchObject([
      { line: 'IC 1', delayMin: 2 },
    ]);
  });

  test('its route has the planned times', async () => {
    const { vehicles, getRoute } = await applyFeed('08:31:00', [buildAddedTrip('ojp:x', '08:02:00')]);
    expect(getRoute(vehicles[0].tripId).stops.map(({ planned }) => planned)).toEqual([
      '2027-01-11T07:00:00.000Z',
      '2027-01-11T07:30:00.000Z',
    ]);
  });
});

describe('measured positions', () => {
  const position = { latitude: 47.25, longitude: 7.5 };

  test.each([
    [
      'by the trip id of an update',
      [{ vehicle: { trip: { tripId: 'x' }, position } }, buildTripUpdate([buildStopUpdate(1, 0)])],
    ],
    ['by route and start', [{ vehicle: { trip: TRIP_DESCRIPTOR, position } }]],
  ])('a position matched %s replaces the estimate', async (_, entities) => {
    expect((await applyFeed('08:05:00', entities)).vehicles).toMatchObject([
      { lat: 47.25, lon: 7.5, estimated: false },
    ]);
  });
});

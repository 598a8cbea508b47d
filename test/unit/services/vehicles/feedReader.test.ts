import * as fc from 'fast-check';
import { joinTripUpdates } from '../../../../src/services/vehicles/realtime/joinTripUpdates';
import { createSnapshotSource } from '../../../../src/services/vehicles/snapshot/createSnapshotSource';
import { openSnapshot } from '../../../../src/services/vehicles/snapshot/openSnapshot';
import { decodeWithApp, decodeWithBindings } from '../../../support/decodeTripUpdates';
import {
  buildSnapshot,
  buildStopUpdate,
  buildTripUpdate,
  COUNTRY_BOX,
  createMondayInstant,
  encodeFeedMessage,
} from '../../../support/vehicleFixtures';

const NOW = createMondayInstant('08:05:00');
const FEED = encodeFeedMessage(
  [buildTripUpdate([buildStopUpdate(1, -30), buildStopUpdate(2, 200), buildStopUpdate(4, 9)])],
  NOW,
);

const buildOptionalRecord = (fields) => fc.record(fields, { requiredKeys: [] });

test('decodes any feed to the same values as gtfs-realtime-bindings', () => {
  const text = fc.string({ unit: 'grapheme', size: 'medium' });
  const event = buildOptionalRecord({ delay: fc.integer(), time: fc.nat(), uncertainty: fc.integer() });
  const stopTimeUpdate = buildOptionalRecord({
    stopSequence: fc.nat(300),
    stopId: text,
    arrival: event,
    departure: event,
    scheduleRelationship: fc.nat(2),
    stopTimeProperties: fc.record({ assignedStopId: text }),
  });
  const tripUpdate = fc.record({
    trip: buildOptionalRecord({
      tripId: text,
      routeId: text,
      startDate: text,
      startTime: text,
      directionId: fc.nat(),
      scheduleRelationship: fc.nat(3),
    }),
    stopTimeUpdate: fc.array(stopTimeUpdate, { maxLength: 4 }),
    timestamp: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(fc.record({ tripUpdate }), { maxLength: 4 }), (entities) => {
      const bytes = encodeFeedMessage(entities, NOW);
      expect(decodeWithApp(bytes)).toEqual(decodeWithBindings(bytes));
    }),
    { seed: 1 },
  );
});

test.each([
  ['an empty body', new Uint8Array()],
  ['an HTML page', new TextEncoder().encode('<html>Maintenance</html>')],
  ['a truncated feed', FEED.subarray(0, FEED.length - 5)],
])('rejects %s', (_, bytes) => {
  expect(() => decodeWithApp(bytes)).toThrow();
});

test('a damaged byte is rejected or leaves finite positions', async () => {
  const source = createSnapshotSource(openSnapshot(buildSnapshot()));
  await fc.assert(
    fc.asyncProperty(fc.nat(FEED.length - 1), fc.nat(255), async (index, value) => {
      const bytes = FEED.slice();
      bytes[index] = value;
      const realtime = await joinTripUpdates(source, bytes, NOW.getTime()).catch(() => null);
      const points = source
        .getVehicles(COUNTRY_BOX, NOW.getTime(), realtime)
        .flatMap(({ segments }) => segments.flatMap(({ path }) => path));
      expect(points.filter(({ lat, lon }) => !Number.isFinite(lat + lon))).toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

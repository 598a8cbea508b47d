import { compileFeed } from '../../scripts/gtfs/compileFeed';
import { describeSnapshot } from '../../scripts/snapshot/describeSnapshot';
import { decodeWithApp, decodeWithBindings } from '../support/decodeTripUpdates';
import { getCapturePath, readCapture } from '../support/readCapture';

describe('the GTFS extract for Bern', () => {
  let snapshotBytes: Uint8Array;
  beforeAll(async () => {
    snapshotBytes = await compileFeed(getCapturePath('vehicles/gtfs-bern-fp2027-20261118.zip'), '2027-01-09');
  });

  // Counted by an independent implementation.
  test.each([
    ['2027-01-11T07:20:30+01:00', { train: 97, tram: 38, bus: 119, boat: 0, cableway: 4 }],
    ['2027-01-17T00:40:30+01:00', { train: 25, tram: 20, bus: 25, boat: 0, cableway: 0 }],
    ['2027-03-28T12:00:30+02:00', { train: 79, tram: 30, bus: 47, boat: 0, cableway: 4 }],
  ])('has the expected vehicles at %s', async (instant, expectedCounts) => {
    expect((await describeSnapshot(snapshotBytes, new Date(instant))).vehicleCountByMode).toEqual(expectedCounts);
  });
});

test('the GTFS-RT capture decodes to the same values as gtfs-realtime-bindings', () => {
  const bytes = new Uint8Array(readCapture('vehicles/trip-updates-2026-08-24T0103-local.pb'));

  const feed = decodeWithApp(bytes);

  expect(feed.tripUpdates).toHaveLength(402);
  expect(feed).toEqual(decodeWithBindings(bytes));
});

import { createVehicleFeed } from '../../../src/services/vehicles/createVehicleFeed';
import { defineFaultTests } from '../../support/faults/defineFaultTests';
import { openMap, queryMarker } from '../../support/openMap';
import {
  buildSnapshot,
  buildStopUpdate,
  buildTrip,
  buildTripUpdate,
  encodeFeedMessage,
  STOPS,
} from '../../support/vehicleFixtures';

/** Too wide for live segments, and close enough for train markers. */
const REGION_ZOOM = 10;

const SNAPSHOT = buildSnapshot([buildTrip({ startMinutes: [7 * 60 + 50] })]);

function encodeTripUpdates(delayMinutes: number) {
  const tripUpdate = buildTripUpdate([buildStopUpdate(1, delayMinutes * 60)], { startTime: '07:50:00' });
  return encodeFeedMessage([tripUpdate], new Date());
}

defineFaultTests({
  async openScreen(origin, environment) {
    const vehicleFeed = createVehicleFeed({
      timetableBaseUrl: origin,
      tripUpdatesUrl: `${origin}/gtfs-rt`,
      tripUpdatesToken: 'test-token',
      loadSnapshot: async () => SNAPSHOT,
      isCellular: () => false,
      ...environment,
    });
    const { map } = await openMap({ vehicleFeed });
    await map.dragCamera({ center: STOPS[1], zoom: REGION_ZOOM });
  },
  getBody: (url, delay) => (url.pathname === '/gtfs-rt' ? encodeTripUpdates(delay) : JSON.stringify({ segments: [] })),
  queryData: (delay) => queryMarker(new RegExp(`^Train IC ?1.*${delay} minutes late`)),
  firstData: 2,
  updatedData: 5,
  refreshIntervalMs: 30_000,
  retryIntervalMs: 30_000,
});

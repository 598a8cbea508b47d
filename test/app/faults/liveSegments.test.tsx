import { createVehicleFeed } from '../../../src/services/vehicles/createVehicleFeed';
import { toInstant } from '../../support/builders';
import { defineFaultTests } from '../../support/faults/defineFaultTests';
import { openMap, queryMarker, RIDER } from '../../support/openMap';
import { buildLiveSegment } from '../../support/vehicleFixtures';

const SEGMENT = buildLiveSegment({
  from: { id: '8576646', name: 'Bern, Bahnhof', lat: RIDER.lat + 0.002, lon: RIDER.lon - 0.001 },
  to: { id: '8507110', name: 'Bern, Zytglogge', lat: RIDER.lat + 0.002, lon: RIDER.lon + 0.001 },
  departure: toInstant('07:59'),
  polyline: '',
});

defineFaultTests({
  openScreen(timetableBaseUrl, environment) {
    const vehicleFeed = createVehicleFeed({
      timetableBaseUrl,
      tripUpdatesUrl: timetableBaseUrl,
      tripUpdatesToken: null,
      loadSnapshot: async () => null,
      isCellular: () => false,
      ...environment,
    });
    return openMap({ vehicleFeed });
  },
  getBody: (_url, delay) => JSON.stringify({ segments: [{ ...SEGMENT, delay }] }),
  queryData: (delay) => queryMarker(new RegExp(`^Tram 9.*${delay} minutes late`)),
  firstData: 2,
  updatedData: 5,
  refreshIntervalMs: 30_000,
  retryIntervalMs: 30_000,
});

import { screen } from '@testing-library/react-native';
import { createSharedMobilityApi } from '../../../src/services/sharedMobility/createSharedMobilityApi';
import { defineFaultTests } from '../../support/faults/defineFaultTests';
import { openMap } from '../../support/openMap';
import {
  buildBikeStationFeature,
  buildProviderRow,
  buildStationFeature,
  getSharedMobilityRows,
} from '../../support/sharedMobilityFixtures';

const PROVIDERS = [buildProviderRow({ id: 'mobility' }), buildProviderRow({ id: 'velospot' })];

defineFaultTests({
  openScreen: (baseUrl, environment) =>
    openMap({ sharedMobilityApi: createSharedMobilityApi({ baseUrl, ...environment }) }),
  getBody(url, freeCarCount) {
    const carStation = buildStationFeature({ station_status_num_vehicle_available: freeCarCount });
    return JSON.stringify(getSharedMobilityRows(url, [carStation, buildBikeStationFeature()], PROVIDERS));
  },
  queryData: (freeCarCount) => screen.queryByLabelText(new RegExp(`Mobility, ${freeCarCount} free.*on foot$`)),
  firstData: 2,
  updatedData: 5,
  refreshIntervalMs: 60_000,
});

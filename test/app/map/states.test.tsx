import { screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/http/ServiceError';
import { toInstant } from '../../support/builders';
import { buildVehicle } from '../../support/mapBuilders';
import { buildReport, createReportFeed, openMap, POLL_INTERVAL_MS, queryMarker } from '../../support/openMap';
import { advanceTime, pressControl } from '../../support/renderApp';
import { createScriptedNetworkMonitor, createScriptedSharedMobilityApi } from '../../support/scriptedFakes';
import { createTestMap } from '../../support/TestMap';

const SERVER_ERROR = new ServiceError('server', 'Scripted failure');
const FAILURE_MESSAGE = 'The service is unavailable right now';
const TILE_MESSAGE = 'The map could not be loaded';

test('explains a build without a Maps key', async () => {
  await openMap({ MapView: null });

  expect(screen.getByText('The map is unavailable in this build')).toBeOnTheScreen();
});

test('says that vehicles are loading', async () => {
  await openMap({ vehicleFeed: createReportFeed({ source: 'pending' }) });

  expect(screen.getByText('Loading vehicles…')).toBeOnTheScreen();
});

test('asks to zoom in when the feed has nothing for so wide a map', async () => {
  await openMap({ vehicleFeed: createReportFeed({ source: 'boxTooWide' }) });

  expect(screen.getByText('Zoom in to see vehicles')).toBeOnTheScreen();
});

test('says when no vehicle is in view', async () => {
  await openMap({ vehicles: [] });

  expect(screen.getByText('No vehicles in this area')).toBeOnTheScreen();
});

test("shows the snapshot's date", async () => {
  await openMap({ vehicleFeed: createReportFeed({ source: 'snapshot', snapshotDate: '2027-01-07' }) });

  expect(screen.getByText('Timetable of Thu 7 Jan')).toBeOnTheScreen();
});

describe('a failure of the feed', () => {
  test('keeps the previous positions and shows their age', async () => {
    const { vehicleFeed } = await openMap({ vehicles: [buildVehicle()] });
    vehicleFeed.getPositions.mockRejectedValue(SERVER_ERROR);

    await advanceTime(121_000);

    expect(queryMarker(/^Tram 9/)).toBeOnTheScreen();
    expect(screen.getByText('Positions from 2 min ago')).toBeOnTheScreen();
  });

  test('keeps the previous positions after a pan', async () => {
    const { vehicleFeed, map } = await openMap({ vehicles: [buildVehicle()] });
    vehicleFeed.getPositions.mockRejectedValue(SERVER_ERROR);

    await map.dragCamera({ zoom: 14 });

    expect(queryMarker(/^Tram 9/)).toBeOnTheScreen();
  });

  test('shows the age of the realtime data that a report still uses', async () => {
    await openMap({ vehicleFeed: createReportFeed({ error: SERVER_ERROR, realtimeUpdatedAt: toInstant('07:57') }) });

    expect(screen.getByText('Positions from 3 min ago')).toBeOnTheScreen();
  });

  test('says that positions are planned once the snapshot has taken over', async () => {
    await openMap({
      vehicleFeed: createReportFeed({ source: 'snapshot', error: SERVER_ERROR, realtimeUpdatedAt: null }),
    });

    expect(screen.getByText('No live data – planned positions')).toBeOnTheScreen();
  });

  test('shows one toast when the bikes fail too', async () => {
    const sharedMobilityApi = createScriptedSharedMobilityApi();
    sharedMobilityApi.getNearbyBikeStations.mockRejectedValue(SERVER_ERROR);

    await openMap({ vehicleFeed: createReportFeed({ error: SERVER_ERROR }), sharedMobilityApi });

    expect(screen.getAllByText(FAILURE_MESSAGE)).toHaveLength(1);
  });

  test('removes the toast while the feed defers the retry', async () => {
    await openMap({ vehicleFeed: createReportFeed({ error: SERVER_ERROR }) });

    await pressControl('Retry');

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('shows the toast again when the retry fails', async () => {
    const { vehicleFeed } = await openMap({ vehicleFeed: createReportFeed({ error: SERVER_ERROR }) });
    vehicleFeed.getPositions.mockResolvedValue(buildReport({ error: new ServiceError('server', 'Second failure') }));

    await pressControl('Retry');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('shows the positions of a successful retry', async () => {
    const { vehicleFeed } = await openMap({ vehicleFeed: createReportFeed({ error: SERVER_ERROR }) });
    vehicleFeed.getPositions.mockResolvedValue(buildReport({ vehicles: [buildVehicle()] }));

    await pressControl('Retry');

    expect(queryMarker(/^Tram 9/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('shows planned positions without a toast', async () => {
    const error = new ServiceError('offline', 'Scripted failure');
    const vehicleFeed = createReportFeed({ source: 'snapshot', realtimeUpdatedAt: null, error });

    await openMap({ vehicleFeed, networkMonitor: createScriptedNetworkMonitor({ isOnline: false }) });

    expect(screen.getByText('Offline – planned positions')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('does not report missing tiles', async () => {
    const networkMonitor = createScriptedNetworkMonitor({ isOnline: false });
    await openMap({ map: createTestMap({ loadsTiles: false }), networkMonitor });

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText(TILE_MESSAGE)).toBeNull();
  });
});

describe('tiles that do not load', () => {
  test('show a toast after 10 s', async () => {
    await openMap({ map: createTestMap({ loadsTiles: false }) });

    await advanceTime(10_000);

    expect(screen.getByText(TILE_MESSAGE)).toBeOnTheScreen();
  });

  test('are requested again for the same view by a retry', async () => {
    const { map } = await openMap({ map: createTestMap({ loadsTiles: false }) });
    await map.dragCamera({ zoom: 12 });
    await advanceTime(10_000);
    map.loadsTiles = true;

    await pressControl('Retry');
    await advanceTime(10_000);

    expect(screen.queryByText(TILE_MESSAGE)).toBeNull();
    expect(map.camera.zoom).toBe(12);
  });
});

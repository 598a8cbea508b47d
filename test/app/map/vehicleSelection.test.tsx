import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ServiceError } from '../../../src/services/http/ServiceError';
import { buildDeparture, toInstant } from '../../support/builders';
import { buildVehicle, buildVehicleRoute } from '../../support/mapBuilders';
import { buildReport, openMap, POLL_INTERVAL_MS, pressMarker } from '../../support/openMap';
import { advanceTime, pressControl } from '../../support/renderApp';
import { createScriptedTimetableApi, createScriptedVehicleFeed } from '../../support/scriptedFakes';

const HEADING = { name: 'to Wankdorf Bahnhof' };

async function selectTram(vehicleOverrides = {}, appOptions = {}) {
  const app = await openMap({ vehicles: [buildVehicle(vehicleOverrides)], route: buildVehicleRoute(), ...appOptions });
  await pressMarker(/^Tram 9/);
  return app;
}

test('shows the direction, the next stop and the delay', async () => {
  await selectTram({ delayMin: 3 });

  expect(screen.getByRole('heading', HEADING)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Bern, Zytglogge.*Next stop$/)).toBeOnTheScreen();
  expect(screen.getByText('3 minutes late')).toBeOnTheScreen();
});

test('takes the direction from the route when the report names none', async () => {
  await selectTram({ direction: '' });

  expect(screen.getByRole('heading', HEADING)).toBeOnTheScreen();
});

test('names the mode of an added trip that has no line', async () => {
  await openMap({ vehicles: [buildVehicle({ line: '' })] });

  await pressMarker('Tram, to Wankdorf Bahnhof');

  expect(screen.getByTestId('line-badge-tram')).toHaveTextContent(/Tram$/);
});

test("draws the route in the mode's colour", async () => {
  const { map } = await selectTram();

  expect(map.props.polylines).toMatchObject([{ color: '#6B3FA0', path: buildVehicleRoute().path }]);
});

test('selects a dot by a press beside it', async () => {
  const { map } = await openMap({ vehicles: [buildVehicle({ lat: 47.378, lon: 8.54 })] });
  await map.dragCamera({ zoom: 7 });

  await map.pressPosition({ lat: 47.4, lon: 8.6 });

  expect(screen.getByRole('heading', HEADING)).toBeOnTheScreen();
});

test('keeps the next stop and offers a retry when the route fails', async () => {
  const vehicleFeed = createScriptedVehicleFeed({ vehicles: [buildVehicle()] });
  vehicleFeed.getRoute.mockRejectedValue(new ServiceError('server', 'Scripted failure'));

  await selectTram({}, { vehicleFeed });

  expect(screen.getByText('Bern, Zytglogge')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'The route could not be loaded' })).toBeOnTheScreen();
});

test('keeps the selection when another source reports the vehicle under another id', async () => {
  const { vehicleFeed } = await selectTram();
  const vehicles = [buildVehicle({ tripId: 'snapshot-trip', delayMin: 1 })];
  vehicleFeed.getPositions.mockResolvedValue(buildReport({ source: 'snapshot', vehicles }));

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('1 minute late')).toBeOnTheScreen();
});

test('says that the position is unknown once the vehicle has left the reports', async () => {
  const { vehicleFeed } = await selectTram();
  vehicleFeed.getPositions.mockResolvedValue(buildReport());

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('No current position')).toBeOnTheScreen();
});

test('keeps the next stop of a vehicle that is only out of view', async () => {
  const { vehicleFeed, map } = await selectTram();
  vehicleFeed.getPositions.mockResolvedValue(buildReport());

  await map.dragCamera({ center: { lat: 47.378, lon: 8.54 } });

  expect(screen.getByLabelText(/^Bern, Zytglogge.*Next stop$/)).toBeOnTheScreen();
});

describe('without realtime data', () => {
  test("looks the delay up in the next stop's departures", async () => {
    const departure = buildDeparture({
      mode: 'tram',
      line: '9',
      planned: toInstant('08:02'),
      realtime: toInstant('08:04'),
    });

    await selectTram({ delayMin: null }, { timetableApi: createScriptedTimetableApi({ departures: [departure] }) });

    expect(screen.getByText('2 minutes late')).toBeOnTheScreen();
  });

  test('shows "planned" when the departures lack the vehicle', async () => {
    await selectTram({ delayMin: null });

    expect(screen.getByText('planned')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('removes the route', async () => {
    const { map } = await selectTram();

    await pressControl('Close');

    expect(map.props.polylines).toEqual([]);
  });

  test('follows a press on the empty map', async () => {
    const { map } = await selectTram();

    await map.pressPosition({ lat: 46.945, lon: 7.436 });

    expect(screen.queryByRole('heading', HEADING)).toBeNull();
  });

  test("follows Android's back button, which stays on the map", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectTram();
    const [, handleBackPress] = addListener.mock.lastCall;

    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(screen.queryByRole('heading', HEADING)).toBeNull();
  });
});

describe('following', () => {
  test('keeps the camera on the vehicle', async () => {
    const { map } = await selectTram();
    await pressControl('Follow', 'checkbox');

    await advanceTime(60_000);

    // The vehicle is at 7.4421, and the camera may trail it by 24 points, which are 0.001 degrees.
    expect(Math.abs(map.camera.center.lon - 7.4421)).toBeLessThan(0.0011);
  });

  test('leaves the camera alone until it is turned on', async () => {
    const { map } = await selectTram();

    await advanceTime(60_000);

    expect(map.camera.center.lon).toBeCloseTo(7.4391, 4);
  });

  test('ends when the rider moves the map', async () => {
    const { map } = await selectTram();
    await pressControl('Follow', 'checkbox');

    await map.dragCamera({ zoom: 14 });

    expect(screen.getByRole('checkbox', { name: 'Follow' })).not.toBeChecked();
  });
});

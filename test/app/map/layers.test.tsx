import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { BERN } from '../../support/builders';
import { buildSharedCar } from '../../support/feedBuilders';
import { buildVehicle } from '../../support/mapBuilders';
import { openMap, POLL_INTERVAL_MS, pressMarker, queryMarker, RIDER } from '../../support/openMap';
import { advanceTime, openTab, pressControl, restartApp } from '../../support/renderApp';
import { createScriptedSharedMobilityApi, createScriptedTimetableApi } from '../../support/scriptedFakes';

const TRAM = buildVehicle();
const BOAT = buildVehicle({ tripId: 'boat', mode: 'boat', lat: 46.945 });

describe('layer toggles', () => {
  test('hides the vehicles but not the boats', async () => {
    const { map } = await openMap({ vehicles: [TRAM, BOAT] });

    await pressControl('Vehicles', 'checkbox');

    expect(map.getMarkerLabels()).toEqual(['Boat, to Wankdorf Bahnhof', 'Your location']);
  });

  test('hides the stops', async () => {
    await openMap({ stops: [BERN] });

    await pressControl('Stops', 'checkbox');

    expect(queryMarker('Bern')).toBeNull();
  });

  test('stops polling when vehicles and boats are both hidden', async () => {
    const { vehicleFeed } = await openMap();
    await pressControl('Vehicles', 'checkbox');
    await pressControl('Boats', 'checkbox');
    vehicleFeed.getPositions.mockClear();

    await advanceTime(POLL_INTERVAL_MS);

    expect(vehicleFeed.getPositions).not.toHaveBeenCalled();
  });

  test('remembers a hidden layer after a restart', async () => {
    const app = await openMap();
    await pressControl('Bikes', 'checkbox');

    await restartApp(app);
    await openTab('Map');

    expect(screen.getByRole('checkbox', { name: 'Bikes' })).not.toBeChecked();
  });
});

describe('at country zoom', () => {
  test('draws a vehicle as a dot', async () => {
    const { map } = await openMap({ vehicles: [buildVehicle({ lat: 47.378, lon: 8.54 })] });

    await map.dragCamera({ zoom: 7 });

    expect(screen.getByTestId('dots-tram', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(map.getMarkerLabels()).toEqual(['Your location']);
  });

  test('counts the vehicles by mode', async () => {
    const { map } = await openMap({ vehicles: [TRAM, BOAT] });

    await map.dragCamera({ zoom: 7 });

    expect(screen.getByText('2 vehicles under way')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tram: 1, Boat: 1')).toBeOnTheScreen();
  });

  test('zooms to a car that is chosen from the list', async () => {
    const car = buildSharedCar();
    const { map } = await openMap({ sharedMobilityApi: createScriptedSharedMobilityApi({ cars: [car] }) });
    await map.dragCamera({ zoom: 7 });

    await pressControl(/^Casino-Parking.*on foot$/);

    expect(map.camera).toEqual({ center: { lat: car.lat, lon: car.lon }, zoom: 15 });
  });
});

describe('stops', () => {
  test('opens the departures of a pressed stop', async () => {
    const { timetableApi } = await openMap({ stops: [BERN] });

    await pressMarker('Bern');

    expect(timetableApi.getDepartures.mock.lastCall[0]).toBe('8507000');
  });

  test("opens a stop that lies under the rider's marker", async () => {
    const { timetableApi } = await openMap({ stops: [{ ...BERN, ...RIDER }] });

    await pressMarker('Your location');

    expect(timetableApi.getDepartures.mock.lastCall[0]).toBe('8507000');
  });

  test('shows the nearest stops of the timetable without a snapshot', async () => {
    await openMap({ stops: null, timetableApi: createScriptedTimetableApi({ nearbyStops: [BERN] }) });

    expect(queryMarker('Bern')).toBeOnTheScreen();
  });
});

describe('the list for screen readers', () => {
  test('has the nearby vehicles, nearest first', async () => {
    await openMap({ vehicles: [buildVehicle({ tripId: 'far', line: '6', lat: 46.96, delayMin: 2 }), TRAM] });

    expect(
      screen.getAllByRole('button', { name: /^Tram .* k?m$/ }).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Tram 9, to Wankdorf Bahnhof, 260 m', 'Tram 6, to Wankdorf Bahnhof, 2 minutes late, 1.5 km']);
  });

  test('opens the departures of a nearby stop', async () => {
    const { timetableApi } = await openMap({ stops: [BERN] });

    await pressControl('Bern, 260 m');

    expect(timetableApi.getDepartures.mock.lastCall[0]).toBe('8507000');
  });
});

test("Android's back button collapses the expanded list", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openMap();
  await pressControl('Expand the list');
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('button', { name: 'Expand the list' })).toBeOnTheScreen();
});

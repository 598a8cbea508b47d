import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DEFAULT_SETTINGS } from '../../../src/domain/profile/defaultSettings';
import { buildEndpoint, THUN } from '../../support/builders';
import { openMap, RIDER } from '../../support/openMap';
import { advanceTime, pressControl } from '../../support/renderApp';
import { createScriptedLocationSource } from '../../support/scriptedFakes';

const ZURICH = { lat: 47.378, lon: 8.54 };
const NO_ACCESS_NOTICE = 'Perron cannot use your location';

function openMapWithLocation(locationOptions, appOptions = {}) {
  return openMap({
    locationSource: createScriptedLocationSource({ position: RIDER, ...locationOptions }),
    ...appOptions,
  });
}

describe('the first camera', () => {
  test('is on the rider', async () => {
    const { map } = await openMap();

    expect(map.camera).toEqual({ center: RIDER, zoom: 15 });
  });

  test('is on the last origin without location access', async () => {
    const profile = { settings: { ...DEFAULT_SETTINGS, lastOrigin: buildEndpoint(THUN) } };

    const { map } = await openMapWithLocation({ access: 'denied' }, { profile });

    expect(map.camera).toEqual({ center: { lat: 46.7549, lon: 7.6296 }, zoom: 15 });
  });

  test('is on Bern at zoom 8 without location access or a last origin', async () => {
    const { map } = await openMapWithLocation({ access: 'denied' });

    expect(map.camera).toEqual({ center: { lat: 46.9489, lon: 7.4391 }, zoom: 8 });
  });

  test('moves to the first position when that arrives late', async () => {
    const { map, locationSource } = await openMapWithLocation({ position: null });

    await act(async () => locationSource.moveTo(ZURICH));

    expect(map.camera).toEqual({ center: ZURICH, zoom: 15 });
  });

  test('ignores a late position once the rider has moved the map', async () => {
    const { map, locationSource } = await openMapWithLocation({ position: null });
    await map.dragCamera({ zoom: 9 });

    await act(async () => locationSource.moveTo(ZURICH));

    expect(map.camera.zoom).toBe(9);
  });
});

describe('the recentre button', () => {
  test('returns to the rider', async () => {
    const { map } = await openMap();
    await map.dragCamera({ center: ZURICH, zoom: 9 });

    await pressControl('Show my location');

    expect(map.camera).toEqual({ center: RIDER, zoom: 15 });
  });

  test('asks for an undetermined permission and then centres on the rider', async () => {
    const { map } = await openMapWithLocation({ access: 'undetermined' });

    await pressControl('Show my location');

    expect(map.camera).toEqual({ center: RIDER, zoom: 15 });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains a refused permission', async () => {
    await openMapWithLocation({ access: 'undetermined', accessAfterRequest: 'denied' });

    await pressControl('Show my location');

    expect(screen.getByText(NO_ACCESS_NOTICE)).toBeOnTheScreen();
  });

  test('hides the explanation after 8 s', async () => {
    await openMapWithLocation({ access: 'blocked' });
    await pressControl('Show my location');

    await advanceTime(8000);

    expect(screen.queryByText(NO_ACCESS_NOTICE)).toBeNull();
  });

  test('offers the system settings for a blocked permission', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openMapWithLocation({ access: 'blocked' });
    await pressControl('Show my location');

    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('says that it is looking while no position has arrived', async () => {
    await openMapWithLocation({ position: null });

    await pressControl('Show my location');

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });
});

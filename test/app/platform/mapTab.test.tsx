import { screen } from '@testing-library/react-native';
import { MapMarker as NativeMarker } from 'react-native-maps';
import { GoogleMap } from '../../../src/platform/map/GoogleMap';
import { buildVehicle } from '../../support/mapBuilders';
import { emitMapEvent, getNativeChildren, startNativeMap } from '../../support/nativeGoogleMap';
import { advanceTime, openTab, renderApp } from '../../support/renderApp';
import { createScriptedVehicleFeed } from '../../support/scriptedFakes';

// Zoom 15 around Bern's railway station.
const REGION = { latitude: 46.9489, longitude: 7.4391, latitudeDelta: 0.012, longitudeDelta: 0.016737 };

/** Opens the Map tab on the production map, and returns the native marker of a tram on line 9. */
async function renderTramMarker() {
  await renderApp({ MapView: GoogleMap, vehicleFeed: createScriptedVehicleFeed({ vehicles: [buildVehicle()] }) });
  await openTab('Map');
  await startNativeMap(REGION);
  await advanceTime();
  return getNativeChildren(/Marker/).find(({ props }) => /Tram 9/.test(props.accessibilityLabel));
}

test('the Map tab shows a vehicle as a Google Maps marker with its line', async () => {
  expect(await renderTramMarker()).toHaveTextContent('9');
});

test('a press on the Google Maps marker shows the direction of the vehicle', async () => {
  const marker = await renderTramMarker();

  await emitMapEvent('onMarkerPress', { id: marker?.props.identifier });
  await advanceTime();

  expect(screen.getByText(/Wankdorf Bahnhof/)).toBeOnTheScreen();
});

test('the Google Maps marker moves between two polls', async () => {
  const setCoordinates = jest.spyOn(NativeMarker.prototype, 'setCoordinates');
  await renderTramMarker();

  await advanceTime(10_000);

  expect(setCoordinates.mock.lastCall?.[0].longitude).toBeCloseTo(7.4396, 4);
});

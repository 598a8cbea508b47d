import { render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { GoogleMap } from '../../../src/platform/map/GoogleMap';
import { buildMapProps } from '../../support/buildMapProps';
import {
  emitMapEvent,
  getNativeMap,
  REGION,
  renderReadyMap,
  startNativeMap,
  waitForNativeProps,
} from '../../support/nativeGoogleMap';

// The view's centre lies 100 points below that of the padded area.
const EXPECTED_VIEWPORT = {
  center: { lat: expect.closeTo(46.5737, 4), lon: expect.closeTo(7.44, 4) },
  zoom: expect.closeTo(8, 4),
  size: { width: 390, height: 760 },
};
const THUN_CAMERA = { center: { lat: 46.75, lon: 7.63 }, zoom: 14 };
const NATIVE_THUN_CAMERA = { center: { latitude: 46.75, longitude: 7.63 }, zoom: 14, heading: 0, pitch: 0 };

const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('camera', () => {
  test('reports the whole view once the map is ready', async () => {
    const { onCameraIdle } = await renderReadyMap();

    expect(onCameraIdle).toHaveBeenLastCalledWith(EXPECTED_VIEWPORT);
  });

  test('reports the whole view during a gesture', async () => {
    const { onCameraMove } = await renderReadyMap();

    await emitMapEvent('onRegionChange', { region: REGION, isGesture: true });

    expect(onCameraMove).toHaveBeenCalledWith(EXPECTED_VIEWPORT, true);
  });

  test('reports the zoom level at which it comes to rest', async () => {
    const { onCameraIdle } = await renderReadyMap();

    await emitMapEvent('onRegionChangeComplete', { region: { ...REGION, longitudeDelta: 1.071167 } });

    expect(onCameraIdle.mock.lastCall[0].zoom).toBeCloseTo(9);
  });

  test('ignores the empty region of a map without a size', async () => {
    const { onCameraMove } = await renderReadyMap();

    await emitMapEvent('onRegionChange', {
      region: { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 },
    });

    expect(onCameraMove).not.toHaveBeenCalled();
  });

  test('reports the view again after a change of padding', async () => {
    const props = await renderReadyMap();
    props.onCameraIdle.mockClear();

    screen.rerender(<GoogleMap {...props} padding={{ top: 100, bottom: 120 }} />);
    await waitForNativeProps();

    expect(props.onCameraIdle).toHaveBeenCalledTimes(1);
  });

  test('animates a move with a duration', async () => {
    const { ref } = await renderReadyMap();

    ref.current?.moveCamera(THUN_CAMERA, 280);

    expect(animateCamera).toHaveBeenCalledWith(NATIVE_THUN_CAMERA, { duration: 280 });
  });

  test('resumes an animation that a change of padding interrupts', async () => {
    const props = await renderReadyMap();

    props.ref.current?.moveCamera(THUN_CAMERA, 280);
    screen.rerender(<GoogleMap {...props} padding={{ top: 100, bottom: 120 }} />);
    await waitForNativeProps();

    expect(animateCamera).toHaveBeenLastCalledWith(NATIVE_THUN_CAMERA, { duration: 230 });
  });

  test('does not animate a move with a duration of 0', async () => {
    const { ref } = await renderReadyMap();

    ref.current?.moveCamera(THUN_CAMERA, 0);

    expect(setCamera).toHaveBeenLastCalledWith(NATIVE_THUN_CAMERA);
  });

  test('stays where the rider left it when Android attaches the map again', async () => {
    await renderReadyMap();
    setCamera.mockClear();

    await emitMapEvent('onMapReady');

    expect(setCamera).not.toHaveBeenCalled();
  });

  test('defers a move until the map is ready', async () => {
    const props = buildMapProps();
    render(<GoogleMap {...props} />);

    props.ref.current?.moveCamera(THUN_CAMERA, 280);
    await startNativeMap(REGION);

    expect(setCamera.mock.calls).toEqual([[NATIVE_THUN_CAMERA]]);
  });
});

describe('presses', () => {
  test('reports the id of a pressed marker', async () => {
    const { onMarkerPress } = await renderReadyMap();

    await emitMapEvent('onMarkerPress', { id: 'tram-9' });

    expect(onMarkerPress).toHaveBeenCalledWith('tram-9');
  });

  test('tells Android not to move the camera to a pressed marker', async () => {
    await renderReadyMap();

    expect(getNativeMap().props.moveOnMarkerPress).toBe(false);
  });

  test('reports a press on the map in points, although Android sends pixels', async () => {
    const { onPress } = await renderReadyMap();

    await emitMapEvent('onPress', { coordinate: { latitude: 46.95, longitude: 7.44 }, position: { x: 585, y: 840 } });

    expect(onPress).toHaveBeenCalledWith({ x: expect.closeTo(195), y: expect.closeTo(280) });
  });

  test('does not report a marker press as a press on the map', async () => {
    const { onPress } = await renderReadyMap();

    await emitMapEvent('onPress', { action: 'marker-press', coordinate: { latitude: 46.95, longitude: 7.44 } });

    expect(onPress).not.toHaveBeenCalled();
  });
});

test('reports loaded tiles', async () => {
  const { onTilesLoaded } = await renderReadyMap();

  await emitMapEvent('onMapLoaded');

  expect(onTilesLoaded).toHaveBeenCalledTimes(1);
});

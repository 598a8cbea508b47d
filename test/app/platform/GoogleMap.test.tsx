import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { MapMarker as NativeMarker } from 'react-native-maps';
import { GoogleMap } from '../../../src/platform/map/GoogleMap';
import type { MapProps } from '../../../src/platform/map/MapProps';
import { buildMapMarker, buildMapProps } from '../../support/buildMapProps';
import {
  emitMapEvent,
  getNativeChildren,
  getNativeMap,
  startNativeMap,
  waitForNativeProps,
} from '../../support/nativeGoogleMap';

// The 390 × 360 points inside the padding, at zoom 8 with 46.95, 7.44 in their centre.
const REGION = { latitude: 46.945744, longitude: 7.44, latitudeDelta: 1.349945, longitudeDelta: 2.142334 };
// The view's centre lies 100 points below that of the padded area.
const EXPECTED_VIEWPORT = {
  center: { lat: expect.closeTo(46.5737, 4), lon: expect.closeTo(7.44, 4) },
  zoom: expect.closeTo(8, 4),
  size: { width: 390, height: 760 },
};
const THUN_CAMERA = { center: { lat: 46.75, lon: 7.63 }, zoom: 14 };
const NATIVE_THUN_CAMERA = { center: { latitude: 46.75, longitude: 7.63 }, zoom: 14, heading: 0, pitch: 0 };
const ROUTE = {
  id: 'route',
  path: [
    { lat: 46.95, lon: 7.44 },
    { lat: 46.75, lon: 7.63 },
  ],
  color: '#C8102E',
  width: 4,
  isDashed: false,
};

const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
const setCoordinates = jest.spyOn(NativeMarker.prototype, 'setCoordinates');
const redraw = jest.spyOn(NativeMarker.prototype, 'redraw');

async function renderReadyMap(overrides: Partial<MapProps> = {}) {
  const props = buildMapProps(overrides);
  render(<GoogleMap {...props} />);
  await startNativeMap(REGION);
  return props;
}

function finishInitialTracking(): void {
  act(() => jest.advanceTimersByTime(500));
}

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

  test('defers a move until the map is ready', async () => {
    const props = buildMapProps();
    render(<GoogleMap {...props} />);

    props.ref.current?.moveCamera(THUN_CAMERA, 280);
    await startNativeMap(REGION);

    expect(setCamera.mock.calls).toEqual([[NATIVE_THUN_CAMERA]]);
  });
});

describe('markers', () => {
  test('centres the content of a marker on its position', async () => {
    await renderReadyMap({ markers: [buildMapMarker()] });

    const [marker] = getNativeChildren(/Marker/);
    expect(marker).toHaveTextContent('9');
    expect(marker.props).toMatchObject({
      coordinate: { latitude: 46.95, longitude: 7.44 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  test('orders the native markers by id, whatever the order of the prop', async () => {
    await renderReadyMap({ markers: [buildMapMarker({ id: 'b' }), buildMapMarker({ id: 'a' })] });

    expect(getNativeChildren(/Marker/).map(({ props }) => props.identifier)).toEqual(['a', 'b']);
  });

  test('stops tracking view changes after the content has rendered', async () => {
    await renderReadyMap({ markers: [buildMapMarker()] });

    finishInitialTracking();

    expect(getNativeChildren(/Marker/)[0].props.tracksViewChanges).toBe(false);
  });

  test.each([
    ['east', 1],
    ['north', 0],
  ])('a contentKey of %s after north causes %i redraws', async (contentKey, expectedCount) => {
    const props = await renderReadyMap({ markers: [buildMapMarker({ contentKey: 'north' })] });
    finishInitialTracking();
    redraw.mockClear();

    screen.rerender(<GoogleMap {...props} markers={[buildMapMarker({ contentKey })]} />);

    expect(redraw).toHaveBeenCalledTimes(expectedCount);
  });

  test('moves a marker through a native command', async () => {
    const { ref } = await renderReadyMap({ markers: [buildMapMarker({ id: 'tram-9' })] });

    ref.current?.moveMarker('tram-9', { lat: 46.96, lon: 7.45 });

    expect(setCoordinates).toHaveBeenCalledWith({ latitude: 46.96, longitude: 7.45 });
  });

  test('ignores a move of a marker that was removed', async () => {
    const props = await renderReadyMap({ markers: [buildMapMarker({ id: 'tram-9' })] });
    screen.rerender(<GoogleMap {...props} markers={[]} />);

    props.ref.current?.moveMarker('tram-9', { lat: 46.96, lon: 7.45 });

    expect(setCoordinates).not.toHaveBeenCalled();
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

test('draws a polyline', async () => {
  await renderReadyMap({ polylines: [ROUTE] });

  expect(getNativeChildren(/Polyline/)[0].props.coordinates).toEqual([
    { latitude: 46.95, longitude: 7.44 },
    { latitude: 46.75, longitude: 7.63 },
  ]);
});

test('measures dashes in pixels on Android and in metres on iOS', async () => {
  await renderReadyMap({ polylines: [{ ...ROUTE, isDashed: true }] });

  const [dashLength] = getNativeChildren(/Polyline/)[0].props.lineDashPattern;
  expect(dashLength).toBeCloseTo(Platform.OS === 'android' ? 8 : 1668, 0);
});

test('reports loaded tiles', async () => {
  const { onTilesLoaded } = await renderReadyMap();

  await emitMapEvent('onMapLoaded');

  expect(onTilesLoaded).toHaveBeenCalledTimes(1);
});

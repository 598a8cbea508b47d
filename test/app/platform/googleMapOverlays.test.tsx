import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MapMarker as NativeMarker, Polyline } from 'react-native-maps';
import { GoogleMap } from '../../../src/platform/map/GoogleMap';
import { buildMapMarker } from '../../support/buildMapProps';
import { getNativeChildren, renderReadyMap } from '../../support/nativeGoogleMap';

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

const setCoordinates = jest.spyOn(NativeMarker.prototype, 'setCoordinates');
const redraw = jest.spyOn(NativeMarker.prototype, 'redraw');
const renderNativeMarker = jest.spyOn(NativeMarker.prototype, 'render');

function finishInitialTracking(): void {
  act(() => jest.advanceTimersByTime(500));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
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

  test('does not render a marker whose values are the same', async () => {
    const props = await renderReadyMap({ markers: [buildMapMarker()] });
    renderNativeMarker.mockClear();

    screen.rerender(<GoogleMap {...props} markers={[buildMapMarker()]} />);

    expect(renderNativeMarker).not.toHaveBeenCalled();
  });

  test('applies a new position', async () => {
    const props = await renderReadyMap({ markers: [buildMapMarker()] });

    screen.rerender(<GoogleMap {...props} markers={[buildMapMarker({ position: { lat: 46.96, lon: 7.45 } })]} />);

    expect(getNativeChildren(/Marker/)[0].props.coordinate).toEqual({ latitude: 46.96, longitude: 7.45 });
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

describe('polylines', () => {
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

  test('mounts a new native polyline when a dashed one becomes solid', async () => {
    const props = await renderReadyMap({ polylines: [{ ...ROUTE, isDashed: true }] });
    const dashedPolyline = screen.UNSAFE_getByType(Polyline).instance;

    screen.rerender(<GoogleMap {...props} polylines={[ROUTE]} />);

    expect(screen.UNSAFE_getByType(Polyline).instance === dashedPolyline).toBe(false);
  });
});

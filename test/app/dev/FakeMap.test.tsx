import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FakeMap } from '../../../dev/map/FakeMap';
import { createProjection } from '../../../src/domain/geometry/mercator';
import type { MapProps } from '../../../src/platform/map/MapProps';
import { buildMapMarker, buildMapProps } from '../../support/buildMapProps';

const BERN = { lat: 46.95, lon: 7.44 };
const THUN = { lat: 46.75, lon: 7.63 };
const PADDED_CENTER = { x: expect.closeTo(195), y: expect.closeTo(280) };

function renderMap(overrides: Partial<MapProps> = {}) {
  const props = buildMapProps(overrides);
  render(<FakeMap {...props} />, { wrapper: GestureHandlerRootView });
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
  return { ...props, getIdleViewport: () => props.onCameraIdle.mock.lastCall[0] };
}

beforeEach(() => jest.useFakeTimers());

test('shows the initial camera in the centre of the area inside the padding', () => {
  const { getIdleViewport } = renderMap({ initialCamera: { center: BERN, zoom: 8 } });

  expect(createProjection(getIdleViewport()).projectPosition(BERN)).toEqual(PADDED_CENTER);
});

test('comes to rest on the target of an animated move', () => {
  const { ref, getIdleViewport } = renderMap();

  act(() => ref.current?.moveCamera({ center: THUN, zoom: 14 }, 280));
  act(() => jest.advanceTimersByTime(300));

  expect(createProjection(getIdleViewport()).projectPosition(THUN)).toEqual(PADDED_CENTER);
});

test('keeps the camera in the centre of the padded area when the padding changes', () => {
  const { getIdleViewport, ...props } = renderMap({ initialCamera: { center: BERN, zoom: 8 } });

  screen.rerender(<FakeMap {...props} padding={{ top: 100, bottom: 100 }} />);

  expect(createProjection(getIdleViewport()).projectPosition(BERN).y).toBeCloseTo(380);
});

test('zooms in on the mouse wheel', () => {
  const { getIdleViewport } = renderMap({ initialCamera: { center: BERN, zoom: 8 } });
  const currentTarget = { getBoundingClientRect: () => ({ left: 0, top: 0 }) };

  fireEvent(screen.getByTestId('map'), 'wheel', { deltaY: -240, clientX: 100, clientY: 100, currentTarget });
  act(() => jest.advanceTimersByTime(150));

  expect(getIdleViewport().zoom).toBe(9);
});

test('reports the id of a pressed marker', () => {
  const { onMarkerPress } = renderMap({ markers: [buildMapMarker({ id: 'tram-9', accessibilityLabel: 'Tram 9' })] });

  fireEvent.press(screen.getByRole('button', { name: 'Tram 9' }));

  expect(onMarkerPress).toHaveBeenCalledWith('tram-9');
});

// Plays the native side of the production map.
import { act, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import type { Region } from 'react-native-maps';
import type { ReactTestInstance } from 'react-test-renderer';
import { GoogleMap } from '../../src/platform/map/GoogleMap';
import type { MapProps } from '../../src/platform/map/MapProps';
import { buildMapProps } from './buildMapProps';

const MAP_SIZE = { width: 390, height: 760 };
// The 390 × 360 points inside the padding, at zoom 8 with 46.95, 7.44 in their centre.
export const REGION = { latitude: 46.945744, longitude: 7.44, latitudeDelta: 1.349945, longitudeDelta: 2.142334 };

export function getNativeMap(): ReactTestInstance {
  return screen.getByTestId('map');
}

export function getNativeChildren(typePattern: RegExp): ReactTestInstance[] {
  return getNativeMap().findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
}

/** Calls the handler on the native view; `fireEvent` could also reach a wrapper's prop of the same name. */
export async function emitMapEvent(handlerName: string, nativeEvent: object = {}): Promise<void> {
  await act(async () => getNativeMap().props[handlerName]({ nativeEvent }));
}

/** Needs fake timers. */
export async function waitForNativeProps(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Lays the map out and reports it as ready, with `region` as the area inside its padding. */
export async function startNativeMap({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Promise<void> {
  NativeModules.RNMapsAirModule.getMapBoundaries.mockResolvedValue({
    northEast: { latitude: latitude + latitudeDelta / 2, longitude: longitude + longitudeDelta / 2 },
    southWest: { latitude: latitude - latitudeDelta / 2, longitude: longitude - longitudeDelta / 2 },
  });
  await emitMapEvent('onLayout', { layout: MAP_SIZE });
  await emitMapEvent('onMapReady');
  await waitForNativeProps();
}

export async function renderReadyMap(overrides: Partial<MapProps> = {}) {
  const props = buildMapProps(overrides);
  render(<GoogleMap {...props} />);
  await startNativeMap(REGION);
  return props;
}

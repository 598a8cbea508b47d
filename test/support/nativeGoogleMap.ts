// Plays the native side of the production map.
import { act, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import type { Region } from 'react-native-maps';
import type { ReactTestInstance } from 'react-test-renderer';

const MAP_SIZE = { width: 390, height: 760 };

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

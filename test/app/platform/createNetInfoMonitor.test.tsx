import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetInfoMonitor } from '../../../src/platform/createNetInfoMonitor';
import type { NetworkMonitor } from '../../../src/platform/NetworkMonitor';

// Only the native module is replaced, so that netinfo's own reachability check runs.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const DISCONNECTED = { type: 'none', isConnected: false };

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startMonitor(nativeState: object): Promise<NetworkMonitor> {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const monitor = createNetInfoMonitor();
  await flushPromises();
  return monitor;
}

function emitNativeState(nativeState: object): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
}

test('is online while the connection is unknown', async () => {
  const monitor = await startMonitor({ type: 'unknown', isConnected: null });

  expect(monitor.getStatus()).toEqual({ isOnline: true, isCellular: false });
});

test('reports a cellular connection', async () => {
  const monitor = await startMonitor(CELLULAR);

  expect(monitor.getStatus()).toEqual({ isOnline: true, isCellular: true });
});

test('goes offline when the system loses its connection', async () => {
  const monitor = await startMonitor(WIFI);

  emitNativeState(DISCONNECTED);

  expect(monitor.getStatus()).toEqual({ isOnline: false, isCellular: false });
});

test('notifies a listener only when the status changes', async () => {
  const monitor = await startMonitor(WIFI);
  const listener = jest.fn();
  monitor.subscribe(listener);

  emitNativeState(WIFI);
  emitNativeState(DISCONNECTED);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reads the connection again when the app returns to the foreground', async () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const monitor = await startMonitor(DISCONNECTED);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);

  addAppStateListener.mock.lastCall?.[1]('active');
  await flushPromises();

  expect(monitor.getStatus().isOnline).toBe(true);
});

test('sends no request of its own', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));

  await startMonitor(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});

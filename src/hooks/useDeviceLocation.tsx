import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Linking } from 'react-native';
import type { LocationAccess, LocationFix, LocationSource } from '../platform/LocationSource';
import { useDependencies } from './useDependencies';
import { useIsAppInForeground } from './useIsScreenActive';

export interface LocationState {
  access: LocationAccess;
  fix: LocationFix | null;
  /** False while `fix` is the system's cached one, or dates from before the app last left the foreground. */
  isFixCurrent: boolean;
}

interface DeviceLocation extends LocationState {
  /** Shows the permission dialog, or the system settings when only those can grant access. */
  requestAccess(): Promise<void>;
}

const DeviceLocationContext = createContext<DeviceLocation | null>(null);

/** Reads what the system already knows, without waiting for a new fix. */
export async function readLocationState(locationSource: LocationSource): Promise<LocationState> {
  const access = await locationSource.getAccess();
  const fix = access === 'granted' ? await locationSource.getLastKnownFix() : null;
  return { access, fix, isFixCurrent: false };
}

/** Keeps the previous fix when the system has no cached one, and a current fix that arrived during the read. */
function mergeLocationState(previous: LocationState, read: LocationState): LocationState {
  if (read.access !== 'granted') return read;
  return previous.isFixCurrent ? previous : { ...read, fix: read.fix ?? previous.fix };
}

export function DeviceLocationProvider(props: { initialState: LocationState; children: ReactNode }): ReactElement {
  const { locationSource } = useDependencies();
  const isInForeground = useIsAppInForeground();
  const [state, setState] = useState(props.initialState);

  const readState = useCallback(
    (): Promise<void> =>
      readLocationState(locationSource).then((read) => setState((previous) => mergeLocationState(previous, read))),
    [locationSource],
  );

  // Access can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isInForeground) void readState();
  }, [isInForeground, readState]);

  useEffect(() => {
    if (!isInForeground || state.access !== 'granted') return undefined;
    const stopWatching = locationSource.watchFixes(
      (fix) => setState({ access: 'granted', fix, isFixCurrent: true }),
      () => void readState(),
    );
    return () => {
      stopWatching();
      setState((previous) => ({ ...previous, isFixCurrent: false }));
    };
  }, [isInForeground, state.access, locationSource, readState]);

  const deviceLocation = useMemo(
    (): DeviceLocation => ({
      ...state,
      async requestAccess() {
        if (state.access === 'blocked' || state.access === 'servicesOff') return Linking.openSettings();
        await locationSource.requestAccess();
        return readState();
      },
    }),
    [state, locationSource, readState],
  );

  return <DeviceLocationContext value={deviceLocation}>{props.children}</DeviceLocationContext>;
}

export function useDeviceLocation(): DeviceLocation {
  const deviceLocation = useContext(DeviceLocationContext);
  if (deviceLocation === null) throw new Error('useDeviceLocation requires a DeviceLocationProvider');
  return deviceLocation;
}

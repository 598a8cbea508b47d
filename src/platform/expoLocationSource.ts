import * as Location from 'expo-location';
import type { LocationAccess, LocationFix, LocationSource } from './LocationSource';

/** A fix without an accuracy counts as approximate. */
const UNKNOWN_ACCURACY_METERS = 5000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 25,
  // Otherwise Android asks to turn on Google's location accuracy at the start of every watch.
  mayShowUserSettingsDialog: false,
};

function createFix({ coords }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy ?? UNKNOWN_ACCURACY_METERS };
}

async function resolveAccess(getPermission: () => Promise<Location.PermissionResponse>): Promise<LocationAccess> {
  try {
    // First, because iOS reports the permission as denied while location services are off.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { status, canAskAgain } = await getPermission();
    if (status === Location.PermissionStatus.GRANTED) return 'granted';
    if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    return canAskAgain ? 'denied' : 'blocked';
  } catch {
    return 'denied';
  }
}

async function getLastKnownFix(): Promise<LocationFix | null> {
  // Rejects without the permission.
  const location = await Location.getLastKnownPositionAsync().catch(() => null);
  return location === null ? null : createFix(location);
}

function watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): () => void {
  // The subscription arrives asynchronously, so events can still come after the caller has stopped.
  let isStopped = false;
  const reportFix = (location: Location.LocationObject): void => {
    if (!isStopped) onFix(createFix(location));
  };
  const reportError = (): void => {
    if (!isStopped) onError();
  };
  const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, reportFix, reportError).catch(reportError);
  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

export const expoLocationSource: LocationSource = {
  getAccess: () => resolveAccess(Location.getForegroundPermissionsAsync),
  requestAccess: () => resolveAccess(Location.requestForegroundPermissionsAsync),
  getLastKnownFix,
  watchFixes,
};

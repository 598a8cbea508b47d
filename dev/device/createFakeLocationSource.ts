import type { Position } from '../../src/domain/geometry/position';
import type { LocationAccess, LocationFix, LocationSource } from '../../src/platform/LocationSource';

interface FakeLocationSource extends LocationSource {
  setPosition(position: Position): void;
}

const ACCURACY_METERS = 15;

function createFix({ lat, lon }: Position): LocationFix {
  return { lat, lon, accuracyMeters: ACCURACY_METERS };
}

/** The rider always answers the permission dialog with `access`. */
export function createFakeLocationSource(access: LocationAccess, initialPosition: Position): FakeLocationSource {
  const listeners = new Set<(fix: LocationFix) => void>();
  let fix = createFix(initialPosition);
  return {
    getAccess: async () => access,
    requestAccess: async () => access,
    getLastKnownFix: async () => (access === 'granted' ? fix : null),
    watchFixes(onFix, onError) {
      if (access === 'granted') listeners.add(onFix);
      const timer = setTimeout(() => (access === 'granted' ? onFix(fix) : onError()));
      return () => {
        clearTimeout(timer);
        listeners.delete(onFix);
      };
    },
    setPosition(position) {
      fix = createFix(position);
      listeners.forEach((listener) => listener(fix));
    },
  };
}

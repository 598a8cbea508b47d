import type { Position } from '../domain/geometry/position';

export interface LocationFix extends Position {
  /** Several kilometres when the rider allows approximate location only. */
  accuracyMeters: number;
}

/** `denied`: the system may ask again. `blocked`: only the system settings can grant it. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'servicesOff';

/** No method rejects. */
export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog. */
  requestAccess(): Promise<LocationAccess>;
  /** The system's cached fix of any age, without waiting for a new one; null when it has none. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Reports a first fix and then each move, until the returned function is called. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): () => void;
}

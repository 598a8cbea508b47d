import { useState } from 'react';
import { roundPosition, type Position } from '../../domain/geometry/position';
import { useDeviceLocation, type LocationState } from '../../hooks/useDeviceLocation';

/** Half the radius within which the rider counts as being at a Place. */
const MAX_ACCURACY_METERS = 150;

type PositionError = 'noAccess' | 'locating' | 'approximate';

export interface PlacePosition {
  isEnabled: boolean;
  /** Both are null while `isEnabled` is false; otherwise exactly one is. */
  position: Position | null;
  error: PositionError | null;
  setEnabled(isEnabled: boolean): void;
}

function checkFix({ access, fix, isFixCurrent }: LocationState): Pick<PlacePosition, 'position' | 'error'> {
  if (access !== 'granted') return { position: null, error: 'noAccess' };
  if (fix === null || !isFixCurrent) return { position: null, error: 'locating' };
  if (fix.accuracyMeters > MAX_ACCURACY_METERS) return { position: null, error: 'approximate' };
  return { position: roundPosition(fix), error: null };
}

/** The state of "Use my current position". Enabling it asks for location access if necessary. */
export function usePlacePosition(): PlacePosition {
  const location = useDeviceLocation();
  const [isEnabled, setIsEnabled] = useState(false);
  return {
    isEnabled,
    ...(isEnabled ? checkFix(location) : { position: null, error: null }),
    setEnabled(nextIsEnabled) {
      setIsEnabled(nextIsEnabled);
      if (nextIsEnabled && location.access !== 'granted') void location.requestAccess();
    },
  };
}

import { useEffect, useRef } from 'react';
import { useDeviceLocation } from './useDeviceLocation';

/** Shows the permission dialog the first time that a screen needs the rider's position. */
export function useLocationPrompt(isPositionNeeded: boolean): void {
  const { access, requestAccess } = useDeviceLocation();
  const hasPromptedRef = useRef(false);
  useEffect(() => {
    if (!isPositionNeeded || access !== 'undetermined' || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void requestAccess();
  }, [isPositionNeeded, access, requestAccess]);
}

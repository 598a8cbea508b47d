import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Position } from '../../../domain/geometry/position';
import { STREET_ZOOM } from '../../../domain/map/zoomLevels';
import { SECOND_MS } from '../../../domain/time/duration';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { MapCamera } from './useMapCamera';

const NOTICE_DURATION_MS = 8 * SECOND_MS;

export interface Recenter {
  /** True for a few seconds after `recenter` found no position. */
  isNoticeVisible: boolean;
  recenter(): Promise<void>;
  /** Hides the notice, and leaves the camera where it is when a position arrives later. */
  cancel(): void;
}

/** Centres the map on the rider, at once or when the first position arrives. */
export function useRecenter({ focus, moveCamera }: MapCamera, centersOnFirstFix: boolean): Recenter {
  const { access, fix, requestAccess } = useDeviceLocation();
  const isAwaitingFixRef = useRef(centersOnFirstFix && fix === null);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);

  function centerOnRider(position: Position): void {
    isAwaitingFixRef.current = false;
    moveCamera(position, Math.max(focus.zoom, STREET_ZOOM));
  }

  const handleFix = useEffectEvent(centerOnRider);
  useEffect(() => {
    if (fix !== null && isAwaitingFixRef.current) handleFix(fix);
  }, [fix]);

  useEffect(() => {
    if (!isNoticeVisible) return undefined;
    const timer = setTimeout(() => setIsNoticeVisible(false), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isNoticeVisible]);

  return {
    isNoticeVisible: isNoticeVisible && fix === null,
    async recenter() {
      if (fix !== null) return centerOnRider(fix);
      isAwaitingFixRef.current = true;
      // In the other states `requestAccess` leaves the app for the system settings, which the notice offers instead.
      if (access === 'undetermined' || access === 'denied') await requestAccess();
      return setIsNoticeVisible(true);
    },
    cancel() {
      setIsNoticeVisible(false);
      isAwaitingFixRef.current = false;
    },
  };
}

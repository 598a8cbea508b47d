import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Camera, Viewport } from '../../../domain/geometry/mercator';
import type { Position } from '../../../domain/geometry/position';
import { getFocusCamera } from '../../../domain/map/camera';
import type { MapHandle, MapPadding } from '../../../platform/map/MapProps';

const CAMERA_ANIMATION_MS = 400;

export interface MapCamera {
  /** Where the camera last came to rest; null until the map has its first camera. */
  viewport: Viewport | null;
  padding: MapPadding;
  /** The centre of the area that no control covered when the camera came to rest, and the zoom. */
  focus: Camera;
  setViewport(viewport: Viewport): void;
  moveCamera(center: Position, zoom: number): void;
}

export function useMapCamera(
  mapRef: RefObject<MapHandle | null>,
  initialCamera: Camera,
  padding: MapPadding,
): MapCamera {
  const [{ viewport, focus }, setState] = useState<Pick<MapCamera, 'viewport' | 'focus'>>({
    viewport: null,
    focus: initialCamera,
  });
  const [target, setTarget] = useState<Camera | null>(null);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  // A move waits for the render, because the selection that causes it also changes the padding.
  const moveToTarget = useEffectEvent((camera: Camera) => mapRef.current?.moveCamera(camera, durationMs));
  useEffect(() => {
    if (target !== null) moveToTarget(target);
  }, [target]);

  return {
    viewport,
    padding,
    focus,
    setViewport: (nextViewport) => setState({ viewport: nextViewport, focus: getFocusCamera(nextViewport, padding) }),
    moveCamera: ({ lat, lon }, zoom) => setTarget({ center: { lat, lon }, zoom }),
  };
}

import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { default as MapView, MapViewProps } from 'react-native-maps';
import { createProjection, type Camera, type Size, type Viewport } from '../../domain/geometry/mercator';
import { createGoogleCamera, getRegionBounds, getViewport, type VisibleBounds } from './googleGeometry';
import type { MapHandle, MapProps } from './MapProps';

interface GoogleCamera {
  /** The zoom level at which the camera last came to rest. */
  idleZoom: number;
  moveCamera: MapHandle['moveCamera'];
  cameraProps: MapViewProps;
}

/** Long enough for changed props to reach the native view, which commands and module calls can overtake. */
const PROP_UPDATE_DELAY_MS = 50;

/** Translates between the camera part of `MapProps` and the props and events of react-native-maps. */
export function useGoogleCamera(mapView: RefObject<MapView | null>, props: MapProps): GoogleCamera {
  const { padding, onCameraMove, onCameraIdle, onPress } = props;
  const [initialCamera] = useState(props.initialCamera);
  const [idleZoom, setIdleZoom] = useState(initialCamera.zoom);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);
  const latestMove = useRef({ camera: initialCamera, endMs: 0 });
  const latestViewport = useRef<Viewport | null>(null);

  function updateViewport(bounds: VisibleBounds): Viewport | null {
    latestViewport.current = getViewport(bounds, padding, size);
    return latestViewport.current;
  }

  function reportIdle(bounds: VisibleBounds): void {
    const viewport = updateViewport(bounds);
    if (viewport === null) return;
    setIdleZoom(viewport.zoom);
    onCameraIdle(viewport);
  }

  function moveCamera(camera: Camera, durationMs: number): void {
    latestMove.current = { camera, endMs: Date.now() + durationMs };
    if (!isReady) return;
    // `animateCamera` replaces a duration of 0 with 500 ms.
    if (durationMs === 0) mapView.current?.setCamera(createGoogleCamera(camera));
    else mapView.current?.animateCamera(createGoogleCamera(camera), { duration: durationMs });
  }

  const handleVisibleAreaChange = useEffectEvent((changedAtMs: number) => {
    // On Android, a new padding cancels the running animation.
    const { camera, endMs } = latestMove.current;
    if (endMs > changedAtMs) return moveCamera(camera, Math.max(0, endMs - Date.now()));
    // The viewport has changed, and no region event is guaranteed to follow. The call fails on a detached view.
    mapView.current?.getMapBoundaries().then(reportIdle, () => undefined);
  });
  useEffect(() => {
    if (!isReady) return;
    const changedAtMs = Date.now();
    const timer = setTimeout(() => handleVisibleAreaChange(changedAtMs), PROP_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, size.width, size.height, padding.top, padding.bottom]);

  return {
    idleZoom,
    moveCamera,
    cameraProps: {
      initialCamera: createGoogleCamera(initialCamera),
      mapPadding: { top: padding.top, bottom: padding.bottom, left: 0, right: 0 },
      // Otherwise iOS adds the safe area to the padding.
      paddingAdjustmentBehavior: 'never',
      onLayout: ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
      onMapReady() {
        // Android sends this event again whenever the rider returns from another screen.
        if (isReady) return;
        // The map takes `initialCamera` before its padding, and Android takes no camera command before this event.
        mapView.current?.setCamera(createGoogleCamera(latestMove.current.camera));
        latestMove.current.endMs = 0;
        setIsReady(true);
      },
      onRegionChange(region, { isGesture = false }) {
        const viewport = updateViewport(getRegionBounds(region));
        if (viewport !== null) onCameraMove(viewport, isGesture);
      },
      onRegionChangeComplete: (region) => reportIdle(getRegionBounds(region)),
      onPress({ nativeEvent: { action, coordinate } }) {
        // A marker's press event bubbles up to the map.
        if (action === 'marker-press' || latestViewport.current === null) return;
        // The event's own `position` is in pixels on Android and in points on iOS.
        const { projectPosition } = createProjection(latestViewport.current);
        onPress(projectPosition({ lat: coordinate.latitude, lon: coordinate.longitude }));
      },
    },
  };
}

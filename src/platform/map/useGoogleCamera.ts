import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { default as MapView, MapViewProps } from 'react-native-maps';
import { createProjection, type Size, type Viewport } from '../../domain/geometry/mercator';
import { createGoogleCamera, getRegionBounds, getViewport, type VisibleBounds } from './googleGeometry';
import type { MapHandle, MapProps } from './MapProps';

interface GoogleCamera {
  /** The zoom level at which the camera last came to rest. */
  idleZoom: number;
  moveCamera: MapHandle['moveCamera'];
  cameraProps: MapViewProps;
}

/** Translates between the camera part of `MapProps` and the props and events of react-native-maps. */
export function useGoogleCamera(mapView: RefObject<MapView | null>, props: MapProps): GoogleCamera {
  const { padding, onCameraMove, onCameraIdle, onPress } = props;
  const [initialCamera] = useState(props.initialCamera);
  const [idleZoom, setIdleZoom] = useState(initialCamera.zoom);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);
  const requestedCamera = useRef(initialCamera);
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

  // A new size or padding changes the viewport, and no region event is guaranteed to follow.
  const reportBounds = useEffectEvent(reportIdle);
  useEffect(() => {
    if (!isReady) return;
    // The request fails while the native view is detached; the next region event reports the viewport then.
    mapView.current?.getMapBoundaries().then(
      (bounds) => reportBounds(bounds),
      () => undefined,
    );
  }, [mapView, isReady, size.width, size.height, padding.top, padding.bottom]);

  return {
    idleZoom,
    moveCamera(camera, durationMs) {
      requestedCamera.current = camera;
      if (!isReady) return;
      // `animateCamera` replaces a duration of 0 with 500 ms.
      if (durationMs === 0) mapView.current?.setCamera(createGoogleCamera(camera));
      else mapView.current?.animateCamera(createGoogleCamera(camera), { duration: durationMs });
    },
    cameraProps: {
      initialCamera: createGoogleCamera(initialCamera),
      mapPadding: { top: padding.top, bottom: padding.bottom, left: 0, right: 0 },
      // Otherwise iOS adds the safe area to the padding.
      paddingAdjustmentBehavior: 'never',
      onLayout: ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
      onMapReady() {
        // The map takes `initialCamera` before its padding, and Android takes no camera command before this event.
        mapView.current?.setCamera(createGoogleCamera(requestedCamera.current));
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

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createProjection } from '../../src/domain/geometry/mercator';
import { createMarkerRegistry } from '../../src/platform/map/createMarkerRegistry';
import type { MapProps } from '../../src/platform/map/MapProps';
import { BaseMap } from './BaseMap';
import { createCameraStore, type CameraState } from './createCameraStore';
import { createDragGesture, createTapGesture, createWheelProps } from './createMapGestures';
import { FakeMarker } from './FakeMarker';

/** The stand-in for Google Maps. It needs no key, network or native map, and runs on every platform. */
export function FakeMap({ ref, initialCamera, padding, markers, polylines, ...callbacks }: MapProps): ReactElement {
  // The window's size stands in for the view's until the first layout.
  const { width, height } = useWindowDimensions();
  const [camera] = useState(() => createCameraStore(initialCamera, padding, { width, height }));
  const [registry] = useState(createMarkerRegistry);
  const cameraState = useSyncExternalStore(camera.subscribe, camera.getState);
  const projection = createProjection(cameraState.viewport);

  const reportCamera = useEffectEvent(({ viewport, motion }: CameraState) => {
    if (motion === 'idle') callbacks.onCameraIdle(viewport);
    else callbacks.onCameraMove(viewport, motion === 'gesture');
  });
  const reportTilesLoaded = useEffectEvent(() => callbacks.onTilesLoaded());
  useEffect(() => reportCamera(cameraState), [cameraState]);
  useEffect(() => reportTilesLoaded(), []);
  useEffect(
    () => camera.setPadding({ top: padding.top, bottom: padding.bottom }),
    [camera, padding.top, padding.bottom],
  );
  useEffect(() => camera.cancelMotion, [camera]);

  useImperativeHandle(ref, () => ({ moveCamera: camera.moveCamera, moveMarker: registry.moveMarker }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a hidden tab as an empty view.
    if (layout.height > 0) camera.setSize({ width: layout.width, height: layout.height });
  }

  function handleMarkerPress(id: string): void {
    // A browser also reports a click at the end of a drag that started on the marker.
    if (camera.getState().motion !== 'gesture') callbacks.onMarkerPress(id);
  }

  return (
    <GestureDetector gesture={createDragGesture(camera)}>
      <View testID="map" style={styles.map} onLayout={handleLayout} {...createWheelProps(camera)}>
        <GestureDetector gesture={createTapGesture(camera, callbacks.onPress)}>
          <View style={StyleSheet.absoluteFill} collapsable={false}>
            <BaseMap viewport={cameraState.viewport} polylines={polylines} bottomPadding={padding.bottom} />
          </View>
        </GestureDetector>
        {markers.map((marker) => (
          <FakeMarker
            key={marker.id}
            marker={marker}
            registry={registry}
            projection={projection}
            onPress={() => handleMarkerPress(marker.id)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', zIndex: 0 },
});

import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Dimensions, Pressable, View } from 'react-native';
import { createProjection, type Camera, type Viewport } from '../../src/domain/geometry/mercator';
import type { Position } from '../../src/domain/geometry/position';
import type { MapPadding, MapProps } from '../../src/platform/map/MapProps';

/** The map fills the window. */
const SIZE = { width: Dimensions.get('window').width, height: Dimensions.get('window').height };

function createViewport(camera: Camera, padding: MapPadding): Viewport {
  const { unprojectPoint } = createProjection({ ...camera, size: SIZE });
  const center = unprojectPoint({ x: SIZE.width / 2, y: (SIZE.height + padding.bottom - padding.top) / 2 });
  return { center, zoom: camera.zoom, size: SIZE };
}

/** Lets the requests that a new camera or selection starts finish. */
function runPendingWork() {
  return act(() => jest.advanceTimersByTimeAsync(5));
}

/** A `MapView` whose camera moves at once, with the means to observe and operate it. It serves one map at a time. */
export function createTestMap({ loadsTiles = true } = {}) {
  const map = {
    MapView,
    loadsTiles,
    props: null as MapProps,
    camera: null as Camera,
    renderCount: 0,
    moveMarker: jest.fn(),
    getMarkerLabels: () => map.props.markers.map(({ accessibilityLabel }) => accessibilityLabel),
    /** The rider pans and zooms to `camera`. */
    async dragCamera(camera: Partial<Camera>) {
      act(() => moveCamera({ ...map.camera, ...camera }, true));
      await runPendingWork();
    },
    async pressPosition(position: Position) {
      const { projectPosition } = createProjection(createViewport(map.camera, map.props.padding));
      act(() => map.props.onPress(projectPosition(position)));
      await runPendingWork();
    },
  };

  function moveCamera(camera: Camera, isGesture: boolean) {
    map.camera = camera;
    const viewport = createViewport(camera, map.props.padding);
    map.props.onCameraMove(viewport, isGesture);
    map.props.onCameraIdle(viewport);
  }

  function recordRender(props: MapProps) {
    map.props = props;
    map.renderCount += 1;
  }

  function MapView(props: MapProps) {
    const { ref, initialCamera, markers, onMarkerPress, onTilesLoaded } = props;
    useImperativeHandle(ref, () => ({ moveCamera: (camera) => moveCamera(camera, false), moveMarker: map.moveMarker }));
    useEffect(() => recordRender(props));
    const reportReady = useEffectEvent(() => {
      moveCamera(initialCamera, false);
      if (map.loadsTiles) onTilesLoaded();
    });
    useEffect(() => reportReady(), []);
    return (
      <View testID="map">
        {markers.map(({ id, content, accessibilityLabel }) => (
          <Pressable key={id} role="button" accessibilityLabel={accessibilityLabel} onPress={() => onMarkerPress(id)}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  return map;
}

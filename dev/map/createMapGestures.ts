import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { Point } from '../../src/domain/geometry/mercator';
import { panViewport, zoomViewport } from './cameraMath';
import type { CameraStore } from './createCameraStore';

/** The part of a browser's wheel event that the map reads. A phone fires none. */
interface WheelEvent {
  deltaY: number;
  clientX: number;
  clientY: number;
  currentTarget: { getBoundingClientRect(): { left: number; top: number } };
}

const MAX_TAP_DISTANCE = 8;
const MAX_DOUBLE_TAP_DELAY_MS = 200;
const DOUBLE_TAP_ZOOM_DURATION_MS = 250;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

export function createDragGesture(camera: CameraStore): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      camera.applyGesture((viewport) => panViewport(viewport, { x: changeX, y: changeY }));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      camera.applyGesture((viewport) => zoomViewport(viewport, Math.log2(scaleChange), { x: focalX, y: focalY }));
    });
  return Gesture.Simultaneous(pan, pinch);
}

export function createTapGesture(camera: CameraStore, onPress: (point: Point) => void): ComposedGesture {
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => {
      camera.animateViewport((viewport) => zoomViewport(viewport, 1, { x, y }), DOUBLE_TAP_ZOOM_DURATION_MS);
    });
  const singleTap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => onPress({ x, y }));
  return Gesture.Exclusive(doubleTap, singleTap);
}

/** Props for a `View`. React Native's types lack `onWheel`, which react-native-web forwards. */
export function createWheelProps(camera: CameraStore): { onWheel(event: WheelEvent): void } {
  return {
    onWheel({ deltaY, clientX, clientY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const focus = { x: clientX - left, y: clientY - top };
      camera.applyGesture((viewport) => zoomViewport(viewport, -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL, focus));
    },
  };
}

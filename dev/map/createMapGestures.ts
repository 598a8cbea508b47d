import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { Point } from '../../src/domain/geometry/mercator';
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
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

export function createDragGesture(camera: CameraStore): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => camera.panBy({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => camera.zoomBy(Math.log2(scaleChange), { x: focalX, y: focalY }));
  return Gesture.Simultaneous(pan, pinch);
}

export function createTapGesture(camera: CameraStore, onPress: (point: Point) => void): ComposedGesture {
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => camera.animateZoomIn({ x, y }));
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
      camera.zoomBy(-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL, focus);
    },
  };
}

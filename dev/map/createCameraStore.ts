import type { Camera, Point, Size, Viewport } from '../../src/domain/geometry/mercator';
import type { MapPadding } from '../../src/platform/map/MapProps';
import { createViewport, getCamera, interpolateCamera, panViewport, zoomViewport } from './cameraMath';

export interface CameraState {
  viewport: Viewport;
  motion: 'idle' | 'gesture' | 'animation';
}

export interface CameraStore {
  getState(): CameraState;
  subscribe(listener: () => void): () => void;
  /** One step of a gesture, like `zoomBy`. The camera comes to rest when no further step follows. */
  panBy(offset: Point): void;
  zoomBy(zoomChange: number, focus: Point): void;
  animateZoomIn(focus: Point): void;
  moveCamera(target: Camera, durationMs: number): void;
  /** As in Google Maps on Android, the camera's centre stays in the centre of the area inside the padding. */
  setPadding(padding: MapPadding): void;
  setSize(size: Size): void;
  cancelMotion(): void;
}

const GESTURE_IDLE_DELAY_MS = 150;
const FRAME_INTERVAL_MS = 16;
const ZOOM_IN_DURATION_MS = 250;

export function createCameraStore(initialCamera: Camera, initialPadding: MapPadding, initialSize: Size): CameraStore {
  const listeners = new Set<() => void>();
  let camera = initialCamera;
  let padding = initialPadding;
  let size = initialSize;
  let state: CameraState = { viewport: createViewport(camera, padding, size), motion: 'idle' };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishState(motion: CameraState['motion']): void {
    state = { viewport: createViewport(camera, padding, size), motion };
    listeners.forEach((listener) => listener());
  }

  function applyGesture(viewport: Viewport): void {
    clearTimeout(timer);
    timer = setTimeout(() => publishState('idle'), GESTURE_IDLE_DELAY_MS);
    camera = getCamera(viewport, padding);
    publishState('gesture');
  }

  function moveCamera(target: Camera, durationMs: number): void {
    clearTimeout(timer);
    const start = camera;
    const startMs = performance.now();
    function showFrame(): void {
      const elapsedMs = performance.now() - startMs;
      const isFinished = elapsedMs >= durationMs;
      if (!isFinished) timer = setTimeout(showFrame, FRAME_INTERVAL_MS);
      camera = isFinished ? target : interpolateCamera(start, target, 1 - (1 - elapsedMs / durationMs) ** 3);
      publishState(isFinished ? 'idle' : 'animation');
    }
    showFrame();
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    panBy: (offset) => applyGesture(panViewport(state.viewport, offset)),
    zoomBy: (zoomChange, focus) => applyGesture(zoomViewport(state.viewport, zoomChange, focus)),
    animateZoomIn: (focus) =>
      moveCamera(getCamera(zoomViewport(state.viewport, 1, focus), padding), ZOOM_IN_DURATION_MS),
    moveCamera,
    setPadding(nextPadding) {
      padding = nextPadding;
      publishState(state.motion);
    },
    setSize(nextSize) {
      size = nextSize;
      publishState(state.motion);
    },
    cancelMotion: () => clearTimeout(timer),
  };
}

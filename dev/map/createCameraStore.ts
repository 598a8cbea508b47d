import type { Viewport } from '../../src/domain/geometry/mercator';
import { interpolateViewport } from './cameraMath';

export interface CameraState {
  viewport: Viewport;
  motion: 'idle' | 'gesture' | 'animation';
}

type ViewportUpdate = (viewport: Viewport) => Viewport;

export interface CameraStore {
  getState(): CameraState;
  subscribe(listener: () => void): () => void;
  /** Applies one step of a gesture. The camera comes to rest when no further step follows. */
  applyGesture(update: ViewportUpdate): void;
  animateViewport(update: ViewportUpdate, durationMs: number): void;
  cancelMotion(): void;
}

const GESTURE_IDLE_DELAY_MS = 150;
const FRAME_INTERVAL_MS = 16;

export function createCameraStore(initialViewport: Viewport): CameraStore {
  const listeners = new Set<() => void>();
  let state: CameraState = { viewport: initialViewport, motion: 'idle' };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: CameraState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function applyGesture(update: ViewportUpdate): void {
    clearTimeout(timer);
    timer = setTimeout(() => setState({ ...state, motion: 'idle' }), GESTURE_IDLE_DELAY_MS);
    setState({ viewport: update(state.viewport), motion: 'gesture' });
  }

  function animateViewport(update: ViewportUpdate, durationMs: number): void {
    clearTimeout(timer);
    const from = state.viewport;
    const to = update(from);
    const startMs = performance.now();
    function showFrame(): void {
      const elapsedMs = performance.now() - startMs;
      if (elapsedMs >= durationMs) return setState({ viewport: to, motion: 'idle' });
      timer = setTimeout(showFrame, FRAME_INTERVAL_MS);
      const easedFraction = 1 - (1 - elapsedMs / durationMs) ** 3;
      setState({ viewport: interpolateViewport(from, to, easedFraction), motion: 'animation' });
    }
    showFrame();
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    applyGesture,
    animateViewport,
    cancelMotion: () => clearTimeout(timer),
  };
}

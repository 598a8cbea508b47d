import { createProjection, type Camera, type Point, type Size, type Viewport } from '../geometry/mercator';
import type { Position } from '../geometry/position';
import { FALLBACK_ZOOM, STREET_ZOOM } from './zoomLevels';

const BERN: Position = { lat: 46.9489, lon: 7.4391 };
const MAX_FIT_ZOOM = 16;
/** Leave room for the names of the outermost stops, and at the bottom for the recentre button. */
const FIT_MARGINS = { side: 56, top: 24, bottom: 104 };
const MIN_FIT_LENGTH = 64;

/** The heights that controls cover, in points. */
interface VerticalPadding {
  top: number;
  bottom: number;
}

/** Scales a layer about its centre and then moves it. */
export interface LayerTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

export function getPointDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Street zoom at `position`, or Bern with its surroundings without one. */
export function getInitialCamera(position: Position | null): Camera {
  return position
    ? { center: { lat: position.lat, lon: position.lon }, zoom: STREET_ZOOM }
    : { center: BERN, zoom: FALLBACK_ZOOM };
}

/** The centre of the area that no control covers. */
function getFocusPoint({ width, height }: Size, padding: VerticalPadding): Point {
  return { x: width / 2, y: (padding.top + height - padding.bottom) / 2 };
}

/** The camera that reproduces `viewport` on a map with `padding`. */
export function getFocusCamera(viewport: Viewport, padding: VerticalPadding): Camera {
  const center = createProjection(viewport).unprojectPoint(getFocusPoint(viewport.size, padding));
  return { center, zoom: viewport.zoom };
}

/** The closest camera that shows all of `positions` inside the padding; Bern without any. */
export function fitCamera(positions: readonly Position[], size: Size, padding: VerticalPadding): Camera {
  if (positions.length === 0) return getInitialCamera(null);
  const { projectPosition, unprojectPoint } = createProjection({ center: positions[0], zoom: MAX_FIT_ZOOM, size });
  const points = positions.map(projectPosition);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const availableWidth = size.width - 2 * FIT_MARGINS.side;
  const visibleHeight = size.height - padding.top - padding.bottom;
  const availableHeight = Math.max(MIN_FIT_LENGTH, visibleHeight - FIT_MARGINS.top - FIT_MARGINS.bottom);
  const scale = Math.min(1, availableWidth / (right - left), availableHeight / (bottom - top));
  const offsetY = positions.length === 1 ? 0 : (FIT_MARGINS.bottom - FIT_MARGINS.top) / 2 / scale;
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 + offsetY }),
    zoom: MAX_FIT_ZOOM + Math.log2(scale),
  };
}

/** Aligns a layer that was drawn for `drawnViewport` with a map that now shows `currentViewport`. */
export function getLayerTransform(drawnViewport: Viewport, currentViewport: Viewport): LayerTransform {
  const { x, y } = createProjection(currentViewport).projectPosition(drawnViewport.center);
  return {
    translateX: x - drawnViewport.size.width / 2,
    translateY: y - drawnViewport.size.height / 2,
    scale: 2 ** (currentViewport.zoom - drawnViewport.zoom),
  };
}

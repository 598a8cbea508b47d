import {
  createProjection,
  type Camera,
  type Point,
  type Size,
  type Viewport,
} from '../../src/domain/geometry/mercator';
import type { MapPadding } from '../../src/platform/map/MapProps';
import { MAX_ZOOM, MIN_ZOOM } from '../../src/platform/map/zoomRange';

function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Moves the map's content by `offset`. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { width, height } = viewport.size;
  const center = createProjection(viewport).unprojectPoint({ x: width / 2 - offset.x, y: height / 2 - offset.y });
  return { ...viewport, center };
}

/** Changes the zoom level while the position at `focus` stays there. */
export function zoomViewport(viewport: Viewport, zoomChange: number, focus: Point): Viewport {
  const center = createProjection(viewport).unprojectPoint(focus);
  const { size } = viewport;
  const offset = { x: focus.x - size.width / 2, y: focus.y - size.height / 2 };
  return panViewport({ center, zoom: clampZoom(viewport.zoom + zoomChange), size }, offset);
}

/** The viewport that shows `camera.center` in the centre of the area inside `padding`. */
export function createViewport({ center, zoom }: Camera, padding: MapPadding, size: Size): Viewport {
  return panViewport({ center, zoom: clampZoom(zoom), size }, { x: 0, y: (padding.top - padding.bottom) / 2 });
}

/** The inverse of `createViewport`. */
export function getCamera(viewport: Viewport, padding: MapPadding): Camera {
  const { center, zoom } = panViewport(viewport, { x: 0, y: (padding.bottom - padding.top) / 2 });
  return { center, zoom };
}

export function interpolateCamera(from: Camera, to: Camera, fraction: number): Camera {
  const interpolate = (start: number, end: number): number => start + (end - start) * fraction;
  return {
    center: { lat: interpolate(from.center.lat, to.center.lat), lon: interpolate(from.center.lon, to.center.lon) },
    zoom: interpolate(from.zoom, to.zoom),
  };
}

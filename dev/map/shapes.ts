import type { BoundingBox } from '../../src/domain/geometry/boundingBox';
import { createProjection, getViewportBounds, type Viewport } from '../../src/domain/geometry/mercator';
import type { Position } from '../../src/domain/geometry/position';

/** A line or a ring. */
export interface Shape {
  path: Position[];
  bounds: BoundingBox;
}

export function createShape(path: Position[]): Shape {
  const latitudes = path.map(({ lat }) => lat);
  const longitudes = path.map(({ lon }) => lon);
  const bounds = {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
  return { path, bounds };
}

function haveOverlap(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.south <= second.north && second.south <= first.north && first.west <= second.east && second.west <= first.east
  );
}

/** The SVG path data of the shapes that reach into `viewport`. */
export function createPathData(shapes: Shape[], viewport: Viewport): string {
  const { projectPosition } = createProjection(viewport);
  const viewportBounds = getViewportBounds(viewport);
  const formatPosition = (position: Position): string => {
    const { x, y } = projectPosition(position);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return shapes
    .filter(({ bounds }) => haveOverlap(bounds, viewportBounds))
    .map(({ path }) => `M${path.map(formatPosition).join('L')}`)
    .join('');
}

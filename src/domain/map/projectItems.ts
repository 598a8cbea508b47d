import { createProjection, getViewportBounds, type Point, type Viewport } from '../geometry/mercator';
import type { Position } from '../geometry/position';

export interface Projected<Item> extends Point {
  item: Item;
}

/** The items inside the viewport with their points, in the order of `items`. */
export function projectItems<Item extends Position>(items: readonly Item[], viewport: Viewport): Projected<Item>[] {
  const { projectPosition } = createProjection(viewport);
  const { south, west, north, east } = getViewportBounds(viewport);
  const projectedItems: Projected<Item>[] = [];
  for (const item of items) {
    // Comparing degrees is much cheaper than projecting, and excludes most items once the map is zoomed in.
    if (item.lon > west && item.lon < east && item.lat > south && item.lat < north) {
      const { x, y } = projectPosition(item);
      projectedItems.push({ item, x, y });
    }
  }
  return projectedItems;
}

import { createProjection, type Point, type Viewport } from '../geometry/mercator';
import type { Position } from '../geometry/position';

export interface Projected<Item> extends Point {
  item: Item;
}

/** The items inside the viewport with their points, in the order of `items`. */
export function projectItems<Item extends Position>(items: readonly Item[], viewport: Viewport): Projected<Item>[] {
  const { projectPosition } = createProjection(viewport);
  const { width, height } = viewport.size;
  const projectedItems: Projected<Item>[] = [];
  for (const item of items) {
    const { x, y } = projectPosition(item);
    if (x >= 0 && x < width && y >= 0 && y < height) {
      projectedItems.push({ item, x, y });
    }
  }
  return projectedItems;
}

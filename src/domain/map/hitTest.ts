import type { Point } from '../geometry/mercator';
import { getPointDistance } from './camera';
import type { Projected } from './projectItems';

/** Half of the 44 pt touch target. */
const HIT_RADIUS = 22;

/** The target nearest to `point` within a thumb's reach; the first of equally near ones. */
export function findHitTarget<Item>(targets: readonly Projected<Item>[], point: Point): Projected<Item> | null {
  let nearestTarget: Projected<Item> | null = null;
  let nearestDistance = HIT_RADIUS;
  for (const target of targets) {
    const distance = getPointDistance(target, point);
    if (distance < nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}

import { getDistanceMeters, type Position } from '../geometry/position';

export interface ItemWithDistance<Item> {
  item: Item;
  distanceMeters: number;
}

/** Up to `limit` of the items within `radiusMeters` of `position`, nearest first. */
export function findNearestItems<Item extends Position>(
  items: readonly Item[],
  position: Position,
  { radiusMeters, limit }: { radiusMeters: number; limit: number },
): ItemWithDistance<Item>[] {
  return items
    .filter((item) => getDistanceMeters(position, item) <= radiusMeters)
    .map((item) => ({ item, distanceMeters: getDistanceMeters(position, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, limit);
}

import type { Point } from '../geometry/mercator';
import { createCollisionIndex } from './collisionIndex';
import { OFFER_FOOTPRINT, RIDER_FOOTPRINT, VEHICLE_FOOTPRINT } from './footprints';

interface MarkerPoints {
  vehicles: readonly Point[];
  offers: readonly Point[];
  rider: Point | null;
}

/** The dot layer lies over the map, so these dots would be drawn on top of a marker. */
export function omitCoveredDots<Dot extends Point>(
  dots: readonly Dot[],
  { vehicles, offers, rider }: MarkerPoints,
): Dot[] {
  const coveredArea = createCollisionIndex();
  vehicles.forEach((point) => coveredArea.addRectangle(point, VEHICLE_FOOTPRINT));
  offers.forEach((point) => coveredArea.addRectangle(point, OFFER_FOOTPRINT));
  if (rider) coveredArea.addRectangle(rider, RIDER_FOOTPRINT);
  return dots.filter((dot) => !coveredArea.containsPoint(dot));
}

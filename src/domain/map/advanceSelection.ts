import { createProjection, type Viewport } from '../geometry/mercator';
import type { VehiclePosition } from '../vehicles/types';
import { omitCoveredDots } from './omitCoveredDots';
import type { Projected } from './projectItems';
import { getVehiclePositionAt } from './selectedVehicle';
import type { MarkerSelection } from './selectMarkers';
import { MIN_ZOOM } from './zoomLevels';

/** Further out there are too many dots to interpolate, and they move only a few points between two polls. */
export function hasMovingDots({ dots }: MarkerSelection<unknown>, viewport: Viewport): boolean {
  return viewport.zoom >= MIN_ZOOM.movingDots && dots.length > 0;
}

/** `selection` with its vehicles, and its dots if they move, at their points at `nowMs`. */
export function advanceSelection<Offer>(
  selection: MarkerSelection<Offer>,
  viewport: Viewport,
  nowMs: number,
): MarkerSelection<Offer> {
  const { projectPosition } = createProjection(viewport);
  const advanceVehicle = ({ item }: Projected<VehiclePosition>): Projected<VehiclePosition> => ({
    item,
    ...projectPosition(getVehiclePositionAt(item, nowMs)),
  });
  const markers = { ...selection, vehicles: selection.vehicles.map(advanceVehicle) };
  if (!hasMovingDots(selection, viewport)) return markers;
  const { width, height } = viewport.size;
  const dots = selection.dots.map(advanceVehicle).filter(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height);
  return { ...markers, dots: omitCoveredDots(dots, markers) };
}

import type { Point, Viewport } from '../geometry/mercator';
import { createCollisionIndex } from './collisionIndex';
import { OFFER_FOOTPRINT, STOP_FOOTPRINT } from './footprints';
import { getStopLabel, getStopLabelSize, STOP_LABEL_OFFSET, type MapStop } from './mapStops';
import { projectItems, type Projected } from './projectItems';

const MAX_STOP_COUNT = 60;

export interface LabelledStop extends Projected<MapStop> {
  label: string | null;
}

/** Vehicles drive over stops, so stops avoid only each other and `offers`. A label without room is omitted. */
export function selectStops(stops: readonly MapStop[], viewport: Viewport, offers: readonly Point[]): LabelledStop[] {
  const occupiedArea = createCollisionIndex();
  offers.forEach((offer) => occupiedArea.addRectangle(offer, OFFER_FOOTPRINT));
  const stopsById = new Map<string, LabelledStop>();
  for (const stop of projectItems(stops, viewport)) {
    if (stopsById.size === MAX_STOP_COUNT) break;
    if (stopsById.has(stop.item.id) || !occupiedArea.addRectangleIfFree(stop, STOP_FOOTPRINT)) continue;
    const label = getStopLabel(stop.item, viewport.zoom);
    const labelCenter = { x: stop.x, y: stop.y + STOP_LABEL_OFFSET };
    const hasLabel = label !== null && occupiedArea.addRectangleIfFree(labelCenter, getStopLabelSize(label));
    stopsById.set(stop.item.id, { ...stop, label: hasLabel ? label : null });
  }
  return [...stopsById.values()];
}

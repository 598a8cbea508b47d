import type { Point, Size, Viewport } from '../geometry/mercator';
import type { Position } from '../geometry/position';
import type { TransportMode } from '../timetable/modes';
import type { VehiclePosition } from '../vehicles/types';
import { createCollisionIndex, type CollisionIndex } from './collisionIndex';
import { OFFER_FOOTPRINT, VEHICLE_FOOTPRINT } from './footprints';
import { getStopMarkerSize, type MapStop } from './mapStops';
import { omitCoveredDots } from './omitCoveredDots';
import { projectItems, type Projected } from './projectItems';
import { selectStops, type LabelledStop } from './selectStops';
import { MIN_ZOOM } from './zoomLevels';

/** Each marker is a native view, and more of them drop frames. */
export const MAX_MARKER_COUNT = 150;
const MAX_OFFER_COUNT = 20;
const RIDER_MARKER_COUNT = 1;

/** Further out, markers keep more distance, so that the dots and the base map stay legible between them. */
const SPARSE_VEHICLE_FOOTPRINT: Size = { width: 84, height: 84 };

const LONG_DISTANCE_MODES: readonly TransportMode[] = ['train', 'boat'];
const MODES_BY_PRIORITY: readonly TransportMode[] = [...LONG_DISTANCE_MODES, 'tram', 'cableway', 'bus'];

/** A car station or a bike station. */
export interface MapOffer extends Position {
  id: string;
}

export interface MarkerSelectionInput<Offer extends MapOffer> {
  viewport: Viewport;
  vehicles: readonly VehiclePosition[];
  /** Most important first; likewise `offers`. */
  stops: readonly MapStop[];
  offers: readonly Offer[];
  riderPosition: Position | null;
  /** The `tripId` or offer id that has a marker at any zoom. */
  selectedId: string | null;
  /** The vehicles that had a marker before. They keep it while they have room. */
  previousTripIds: ReadonlySet<string>;
}

export interface MarkerSelection<Offer> {
  vehicles: Projected<VehiclePosition>[];
  stops: LabelledStop[];
  offers: Projected<Offer>[];
  /** Null while the rider's position is unknown or out of view. */
  rider: Point | null;
  /** The vehicles in view without a marker, except those that a marker covers. */
  dots: Projected<VehiclePosition>[];
}

function selectOffers<Offer extends MapOffer>(
  { offers, viewport, selectedId }: MarkerSelectionInput<Offer>,
  occupiedArea: CollisionIndex,
): Projected<Offer>[] {
  const otherOffers = viewport.zoom >= MIN_ZOOM.offers ? offers.filter(({ id }) => id !== selectedId) : [];
  const selectedOffers: Projected<Offer>[] = [];
  for (const offer of projectItems([...offers.filter(({ id }) => id === selectedId), ...otherOffers], viewport)) {
    if (selectedOffers.length === MAX_OFFER_COUNT) break;
    if (occupiedArea.addRectangleIfFree(offer, OFFER_FOOTPRINT)) selectedOffers.push(offer);
  }
  return selectedOffers;
}

/** Key stops are drawn above the vehicles, and would hide their line. */
function createKeyStopArea(stops: readonly LabelledStop[]): CollisionIndex {
  const area = createCollisionIndex();
  const keyStops = stops.filter(({ item }) => item.rank === 'key');
  keyStops.forEach((stop) => area.addRectangle(stop, getStopMarkerSize(stop.label)));
  return area;
}

/** The vehicles that can have a marker at `zoom`, in the order in which they get room. */
function rankVehicles(
  vehicles: readonly Projected<VehiclePosition>[],
  zoom: number,
  previousTripIds: ReadonlySet<string>,
): Projected<VehiclePosition>[] {
  if (zoom < MIN_ZOOM.longDistanceVehicles) return [];
  const modes = zoom >= MIN_ZOOM.localVehicles ? MODES_BY_PRIORITY : LONG_DISTANCE_MODES;
  const candidates = modes.flatMap((mode) => vehicles.filter(({ item }) => item.mode === mode));
  return [
    ...candidates.filter(({ item }) => previousTripIds.has(item.tripId)),
    ...candidates.filter(({ item }) => !previousTripIds.has(item.tripId)),
  ];
}

/** Decides what is a marker and what is a dot. One of `MAX_MARKER_COUNT` is left for the rider's position. */
export function selectMarkers<Offer extends MapOffer>(input: MarkerSelectionInput<Offer>): MarkerSelection<Offer> {
  const { viewport, riderPosition, selectedId, previousTripIds } = input;
  const visibleVehicles = projectItems(input.vehicles, viewport);
  const occupiedArea = createCollisionIndex();
  const offers = selectOffers(input, occupiedArea);
  const stops = selectStops(input.stops, viewport, offers);
  const keyStopArea = createKeyStopArea(stops);
  const rider = (riderPosition && projectItems([riderPosition], viewport)[0]) ?? null;

  const vehicles = selectedId === null ? [] : visibleVehicles.filter(({ item }) => item.tripId === selectedId);
  vehicles.forEach((vehicle) => occupiedArea.addRectangle(vehicle, VEHICLE_FOOTPRINT));
  const maxVehicleCount = MAX_MARKER_COUNT - RIDER_MARKER_COUNT - offers.length - stops.length;
  const requiredRoom = viewport.zoom >= MIN_ZOOM.localVehicles ? VEHICLE_FOOTPRINT : SPARSE_VEHICLE_FOOTPRINT;
  for (const vehicle of rankVehicles(visibleVehicles, viewport.zoom, previousTripIds)) {
    if (vehicles.length === maxVehicleCount) break;
    if (occupiedArea.intersectsRectangle(vehicle, requiredRoom)) continue;
    if (keyStopArea.intersectsRectangle(vehicle, VEHICLE_FOOTPRINT)) continue;
    occupiedArea.addRectangle(vehicle, VEHICLE_FOOTPRINT);
    vehicles.push(vehicle);
  }

  return { vehicles, stops, offers, rider, dots: omitCoveredDots(visibleVehicles, { vehicles, offers, rider }) };
}

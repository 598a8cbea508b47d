import type { Size, Viewport } from '../geometry/mercator';
import type { Position } from '../geometry/position';
import type { TransportMode } from '../timetable/modes';
import type { VehiclePosition } from '../vehicles/types';
import { createCollisionIndex, type CollisionIndex } from './collisionIndex';
import { getStopLabel, getStopMarkerSize, type MapStop } from './mapStops';
import { projectItems, type Projected } from './projectItems';
import { MIN_ZOOM } from './zoomLevels';

/** Each marker is a native view, and more of them drop frames. */
export const MAX_MARKER_COUNT = 150;
const MAX_OFFER_COUNT = 20;
const MAX_STOP_COUNT = 60;
const RIDER_MARKER_COUNT = 1;

/** The disc and ring of a vehicle's marker. */
export const VEHICLE_FOOTPRINT: Size = { width: 36, height: 36 };
/** Further out, markers keep more distance, so that the dots and the base map stay legible between them. */
const SPARSE_VEHICLE_FOOTPRINT: Size = { width: 84, height: 84 };

const LONG_DISTANCE_MODES: readonly TransportMode[] = ['train', 'boat'];
const MODES_BY_PRIORITY: readonly TransportMode[] = [...LONG_DISTANCE_MODES, 'tram', 'cableway', 'bus'];

/** A car station or a bike station. */
export interface MapOffer extends Position {
  id: string;
  size: Size;
}

export interface MarkerSelectionInput<Offer extends MapOffer> {
  viewport: Viewport;
  vehicles: readonly VehiclePosition[];
  /** Most important first; likewise `offers`. */
  stops: readonly MapStop[];
  offers: readonly Offer[];
  /** The `tripId` or offer id that has a marker at any zoom. */
  selectedId: string | null;
  /** The vehicles that had a marker before. They keep it while they have room. */
  previousTripIds: ReadonlySet<string>;
}

export interface LabelledStop extends Projected<MapStop> {
  label: string | null;
}

export interface MarkerSelection<Offer> {
  vehicles: Projected<VehiclePosition>[];
  stops: LabelledStop[];
  offers: Projected<Offer>[];
  /** The vehicles in view without a marker, except those that a marker covers. */
  dots: Projected<VehiclePosition>[];
}

function selectOffers<Offer extends MapOffer>(
  { offers, viewport, selectedId }: MarkerSelectionInput<Offer>,
  occupiedArea: CollisionIndex,
): Projected<Offer>[] {
  const otherOffers = viewport.zoom >= MIN_ZOOM.offers ? offers.filter(({ id }) => id !== selectedId) : [];
  const candidates = projectItems([...offers.filter(({ id }) => id === selectedId), ...otherOffers], viewport);
  const selectedOffers: Projected<Offer>[] = [];
  for (const candidate of candidates) {
    if (selectedOffers.length < MAX_OFFER_COUNT && !occupiedArea.intersectsRectangle(candidate, candidate.item.size)) {
      occupiedArea.addRectangle(candidate, candidate.item.size);
      selectedOffers.push(candidate);
    }
  }
  return selectedOffers;
}

/** Vehicles drive over stops, so stops avoid only each other and `offers`. A label without room is omitted. */
function selectStops(
  stops: readonly MapStop[],
  viewport: Viewport,
  offers: readonly Projected<MapOffer>[],
): LabelledStop[] {
  const occupiedArea = createCollisionIndex();
  offers.forEach((offer) => occupiedArea.addRectangle(offer, offer.item.size));
  const stopsById = new Map<string, LabelledStop>();
  for (const candidate of projectItems(stops, viewport)) {
    const label = [getStopLabel(candidate.item, viewport.zoom), null].find(
      (option) => !occupiedArea.intersectsRectangle(candidate, getStopMarkerSize(option)),
    );
    if (label !== undefined && stopsById.size < MAX_STOP_COUNT && !stopsById.has(candidate.item.id)) {
      occupiedArea.addRectangle(candidate, getStopMarkerSize(label));
      stopsById.set(candidate.item.id, { ...candidate, label });
    }
  }
  return [...stopsById.values()];
}

/** The vehicles that can have a marker at `zoom`, in the order in which they get room. */
function rankVehicles(
  vehicles: readonly Projected<VehiclePosition>[],
  zoom: number,
  previousTripIds: ReadonlySet<string>,
): Projected<VehiclePosition>[] {
  if (zoom < MIN_ZOOM.longDistanceVehicles) {
    return [];
  }
  const modes = zoom >= MIN_ZOOM.localVehicles ? MODES_BY_PRIORITY : LONG_DISTANCE_MODES;
  const candidates = modes.flatMap((mode) => vehicles.filter(({ item }) => item.mode === mode));
  return [
    ...candidates.filter(({ item }) => previousTripIds.has(item.tripId)),
    ...candidates.filter(({ item }) => !previousTripIds.has(item.tripId)),
  ];
}

/** Decides what is a marker and what is a dot. One of `MAX_MARKER_COUNT` is left for the rider's position. */
export function selectMarkers<Offer extends MapOffer>(input: MarkerSelectionInput<Offer>): MarkerSelection<Offer> {
  const { viewport, selectedId, previousTripIds } = input;
  const visibleVehicles = projectItems(input.vehicles, viewport);
  const occupiedArea = createCollisionIndex();
  const offers = selectOffers(input, occupiedArea);
  const stops = selectStops(input.stops, viewport, offers);

  const vehicles = selectedId === null ? [] : visibleVehicles.filter(({ item }) => item.tripId === selectedId);
  vehicles.forEach((vehicle) => occupiedArea.addRectangle(vehicle, VEHICLE_FOOTPRINT));
  const maxVehicleCount = MAX_MARKER_COUNT - RIDER_MARKER_COUNT - offers.length - stops.length;
  const requiredRoom = viewport.zoom >= MIN_ZOOM.localVehicles ? VEHICLE_FOOTPRINT : SPARSE_VEHICLE_FOOTPRINT;
  for (const candidate of rankVehicles(visibleVehicles, viewport.zoom, previousTripIds)) {
    if (vehicles.length < maxVehicleCount && !occupiedArea.intersectsRectangle(candidate, requiredRoom)) {
      occupiedArea.addRectangle(candidate, VEHICLE_FOOTPRINT);
      vehicles.push(candidate);
    }
  }

  const hasMarkers = vehicles.length + offers.length > 0;
  const dots = hasMarkers ? visibleVehicles.filter((vehicle) => !occupiedArea.containsPoint(vehicle)) : visibleVehicles;
  return { vehicles, stops, offers, dots };
}

import { getDistanceMeters, type Position } from '../geometry/position';
import type { CarStation } from './types';

export const NEARBY_RADIUS_METERS = 2000;
const MAX_NEAREST_STATION_COUNT = 5;

/** Nearest first. */
export function getOffersWithinRadius<Offer extends Position>(
  offers: readonly Offer[],
  center: Position,
  radiusMeters: number,
): Offer[] {
  return offers
    .map((offer) => ({ offer, distanceMeters: getDistanceMeters(center, offer) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ offer }) => offer);
}

/** Up to 5 stations with a free car within 2 km of `center`, nearest first. */
export function getNearestFreeStations(stations: readonly CarStation[], center: Position): CarStation[] {
  const freeStations = stations.filter((station) => station.freeCarCount > 0);
  return getOffersWithinRadius(freeStations, center, NEARBY_RADIUS_METERS).slice(0, MAX_NEAREST_STATION_COUNT);
}

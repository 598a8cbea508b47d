import { getDistanceMeters } from '../geometry/position';
import type { CarStation, SharedCar } from './types';

const MAX_STATION_EXTENT_METERS = 50;

function getCarStationId(car: SharedCar): string {
  return car.id.split('#')[0];
}

/** Some providers publish each parking space as its own station, so a shared name and site make one station. */
export function groupCarsByStation(cars: readonly SharedCar[]): CarStation[] {
  const stationsByName = new Map<string, CarStation[]>();
  for (const car of cars) {
    const { stationName, available, ...offer } = car;
    const nameKey = `${car.providerName}/${stationName || getCarStationId(car)}`;
    const candidates = stationsByName.get(nameKey) ?? [];
    let station = candidates.find((candidate) => getDistanceMeters(candidate, car) <= MAX_STATION_EXTENT_METERS);
    if (station === undefined) {
      station = { ...offer, id: getCarStationId(car), name: stationName, freeCarCount: 0 };
      stationsByName.set(nameKey, [...candidates, station]);
    }
    if (available) station.freeCarCount++;
  }
  return [...stationsByName.values()].flat();
}

/** Completes a partial result with every previous station that it lacks. */
export function mergePartialStations(partial: readonly CarStation[], previous: readonly CarStation[]): CarStation[] {
  const refreshedIds = new Set(partial.map((station) => station.id));
  return [...partial, ...previous.filter((station) => !refreshedIds.has(station.id))];
}

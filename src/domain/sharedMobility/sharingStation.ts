import type { CarStation, SharingStation } from './types';

export function isCarStation(station: SharingStation): station is CarStation {
  return 'freeCarCount' in station;
}

export function getAvailableCount(station: SharingStation): number {
  return isCarStation(station) ? station.freeCarCount : station.bikesAvailable;
}

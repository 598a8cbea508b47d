import type { TFunction } from 'i18next';
import { getAvailableCount, isCarStation } from '../../../domain/sharedMobility/sharingStation';
import type { SharingStation } from '../../../domain/sharedMobility/types';

export function formatStationName(station: SharingStation, t: TFunction<'sharing'>): string {
  return station.name || t(isCarStation(station) ? 'sharedCar' : 'bikeStation');
}

export function formatAvailability(station: SharingStation, t: TFunction<'sharing'>): string {
  const count = getAvailableCount(station);
  if (isCarStation(station)) return count > 0 ? t('freeCars', { count }) : t('booked');
  return count > 0 ? t('bikes', { count }) : t('noBikes');
}

/** The screen-reader label of a marker: "Bern Bahnhof, Mobility, 2 cars free". */
export function describeStation(station: SharingStation, t: TFunction<'sharing'>): string {
  return [formatStationName(station, t), station.providerName, formatAvailability(station, t)].join(', ');
}

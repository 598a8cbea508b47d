import { findIncident } from './incidents';
import { getSeededInteger, pickSeededItem } from './random';
import { getDepartureMinute } from './trips';
import type { DemoTrip, EpochMinute, Pattern } from './types';

export interface TripStatus {
  /** The same at every stop; null without realtime data. */
  delayMinutes: number | null;
  isCancelled: boolean;
}

const REALTIME_HORIZON_MINUTES = 180;
const PLATFORM_CHANGE_NOTICE_MINUTES = 10;
const DELAY_SAMPLES = [null, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 3];
const MAIN_STATION_NAMES = ['Bern', 'Zürich HB', 'Basel SBB', 'Luzern', 'Olten', 'Lausanne', 'Genève'];

/** Repeats every hour. Boats and cableways have no realtime data. */
export function getTripStatus(trip: DemoTrip, now: EpochMinute): TripStatus {
  const { mode } = trip.pattern.line.category;
  if (mode === 'boat' || mode === 'cableway' || trip.startMinute > now + REALTIME_HORIZON_MINUTES) {
    return { delayMinutes: null, isCancelled: false };
  }
  const incident = findIncident(trip);
  if (incident?.isCancelled) return { delayMinutes: null, isCancelled: true };
  const seed = `${trip.startMinute % 60}/${trip.pattern.index}/delay`;
  return { delayMinutes: incident?.delayMinutes ?? pickSeededItem(seed, DELAY_SAMPLES), isCancelled: false };
}

export function getPlannedPlatform(pattern: Pattern, callIndex: number): string | null {
  const { stop } = pattern.calls[callIndex];
  const seed = `${pattern.index}/${stop.id}/platform`;
  if (stop.name === 'Bern, Bahnhof') return pickSeededItem(seed, ['A', 'B', 'C', 'D', 'E']);
  if (pattern.line.category.mode !== 'train') return null;
  return String(MAIN_STATION_NAMES.includes(stop.name) ? 1 + getSeededInteger(seed, 12) : 1 + (pattern.index % 2));
}

export function getCurrentPlatform(trip: DemoTrip, callIndex: number, now: EpochMinute): string | null {
  const incident = findIncident(trip);
  const isChangeAnnounced =
    incident?.stopName === trip.pattern.calls[callIndex].stop.name &&
    now >= getDepartureMinute(trip, callIndex) - PLATFORM_CHANGE_NOTICE_MINUTES;
  return (isChangeAnnounced ? incident.changedPlatform : undefined) ?? getPlannedPlatform(trip.pattern, callIndex);
}

import { getDistanceMeters } from '../geometry/position';
import { DAY_MS, HOUR_MS } from '../time/duration';
import type { Endpoint } from '../timetable/types';
import { isSameArea } from './proximity';
import { isSameTrip } from './tripEvents';
import type { HomeOpening, Place, TripEvent } from './types';

const MAX_ARRIVAL_DELAY_MS = 18 * HOUR_MS;
const MAX_JOURNEY_DURATION_MS = 2 * HOUR_MS;
/** Under a week, so that last week's event never counts as this week's trip. */
const MAX_ADVANCE_SEARCH_MS = 6 * DAY_MS;

/** The destination offered at `previous` that the rider has reached at `current`; the nearest if there are several. */
export function findReachedDestination(previous: HomeOpening, current: HomeOpening): Endpoint | undefined {
  if (!isFollowedWithin(previous, current, MAX_ARRIVAL_DELAY_MS)) return undefined;
  if (isSameArea(previous.position, current.position)) return undefined;
  return previous.offeredDestinations
    .filter((destination) => isSameArea(destination, current.position) && !isSameArea(destination, previous.position))
    .sort((first, second) => getDistanceMeters(first, current.position) - getDistanceMeters(second, current.position))
    .at(0);
}

/** Whether the rider chose a connection for the trip of `arrival`, in advance or on the way. */
export function isArrivalLogged(tripEvents: readonly TripEvent[], arrival: TripEvent): boolean {
  return tripEvents.some((event) => {
    if (event.destPlaceId !== arrival.destPlaceId) return false;
    const advanceMs = Date.parse(arrival.createdAt) - Date.parse(event.createdAt);
    return advanceMs <= 0 || (advanceMs <= MAX_ADVANCE_SEARCH_MS && isSameTrip(event, arrival));
  });
}

/**
 * The opening that the next arrival is compared with. Openings during a journey keep the position at which it began;
 * otherwise a look at Home on the train would teach a trip that starts between two stations.
 */
export function mergeOpenings(previous: HomeOpening, current: HomeOpening, places: readonly Place[]): HomeOpening {
  if (!isFollowedWithin(previous, current, MAX_JOURNEY_DURATION_MS)) return current;
  if (isSameArea(previous.position, current.position)) return { ...current, position: previous.position };
  if (places.some((place) => isSameArea(place, current.position))) return current;

  const newDestinations = current.offeredDestinations.filter(
    ({ stopId }) => !previous.offeredDestinations.some((destination) => destination.stopId === stopId),
  );
  return { ...previous, offeredDestinations: [...previous.offeredDestinations, ...newDestinations] };
}

function isFollowedWithin(previous: HomeOpening, current: HomeOpening, maxElapsedMs: number): boolean {
  const elapsedMs = Date.parse(current.openedAt) - Date.parse(previous.openedAt);
  return elapsedMs >= 0 && elapsedMs <= maxElapsedMs;
}

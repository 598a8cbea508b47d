import { roundPosition, type Position } from '../geometry/position';
import { getCyclicDistance } from '../time/cyclicDistance';
import { HOUR_MS, MINUTES_PER_DAY } from '../time/duration';
import { getZurichMinuteOfDay, getZurichWeekday } from '../time/zurichTime';
import { getEventOrigin, isSameArea } from './proximity';
import type { TripEvent } from './types';

export const MAX_TRIP_EVENT_COUNT = 2000;
/** Keeps a full history under Android's limit of 2 MB for one stored value. */
const MAX_CONNECTION_ID_LENGTH = 200;
const SAME_TRIP_MINUTES = 60;
const COMPARISON_WINDOW_MS = HOUR_MS;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

interface TripEventInput {
  id: string;
  origin: Position;
  destPlaceId: string;
  tripTime: Date;
  connectionId: string | null;
  source: TripEvent['source'];
  createdAt: Date;
}

export function createTripEvent(input: TripEventInput): TripEvent {
  const origin = roundPosition(input.origin);
  return {
    id: input.id,
    originLat: origin.lat,
    originLon: origin.lon,
    destPlaceId: input.destPlaceId,
    weekday: getZurichWeekday(input.tripTime),
    minuteOfDay: getZurichMinuteOfDay(input.tripTime),
    chosenConnectionId: input.connectionId?.slice(0, MAX_CONNECTION_ID_LENGTH) ?? null,
    source: input.source,
    createdAt: input.createdAt.toISOString(),
  };
}

/** Whether two events have the same destination, origin and time of the week, whatever their `createdAt`. */
export function isSameTrip(first: TripEvent, second: TripEvent): boolean {
  return (
    first.destPlaceId === second.destPlaceId &&
    getCyclicDistance(getMinuteOfWeek(first), getMinuteOfWeek(second), MINUTES_PER_WEEK) <= SAME_TRIP_MINUTES &&
    isSameArea(getEventOrigin(first), getEventOrigin(second))
  );
}

/**
 * Returns the most recent events, oldest first. `newEvent` replaces the same trip logged in the last hour, so that
 * comparing three connections does not outweigh a habit.
 */
export function insertTripEvent(tripEvents: readonly TripEvent[], newEvent: TripEvent): TripEvent[] {
  const keptEvents = tripEvents.filter((event) => !isReplacedBy(event, newEvent));
  return [...keptEvents, newEvent].sort(compareCreationTimes).slice(-MAX_TRIP_EVENT_COUNT);
}

export function compareCreationTimes(first: TripEvent, second: TripEvent): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? -1 : 1;
}

function isReplacedBy(event: TripEvent, newEvent: TripEvent): boolean {
  return (
    isSameTrip(event, newEvent) &&
    Math.abs(Date.parse(newEvent.createdAt) - Date.parse(event.createdAt)) <= COMPARISON_WINDOW_MS
  );
}

function getMinuteOfWeek({ weekday, minuteOfDay }: TripEvent): number {
  return (weekday - 1) * MINUTES_PER_DAY + minuteOfDay;
}

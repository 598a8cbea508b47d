import type { Position } from '../../src/domain/geometry/position';
import { createTripEvent } from '../../src/domain/profile/tripEvents';
import type { Place, PlaceKind, TripEvent } from '../../src/domain/profile/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/duration';
import { getZurichMinuteOfDay, getZurichWeekday } from '../../src/domain/time/zurichTime';
import { getLineStop } from '../network/lineStops';
import { getSeededInteger } from '../network/random';

interface PlannedTrip {
  origin: Position;
  destination: Destination;
  /** Hours after leaving home. */
  hourOffset: number;
}

type Destination = Omit<Place, 'createdAt'>;

const HISTORY_DAY_COUNT = 21;
const HOURS_AWAY = 9.5;
const GYM_HOURS = 2.25;
const MAX_JITTER_MINUTES = 12;
const MORNING_START_MINUTE = 4 * 60;
const MORNING_END_MINUTE = 13 * 60;
const WEDNESDAY = 3;
const SATURDAY = 6;
const SUNDAY = 7;

function createDestination(kind: PlaceKind, label: string, stopName: string): Destination {
  const { id, lat, lon } = getLineStop(stopName);
  return { id: `place-${id}`, kind, label, stopId: id, stopName, lat, lon };
}

// Over 200 m from Köniz station, so that a rider at home does not count as at the station.
const HOME = { ...createDestination('home', 'Home', 'Köniz, Zentrum'), lat: 46.9223, lon: 7.4164 };
const WORK = createDestination('work', 'Work', 'Bern, Bundesplatz');
const GYM = createDestination('custom', 'Gym', 'Münsingen, Sonnhalde');
const THUN = createDestination('learned', 'Thun', 'Thun');
const BEAR_PARK = createDestination('learned', 'Bern, Bärenpark', 'Bern, Bärenpark');

/** A short walk from the stop of `destination`, and at work within 500 m of Bern station for `at-station`. */
function getDoorPosition({ lat, lon }: Destination): Position {
  return { lat: lat + 0.0002, lon: lon - 0.0006 };
}

function getDaytimeDestination(weekday: number): Destination {
  if (weekday === SATURDAY) return THUN;
  return weekday === SUNDAY ? BEAR_PARK : WORK;
}

function planTrips(weekday: number): PlannedTrip[] {
  const destination = getDaytimeDestination(weekday);
  const outwardTrip = { origin: getDoorPosition(HOME), destination, hourOffset: 0 };
  const returnTrip = { origin: getDoorPosition(destination), destination: HOME, hourOffset: HOURS_AWAY };
  if (weekday !== WEDNESDAY) return [outwardTrip, returnTrip];
  return [
    outwardTrip,
    { ...returnTrip, destination: GYM },
    { origin: getDoorPosition(GYM), destination: HOME, hourOffset: HOURS_AWAY + GYM_HOURS },
  ];
}

function isMorning(instant: Date): boolean {
  const minuteOfDay = getZurichMinuteOfDay(instant);
  return minuteOfDay >= MORNING_START_MINUTE && minuteOfDay < MORNING_END_MINUTE;
}

/** At home in the morning, and otherwise where the commuter spends the day. */
export function getCommuterPosition(now: Date): Position {
  return getDoorPosition(isMorning(now) ? HOME : getDaytimeDestination(getZurichWeekday(now)));
}

export function createCommuterPlaces(now: Date): Place[] {
  const createdAt = new Date(now.getTime() - (HISTORY_DAY_COUNT + 1) * DAY_MS).toISOString();
  return [HOME, WORK, GYM, THUN, BEAR_PARK].map((destination) => ({ ...destination, createdAt }));
}

/**
 * The three weeks before `habitTime`, which is when this commuter usually sets off: from home if it is in the morning,
 * and otherwise back. The real prediction therefore finds a habit at whatever hour the dev entry starts.
 */
export function createCommuterHistory(habitTime: Date): TripEvent[] {
  const hoursSinceLeavingHome = isMorning(habitTime) ? 0 : HOURS_AWAY;
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => HISTORY_DAY_COUNT - index).flatMap((daysAgo) => {
    const pastHabitTime = new Date(habitTime.getTime() - daysAgo * DAY_MS);
    return planTrips(getZurichWeekday(pastHabitTime)).map(({ origin, destination, hourOffset }, tripIndex) => {
      const id = `event-${daysAgo}-${tripIndex}`;
      const jitterMs = getSeededInteger(`${id}/jitter`, MAX_JITTER_MINUTES) * MINUTE_MS;
      const tripTime = new Date(pastHabitTime.getTime() + (hourOffset - hoursSinceLeavingHome) * HOUR_MS + jitterMs);
      const source = destination.kind === 'learned' ? 'search' : 'home_tap';
      const destPlaceId = destination.id;
      return createTripEvent({ id, origin, destPlaceId, tripTime, connectionId: null, source, createdAt: tripTime });
    });
  });
}

import { METERS_PER_LATITUDE_DEGREE, type Position } from '../../src/domain/geometry/position';
import type { Place, TripEvent } from '../../src/domain/profile/types';
import { formatZurichDate, formatZurichTime } from '../../src/domain/time/zurichTime';
import { buildPlace, buildTripEvent } from './builders';

export const OFFICE_POSITION: Position = { lat: 46.947, lon: 7.444 };

export function moveNorth({ lat, lon }: Position, distanceMeters: number): Position {
  return { lat: lat + distanceMeters / METERS_PER_LATITUDE_DEGREE, lon };
}

export const HOME = buildPlace({
  id: 'home',
  label: 'Home',
  kind: 'home',
  stop: { id: '8571393', name: 'Köniz, Zentrum', lat: 46.9243, lon: 7.4146 },
});
export const WORK = buildPlace({
  id: 'work',
  label: 'Work',
  kind: 'work',
  stop: { id: '8590011', name: 'Bern, Bundesplatz', ...OFFICE_POSITION },
});
export const GYM = buildPlace({
  id: 'gym',
  label: 'Gym',
  kind: 'custom',
  stop: { id: '8516161', name: 'Bern Wankdorf', lat: 46.9678, lon: 7.4655 },
});
export const THUN = buildPlace({ id: 'thun' });

/** A trip from the office to `place`, made and logged at `instant`. */
export function buildTripTo(place: Place, instant: string | number, overrides: Partial<TripEvent> = {}): TripEvent {
  const tripTime = new Date(instant);
  const [date, time] = [formatZurichDate(tripTime), formatZurichTime(tripTime)];
  return buildTripEvent({ place, date, time, origin: OFFICE_POSITION, ...overrides });
}

/** One trip to `place` at 18:00 Swiss winter time on each of `days` of January 2027. The 6th is a Wednesday. */
export function buildJanuaryTrips(place: Place, days: number[], overrides: Partial<TripEvent> = {}): TripEvent[] {
  return days.map((day) => buildTripTo(place, Date.UTC(2027, 0, day, 17), overrides));
}

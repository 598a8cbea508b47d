import { METERS_PER_LATITUDE_DEGREE, type Position } from '../../src/domain/geometry/position';
import type { Place, TripEvent } from '../../src/domain/profile/types';
import { getZurichMinuteOfDay, getZurichWeekday } from '../../src/domain/time/zurichTime';

export const OFFICE_POSITION: Position = { lat: 46.947, lon: 7.444 };

export function moveNorth({ lat, lon }: Position, distanceMeters: number): Position {
  return { lat: lat + distanceMeters / METERS_PER_LATITUDE_DEGREE, lon };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'home',
    label: 'Home',
    kind: 'home',
    stopId: '8571393',
    stopName: 'Köniz, Zentrum',
    lat: 46.9243,
    lon: 7.4146,
    createdAt: '2026-12-01T12:00:00.000Z',
    ...overrides,
  };
}

export const HOME = buildPlace();
export const WORK = buildPlace({
  id: 'work',
  label: 'Work',
  kind: 'work',
  stopId: '8590011',
  stopName: 'Bern, Bundesplatz',
  ...OFFICE_POSITION,
});
export const GYM = buildPlace({
  id: 'gym',
  label: 'Gym',
  kind: 'custom',
  stopId: '8516161',
  stopName: 'Bern Wankdorf',
  lat: 46.9678,
  lon: 7.4655,
});
export const THUN = buildPlace({
  id: 'thun',
  label: 'Thun',
  kind: 'learned',
  stopId: '8507100',
  stopName: 'Thun',
  lat: 46.7548,
  lon: 7.6296,
});

/** A trip from the office to `place`, made and logged at `instant`. */
export function buildTripTo(place: Place, instant: string | number, overrides: Partial<TripEvent> = {}): TripEvent {
  const createdAt = new Date(instant).toISOString();
  return {
    id: `${place.id}-${createdAt}`,
    originLat: OFFICE_POSITION.lat,
    originLon: OFFICE_POSITION.lon,
    destPlaceId: place.id,
    weekday: getZurichWeekday(createdAt),
    minuteOfDay: getZurichMinuteOfDay(createdAt),
    chosenConnectionId: null,
    source: 'search',
    createdAt,
    ...overrides,
  };
}

/** One trip to `place` at 18:00 Swiss winter time on each of `days` of January 2027. The 6th is a Wednesday. */
export function buildJanuaryTrips(place: Place, days: number[], overrides: Partial<TripEvent> = {}): TripEvent[] {
  return days.map((day) => buildTripTo(place, Date.UTC(2027, 0, day, 17), overrides));
}

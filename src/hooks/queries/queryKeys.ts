import type { BoundingBox } from '../../domain/geometry/boundingBox';
import type { Position } from '../../domain/geometry/position';
import type { Language } from '../../domain/language';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/duration';
import type { TransportMode } from '../../domain/timetable/modes';

export const queryKeys = {
  stopSearch: (query: string) => ['stopSearch', query] as const,
  nearbyStops: (position: Position | null) => ['nearbyStops', position] as const,
  /** The prefix of every query whose data is a `ConnectionList`. */
  connectionLists: ['connectionLists'] as const,
  allHomeConnections: ['connectionLists', 'home'] as const,
  homeConnections: (destination: string | Position, modes: readonly TransportMode[]) =>
    ['connectionLists', 'home', destination, modes] as const,
  searchConnections: (request: object) => ['connectionLists', 'search', request] as const,
  allRefreshedConnections: ['refreshedConnection'] as const,
  refreshedConnection: (journeyKey: string) => ['refreshedConnection', journeyKey] as const,
  departures: (stopId: string, mode: TransportMode | null) => ['departures', stopId, mode] as const,
  trip: (tripReference: object | null) => ['trip', tripReference] as const,
  vehicleReport: (bounds: BoundingBox | null) => ['vehicleReport', bounds] as const,
  vehicleRoute: (tripId: string | null) => ['vehicleRoute', tripId] as const,
  nextStopDepartures: (stopId: string | null, mode: TransportMode) => ['nextStopDepartures', stopId, mode] as const,
  mapStops: (bounds: BoundingBox | null, limit: number) => ['mapStops', bounds, limit] as const,
  allNearbyCars: ['nearbyCars'] as const,
  nearbyCars: (position: Position | null) => ['nearbyCars', position] as const,
  nearbyBikeStations: (position: Position | null) => ['nearbyBikeStations', position] as const,
  allDisruptions: ['disruptions'] as const,
  disruptions: (language: Language) => ['disruptions', language] as const,
};

export const STALE_TIMES_MS = {
  stops: DAY_MS,
  /** The provider caches realtime responses this long. */
  realtime: 30 * SECOND_MS,
};

export const REALTIME_REFRESH_INTERVAL_MS = MINUTE_MS;

/** How long a persisted query stays in memory and on disk. */
export const PERSISTED_QUERY_LIFETIME_MS = 7 * DAY_MS;

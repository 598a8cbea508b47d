import type { Position } from '../geometry/position';
import type { IsoInstant } from '../time/duration';
import type { TransportMode } from '../timetable/modes';
import type { Connection, Endpoint } from '../timetable/types';

export const PLACE_KINDS = ['home', 'work', 'custom', 'learned'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export type SavedPlaceKind = Exclude<PlaceKind, 'learned'>;

export interface Place extends Position {
  id: string;
  label: string;
  kind: PlaceKind;
  stopId: string | null;
  stopName: string;
  createdAt: IsoInstant;
}

export const TRIP_EVENT_SOURCES = ['search', 'home_tap', 'arrival'] as const;

export interface TripEvent {
  id: string;
  originLat: number;
  originLon: number;
  destPlaceId: string;
  /** 1 (Monday) to 7 (Sunday), in Europe/Zurich. */
  weekday: number;
  /** 0 to 1439, in Europe/Zurich. */
  minuteOfDay: number;
  chosenConnectionId: string | null;
  source: (typeof TRIP_EVENT_SOURCES)[number];
  createdAt: IsoInstant;
}

/** Where and when the rider last looked at Home, and what it offered. */
export interface HomeOpening {
  position: Position;
  offeredDestinations: Endpoint[];
  openedAt: IsoInstant;
}

export interface OpenedConnection {
  connection: Connection;
  origin: Endpoint;
  destination: Endpoint;
  fetchedAt: IsoInstant;
}

export const MAP_LAYERS = ['vehicles', 'stops', 'cars', 'bikes', 'boats'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

export interface Settings {
  learningEnabled: boolean;
  /** Never holds boat, which `boatsIncluded` controls. */
  defaultModes: TransportMode[];
  boatsIncluded: boolean;
  /** The origin that the rider last chose by hand. */
  lastOrigin: Endpoint | null;
  visibleMapLayers: MapLayer[];
}

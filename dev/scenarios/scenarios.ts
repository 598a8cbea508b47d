import type { Position } from '../../src/domain/geometry/position';
import type { Place, TripEvent } from '../../src/domain/profile/types';
import { HOUR_MS } from '../../src/domain/time/duration';
import type { LocationAccess } from '../../src/platform/LocationSource';
import { findNearestStop } from '../network/findNearestStop';
import { getLineStop } from '../network/lineStops';
import { NOTICES, type Notice } from '../providers/disruptions/notices';
import type { FaultMode } from '../providers/injectFaults';
import { createCommuterHistory, createCommuterPlaces, getCommuterPosition } from './commuter';

export interface Scenario {
  places: Place[];
  tripEvents: TripEvent[];
  learningEnabled: boolean;
  position: Position;
  locationAccess: LocationAccess;
  faultMode: FaultMode;
  /** Starts online a few minutes early, and loses the network once Home has its connections. */
  goesOffline: boolean;
  notices: Notice[];
  hasDisruptionToken: boolean;
}

export const SCENARIO_NAMES = [
  'commuter',
  'empty-profile',
  'offline',
  'location-denied',
  'high-latency',
  'server-error',
  'low-confidence',
  'learning-off',
  'at-station',
  'no-disruptions',
  'no-token',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

/** Puts now more than two hours from every trip of the history, where its weight is 0. */
const UNUSUAL_TIME_OFFSET_MS = 5 * HOUR_MS;

const COMMUTER_STATIONS = ['Bern', 'Köniz', 'Thun'].map(getLineStop);

/** What each scenario changes in the commuter's situation. */
const OVERRIDES: Record<ScenarioName, (now: Date) => Partial<Scenario>> = {
  commuter: () => ({}),
  'empty-profile': () => ({ places: [], tripEvents: [] }),
  offline: () => ({ goesOffline: true }),
  'location-denied': () => ({ locationAccess: 'denied' }),
  'high-latency': () => ({ faultMode: 'delay' }),
  'server-error': () => ({ faultMode: 'server-error' }),
  'low-confidence': (now) => ({ tripEvents: createCommuterHistory(new Date(now.getTime() - UNUSUAL_TIME_OFFSET_MS)) }),
  'learning-off': () => ({ learningEnabled: false }),
  'at-station': (now) => ({ position: findNearestStop(COMMUTER_STATIONS, getCommuterPosition(now)) }),
  'no-disruptions': () => ({ notices: [] }),
  'no-token': () => ({ hasDisruptionToken: false }),
};

export function createScenario(name: ScenarioName, now: Date): Scenario {
  return {
    places: createCommuterPlaces(now),
    tripEvents: createCommuterHistory(now),
    learningEnabled: true,
    position: getCommuterPosition(now),
    locationAccess: 'granted',
    faultMode: 'none',
    goesOffline: false,
    notices: NOTICES,
    hasDisruptionToken: true,
    ...OVERRIDES[name](now),
  };
}

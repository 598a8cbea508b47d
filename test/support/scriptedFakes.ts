import { matchesQuery } from '../../src/domain/timetable/stopQuery';
import { ServiceError } from '../../src/services/http/ServiceError';
import { BERN, KOENIZ, OFFICE, SPIEZ, THUN } from './builders';

export function createScriptedTimetableApi({ connections = [], departures = [], nearbyStops = [], trip = null } = {}) {
  return {
    searchStops: jest.fn(async (query) => [BERN, THUN, SPIEZ, KOENIZ].filter(({ name }) => matchesQuery(name, query))),
    getNearbyStops: jest.fn(async () => nearbyStops),
    getConnections: jest.fn(async () => connections),
    getDepartures: jest.fn(async () => departures),
    getDeparturesOfMode: jest.fn(async (_stopId, mode) => departures.filter((departure) => departure.mode === mode)),
    getTrip: jest.fn(async () => trip),
    refreshConnection: jest.fn(async (connection) => connection),
  };
}

export function createScriptedVehicleFeed({ vehicles = [], stops = [], route = null } = {}) {
  return {
    getPositions: jest.fn(async () => ({
      source: 'live',
      vehicles,
      computedAt: new Date().toISOString(),
      realtimeUpdatedAt: new Date().toISOString(),
      snapshotDate: null,
      error: null,
    })),
    allowRetry: jest.fn(),
    subscribe: jest.fn(() => () => undefined),
    getRoute: jest.fn(async () => route),
    getStops: jest.fn(async () => stops),
  };
}

export function createScriptedDisruptionFeed({ disruptions = [] } = {}) {
  return { listDisruptions: jest.fn(async () => disruptions) };
}

export function createScriptedSharedMobilityApi({ cars = [], bikeStations = [] } = {}) {
  return { getNearbyCars: jest.fn(async () => cars), getNearbyBikeStations: jest.fn(async () => bikeStations) };
}

/** `position` is the last known fix and, unless `reportsFix` is false, the first watched one. */
export function createScriptedLocationSource({
  access = 'granted',
  position = OFFICE,
  accuracyMeters = 20,
  reportsFix = true,
  accessAfterRequest = 'granted',
} = {}) {
  const listeners = new Set();
  const createFix = () => position && { lat: position.lat, lon: position.lon, accuracyMeters };
  return {
    getAccess: jest.fn(async () => access),
    requestAccess: jest.fn(async () => (access = accessAfterRequest)),
    getLastKnownFix: jest.fn(async () => createFix()),
    watchFixes: jest.fn((onFix) => {
      listeners.add(onFix);
      if (reportsFix && position) onFix(createFix());
      return () => listeners.delete(onFix);
    }),
    setAccess(nextAccess) {
      access = nextAccess;
    },
    moveTo(nextPosition) {
      position = nextPosition;
      listeners.forEach((onFix) => onFix(createFix()));
    },
  };
}

export function createScriptedNetworkMonitor({ isOnline = true } = {}) {
  const listeners = new Set();
  return {
    getStatus: () => ({ isOnline, isCellular: false }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener());
    },
  };
}

export function createScriptedStorage() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
  };
}

/** A timetable whose every method fails with a ServiceError of `kind`. */
export function createFailingTimetableApi(kind = 'server') {
  const timetableApi = createScriptedTimetableApi();
  Object.values(timetableApi).forEach((method) => method.mockRejectedValue(new ServiceError(kind, 'Scripted failure')));
  return timetableApi;
}

/** The dependencies of a phone in airplane mode. */
export function createOfflineDependencies() {
  return {
    timetableApi: createFailingTimetableApi('offline'),
    networkMonitor: createScriptedNetworkMonitor({ isOnline: false }),
  };
}

/** A mock implementation whose request never ends. */
export function createPendingPromise() {
  return new Promise(() => undefined);
}

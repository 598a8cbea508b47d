import { encode } from '@googlemaps/polyline-codec';
import { transit_realtime as gtfsRealtime } from 'gtfs-realtime-bindings';
import { createSnapshotEncoder } from '../../scripts/snapshot/createSnapshotEncoder';
import type { NetworkInput, TripInput } from '../../scripts/snapshot/types';
import { createVehicleFeed } from '../../src/services/vehicles/createVehicleFeed';

export const COUNTRY_BOX = { south: 45.8, west: 5.9, north: 47.9, east: 10.5 };
export const CITY_BOX = { south: 46.95, west: 6.95, north: 47.15, east: 7.15 };

/** Four stops from west to east, 0.1° apart. */
export const STOPS = ['Aarberg', 'Biel', 'Cham', 'Davos'].map((name, index) => ({
  stationId: `850000${index + 1}`,
  name,
  lat: 47,
  lon: 7 + index / 10,
}));

/** An instant on Monday 2027-01-11, Zurich time. */
export function createMondayInstant(time: string) {
  return new Date(`2027-01-11T${time}+01:00`);
}

/** By default leaves Aarberg at 08:00, Biel 08:10, Cham 08:20 and reaches Davos at 08:30, every day. */
export function buildTrip(overrides: Partial<TripInput> = {}): TripInput {
  return {
    routeIndex: 0,
    calendarIndex: 0,
    headsign: 'Davos',
    stopIndices: [0, 1, 2, 3],
    segmentMinutes: [0, 10, 10, 20, 20, 30],
    startMinutes: [480],
    ...overrides,
  };
}

export function buildSnapshot(trips = [buildTrip()], network: Partial<NetworkInput> = {}) {
  const encoder = createSnapshotEncoder({
    releaseDate: '2027-01-07',
    startDate: '2027-01-10',
    dayCount: 330,
    stops: STOPS,
    routes: [
      { id: '91-1-A-j27-1', line: 'IC1', mode: 'train' },
      { id: '92-10-j27-1', line: '10', mode: 'bus' },
    ],
    calendars: [new Uint8Array(330).fill(1)],
    ...network,
  });
  trips.forEach(encoder.addTrip);
  return encoder.encodeSnapshot();
}

export const TRIP_DESCRIPTOR = { tripId: 'x', routeId: '91-1-A-j27-1', startDate: '20270111', startTime: '08:00:00' };

/** The update of the default trip's stop `stopNumber`, counted from 1. */
export function buildStopUpdate(stopNumber: number, delay?: number, overrides = {}) {
  const events = delay === undefined ? {} : { arrival: { delay }, departure: { delay } };
  return { stopSequence: stopNumber, stopId: `ch:1:sloid:${stopNumber}:0:1`, ...events, ...overrides };
}

export function buildTripUpdate(stopTimeUpdate: object[], trip = {}) {
  return { tripUpdate: { trip: { ...TRIP_DESCRIPTOR, ...trip }, stopTimeUpdate } };
}

export function encodeFeedMessage(entities: object[], createdAt: Date) {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: createdAt.getTime() / 1000 };
  const entity = entities.map((fields, index) => ({ id: String(index), ...fields }));
  return new Uint8Array(gtfsRealtime.FeedMessage.encode({ header, entity }).finish());
}

export function buildLiveStop(index: number) {
  const { stationId, name, lat, lon } = STOPS[index];
  return { id: stationId, name, lat, lon };
}

/** By default a tram from Aarberg at 08:04 to Biel at 08:08, by a point north of both. */
export function buildLiveSegment(overrides = {}) {
  return {
    trip: '20270111_07:50_ch_tram',
    name: '9',
    mode: 'TRAM',
    from: buildLiveStop(0),
    to: buildLiveStop(1),
    departure: '2027-01-11T07:04:00Z',
    arrival: '2027-01-11T07:08:00Z',
    delay: 2,
    realTime: true,
    polyline: encode(
      [
        [47, 7],
        [47.02, 7.05],
        [47, 7.1],
      ],
      5,
    ),
    ...overrides,
  };
}

/** A feed on a scripted network whose clock starts at `time`. Needs Jest's fake timers. */
export function setUpVehicleFeed({ time = '08:05:00', snapshot = buildSnapshot(), ...options } = {}) {
  jest.setSystemTime(createMondayInstant(time));
  const requests = [];
  const responders = {
    '/gtfs-rt': () => new Response(encodeFeedMessage([], new Date())),
    '/v2/map/vehicles': () => Response.json({ segments: [buildLiveSegment()] }),
    '/v2/map/trip': () => new Response('', { status: 404 }),
  };
  const feed = createVehicleFeed({
    timetableBaseUrl: 'https://timetable.test',
    tripUpdatesUrl: 'https://platform.test/gtfs-rt',
    tripUpdatesToken: null,
    loadSnapshot: async () => snapshot,
    isCellular: () => false,
    getCurrentTime: () => new Date(),
    fetch: async (address, { headers }) => {
      const url = new URL(address);
      requests.push({ url, headers });
      return responders[url.pathname]();
    },
    ...options,
  });

  /** Polls, lets the requests that this starts end, and polls again. */
  async function getSettledReport(box = COUNTRY_BOX) {
    await feed.getPositions(box);
    await jest.advanceTimersByTimeAsync(0);
    return feed.getPositions(box);
  }

  return { feed, requests, responders, getSettledReport };
}

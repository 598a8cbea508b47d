import type { ServiceEnvironment } from '../http/Fetch';
import { createRowClient } from './createRowClient';
import { getConnections } from './getConnections';
import { getDepartures } from './getDepartures';
import { getNearbyStops, searchStops } from './getStops';
import { getTrip } from './getTrip';
import { refreshConnection } from './refresh/refreshConnection';
import type { TimetableApi } from './TimetableApi';

interface TimetableApiOptions extends ServiceEnvironment {
  /** The origin of transport.opendata.ch, or of a proxy for it, without `/v1`. */
  baseUrl: string;
}

export function createTimetableApi({ baseUrl, fetch, getCurrentTime }: TimetableApiOptions): TimetableApi {
  const client = createRowClient(baseUrl, { fetch, getCurrentTime });
  return {
    searchStops: (query, signal) => searchStops(client, query, signal),
    getNearbyStops: (position, signal) => getNearbyStops(client, position, signal),
    getConnections: (request, signal) => getConnections(client, request, signal),
    getDepartures: (stopId, limit, signal) => getDepartures(client, { stopId, limit, now: getCurrentTime() }, signal),
    getDeparturesOfMode: (stopId, mode, limit, signal) =>
      getDepartures(client, { stopId, mode, limit, now: getCurrentTime() }, signal),
    getTrip: (tripReference, signal) => getTrip(client, tripReference, signal),
    refreshConnection: (connection, signal) => refreshConnection(client, connection, getCurrentTime(), signal),
  };
}

import type { QueryFunctionContext } from '@tanstack/react-query';
import type { AppDependencies } from '../../AppDependencies';
import { isSameArea } from '../../domain/profile/proximity';
import type { IsoInstant } from '../../domain/time/duration';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { getRoutingTarget } from '../../domain/timetable/endpoint';
import { carryOverRideState, getStartedConnections, joinConnections } from '../../domain/timetable/mergeConnections';
import type { TransportMode } from '../../domain/timetable/modes';
import type { Endpoint } from '../../domain/timetable/types';
import { findConnections } from '../../services/timetable/findConnections';

export interface SearchTime {
  /** Null is the moment of each request. */
  dateTime: IsoInstant | null;
  isArrivalTime: boolean;
}

export interface Journey {
  origin: Endpoint;
  destination: Endpoint;
  modes: readonly TransportMode[];
}

export const DEPART_NOW: SearchTime = { dateTime: null, isArrivalTime: false };

/** Home shows three; the others keep it filled while it is offline. */
const CONNECTION_LIMIT = 6;

/** The query function of every connection list. It merges the result with the query's previous data. */
export async function fetchConnectionList(
  { timetableApi, getCurrentTime }: AppDependencies,
  { origin, destination, modes, dateTime, isArrivalTime }: Journey & SearchTime,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<ConnectionList> {
  const now = getCurrentTime();
  const request = {
    from: getRoutingTarget(origin),
    to: getRoutingTarget(destination),
    dateTime: dateTime === null ? now : new Date(dateTime),
    isArrivalTime,
    modes,
    limit: CONNECTION_LIMIT,
  };
  const { connections, hasHiddenBoats } = await findConnections(timetableApi, request, signal);
  const previousList = client.getQueryData<ConnectionList>(queryKey);
  const previous = previousList && isSameArea(previousList.origin, origin) ? previousList.connections : [];
  const started = dateTime === null ? getStartedConnections(previous, now) : [];
  return {
    connections: joinConnections([started, carryOverRideState(previous, connections)]),
    hasHiddenBoats,
    origin,
    fetchedAt: getCurrentTime().toISOString(),
  };
}

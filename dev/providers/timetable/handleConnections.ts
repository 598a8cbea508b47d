import { getCurrentPlatform, getTripStatus } from '../../network/realtime';
import { toEpochMinute } from '../../network/trips';
import type { DemoNetwork, EpochMinute } from '../../network/types';
import { findRoutes } from '../../router/findRoutes';
import type { RouteLeg, RouteRide, Waypoint } from '../../router/types';
import { createJsonResponse } from '../responses';
import type { DemoRequest, DemoResponse } from '../types';
import { parseModes, parsePosition, parseWallClock } from './parameters';
import { formatCheckpoints, formatJourney, formatLocation, toTimestamp } from './records';

const DEFAULT_LIMIT = 4;

/** `text` is a stop id or a position. The provider names a position after itself when it knows no address. */
function parseWaypoint(network: DemoNetwork, text: string): Waypoint | undefined {
  const position = parsePosition(text);
  return position === null ? network.stopsById.get(text) : { ...position, id: null, name: text };
}

function parseRequestedMinute({ parameters, now }: DemoRequest): EpochMinute {
  const instant = parameters.get('datetime');
  if (instant !== null) return toEpochMinute(new Date(instant));
  return parseWallClock(`${parameters.get('date')} ${parameters.get('time')}`) ?? now;
}

function formatWalkSection({ from, to, departureMinute, arrivalMinute }: RouteLeg): object {
  return {
    journey: null,
    departure: { station: formatLocation(from), departureTimestamp: toTimestamp(departureMinute) },
    arrival: { station: formatLocation(to), arrivalTimestamp: toTimestamp(arrivalMinute) },
  };
}

function formatRideSection({ trip, boardingIndex, alightingIndex }: RouteRide, now: EpochMinute): object {
  const { delayMinutes } = getTripStatus(trip, now);
  const checkpoints = formatCheckpoints(trip, delayMinutes, (callIndex) => getCurrentPlatform(trip, callIndex, now));
  return {
    journey: formatJourney(trip, checkpoints.slice(boardingIndex, alightingIndex + 1)),
    departure: checkpoints[boardingIndex],
    arrival: checkpoints[alightingIndex],
  };
}

export function handleConnections(request: DemoRequest): DemoResponse {
  const { parameters, network, now } = request;
  const from = parseWaypoint(network, parameters.get('from') ?? '');
  const to = parseWaypoint(network, parameters.get('to') ?? '');
  if (from === undefined || to === undefined) return createJsonResponse({ connections: [] });

  const routes = findRoutes(network, {
    from,
    to,
    modes: parseModes(parameters),
    minute: parseRequestedMinute(request),
    isArrivalTime: parameters.get('isArrivalTime') === '1',
    limit: Number(parameters.get('limit') ?? DEFAULT_LIMIT),
  });
  const connections = routes.map(({ legs }) => ({
    sections: legs.map((leg) => (leg.ride === null ? formatWalkSection(leg) : formatRideSection(leg.ride, now))),
  }));
  return createJsonResponse({ connections });
}

import type { Position } from '../geometry/position';
import type { Connection, Endpoint, Leg } from './types';

export type StopEndpoint = Endpoint & { stopId: string };

/** Null for a point that is not a stop or has no coordinates. */
export function toStopEndpoint(stopId: string | null, name: string, position: Position | null): StopEndpoint | null {
  return stopId === null || position === null ? null : { stopId, name, lat: position.lat, lon: position.lon };
}

export function getStartStop(leg: Leg): StopEndpoint | null {
  return toStopEndpoint(leg.fromStopId, leg.fromStopName, leg.fromPosition);
}

export function getEndStop(leg: Leg): StopEndpoint | null {
  return toStopEndpoint(leg.toStopId, leg.toStopName, leg.toPosition);
}

function getStops(connection: Connection): StopEndpoint[] {
  return connection.legs.flatMap((leg) => [getStartStop(leg), getEndStop(leg)]).filter((stop) => stop !== null);
}

/** Gives an origin that is the rider's position the name of the connection's first stop. */
export function resolveOrigin(origin: Endpoint, connection: Connection): Endpoint {
  const stops = getStops(connection);
  return origin.name === '' && stops.length > 1 ? { ...origin, name: stops[0].name } : origin;
}

/** Gives a destination that is the rider's position the connection's last stop, so that it can become a Place. */
export function resolveDestination(destination: Endpoint, connection: Connection): Endpoint {
  const stops = getStops(connection);
  if (destination.name !== '' || stops.length < 2) return destination;
  const { stopId, name } = stops[stops.length - 1];
  return { ...destination, stopId, name };
}

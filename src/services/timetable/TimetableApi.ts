import type { Position } from '../../domain/geometry/position';
import type { TransportMode } from '../../domain/timetable/modes';
import type { Connection, Departure, Stop, Trip, TripReference } from '../../domain/timetable/types';

export interface ConnectionRequest {
  /** A stop id or a position; likewise `to`. */
  from: string | Position;
  to: string | Position;
  dateTime: Date;
  isArrivalTime: boolean;
  /** The modes that the router may use; all by default. */
  modes?: readonly TransportMode[];
  /** 1 to 16. */
  limit?: number;
}

export interface TimetableApi {
  searchStops(query: string, signal?: AbortSignal): Promise<Stop[]>;
  /** Nearest first. */
  getNearbyStops(position: Position, signal?: AbortSignal): Promise<Stop[]>;
  /** Ordered by departure. `cancelled` is false throughout; `refreshConnection` fills it. */
  getConnections(request: ConnectionRequest, signal?: AbortSignal): Promise<Connection[]>;
  /** The next `limit` departures, including late vehicles that have not left and cancelled ones. */
  getDepartures(stopId: string, limit: number, signal?: AbortSignal): Promise<Departure[]>;
  /** Like `getDepartures`, for one mode. */
  getDeparturesOfMode(stopId: string, mode: TransportMode, limit: number, signal?: AbortSignal): Promise<Departure[]>;
  /** Null when the provider does not know the trip. */
  getTrip(tripReference: TripReference, signal?: AbortSignal): Promise<Trip | null>;
  /** The same legs with current delays, platforms and cancellations, also when the router no longer offers them. */
  refreshConnection(connection: Connection, signal?: AbortSignal): Promise<Connection>;
}

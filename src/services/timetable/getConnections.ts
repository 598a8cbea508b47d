import { roundPosition, type Position } from '../../domain/geometry/position';
import { formatZurichDate, formatZurichTime } from '../../domain/time/zurichTime';
import { getExpectedArrival } from '../../domain/timetable/delay';
import { TRANSPORT_MODES } from '../../domain/timetable/modes';
import type { Connection } from '../../domain/timetable/types';
import { parseRows } from '../http/parseResponse';
import { ServiceError } from '../http/ServiceError';
import type { RowClient } from './createRowClient';
import { CONNECTION_FIELDS, connectionSchema } from './parse/connection';
import { getTransportation } from './parse/mode';
import type { ConnectionRequest } from './TimetableApi';
import { isRepeatedWallClockTime } from './wallClock';

const OUTSIDE_TIMETABLE_MESSAGE = 'outside of loaded timetable window';

function formatEndpoint(endpoint: string | Position): string {
  if (typeof endpoint === 'string') return endpoint;
  const { lat, lon } = roundPosition(endpoint);
  return `${lat},${lon}`;
}

async function getRows(client: RowClient, request: ConnectionRequest, signal?: AbortSignal): Promise<unknown[]> {
  const { from, to, dateTime, isArrivalTime, modes = TRANSPORT_MODES, limit } = request;
  const hasEveryMode = TRANSPORT_MODES.every((mode) => modes.includes(mode));
  const parameters = {
    from: formatEndpoint(from),
    to: formatEndpoint(to),
    date: formatZurichDate(dateTime),
    time: formatZurichTime(dateTime),
    // `datetime` overrides both and honours an offset. It is undocumented, so it is sent only where they are ambiguous.
    datetime: isRepeatedWallClockTime(dateTime) ? dateTime.toISOString() : undefined,
    isArrivalTime: isArrivalTime ? 1 : 0,
    limit,
    // Any explicit list also excludes on-demand buses and lifts, which have no name in this parameter.
    transportations: hasEveryMode ? undefined : modes.map(getTransportation),
  };
  try {
    return await client.getRows({ resource: 'connections', parameters, fields: CONNECTION_FIELDS }, signal);
  } catch (cause) {
    if (!(cause instanceof ServiceError && cause.responseText?.includes(OUTSIDE_TIMETABLE_MESSAGE))) throw cause;
    const message = `No timetable for date ${parameters.date}`;
    throw new ServiceError('dateOutsideTimetable', message, { status: cause.status, cause });
  }
}

export async function getConnections(
  client: RowClient,
  request: ConnectionRequest,
  signal?: AbortSignal,
): Promise<Connection[]> {
  // The provider reads an empty list of modes as every mode.
  if (request.modes?.length === 0) return [];
  const connections = parseRows(await getRows(client, request, signal), connectionSchema);
  const latestArrivalMs = request.isArrivalTime ? request.dateTime.getTime() : Infinity;
  return connections
    .filter((connection, index) => connections.findIndex(({ id }) => id === connection.id) === index)
    .filter((connection) => Date.parse(getExpectedArrival(connection)) <= latestArrivalMs)
    .sort((first, second) => Date.parse(first.departPlanned) - Date.parse(second.departPlanned));
}

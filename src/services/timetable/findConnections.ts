import type { ConnectionList } from '../../domain/timetable/connectionList';
import { joinConnections } from '../../domain/timetable/mergeConnections';
import type { Connection } from '../../domain/timetable/types';
import type { ConnectionRequest, TimetableApi } from './TimetableApi';

function hasNoBoat(connection: Connection): boolean {
  return connection.legs.every((leg) => leg.mode !== 'boat');
}

/**
 * `getConnections` with the boat filter. The first request always allows boats: an explicit mode list also excludes
 * on-demand buses and lifts, and only this result tells whether a boat gets there.
 */
export async function findConnections(
  timetableApi: TimetableApi,
  request: Required<ConnectionRequest>,
  signal: AbortSignal,
): Promise<Pick<ConnectionList, 'connections' | 'hasHiddenBoats'>> {
  if (request.modes.includes('boat')) {
    return { connections: await timetableApi.getConnections(request, signal), hasHiddenBoats: false };
  }
  const allConnections = await timetableApi.getConnections({ ...request, modes: [...request.modes, 'boat'] }, signal);
  const connections = allConnections.filter(hasNoBoat);
  const hasHiddenBoats = connections.length < allConnections.length;
  if (!hasHiddenBoats || connections.length >= request.limit) return { connections, hasHiddenBoats };
  const landConnections = await timetableApi.getConnections(request, signal);
  return { connections: joinConnections([connections, landConnections.filter(hasNoBoat)]), hasHiddenBoats };
}

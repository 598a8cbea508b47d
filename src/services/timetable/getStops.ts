import { roundPosition, type Position } from '../../domain/geometry/position';
import type { Stop } from '../../domain/timetable/types';
import { parseRows } from '../http/parseResponse';
import type { RowClient } from './createRowClient';
import { STOP_FIELDS, stopSchema } from './parse/location';

async function getStops(
  client: RowClient,
  criteria: { query: string } | { x: number; y: number },
  signal?: AbortSignal,
): Promise<Stop[]> {
  const parameters = { ...criteria, type: 'station' };
  const rows = await client.getRows({ resource: 'locations', parameters, fields: STOP_FIELDS }, signal);
  return parseRows(rows, stopSchema).filter((stop) => stop !== null);
}

export async function searchStops(client: RowClient, query: string, signal?: AbortSignal): Promise<Stop[]> {
  const trimmedQuery = query.trim();
  return trimmedQuery === '' ? [] : getStops(client, { query: trimmedQuery }, signal);
}

export async function getNearbyStops(client: RowClient, position: Position, signal?: AbortSignal): Promise<Stop[]> {
  const { lat, lon } = roundPosition(position);
  return getStops(client, { x: lat, y: lon }, signal);
}

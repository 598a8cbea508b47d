import type { Trip, TripReference } from '../../domain/timetable/types';
import { parseRows } from '../http/parseResponse';
import type { RowClient } from './createRowClient';
import { TRIP_FIELDS, tripSchema } from './parse/trip';

export async function getTrip(
  client: RowClient,
  { id, date }: TripReference,
  signal?: AbortSignal,
): Promise<Trip | null> {
  const rows = await client.getRows({ resource: 'trip', parameters: { id, date }, fields: TRIP_FIELDS }, signal);
  return parseRows(rows, tripSchema)[0] ?? null;
}

import { MINUTE_MS } from '../../domain/time/duration';
import { getDepartureKey, isUpcomingDeparture } from '../../domain/timetable/departures';
import type { TransportMode } from '../../domain/timetable/modes';
import type { Departure } from '../../domain/timetable/types';
import type { RowClient } from './createRowClient';
import { getBoard } from './getBoard';

interface DepartureRequest {
  stopId: string;
  mode?: TransportMode;
  limit: number;
  now: Date;
}

/** The provider selects rows by planned time, so a late vehicle is only found by starting in the past. */
const LOOK_BACK_MS = 30 * MINUTE_MS;
/** Rows per page beyond `limit`. One page suffices for a stop with up to 50 departures an hour. */
const LOOK_BACK_ROW_COUNT = 25;
const MAX_PAGE_COUNT = 4;

/** Reads the board page by page until it has `limit` upcoming departures, ordered by planned time. */
export async function getDepartures(
  client: RowClient,
  { stopId, mode, limit, now }: DepartureRequest,
  signal?: AbortSignal,
): Promise<Departure[]> {
  const departuresByKey = new Map<string, Departure>();
  let startMs = now.getTime() - LOOK_BACK_MS;
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    // The last page gives up the rest of the look-back, so that even the busiest stop fills its board.
    const start = new Date(pageNumber === MAX_PAGE_COUNT ? Math.max(startMs, now.getTime()) : startMs);
    const request = { stopId, type: 'departure', start, limit: limit + LOOK_BACK_ROW_COUNT, mode } as const;
    const { rows, isFull } = await getBoard(client, request, signal);
    for (const row of rows) {
      const departure = { stopId, ...row.departure };
      if (isUpcomingDeparture(departure, now)) departuresByKey.set(getDepartureKey(departure), departure);
      // A page ends with a complete minute, so the next one starts a minute later.
      startMs = Math.max(startMs, Date.parse(departure.planned) + MINUTE_MS);
    }
    if (!isFull || departuresByKey.size >= limit) break;
  }
  return [...departuresByKey.values()]
    .sort((first, second) => Date.parse(first.planned) - Date.parse(second.planned))
    .slice(0, limit);
}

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

interface Page {
  startMs: number;
  /** The rows to request beyond the missing departures, because they will have left already. */
  pastRowCount: number;
}

/** The provider selects rows by planned time, so a late vehicle is only found by starting in the past. */
const LOOK_BACK_MS = 30 * MINUTE_MS;
/** Makes one page enough for a stop with up to 50 departures an hour. */
const FIRST_PAST_ROW_COUNT = 25;
/** Bounds the transfer. Above about 190 departures an hour, a later page skips to the most recent past rows. */
const MAX_PAST_ROW_COUNT = 50;
const SPARE_ROW_COUNT = 3;
const MAX_PAGE_COUNT = 4;

/** Sizes the next page by the frequency of `departures`, the non-empty content of `page`. */
function getNextPage(page: Page, departures: Departure[], nowMs: number): Page {
  // A page ends with a complete minute.
  const endMs = Math.max(page.startMs, ...departures.map(({ planned }) => Date.parse(planned))) + MINUTE_MS;
  const intervalMs = (endMs - page.startMs) / departures.length;
  const startMs = Math.max(endMs, nowMs - MAX_PAST_ROW_COUNT * intervalMs);
  return { startMs, pastRowCount: Math.max(0, Math.ceil((nowMs - startMs) / intervalMs)) + SPARE_ROW_COUNT };
}

/** Reads the board page by page until it has `limit` upcoming departures, ordered by planned time. */
export async function getDepartures(
  client: RowClient,
  { stopId, mode, limit, now }: DepartureRequest,
  signal?: AbortSignal,
): Promise<Departure[]> {
  const upcomingByKey = new Map<string, Departure>();
  let page: Page = { startMs: now.getTime() - LOOK_BACK_MS, pastRowCount: FIRST_PAST_ROW_COUNT };
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT && upcomingByKey.size < limit; pageIndex++) {
    const rowCount = page.pastRowCount + limit - upcomingByKey.size;
    const request = { stopId, type: 'departure', start: new Date(page.startMs), limit: rowCount, mode } as const;
    const { rows, isFull } = await getBoard(client, request, signal);
    const departures = rows.map(({ departure }) => ({ stopId, ...departure }));
    for (const departure of departures) {
      if (isUpcomingDeparture(departure, now)) upcomingByKey.set(getDepartureKey(departure), departure);
    }
    if (!isFull) break;
    page = getNextPage(page, departures, now.getTime());
  }
  return [...upcomingByKey.values()]
    .sort((first, second) => Date.parse(first.planned) - Date.parse(second.planned))
    .slice(0, limit);
}

// The query semantics of transport.opendata.ch that the service depends on.
import { SECOND_MS } from '../../src/domain/time/duration';
import { formatZurichDate, formatZurichTime } from '../../src/domain/time/zurichTime';
import type { buildProviderBoardRow } from './timetableFixtures';

type ProviderBoardRow = ReturnType<typeof buildProviderBoardRow>;

const DEFAULT_BOARD_LIMIT = 40;

function selectPaths(value: unknown, paths: string[][]): unknown {
  if (value === null || typeof value !== 'object' || paths.every((path) => path.length === 0)) return value;
  if (Array.isArray(value)) return value.map((item) => selectPaths(item, paths));
  const entries = Object.entries(value).flatMap(([key, child]) => {
    const childPaths = paths.filter((path) => path[0] === key).map((path) => path.slice(1));
    return childPaths.length === 0 ? [] : [[key, selectPaths(child, childPaths)]];
  });
  return entries.length === 0 ? [] : Object.fromEntries(entries);
}

/** Keeps only the keys that `fields[]` names. */
export function applyFields(body: unknown, query: URLSearchParams): unknown {
  return selectPaths(
    body,
    query.getAll('fields[]').map((field) => field.split('/')),
  );
}

function getWallClock({ stop }: ProviderBoardRow): string {
  const planned = new Date(Number(stop.departureTimestamp) * SECOND_MS);
  return `${formatZurichDate(planned)} ${formatZurichTime(planned)}`;
}

/** `limit` rows from the first occurrence of `datetime` on, and every further row of the last minute. */
export function selectBoardRows(rows: ProviderBoardRow[], query: URLSearchParams): ProviderBoardRow[] {
  const startIndex = rows.findIndex((row) => getWallClock(row) >= (query.get('datetime') ?? ''));
  if (startIndex === -1) return [];
  const laterRows = rows.slice(startIndex);
  const lastRow = laterRows[Number(query.get('limit') ?? DEFAULT_BOARD_LIMIT) - 1];
  const lastTimestamp = lastRow?.stop.departureTimestamp ?? Infinity;
  return laterRows.filter(({ stop }) => Number(stop.departureTimestamp) <= lastTimestamp);
}

// Stores Home's connections and the disruptions. The library's own persister is not used, because it restores
// without validation, drops a query after a failed refresh, and writes after every map poll.
import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { disruptionListSchema } from '../../domain/disruptions/disruptionList';
import { connectionListSchema } from '../../domain/timetable/connectionList';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { PERSISTED_QUERY_LIFETIME_MS, queryKeys } from './queryKeys';

/** The format version is in the key, so no release overwrites the cache of another format. */
const STORAGE_KEY = 'perron.queryCache.v1';
/** At up to 3 bytes a character in UTF-8, this stays under Android's 2 MB row limit. */
const MAX_STORED_LENGTH = 600_000;
/** Every entry is validated before the first frame. Home shows three lists at a time. */
const MAX_ENTRY_COUNT = 12;

const PERSISTED_QUERY_KEYS = [queryKeys.allHomeConnections, queryKeys.allDisruptions];

const entrySchema = z.object({
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.union([connectionListSchema, disruptionListSchema]),
});

function isPersisted(query: Query): boolean {
  return PERSISTED_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query));
}

/** Newest first, leaving out the entries that would exceed `MAX_ENTRY_COUNT` or `MAX_STORED_LENGTH`. */
function serializeQueries(queries: Query[]): string {
  const entries: string[] = [];
  let totalLength = 0;
  const newestFirst = queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  for (const { queryKey, state } of newestFirst.slice(0, MAX_ENTRY_COUNT)) {
    const entry = JSON.stringify({ queryKey, updatedAt: state.dataUpdatedAt, data: state.data });
    if (totalLength + entry.length > MAX_STORED_LENGTH) continue;
    entries.push(entry);
    totalLength += entry.length;
  }
  return `[${entries.join(',')}]`;
}

async function readEntries(storage: KeyValueStorage): Promise<unknown[]> {
  try {
    return z.array(z.unknown()).parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
  } catch {
    // The providers can send everything in the cache again, so an unreadable cache counts as empty.
    return [];
  }
}

/** Skips invalid and expired entries. Never rejects. */
export async function restoreQueryCache(queryClient: QueryClient, storage: KeyValueStorage): Promise<void> {
  for (const storedEntry of await readEntries(storage)) {
    const entry = entrySchema.safeParse(storedEntry).data;
    if (entry === undefined || Date.now() - entry.updatedAt > PERSISTED_QUERY_LIFETIME_MS) continue;
    queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
  }
}

/** Writes the cache whenever a persisted query gets data or is removed, until the returned function is called. */
export function persistQueryCache(queryClient: QueryClient, storage: KeyValueStorage): () => void {
  const queryCache = queryClient.getQueryCache();
  let writeQueue = Promise.resolve();
  let isWriteQueued = false;

  async function writeCache(): Promise<void> {
    isWriteQueued = false;
    const queries = queryCache.findAll({ predicate: (query) => isPersisted(query) && query.state.data !== undefined });
    // After a failed write the previous copy stays, and the next refresh writes again.
    await storage.setItem(STORAGE_KEY, serializeQueries(queries)).catch(() => undefined);
  }

  return queryCache.subscribe((event) => {
    const hasChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!hasChanged || isWriteQueued || !isPersisted(event.query)) return;
    isWriteQueued = true;
    writeQueue = writeQueue.then(writeCache);
  });
}

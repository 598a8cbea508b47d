const MIN_STOP_QUERY_LENGTH = 2;
export const MAX_STOP_QUERY_LENGTH = 100;

/** Composes accents and collapses white space. */
export function normalizeQuery(query: string): string {
  return query.normalize('NFC').trim().replace(/\s+/g, ' ');
}

export function isSearchableQuery(query: string): boolean {
  return normalizeQuery(query).length >= MIN_STOP_QUERY_LENGTH;
}

function foldText(text: string): string {
  return normalizeQuery(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `name` is `query`, ignoring case, accents and extra white space. */
export function equalsQuery(name: string, query: string): boolean {
  return foldText(name) === foldText(query);
}

/** Whether `name` contains `query`, ignoring case, accents and extra white space. */
export function matchesQuery(name: string, query: string): boolean {
  return foldText(name).includes(foldText(query));
}

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isSearchableQuery, normalizeQuery } from '../../domain/timetable/stopQuery';
import type { Stop } from '../../domain/timetable/types';
import { useDebouncedValue } from '../useDebouncedValue';
import { useDependencies } from '../useDependencies';
import { queryKeys, STALE_TIMES_MS } from './queryKeys';

const DEBOUNCE_MS = 200;

export interface StopSearch extends Pick<UseQueryResult<Stop[]>, 'error' | 'refetch'> {
  stops: Stop[] | undefined;
  /** False while `stops` are those of an earlier query. */
  isCurrent: boolean;
}

/** Keeps the previous results on screen while the rider types. Each query has its own key, so responses cannot race. */
export function useStopSearch(query: string): StopSearch {
  const { timetableApi } = useDependencies();
  const debouncedQuery = useDebouncedValue(normalizeQuery(query), DEBOUNCE_MS);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: queryKeys.stopSearch(debouncedQuery),
    queryFn: ({ signal }) => timetableApi.searchStops(debouncedQuery, signal),
    enabled: isSearchableQuery(debouncedQuery),
    staleTime: STALE_TIMES_MS.stops,
    placeholderData: keepPreviousData,
  });
  return { stops: data, error, refetch, isCurrent: !isPlaceholderData && debouncedQuery === normalizeQuery(query) };
}

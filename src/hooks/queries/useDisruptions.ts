import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type QueryState, type UseQueryResult } from '@tanstack/react-query';
import type { DisruptionList } from '../../domain/disruptions/disruptionList';
import { SECOND_MS } from '../../domain/time/duration';
import { useLanguage } from '../../i18n/useLanguage';
import { DISRUPTION_REFRESH_INTERVAL_MS } from '../../services/disruptions/DisruptionFeed';
import { useDependencies } from '../useDependencies';
import { queryKeys } from './queryKeys';

const MIN_TIMER_INTERVAL_MS = 5 * SECOND_MS;

/** Counts from the last attempt, so that a failing provider is not asked again by every row that mounts. */
function getMsUntilRefresh({ state }: { state: QueryState<DisruptionList> }): number {
  return Math.max(state.dataUpdatedAt, state.errorUpdatedAt) + DISRUPTION_REFRESH_INTERVAL_MS - Date.now();
}

function isRefreshDue(query: { state: QueryState<DisruptionList> }): boolean {
  return getMsUntilRefresh(query) <= 0;
}

/** Refreshes every 5 minutes on the visible screen. In a build without a feed it stays pending and idle. */
export function useDisruptions(): UseQueryResult<DisruptionList> {
  const { disruptionFeed, getCurrentTime } = useDependencies();
  const language = useLanguage();
  return useQuery({
    queryKey: queryKeys.disruptions(language),
    // The signal is not passed on: the result of a request that has used quota is kept when the screen closes.
    queryFn:
      disruptionFeed === null
        ? skipToken
        : async () => ({
            disruptions: await disruptionFeed.listDisruptions(language),
            fetchedAt: getCurrentTime().toISOString(),
          }),
    subscribed: useIsFocused(),
    staleTime: DISRUPTION_REFRESH_INTERVAL_MS,
    refetchInterval: (query) => Math.max(getMsUntilRefresh(query), MIN_TIMER_INTERVAL_MS),
    retryOnMount: isRefreshDue,
    refetchOnMount: isRefreshDue,
    refetchOnWindowFocus: isRefreshDue,
  });
}

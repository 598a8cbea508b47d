import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { IsoInstant } from '../../domain/time/duration';
import { hasDeparted } from '../../domain/timetable/connectionTimes';
import { joinConnections } from '../../domain/timetable/mergeConnections';
import { hasRide } from '../../domain/timetable/rides';
import type { Connection } from '../../domain/timetable/types';
import type { Journey, SearchTime } from '../../hooks/queries/fetchConnectionList';
import { useSearchConnections } from '../../hooks/queries/useSearchConnections';
import { useClockValue } from '../../hooks/useClockValue';
import { useDependencies } from '../../hooks/useDependencies';

export interface SearchResults {
  connections: Connection[];
  hasHiddenBoats: boolean;
  /** The fetch time of the oldest page; null until the first page has loaded. */
  fetchedAt: IsoInstant | null;
  error: Error | null;
  isLoadingEarlier: boolean;
  isLoadingLater: boolean;
  /** Null when the results cannot be extended in that direction. */
  loadEarlier: (() => void) | null;
  loadLater: (() => void) | null;
  retry(): void;
}

/** The component renders again when a connection departs, and not on every minute. */
function useUpcomingConnections(connections: Connection[]): Connection[] {
  const { getCurrentTime } = useDependencies();
  const selectUpcoming = (now: Date): Connection[] => connections.filter((connection) => !hasDeparted(connection, now));
  useClockValue((now) => selectUpcoming(now).length);
  return selectUpcoming(getCurrentTime());
}

/** The pages of one search, joined without duplicates. A null `journey` requests nothing. */
export function useSearchResults(journey: Journey | null, time: SearchTime): SearchResults {
  const searchHash = hashKey([journey, time]);
  const [addedPages, setAddedPages] = useState({ searchHash, times: [] as SearchTime[] });
  const addedTimes = addedPages.searchHash === searchHash ? addedPages.times : [];
  const pageTimes = [time, ...addedTimes];
  const queries = useSearchConnections(journey, pageTimes);

  const lists = queries
    .flatMap(({ data }) => data ?? [])
    .sort((first, second) => Date.parse(first.fetchedAt) - Date.parse(second.fetchedAt));
  const allConnections = joinConnections(lists.map((list) => list.connections));
  const upcomingConnections = useUpcomingConnections(allConnections);
  // Departed connections stay when the rider asked for earlier ones or named a departure time, or when all have departed.
  const hasEarlierPage = addedTimes.some((pageTime) => pageTime.isArrivalTime);
  const hasDepartureTime = time.dateTime !== null && !time.isArrivalTime;
  const keepsDeparted = hasEarlierPage || hasDepartureTime || upcomingConnections.length === 0;
  const connections = keepsDeparted ? allConnections : upcomingConnections;

  function addPage(pageTime: SearchTime): void {
    const isKnown = pageTimes.some((knownTime) => hashKey([knownTime]) === hashKey([pageTime]));
    if (!isKnown) setAddedPages({ searchHash, times: [...addedTimes, pageTime] });
  }

  const isLoadingPage = (isArrivalTime: boolean): boolean =>
    queries.some((query, index) => query.isPending && pageTimes[index].isArrivalTime === isArrivalTime);

  // A page starts at the time of the outermost connection, so that another one in the same minute is not lost.
  const withRides = connections.filter(hasRide);
  const firstArrival = withRides
    .map((connection) => connection.arrivePlanned)
    .sort()
    .at(0);
  const lastDeparture = withRides
    .map((connection) => connection.departPlanned)
    .sort()
    .at(-1);
  return {
    connections,
    hasHiddenBoats: lists.some((list) => list.hasHiddenBoats),
    fetchedAt: lists.at(0)?.fetchedAt ?? null,
    error: queries.find((query) => query.error !== null)?.error ?? null,
    isLoadingEarlier: isLoadingPage(true),
    isLoadingLater: isLoadingPage(false),
    loadEarlier: firstArrival ? () => addPage({ dateTime: firstArrival, isArrivalTime: true }) : null,
    // Later results would arrive after the time that an arrive-by search asks for.
    loadLater:
      lastDeparture && !time.isArrivalTime ? () => addPage({ dateTime: lastDeparture, isArrivalTime: false }) : null,
    retry: () => queries.filter((query) => query.error !== null).forEach((query) => void query.refetch()),
  };
}

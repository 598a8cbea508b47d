import type { UseQueryResult } from '@tanstack/react-query';
import { getDefaultModes } from '../../domain/profile/getDefaultModes';
import { isSameArea } from '../../domain/profile/proximity';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { isSameEndpoint } from '../../domain/timetable/endpoint';
import { selectHomeConnections, type HomeConnections } from '../../domain/timetable/selectHomeConnections';
import type { Endpoint } from '../../domain/timetable/types';
import { useHomeConnections } from '../../hooks/queries/useHomeConnections';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useAppSelector } from '../../store/hooks';
import type { HomeOffer } from './useHomeOffers';

export interface ReadyContent extends HomeConnections {
  status: 'ready';
  list: ConnectionList;
  /** Whether `list` cannot be refreshed, because the phone is offline or the provider fails. */
  isOutdated: boolean;
}

type OfferContent =
  ReadyContent | { status: 'loading' } | { status: 'failed' } | { status: 'empty'; hasHiddenBoats: boolean };

export interface OfferState {
  offer: HomeOffer;
  content: OfferContent;
  error: Error | null;
  refetch(): void;
}

function getOfferContent(
  query: UseQueryResult<ConnectionList>,
  origin: Endpoint,
  now: Date,
  isOnline: boolean,
): OfferContent {
  const list = query.data;
  const isOutdated = !isOnline || query.isError;
  // A list from elsewhere is only shown when no better one can come.
  if (list === undefined || (!isOutdated && !isSameArea(list.origin, origin))) {
    return { status: isOutdated ? 'failed' : 'loading' };
  }
  const selection = selectHomeConnections(list.connections, now, { keepsDeparted: isOutdated });
  if (selection !== null) return { status: 'ready', list, isOutdated, ...selection };
  if (isOnline && query.isFetching && list.connections.length > 0) return { status: 'loading' };
  if (isOutdated) return { status: 'failed' };
  return { status: 'empty', hasHiddenBoats: list.hasHiddenBoats };
}

/** A Place can lie far from its stop. What remains of the trip from that stop is the walk to its position. */
function getDestination({ destination }: HomeOffer, origin: Endpoint): Endpoint {
  return isSameEndpoint(origin, destination) ? { ...destination, stopId: null } : destination;
}

/** The connections of each offer, in the order of `offers`. */
export function useOfferStates(origin: Endpoint, offers: HomeOffer[]): OfferState[] {
  const settings = useAppSelector((state) => state.settings);
  const { isOnline } = useNetworkStatus();
  const now = useCurrentMinute();
  const destinations = offers.map((offer) => getDestination(offer, origin));
  return useHomeConnections(origin, destinations, getDefaultModes(settings)).map((query, index) => ({
    offer: offers[index],
    content: getOfferContent(query, origin, now, isOnline),
    error: query.error,
    refetch: query.refetch,
  }));
}

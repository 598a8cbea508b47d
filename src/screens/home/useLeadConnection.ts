import type { Connection } from '../../domain/timetable/types';
import { useRefreshedConnection } from '../../hooks/queries/useRefreshedConnection';
import type { ReadyContent } from './useOfferStates';

/** The lead of `content`, checked for cancellations. A cancelled lead updates the list, which then leads with another. */
export function useLeadConnection({ lead, list, isOutdated }: ReadyContent): Connection {
  return useRefreshedConnection({ connection: lead, fetchedAt: list.fetchedAt }, !isOutdated).connection;
}

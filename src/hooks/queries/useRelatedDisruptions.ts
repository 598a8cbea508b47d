import { useMemo } from 'react';
import { getRelatedDisruptions } from '../../domain/disruptions/getRelatedDisruptions';
import type { Disruption } from '../../domain/disruptions/types';
import type { Connection } from '../../domain/timetable/types';
import { useDisruptions } from './useDisruptions';

/** All callers share one query, so every row of a list can call this. */
export function useRelatedDisruptions(connection: Connection): Disruption[] {
  const disruptions = useDisruptions().data?.disruptions;
  return useMemo(() => getRelatedDisruptions(connection, disruptions ?? []), [connection, disruptions]);
}

import { hasArrived, hasDeparted, hasLeaveTimePassed } from './connectionTimes';
import { hasRide } from './rides';
import { isConnectionFeasible } from './transfers';
import type { Connection } from './types';

const ROW_COUNT = 2;

export interface HomeConnections {
  lead: Connection;
  rows: Connection[];
}

/**
 * Picks the lead and the rows from `connections`, which are in order of departure; null when none is left.
 * With `keepsDeparted`, for cached data, connections under way fill the positions that upcoming ones leave empty.
 */
export function selectHomeConnections(
  connections: Connection[],
  now: Date,
  { keepsDeparted }: { keepsDeparted: boolean },
): HomeConnections | null {
  const upcoming = connections.filter((connection) => !hasDeparted(connection, now));
  const underWay = connections.filter((connection) => hasDeparted(connection, now) && !hasArrived(connection, now));
  const available = keepsDeparted ? [...underWay, ...upcoming] : upcoming;
  const feasible = upcoming.filter(isConnectionFeasible);
  const lead =
    feasible.find((connection) => !hasRide(connection) || !hasLeaveTimePassed(connection, now)) ??
    feasible.at(-1) ??
    upcoming.at(0) ??
    available.at(-1);
  if (lead === undefined) return null;

  const earlier = available.slice(0, available.indexOf(lead));
  const later = available.slice(available.indexOf(lead) + 1);
  // One earlier connection that has yet to depart stays, so that a rider who is already walking still sees it.
  const minEarlierCount = earlier.some((connection) => upcoming.includes(connection)) ? 1 : 0;
  const earlierCount = Math.min(earlier.length, Math.max(minEarlierCount, ROW_COUNT - later.length));
  return { lead, rows: [...earlier.slice(earlier.length - earlierCount), ...later].slice(0, ROW_COUNT) };
}

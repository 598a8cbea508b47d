import { getMinutesBetween } from '../time/duration';
import { getPlannedMinutes } from './connectionTimes';
import { getExpectedArrival, getExpectedDeparture } from './delay';
import { getRides } from './rides';
import type { Connection, Ride } from './types';

export interface Transfer {
  arrivingRide: Ride;
  departingRide: Ride;
  /** 0 for a transfer inside one stop. */
  walkMinutes: number;
  /** Between the expected arrival and the expected departure; negative when the next ride leaves first. */
  availableMinutes: number;
  status: 'safe' | 'transferAtRisk' | 'transferMissed';
}

type ConnectionProblem = 'cancelled' | 'transferMissed' | 'transferAtRisk';

/** The provider gives no time for a transfer inside one stop. */
const MIN_TRANSFER_MINUTES = 3;
/** Running covers a walk in about half its time. */
const RUNNING_TIME_RATIO = 0.5;

function createTransfer({ legs }: Connection, arrivingRide: Ride, departingRide: Ride): Transfer {
  const walks = legs.slice(legs.indexOf(arrivingRide) + 1, legs.indexOf(departingRide));
  const walkMinutes = walks.reduce((sum, walk) => sum + getPlannedMinutes(walk), 0);
  const plannedMinutes = getMinutesBetween(arrivingRide.arrivePlanned, departingRide.departPlanned);
  const availableMinutes = getMinutesBetween(getExpectedArrival(arrivingRide), getExpectedDeparture(departingRide));
  // A transfer that the timetable plans is feasible, however short it is.
  const requiredMinutes = Math.min(Math.max(walkMinutes, MIN_TRANSFER_MINUTES), Math.max(plannedMinutes, 0));
  const transfer = { arrivingRide, departingRide, walkMinutes, availableMinutes };
  if (availableMinutes >= requiredMinutes) return { ...transfer, status: 'safe' };
  const isMissed = availableMinutes < walkMinutes * RUNNING_TIME_RATIO;
  return { ...transfer, status: isMissed ? 'transferMissed' : 'transferAtRisk' };
}

export function getTransfers(connection: Connection): Transfer[] {
  const rides = getRides(connection);
  return rides.slice(1).map((departingRide, index) => createTransfer(connection, rides[index], departingRide));
}

/** The most severe problem, or null. */
export function getConnectionProblem(connection: Connection): ConnectionProblem | null {
  if (connection.legs.some((leg) => leg.cancelled)) return 'cancelled';
  const statuses = getTransfers(connection).map((transfer) => transfer.status);
  if (statuses.includes('transferMissed')) return 'transferMissed';
  return statuses.includes('transferAtRisk') ? 'transferAtRisk' : null;
}

export function isConnectionFeasible(connection: Connection): boolean {
  const problem = getConnectionProblem(connection);
  return problem !== 'cancelled' && problem !== 'transferMissed';
}

import type { IsoInstant } from '../../domain/time/duration';
import { isRide } from '../../domain/timetable/rides';
import type { Connection, Leg } from '../../domain/timetable/types';

function addMilliseconds(instant: IsoInstant, durationMs: number): IsoInstant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

function getDurationMs(leg: Leg): number {
  return Date.parse(leg.arrivePlanned) - Date.parse(leg.departPlanned);
}

function startWalkAfter(walk: Leg, { arrivePlanned, arriveRealtime }: Leg): Leg {
  const durationMs = getDurationMs(walk);
  return {
    ...walk,
    departPlanned: arrivePlanned,
    departRealtime: arriveRealtime,
    arrivePlanned: addMilliseconds(arrivePlanned, durationMs),
    arriveRealtime: arriveRealtime === null ? null : addMilliseconds(arriveRealtime, durationMs),
  };
}

/** Delays shrink, so the first walk must reach the vehicle by its planned departure. */
function endWalkBefore(walk: Leg, { departPlanned }: Leg): Leg {
  if (walk.arrivePlanned <= departPlanned) return walk;
  return { ...walk, departPlanned: addMilliseconds(departPlanned, -getDurationMs(walk)), arrivePlanned: departPlanned };
}

/** The router's walks have no realtime values of their own, and their planned times can include a ride's delay. */
function alignWalks(legs: Leg[]): Leg[] {
  const alignedLegs: Leg[] = [];
  legs.forEach((leg, index) => {
    if (isRide(leg) || legs.length === 1) alignedLegs.push(leg);
    else if (index === 0) alignedLegs.push(endWalkBefore(leg, legs[1]));
    else alignedLegs.push(startWalkAfter(leg, alignedLegs[index - 1]));
  });
  return alignedLegs;
}

/** Derives a connection's ends, times and transfers from `legs`, which must not be empty. */
export function createConnection(id: string, legs: Leg[]): Connection {
  const alignedLegs = alignWalks(legs);
  const { fromStopId, departPlanned, departRealtime } = alignedLegs[0];
  const { toStopId, arrivePlanned, arriveRealtime } = alignedLegs[alignedLegs.length - 1];
  return {
    id,
    from: fromStopId,
    to: toStopId,
    departPlanned,
    departRealtime,
    arrivePlanned,
    arriveRealtime,
    transfers: Math.max(0, legs.filter(isRide).length - 1),
    legs: alignedLegs,
  };
}

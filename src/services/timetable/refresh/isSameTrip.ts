import type { Leg } from '../../../domain/timetable/types';

type TripIdentity = Pick<Leg, 'tripReference' | 'line' | 'direction'>;

/**
 * Compares two vehicles that call at one stop at one planned time. Line and direction decide only without trip
 * references, because a replacement shares them with the cancelled trip that it replaces.
 */
export function isSameTrip(first: TripIdentity, second: TripIdentity): boolean {
  if (first.tripReference === null || second.tripReference === null) {
    return first.line === second.line && first.direction === second.direction;
  }
  return first.tripReference.id === second.tripReference.id && first.tripReference.date === second.tripReference.date;
}

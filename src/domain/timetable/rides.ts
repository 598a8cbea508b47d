import type { Connection, Leg, Ride } from './types';

export function isRide(leg: Leg): leg is Ride {
  return leg.mode !== 'walk';
}

export function getRides(connection: Connection): Ride[] {
  return connection.legs.filter(isRide);
}

export function hasRide(connection: Connection): boolean {
  return connection.legs.some(isRide);
}

/** The first ride, or the walk of a connection without rides. Its time and platform stand for the connection. */
export function getBoardingLeg(connection: Connection): Leg {
  return connection.legs.find(isRide) ?? connection.legs[0];
}

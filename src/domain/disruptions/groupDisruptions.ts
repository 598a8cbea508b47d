import type { Place } from '../profile/types';
import type { Connection } from '../timetable/types';
import { getRelatedDisruptions } from './getRelatedDisruptions';
import type { Disruption } from './types';

export interface DisruptionGroups {
  onRoutes: Disruption[];
  elsewhere: Disruption[];
}

/** Separates the notices that name the stop of one of `places`, or relate to one of `connections`, from the others. */
export function groupDisruptions(
  disruptions: readonly Disruption[],
  places: readonly Place[],
  connections: readonly Connection[],
): DisruptionGroups {
  const placeStopIds = new Set(places.map((place) => place.stopId));
  const related = new Set(connections.flatMap((connection) => getRelatedDisruptions(connection, disruptions)));
  const isOnRoute = (disruption: Disruption): boolean =>
    related.has(disruption) || disruption.stopIds.some((stopId) => placeStopIds.has(stopId));
  return {
    onRoutes: disruptions.filter(isOnRoute),
    elsewhere: disruptions.filter((disruption) => !isOnRoute(disruption)),
  };
}

import { z } from 'zod';
import type { Leg, StopCall } from '../../../domain/timetable/types';
import {
  ARRIVAL_CHECKPOINT_FIELDS,
  checkpointSchema,
  DEPARTURE_CHECKPOINT_FIELDS,
  PASS_LIST_FIELDS,
  passListSchema,
} from './checkpoint';
import { createJourney, JOURNEY_FIELDS, journeySchema } from './journey';
import { nestFields } from './values';

export const SECTION_FIELDS = [
  ...nestFields('journey', [...JOURNEY_FIELDS, ...PASS_LIST_FIELDS]),
  ...nestFields('departure', DEPARTURE_CHECKPOINT_FIELDS),
  ...nestFields('arrival', ARRIVAL_CHECKPOINT_FIELDS),
];

const WALK = { mode: 'walk', line: '', direction: '', tripReference: null } as const;

/** A section's `passList` includes the boarding and alighting stops. */
function getIntermediateStops(passList: StopCall[], fromStopId: string | null, toStopId: string | null): StopCall[] {
  const startIndex = passList[0]?.stopId === fromStopId ? 1 : 0;
  const endIndex = passList[passList.length - 1]?.stopId === toStopId ? -1 : passList.length;
  return passList.slice(startIndex, endIndex);
}

/** A section without a `journey` is a walk. Its duration follows from its times, as `walk.duration` can be null. */
export const sectionSchema = z
  .object({
    journey: journeySchema.extend({ passList: passListSchema }).nullish(),
    departure: checkpointSchema,
    arrival: checkpointSchema,
  })
  .transform(({ journey, departure, arrival }, context): Leg => {
    if (departure.departPlanned === null || arrival.arrivePlanned === null) {
      context.addIssue('Section has no planned departure or arrival time');
      return z.NEVER;
    }
    if (arrival.arrivePlanned < departure.departPlanned) {
      context.addIssue('Section arrives before it departs');
      return z.NEVER;
    }
    return {
      ...(journey ? createJourney(journey) : WALK),
      fromStopId: departure.stopId,
      fromStopName: departure.stopName,
      fromPosition: departure.position,
      toStopId: arrival.stopId,
      toStopName: arrival.stopName,
      toPosition: arrival.position,
      // The provider repeats the platforms of the adjacent rides on a walk.
      platform: journey ? departure.platform : null,
      previousPlatform: null,
      arrivalPlatform: journey ? arrival.platform : null,
      previousArrivalPlatform: null,
      departPlanned: departure.departPlanned,
      departRealtime: journey ? departure.departRealtime : null,
      arrivePlanned: arrival.arrivePlanned,
      arriveRealtime: journey ? arrival.arriveRealtime : null,
      cancelled: false,
      intermediateStops: getIntermediateStops(journey?.passList ?? [], departure.stopId, arrival.stopId),
    };
  });

import { z } from 'zod';
import { isRide } from '../../../domain/timetable/rides';
import type { Leg } from '../../../domain/timetable/types';
import { createConnection } from '../createConnection';
import { SECTION_FIELDS, sectionSchema } from './section';
import { nestFields } from './values';

export const CONNECTION_FIELDS = nestFields('sections', SECTION_FIELDS);

/** The provider has no connection id. Walks are left out, because they vary with the rider's exact position. */
function createConnectionId(legs: Leg[]): string {
  const rides = legs.filter(isRide);
  return (rides.length > 0 ? rides : legs)
    .map((leg) => [leg.tripReference?.id ?? leg.line, leg.fromStopId, leg.departPlanned, leg.toStopId].join('|'))
    .join('+');
}

/** One invalid section invalidates the connection: a route with a gap would mislead. */
export const connectionSchema = z
  .object({ sections: z.array(sectionSchema).min(1) })
  .transform(({ sections }) => createConnection(createConnectionId(sections), sections));

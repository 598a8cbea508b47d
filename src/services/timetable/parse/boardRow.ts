import { z } from 'zod';
import type { Departure, StopCall } from '../../../domain/timetable/types';
import { checkpointSchema, passListSchema } from './checkpoint';
import { createJourney, JOURNEY_FIELDS, journeySchema } from './journey';
import { allowMissing, nestFields } from './values';

export interface BoardRow {
  /** On an arrival board, `planned` and `realtime` are the times of arrival. */
  departure: Omit<Departure, 'stopId'>;
  /** The board's stop and those after it; empty unless `PASS_LIST_FIELDS` were requested. */
  remainingStops: StopCall[];
}

export const BOARD_ROW_FIELDS = [
  ...JOURNEY_FIELDS,
  ...nestFields('stop', ['departureTimestamp', 'delay', 'platform']),
  'cancelled',
];

export const boardRowSchema = journeySchema
  .extend({ stop: checkpointSchema, cancelled: allowMissing(z.boolean()), passList: passListSchema })
  .transform((row, context): BoardRow => {
    const { departPlanned: planned, departRealtime: realtime, platform } = row.stop;
    if (planned === null) {
      context.addIssue('Board row has no planned time');
      return z.NEVER;
    }
    const { direction: destination, ...journey } = createJourney(row);
    return {
      departure: { ...journey, destination, platform, planned, realtime, cancelled: row.cancelled === true },
      remainingStops: row.passList,
    };
  });

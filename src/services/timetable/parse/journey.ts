import { z } from 'zod';
import type { TransportMode } from '../../../domain/timetable/modes';
import type { TripReference } from '../../../domain/timetable/types';
import { getModeOfCategory } from './mode';
import { allowMissing, optionalTextSchema } from './values';

/** What the provider's `Journey` says about a vehicle, without its stops. */
interface Journey {
  mode: TransportMode;
  line: string;
  direction: string;
  tripReference: TripReference | null;
}

export const JOURNEY_FIELDS = ['category', 'categoryCode', 'number', 'to', 'trip'];

/** A trip without a line repeats its trip number, padded to 6 digits, in `number`. */
const TRIP_NUMBER_PATTERN = /^\d{6}$/;
/** Signs show these categories joined to the number: S3, SN1, EV2, M1. */
const JOINED_CATEGORIES = ['S', 'SN', 'EV', 'M'];

function formatLine(mode: TransportMode, category: string, number: string): string {
  if (number === '' || TRIP_NUMBER_PATTERN.test(number)) return category;
  if (number.toUpperCase().startsWith(category.toUpperCase())) return number;
  if (JOINED_CATEGORIES.includes(category)) return `${category}${number}`;
  return mode === 'train' ? `${category} ${number}` : number;
}

/** Sections, board rows and trips extend this schema with their own fields. */
export const journeySchema = z.object({
  category: optionalTextSchema,
  categoryCode: allowMissing(z.number()),
  number: optionalTextSchema,
  to: optionalTextSchema,
  trip: allowMissing(z.object({ id: z.string().min(1), date: z.iso.date() })),
});

export function createJourney({ category, categoryCode, number, to, trip }: z.output<typeof journeySchema>): Journey {
  const mode = getModeOfCategory(categoryCode, category);
  return { mode, line: formatLine(mode, category ?? '', number ?? ''), direction: to ?? '', tripReference: trip };
}

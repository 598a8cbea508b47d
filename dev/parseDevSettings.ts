import { z } from 'zod';
import { SECOND_MS } from '../src/domain/time/duration';
import { createZurichInstant } from '../src/domain/time/zurichTime';
import { SCENARIO_NAMES } from './scenarios/scenarios';

const NOW_FORMAT_MESSAGE = 'Expected an ISO instant, or Zurich local time as YYYY-MM-DDTHH:mm';

/** With or without seconds. */
const instantSchema = z.iso
  .datetime({ offset: true })
  .or(z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }));

function parseZurichDateTime(text: string): Date {
  const [date, time] = text.split('T');
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return new Date(createZurichInstant(date, hours * 60 + minutes).getTime() + seconds * SECOND_MS);
}

const nowSchema = z
  .string()
  // A query string decodes the + of a UTC offset as a space.
  .transform((text) => text.replace(' ', '+'))
  .pipe(
    z.union(
      [
        instantSchema.transform((text) => new Date(text)),
        z.iso.datetime({ local: true }).transform(parseZurichDateTime),
      ],
      NOW_FORMAT_MESSAGE,
    ),
  );

const devSettingsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).default('commuter'),
  now: nowSchema.optional(),
  snapshot: z.enum(['demo', 'real']).default('demo'),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

/** Reads the query string of `url`. Throws an error that names each invalid parameter and its valid values. */
export function parseDevSettings(url: string | null): DevSettings {
  const parameters = url === null ? [] : new URL(url).searchParams;
  const result = devSettingsSchema.safeParse(Object.fromEntries(parameters));
  if (!result.success) throw new Error(`Invalid settings in ${url}\n${z.prettifyError(result.error)}`);
  return result.data;
}

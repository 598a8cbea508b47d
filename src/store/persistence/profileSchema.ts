import { z } from 'zod';
import { DEFAULT_SETTINGS, LAND_MODES } from '../../domain/profile/defaultSettings';
import { normalizeLabel } from '../../domain/profile/places';
import { compareCreationTimes, MAX_TRIP_EVENT_COUNT } from '../../domain/profile/tripEvents';
import {
  MAP_LAYERS,
  PLACE_KINDS,
  TRIP_EVENT_SOURCES,
  type HomeOpening,
  type OpenedConnection,
  type Place,
  type Settings,
  type TripEvent,
} from '../../domain/profile/types';
import { MINUTES_PER_DAY } from '../../domain/time/duration';
import { connectionSchema } from '../../domain/timetable/connectionSchema';
import { endpointSchema } from '../../domain/timetable/endpoint';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const instantSchema = z.iso.datetime();

const placeSchema: z.ZodType<Place> = z.object({
  id: z.string(),
  label: z.string().transform(normalizeLabel),
  kind: z.enum(PLACE_KINDS),
  stopId: z.string().nullable(),
  stopName: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  createdAt: instantSchema,
});

const tripEventSchema: z.ZodType<TripEvent> = z.object({
  id: z.string(),
  originLat: latitudeSchema,
  originLon: longitudeSchema,
  destPlaceId: z.string(),
  weekday: z.int().min(1).max(7),
  minuteOfDay: z.int().min(0).lt(MINUTES_PER_DAY),
  chosenConnectionId: z.string().nullable(),
  source: z.enum(TRIP_EVENT_SOURCES),
  createdAt: instantSchema,
});

/** A missing or invalid field takes its default, so adding a setting needs no new format version. */
const settingsSchema: z.ZodType<Settings> = z.object({
  learningEnabled: z.boolean().catch(DEFAULT_SETTINGS.learningEnabled),
  defaultModes: z.array(z.enum(LAND_MODES)).min(1).catch(DEFAULT_SETTINGS.defaultModes),
  boatsIncluded: z.boolean().catch(DEFAULT_SETTINGS.boatsIncluded),
  lastOrigin: endpointSchema.nullable().catch(DEFAULT_SETTINGS.lastOrigin),
  visibleMapLayers: z.array(z.enum(MAP_LAYERS)).catch(DEFAULT_SETTINGS.visibleMapLayers),
});

const homeOpeningSchema: z.ZodType<HomeOpening> = z.object({
  position: z.object({ lat: latitudeSchema, lon: longitudeSchema }),
  offeredDestinations: z.array(endpointSchema),
  openedAt: instantSchema,
});

const openedConnectionSchema: z.ZodType<OpenedConnection> = z.object({
  connection: connectionSchema,
  origin: endpointSchema,
  destination: endpointSchema,
  fetchedAt: instantSchema,
});

/** Accepts any array and skips its invalid records. */
function createRecordListSchema<Item>(recordSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((records) => records.flatMap((record) => recordSchema.safeParse(record).data ?? []));
}

/** Each field is the state of one slice, and is stored as one value. */
export const profileSchema = z.object({
  places: createRecordListSchema(placeSchema),
  tripEvents: createRecordListSchema(tripEventSchema).transform((tripEvents) =>
    tripEvents.sort(compareCreationTimes).slice(-MAX_TRIP_EVENT_COUNT),
  ),
  settings: settingsSchema,
  homeOpening: homeOpeningSchema.nullable().catch(null),
  openedConnections: createRecordListSchema(openedConnectionSchema),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileValueName = keyof Profile;

export const PROFILE_VALUE_NAMES = profileSchema.keyof().options;

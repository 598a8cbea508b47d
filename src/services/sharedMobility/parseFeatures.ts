import { z } from 'zod';
import type { Position } from '../../domain/geometry/position';
import { parseRows } from '../http/parseResponse';

export type AppStore = 'ios' | 'android';

/** A station or a free-floating vehicle of the `identify` response. */
export interface Feature extends Position {
  id: string;
  providerId: string;
  providerName: string;
  appUrls: Record<AppStore, string | null>;
  /** Null for a free-floating vehicle. */
  stationName: string | null;
  availableCount: number;
}

const httpsUrlSchema = z
  .string()
  .regex(/^https:\/\/\S+$/)
  .nullable()
  .catch(null);

const commonAttributes = {
  id: z.string().min(1),
  provider_id: z.string(),
  provider_name: z.string().nullish(),
  provider_apps_ios_store_uri: httpsUrlSchema,
  provider_apps_android_store_uri: httpsUrlSchema,
};

const featureSchema = z.object({
  geometry: z.object({ x: z.number().min(-180).max(180), y: z.number().min(-90).max(90) }),
  attributes: z.discriminatedUnion('pickup_type', [
    z.object({
      ...commonAttributes,
      pickup_type: z.literal('station_based'),
      station_name: z.string().nullish(),
      station_status_installed: z.boolean().nullish(),
      station_status_renting: z.boolean().nullish(),
      station_status_num_vehicle_available: z.int().nonnegative(),
    }),
    z.object({
      ...commonAttributes,
      pickup_type: z.literal('free_floating'),
      vehicle_status_disabled: z.boolean().nullish(),
      vehicle_status_reserved: z.boolean().nullish(),
    }),
  ]),
});

type Attributes = z.infer<typeof featureSchema>['attributes'];

// The `available` attribute is not read, because it is also true for a station without vehicles.
function getAvailableCount(attributes: Attributes): number {
  if (attributes.pickup_type === 'free_floating') {
    return attributes.vehicle_status_disabled || attributes.vehicle_status_reserved ? 0 : 1;
  }
  const isClosed = attributes.station_status_installed === false || attributes.station_status_renting === false;
  return isClosed ? 0 : attributes.station_status_num_vehicle_available;
}

export function parseFeatures(rows: readonly unknown[]): Feature[] {
  return parseRows(rows, featureSchema).map(({ geometry, attributes }) => ({
    id: attributes.id,
    lat: geometry.y,
    lon: geometry.x,
    providerId: attributes.provider_id,
    providerName: attributes.provider_name ?? attributes.provider_id,
    appUrls: { ios: attributes.provider_apps_ios_store_uri, android: attributes.provider_apps_android_store_uri },
    stationName: attributes.pickup_type === 'station_based' ? (attributes.station_name ?? '') : null,
    availableCount: getAvailableCount(attributes),
  }));
}

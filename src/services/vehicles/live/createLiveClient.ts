import { z } from 'zod';
import type { BoundingBox } from '../../../domain/geometry/boundingBox';
import { MINUTE_MS } from '../../../domain/time/duration';
import type { VehicleRoute } from '../../../domain/vehicles/types';
import { createHttpClient } from '../../http/createHttpClient';
import type { ServiceEnvironment } from '../../http/Fetch';
import { ServiceError } from '../../http/ServiceError';
import { parseLiveRoute, tripResponseSchema } from './parseLiveRoute';
import { parseLiveTrips, type LiveTrip } from './parseLiveTrips';

/** A response covers this long from the start of the current minute. */
const RESPONSE_WINDOW_MS = 3 * MINUTE_MS;
/** The lowest `zoom` at which the provider returns every mode. */
const ALL_MODES_ZOOM = 11;
const MAX_VEHICLES_BODY_BYTES = 20_000_000;
const COORDINATE_DECIMALS = 4;

const vehiclesResponseSchema = z.object({ segments: z.array(z.unknown()) });

export interface LiveSegments {
  trips: LiveTrip[];
  receivedAtMs: number;
  expiresAtMs: number;
}

export interface LiveClient {
  getSegments(box: BoundingBox): Promise<LiveSegments>;
  /** Null when the provider does not know `tripId`. */
  getRoute(tripId: string, signal?: AbortSignal): Promise<VehicleRoute | null>;
}

function formatCorner(lat: number, lon: number): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)},${lon.toFixed(COORDINATE_DECIMALS)}`;
}

export function createLiveClient(baseUrl: string, environment: ServiceEnvironment): LiveClient {
  // The provider throttles clients that repeat a request within seconds, so none is repeated automatically.
  const httpClient = createHttpClient({ ...environment, retryDelaysMs: [] });
  const getNowMs = (): number => environment.getCurrentTime().getTime();

  return {
    async getSegments({ south, west, north, east }) {
      const expiresAtMs = Math.floor(getNowMs() / MINUTE_MS) * MINUTE_MS + RESPONSE_WINDOW_MS;
      const query = `min=${formatCorner(south, west)}&max=${formatCorner(north, east)}&zoom=${ALL_MODES_ZOOM}`;
      const { segments } = await httpClient.getJson(`${baseUrl}/v2/map/vehicles?${query}`, vehiclesResponseSchema, {
        maxBodyBytes: MAX_VEHICLES_BODY_BYTES,
      });
      return { trips: await parseLiveTrips(segments), receivedAtMs: getNowMs(), expiresAtMs };
    },

    async getRoute(tripId, signal) {
      const url = `${baseUrl}/v2/map/trip?id=${encodeURIComponent(tripId)}`;
      try {
        return parseLiveRoute(await httpClient.getJson(url, tripResponseSchema, { signal }));
      } catch (error) {
        if (error instanceof ServiceError && error.status === 404) return null;
        throw error;
      }
    },
  };
}

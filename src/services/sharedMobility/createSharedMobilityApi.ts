import { z } from 'zod';
import { roundPosition, type Position } from '../../domain/geometry/position';
import { getOffersWithinRadius } from '../../domain/sharedMobility/nearby';
import { createHttpClient } from '../http/createHttpClient';
import type { ServiceEnvironment } from '../http/Fetch';
import { createBikeStation, createCars } from './createOffers';
import { parseFeatures, type AppStore, type Feature } from './parseFeatures';
import { parseProviders, type ProviderTimestamps } from './parseProviders';
import { PartialResultError } from './PartialResultError';
import type { SharedMobilityApi } from './SharedMobilityApi';

interface SharedMobilityApiOptions extends ServiceEnvironment {
  /** The origin, without a path. */
  baseUrl: string;
  /** The store that `appUrl` must link to. Without it, either store is accepted. */
  appStore?: AppStore;
}

interface IdentifyQuery {
  /** Combined with AND. */
  filters: readonly string[];
  position: Position;
  radiusMeters: number;
}

const PAGE_SIZE = 50;
/** Bounds one query to 500 features. Central Bern has about 140 bike stations within 2 km. */
const MAX_PAGE_COUNT = 10;

// An attribute takes one value a query. A Mobility station without free cars can lack `vehicle_type`.
const CAR_FILTER_SETS = [['vehicle_type=Car'], ['vehicle_type=E-Car'], ['provider.id=mobility']];
// E-Bike is not queried, because scooter parking zones list it too.
const BIKE_FILTERS = ['pickup_type=station_based', 'vehicle_type=Bike'];

const rowsSchema = z.array(z.unknown());

function createIdentifyPath({ filters, position, radiusMeters }: IdentifyQuery, offset: number): string {
  const { lat, lon } = roundPosition(position);
  const parameters = new URLSearchParams([
    ['Geometry', `${lon},${lat}`],
    ['Tolerance', String(radiusMeters)],
    ['offset', String(offset)],
    ['geometryFormat', 'esrijson'],
    ...filters.map((filter) => ['filters', `ch.bfe.sharedmobility.${filter}`]),
  ]);
  return `identify?${parameters.toString()}`;
}

function deduplicateFeatures(features: Feature[]): Feature[] {
  return [...new Map(features.map((feature) => [feature.id, feature])).values()];
}

export function createSharedMobilityApi(options: SharedMobilityApiOptions): SharedMobilityApi {
  const { baseUrl, appStore, fetch, getCurrentTime } = options;
  const httpClient = createHttpClient({ fetch, getCurrentTime });
  const origin = baseUrl.replace(/\/$/, '');

  function getRows(path: string, signal?: AbortSignal): Promise<unknown[]> {
    return httpClient.getJson(`${origin}/v1/sharedmobility/${path}`, rowsSchema, { signal });
  }

  async function getProviderTimestamps(signal?: AbortSignal): Promise<ProviderTimestamps> {
    return parseProviders(await getRows('providers', signal), getCurrentTime());
  }

  /** A response has no total, so a short page marks the end. */
  async function getFeatures(query: IdentifyQuery, signal?: AbortSignal): Promise<Feature[]> {
    const rows: unknown[] = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const page = await getRows(createIdentifyPath(query, pageIndex * PAGE_SIZE), signal);
      rows.push(...page);
      if (page.length < PAGE_SIZE) break;
    }
    return parseFeatures(rows);
  }

  return {
    async getNearbyCars(position, radiusMeters, signal) {
      const [timestamps, results] = await Promise.all([
        getProviderTimestamps(signal),
        Promise.allSettled(CAR_FILTER_SETS.map((filters) => getFeatures({ filters, position, radiusMeters }, signal))),
      ]);
      const features = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
      const cars = getOffersWithinRadius(deduplicateFeatures(features), position, radiusMeters).flatMap((feature) =>
        createCars(feature, timestamps, appStore),
      );
      const failures = results.filter((result) => result.status === 'rejected');
      if (failures.length === 0) return cars;
      if (failures.length === results.length || signal?.aborted) throw failures[0].reason;
      throw new PartialResultError(cars, failures[0].reason);
    },

    async getNearbyBikeStations(position, radiusMeters, signal) {
      const [timestamps, features] = await Promise.all([
        getProviderTimestamps(signal),
        getFeatures({ filters: BIKE_FILTERS, position, radiusMeters }, signal),
      ]);
      return getOffersWithinRadius(deduplicateFeatures(features), position, radiusMeters).flatMap(
        (feature) => createBikeStation(feature, timestamps, appStore) ?? [],
      );
    },
  };
}

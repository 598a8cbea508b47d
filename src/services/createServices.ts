import { createDisruptionFeed } from './disruptions/createDisruptionFeed';
import type { DisruptionFeed } from './disruptions/DisruptionFeed';
import type { ServiceEnvironment } from './http/Fetch';
import { createSharedMobilityApi } from './sharedMobility/createSharedMobilityApi';
import type { AppStore } from './sharedMobility/parseFeatures';
import type { SharedMobilityApi } from './sharedMobility/SharedMobilityApi';
import { createTimetableApi } from './timetable/createTimetableApi';
import type { TimetableApi } from './timetable/TimetableApi';
import { createVehicleFeed } from './vehicles/createVehicleFeed';
import type { VehicleFeed } from './vehicles/VehicleFeed';

/** A base URL is an origin without a trailing slash. A token is null in a build without it. */
export interface ServiceConfig {
  timetableBaseUrl: string;
  tripUpdatesUrl: string;
  tripUpdatesToken: string | null;
  disruptionsUrl: string;
  disruptionsToken: string | null;
  sharedMobilityBaseUrl: string;
}

interface ServiceOptions extends ServiceEnvironment {
  config: ServiceConfig;
  loadSnapshot: () => Promise<Uint8Array | null>;
  isCellular: () => boolean;
  /** Selects the link to a sharing provider's app. */
  appStore?: AppStore;
}

interface Services {
  timetableApi: TimetableApi;
  vehicleFeed: VehicleFeed;
  disruptionFeed: DisruptionFeed | null;
  sharedMobilityApi: SharedMobilityApi;
}

export function createServices({
  config,
  loadSnapshot,
  isCellular,
  appStore,
  ...environment
}: ServiceOptions): Services {
  const { timetableBaseUrl, tripUpdatesUrl, tripUpdatesToken, disruptionsUrl, disruptionsToken } = config;
  return {
    timetableApi: createTimetableApi({ baseUrl: timetableBaseUrl, ...environment }),
    vehicleFeed: createVehicleFeed({
      timetableBaseUrl,
      tripUpdatesUrl,
      tripUpdatesToken,
      loadSnapshot,
      isCellular,
      ...environment,
    }),
    disruptionFeed:
      disruptionsToken === null
        ? null
        : createDisruptionFeed({ url: disruptionsUrl, token: disruptionsToken, ...environment }),
    sharedMobilityApi: createSharedMobilityApi({ baseUrl: config.sharedMobilityBaseUrl, appStore, ...environment }),
  };
}

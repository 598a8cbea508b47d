import type { ServiceConfig } from '../../src/services/createServices';
import type { Fetch } from '../../src/services/http/Fetch';
import { toEpochMinute } from '../network/trips';
import type { DemoNetwork } from '../network/types';
import { formatSiriResponse } from './disruptions/formatSiriResponse';
import type { Notice } from './disruptions/notices';
import { createErrorResponse, toFetchResponse } from './responses';
import { handleIdentify, handleProviders } from './sharedMobility/handlers';
import { handleConnections } from './timetable/handleConnections';
import { handleLocations } from './timetable/handleLocations';
import { handleStationboard } from './timetable/handleStationboard';
import { handleTrip } from './timetable/handleTrip';
import { handleMapTrip, handleMapVehicles } from './timetable/mapHandlers';
import type { RequestHandler } from './types';

interface DemoFetchOptions {
  getNetwork: () => DemoNetwork;
  notices: Notice[];
  getCurrentTime: () => Date;
}

const DEMO_ORIGIN = 'https://demo.invalid';

/** Without a GTFS-RT token, as in a default build: a wide map shows planned positions. */
export const DEMO_SERVICE_CONFIG: ServiceConfig = {
  timetableBaseUrl: DEMO_ORIGIN,
  tripUpdatesUrl: `${DEMO_ORIGIN}/la/gtfs-rt`,
  tripUpdatesToken: null,
  disruptionsUrl: `${DEMO_ORIGIN}/la/siri-sx-unplanned`,
  disruptionsToken: 'demo-token',
  sharedMobilityBaseUrl: DEMO_ORIGIN,
};

/** Answers the URLs of `DEMO_SERVICE_CONFIG` in the providers' formats, without opening a connection. */
export function createDemoFetch({ getNetwork, notices, getCurrentTime }: DemoFetchOptions): Fetch {
  const startTime = getCurrentTime();
  const handlersByPath: Record<string, RequestHandler | undefined> = {
    '/v1/locations': handleLocations,
    '/v1/connections': handleConnections,
    '/v1/stationboard': handleStationboard,
    '/v1/trip': handleTrip,
    '/v2/map/vehicles': handleMapVehicles,
    '/v2/map/trip': handleMapTrip,
    '/v1/sharedmobility/identify': handleIdentify,
    '/v1/sharedmobility/providers': handleProviders,
    '/la/siri-sx-unplanned': () => ({ status: 200, body: formatSiriResponse(notices, startTime) }),
  };

  return async (url) => {
    const { pathname, searchParams: parameters } = new URL(url);
    const request = { parameters, network: getNetwork(), now: toEpochMinute(getCurrentTime()) };
    const response = handlersByPath[pathname]?.(request) ?? createErrorResponse(404, `No handler for path ${pathname}`);
    return toFetchResponse(response);
  };
}

import type { Endpoint, Stop } from './types';

export function createStopEndpoint({ id, name, lat, lon }: Stop): Endpoint {
  return { stopId: id, name, lat, lon };
}

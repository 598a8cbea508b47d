import type { Endpoint } from '../timetable/types';
import type { Place } from './types';

export function createPlaceEndpoint({ label, stopId, lat, lon }: Place): Endpoint {
  return { name: label, stopId, lat, lon };
}

import { getPlannedPlatform, getTripStatus } from '../../network/realtime';
import { findTrip } from '../../network/trips';
import { createJsonResponse } from '../responses';
import type { DemoRequest, DemoResponse } from '../types';
import { formatCheckpoints, formatJourney } from './records';

export function handleTrip({ parameters, network, now }: DemoRequest): DemoResponse {
  const trip = findTrip(network, parameters.get('id') ?? '');
  if (trip === null) return createJsonResponse({ trips: [] });

  const { delayMinutes, isCancelled } = getTripStatus(trip, now);
  const passList = formatCheckpoints(trip, delayMinutes, (callIndex) => getPlannedPlatform(trip.pattern, callIndex));
  return createJsonResponse({ trips: [{ ...formatJourney(trip, passList), cancelled: isCancelled }] });
}

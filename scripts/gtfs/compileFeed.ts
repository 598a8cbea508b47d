import { formatEpochDay } from '../../src/services/vehicles/snapshot/epochDay';
import { createSnapshotEncoder } from '../snapshot/createSnapshotEncoder';
import { openArchive, type Archive, type ProgressListener } from './openArchive';
import { requireIsoDate } from './parseValues';
import { readCalendars } from './readCalendars';
import { readFeedInfo } from './readFeedInfo';
import { readRoutes } from './readRoutes';
import { readStops } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readTrips } from './readTrips';

/** The longest timetable year has 53 weeks. */
const MAX_DAY_COUNT = 53 * 7;

async function compileArchive(archive: Archive, requestedStartDay: number): Promise<Uint8Array> {
  const feedInfo = await readFeedInfo(archive);
  const startDay = Math.max(requestedStartDay, feedInfo.startDay ?? requestedStartDay);
  const maxDayCount = Math.max(0, Math.min(MAX_DAY_COUNT, (feedInfo.endDay ?? Infinity) - startDay + 1));
  const { calendars, serviceIds } = await readCalendars(archive, startDay, maxDayCount);
  const lastServiceDayIndex = calendars.reduce((last, dayFlags) => Math.max(last, dayFlags.lastIndexOf(1)), -1);
  if (lastServiceDayIndex === -1) throw new Error(`The feed has no service from ${formatEpochDay(startDay)} on`);

  const { stops, stopIds } = await readStops(archive);
  const { routes, routeIds } = await readRoutes(archive);
  const encoder = createSnapshotEncoder({
    releaseDate: formatEpochDay(feedInfo.releaseDay ?? feedInfo.startDay ?? startDay),
    startDate: formatEpochDay(startDay),
    dayCount: feedInfo.endDay === null ? lastServiceDayIndex + 1 : maxDayCount,
    stops,
    routes,
    calendars,
  });
  const trips = await readTrips(archive, routeIds, serviceIds);
  await readStopTimes(archive, trips, stopIds, encoder.addTrip);
  return encoder.encodeSnapshot();
}

/** Compiles the GTFS zip at `zipPath` into a snapshot of the service days from `startDate` (`YYYY-MM-DD`) on. */
export async function compileFeed(
  zipPath: string,
  startDate: string,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const startDay = requireIsoDate('startDate', startDate);
  const archive = await openArchive(zipPath, onProgress);
  try {
    return await compileArchive(archive, startDay);
  } finally {
    archive.close();
  }
}

import { parseGtfsDate } from '../../src/services/vehicles/gtfsValues';
import type { Archive } from './openArchive';
import { requireDate } from './parseValues';
import { readTable } from './readTable';

const FEED_INFO_TABLE = {
  fileName: 'feed_info.txt',
  columns: [],
  optionalColumns: ['feed_start_date', 'feed_end_date', 'feed_version'],
};

/** Days since 1970-01-01; null where the feed does not say. */
export interface FeedInfo {
  startDay: number | null;
  endDay: number | null;
  releaseDay: number | null;
}

export async function readFeedInfo(archive: Archive): Promise<FeedInfo> {
  let feedInfo: FeedInfo = { startDay: null, endDay: null, releaseDay: null };
  if (!archive.hasFile(FEED_INFO_TABLE.fileName)) return feedInfo;
  await readTable(archive, FEED_INFO_TABLE, ([startDate, endDate, version]) => {
    feedInfo = {
      startDay: startDate ? requireDate('feed_start_date', startDate) : null,
      endDay: endDate ? requireDate('feed_end_date', endDate) : null,
      // The Swiss feed's version is its release date.
      releaseDay: parseGtfsDate(version),
    };
  });
  return feedInfo;
}

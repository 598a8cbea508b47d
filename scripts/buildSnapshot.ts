// Usage: npm run snapshot:build -- [--input <zip or URL>] [--output <file>] [--start-date <YYYY-MM-DD>] [--if-stale]
import { parseArgs } from 'node:util';
import { Presets, SingleBar } from 'cli-progress';
import { formatZurichDate } from '../src/domain/time/zurichTime';
import { formatEpochDay, toEpochDay } from '../src/services/vehicles/snapshot/epochDay';
import { openSnapshot } from '../src/services/vehicles/snapshot/openSnapshot';
import { buildSnapshotFile } from './gtfs/buildSnapshotFile';
import { getFeedUrl } from './gtfs/downloadFeed';
import { requireIsoDate } from './gtfs/parseValues';
import { DEFAULT_SNAPSHOT_PATH, isSnapshotFresh } from './gtfs/snapshotFile';
import { formatError, runCommand } from './runCommand';

const FALLBACK_NOTICE =
  'The app starts with the previous timetable snapshot, or without one: the map then shows vehicles only when ' +
  'zoomed in. Run `npm run snapshot:build` to try again.';

async function buildWithProgressBar(input: string, outputPath: string, startDate: string): Promise<void> {
  const format = '{bar} {percentage}% | {duration_formatted} | {step}';
  const progressBar = new SingleBar({ format, clearOnComplete: true }, Presets.shades_classic);
  progressBar.start(1, 0, { step: '' });
  const bytes = await buildSnapshotFile({
    input,
    outputPath,
    startDate,
    onProgress: (ratio, step) => progressBar.update(ratio, { step }),
  }).finally(() => progressBar.stop());

  const snapshot = openSnapshot(bytes);
  const contents = `${snapshot.tripWords.length} trips from ${snapshot.startDate} to ${snapshot.endDate}`;
  console.log(`Wrote ${outputPath}: ${contents}, ${(bytes.length / 1e6).toFixed(1)} MB`);
}

runCommand(async () => {
  const now = new Date();
  const { values: options } = parseArgs({
    options: {
      input: { type: 'string', default: process.env.GTFS_URL || getFeedUrl(now) },
      output: { type: 'string', default: DEFAULT_SNAPSHOT_PATH },
      // Yesterday's trips run past midnight.
      'start-date': { type: 'string', default: formatEpochDay(toEpochDay(formatZurichDate(now)) - 1) },
      // For the start of the app: keeps a fresh snapshot, and only warns when the build fails.
      'if-stale': { type: 'boolean', default: false },
    },
  });
  requireIsoDate('--start-date', options['start-date']);
  if (options['if-stale'] && isSnapshotFresh(options.output, now)) return;

  console.log(`Building the timetable snapshot from ${options.input}`);
  try {
    await buildWithProgressBar(options.input, options.output, options['start-date']);
  } catch (error) {
    if (!options['if-stale']) throw error;
    console.warn(`${formatError(error)}\n${FALLBACK_NOTICE}`);
  }
});

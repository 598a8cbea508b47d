// Usage: npm run snapshot:inspect -- [--snapshot <file>] [--date-time <ISO instant>] [--trip-updates <pb>] [--list-vehicles]
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { DEFAULT_SNAPSHOT_PATH } from './gtfs/snapshotFile';
import { runCommand } from './runCommand';
import { describeSnapshot } from './snapshot/describeSnapshot';

const UTC_OFFSET_PATTERN = /T.+(Z|[+-]\d\d:?\d\d)$/;

runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      snapshot: { type: 'string', default: DEFAULT_SNAPSHOT_PATH },
      'date-time': { type: 'string', default: new Date().toISOString() },
      'trip-updates': { type: 'string' },
      'list-vehicles': { type: 'boolean', default: false },
    },
  });
  const dateTime = options['date-time'];
  // Without an offset the result would depend on the machine's time zone.
  if (!UTC_OFFSET_PATTERN.test(dateTime) || Number.isNaN(Date.parse(dateTime))) {
    throw new Error(
      `--date-time "${dateTime}" is not an ISO instant with an offset, such as 2027-01-11T07:20:30+01:00`,
    );
  }
  const tripUpdatesBytes = options['trip-updates'] ? await readFile(options['trip-updates']) : null;
  const { vehicles, ...summary } = await describeSnapshot(
    await readFile(options.snapshot),
    new Date(dateTime),
    tripUpdatesBytes,
  );
  console.log(JSON.stringify(options['list-vehicles'] ? { ...summary, vehicles } : summary, null, 2));
});

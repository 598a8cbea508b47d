import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';

export type GtfsTables = Record<string, string[] | undefined>;

export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

/** One train on weekdays from Bern at 08:00 by Thun to Brig at 09:00. A table set to undefined is left out. */
export function buildGtfsTables(overrides: GtfsTables = {}): GtfsTables {
  return {
    feed_info: ['feed_start_date,feed_end_date,feed_version', '20261213,20271211,20270107'],
    stops: [
      'stop_id,stop_name,stop_lat,stop_lon,didok',
      'ch:1:sloid:7000:4:8,Bern,46.9,7.4,8507000',
      'ch:1:sloid:7100,Thun Süd,46.7,7.6,8507100',
      'ch:1:sloid:1609,Brig,46.3,8,8501609',
    ],
    routes: ['route_id,route_short_name,route_type', 'r1,IC6,102'],
    calendar: [
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
      'weekdays,1,1,1,1,1,0,0,20261213,20271211',
    ],
    trips: ['route_id,service_id,trip_id,trip_headsign', 'r1,weekdays,t1,Brig'],
    stop_times: [
      STOP_TIMES_HEADER,
      't1,08:00:00,08:00:00,ch:1:sloid:7000:4:8,1',
      't1,08:20:00,08:22:00,ch:1:sloid:7100,2',
      't1,09:00:00,09:00:00,ch:1:sloid:1609,3',
    ],
    ...overrides,
  };
}

export function zipGtfsTables(
  tables: GtfsTables,
  formatTable = (lines: string[]) => `${lines.join('\n')}\n`,
  level: 0 | 6 = 6,
) {
  const files = Object.entries(tables).flatMap(([name, lines]) =>
    lines ? [[`${name}.txt`, strToU8(formatTable(lines))]] : [],
  );
  return zipSync(Object.fromEntries(files), { level });
}

/** A directory for one test file, removed after its tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'perron-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  const getPath = (fileName: string) => path.join(directory, fileName);
  return {
    getPath,
    writeFile(fileName: string, bytes: Uint8Array | string) {
      writeFileSync(getPath(fileName), bytes);
      return getPath(fileName);
    },
  };
}

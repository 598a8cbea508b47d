import { compileFeed } from '../../../scripts/gtfs/compileFeed';
import { formatError } from '../../../scripts/runCommand';
import { describeSnapshot } from '../../../scripts/snapshot/describeSnapshot';
import {
  buildGtfsTables,
  createTemporaryDirectory,
  STOP_TIMES_HEADER,
  zipGtfsTables,
  type GtfsTables,
} from '../../support/gtfsFixtures';

const { writeFile } = createTemporaryDirectory();
const [, BERN_ROW, THUN_ROW, BRIG_ROW] = buildGtfsTables().stop_times;

function compileZip(zip: Uint8Array, startDate = '2027-01-10') {
  return compileFeed(writeFile('gtfs.zip', zip), startDate);
}

function compileTables(overrides: GtfsTables = {}) {
  return compileZip(zipGtfsTables(buildGtfsTables(overrides)));
}

async function listVehicles(overrides: GtfsTables, instant: string) {
  return (await describeSnapshot(await compileTables(overrides), new Date(instant))).vehicles;
}

describe('a valid feed', () => {
  test('places a train between its stops', async () => {
    expect(await listVehicles({}, '2027-01-11T08:10:00+01:00')).toMatchObject([
      { line: 'IC 6', mode: 'train', direction: 'Brig', lat: 46.8, lon: 7.5, nextStopId: '8507100' },
    ]);
  });

  test('covers the days from startDate to the end of the feed', async () => {
    expect(await describeSnapshot(await compileTables(), new Date('2027-01-11'))).toMatchObject({
      releaseDate: '2027-01-07',
      validity: { startDate: '2027-01-10', endDate: '2027-12-11' },
    });
  });

  test('ends on the last day of service without feed_info.txt', async () => {
    const { validity } = await describeSnapshot(await compileTables({ feed_info: undefined }), new Date('2027-01-11'));
    expect(validity.endDate).toBe('2027-12-10');
  });

  test.each([
    ['a Saturday', '2027-01-23', 0],
    ['an added Saturday', '2027-01-16', 1],
    ['a removed Monday', '2027-01-18', 0],
  ])('follows the calendar on %s', async (_, date, expectedCount) => {
    const calendarDates = ['service_id,date,exception_type', 'weekdays,20270116,1', 'weekdays,20270118,2'];
    expect(await listVehicles({ calendar_dates: calendarDates }, `${date}T08:10:00+01:00`)).toHaveLength(expectedCount);
  });

  test.each([
    [117, 'train'],
    [401, 'tram'],
    [900, 'tram'],
    [202, 'bus'],
    [715, 'bus'],
    [1500, 'bus'],
    [1000, 'boat'],
    [1303, 'cableway'],
    [1400, 'cableway'],
    [1700, 'bus'],
  ])('shows route_type %d as a %s', async (routeType, mode) => {
    const routes = ['route_id,route_type', `r1,${routeType}`];
    expect(await listVehicles({ routes }, '2027-01-11T08:10:00+01:00')).toMatchObject([{ mode }]);
  });

  test.each([
    ['8029299_gen:missingSLOID_pf:3', '8029299'],
    ['ch:1:sloid:1209189_gen:missingSLOID_pf:A', '1209189'],
    ['ch:1:sloid:89772::4', '8589772'],
  ])('without didok puts the stop %s at station %s', async (stopId, nextStopId) => {
    const stops = ['stop_id,stop_name,stop_lat,stop_lon', 'a,A,47,7', `${stopId},B,48,9`];
    const stopTimes = [STOP_TIMES_HEADER, 't1,08:00:00,08:00:00,a,1', `t1,09:00:00,09:00:00,${stopId},2`];
    const vehicles = await listVehicles({ stops, stop_times: stopTimes }, '2027-01-11T08:10:00+01:00');
    expect(vehicles).toMatchObject([{ nextStopId }]);
  });

  test('expands frequencies up to, but not including, end_time', async () => {
    const frequencies = ['trip_id,start_time,end_time,headway_secs', 't1,10:00:00,10:30:00,600'];
    expect(await listVehicles({ frequencies }, '2027-01-11T10:45:00+01:00')).toHaveLength(3);
  });

  test('runs a Friday trip past 24:00 on Saturday', async () => {
    const stopTimes = [STOP_TIMES_HEADER, BERN_ROW.replaceAll('08:', '24:'), BRIG_ROW.replaceAll('09:', '25:')];
    expect(await listVehicles({ stop_times: stopTimes }, '2027-01-16T00:30:00+01:00')).toHaveLength(1);
  });
});

describe('the same snapshot results from', () => {
  const mapValues = (line: string, transform: (values: string[]) => string[]) => transform(line.split(',')).join(',');
  const quoteValues = (line: string) => mapValues(line, (values) => values.map((value) => `"${value}"`));

  test.each<[string, (lines: string[]) => string]>([
    [
      "the publisher's BOM, quotes and CRLF",
      ([header, ...rows]) => `\uFEFF${[header, ...rows.map(quoteValues)].join('\r\n')}\r\n`,
    ],
    ['a quoted header after a BOM', (lines) => `\uFEFF${lines.map(quoteValues).join('\n')}\n`],
    ['no final line end', (lines) => lines.join('\r\n')],
    ['mixed line ends', (lines) => lines.map((line, index) => line + (index % 2 ? '\r\n' : '\n')).join('')],
    ['blank lines', (lines) => `\n${lines.join('\n\n')}\n\n`],
    ['reordered columns', (lines) => lines.map((line) => mapValues(line, (values) => values.reverse())).join('\n')],
    [
      'reversed rows of stop_times.txt',
      ([header, ...rows]) => [header, ...(header === STOP_TIMES_HEADER ? rows.reverse() : rows)].join('\n'),
    ],
  ])('%s', async (_, formatTable) => {
    expect(await compileZip(zipGtfsTables(buildGtfsTables(), formatTable))).toEqual(await compileTables());
  });
});

describe('an invalid feed is reported with its file and row', () => {
  const getMessage = (result: Promise<unknown>) => result.then(() => 'no error', formatError);

  test.each<[GtfsTables, string]>([
    [{ trips: undefined }, 'trips.txt is missing'],
    [
      { stops: ['stop_id,stop_name,stop_lat,stop_lon,didok', 'a,A,47,7,8507000.0'] },
      'stops.txt row 2: didok "8507000.0"',
    ],
    [{ routes: [] }, 'routes.txt row 1: the header is missing'],
    [{ routes: ['route_id', 'r1'] }, 'routes.txt row 1: column route_type is missing'],
    [{ routes: ['route_id,route_type', 'r1,rail'] }, 'routes.txt row 2: route_type "rail" is not a number'],
    [{ routes: ['route_id,route_type', 'r1,2', 'r1,2'] }, 'routes.txt row 3: route_id "r1" is defined twice'],
    [{ stops: ['stop_id,stop_name,stop_lat,stop_lon', 'a,A,,7'] }, 'stops.txt row 2: stop_lat "" is not a number'],
    [
      { stop_times: [STOP_TIMES_HEADER, 't1,08:00:00,08:00:00,x,1'] },
      'stop_times.txt row 2: stop_id "x" is not defined',
    ],
    [
      { stop_times: [STOP_TIMES_HEADER, BERN_ROW.replace('08:00:00', '8h')] },
      'stop_times.txt row 2: arrival_time "8h"',
    ],
    [{ stop_times: [STOP_TIMES_HEADER, BERN_ROW, 't1,08:20:00', BRIG_ROW] }, 'stop_times.txt row 3: the row has fewer'],
    [{ stop_times: [STOP_TIMES_HEADER] }, 'stop_times.txt has no trip'],
    [
      {
        trips: ['route_id,service_id,trip_id', 'r1,weekdays,t1', 'r1,weekdays,t2'],
        stop_times: [STOP_TIMES_HEADER, BERN_ROW, BERN_ROW.replace('t1', 't2'), THUN_ROW],
      },
      'stop_times.txt row 4: the rows of trip_id "t1" are not grouped',
    ],
  ])('%j gives "%s"', async (overrides, expectedMessage) => {
    expect(await getMessage(compileTables(overrides))).toContain(expectedMessage);
  });

  test('a truncated zip', async () => {
    const zip = zipGtfsTables(buildGtfsTables());
    expect(await getMessage(compileZip(zip.subarray(0, 400)))).toContain('gtfs.zip is not a readable zip file');
  });

  test('a changed byte in a table', async () => {
    const zip = Buffer.from(zipGtfsTables(buildGtfsTables(), undefined, 0));
    zip.write('9', zip.indexOf('46.7') + 3);
    expect(await getMessage(compileZip(zip))).toMatch(/^stops.txt in .* is damaged/);
  });

  test('a feed that has expired', async () => {
    const zip = zipGtfsTables(buildGtfsTables());
    expect(await getMessage(compileZip(zip, '2027-12-12'))).toBe('The feed has no service from 2027-12-12 on');
  });
});

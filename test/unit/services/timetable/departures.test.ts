import {
  buildProviderBoard,
  buildProviderBoardRow,
  buildProviderCheckpoint,
  ZURICH,
} from '../../../support/timetableFixtures';
import { applyFields, selectBoardRows } from '../../../support/timetableProvider';
import { setUpTimetableServer } from '../../../support/timetableServer';

const server = setUpTimetableServer();

function getDepartures(rows, now?: string) {
  server.serveJson((url) => ({ stationboard: selectBoardRows(rows, url.searchParams) }));
  return server.createApi(now).getDepartures('8507000', 20);
}

async function getDeparture(rowOptions) {
  const [departure] = await getDepartures([buildProviderBoardRow(rowOptions)]);
  return departure;
}

describe('a row', () => {
  test('becomes a departure with UTC instants', async () => {
    expect(await getDeparture({ stop: { delay: 2, platform: '7' } })).toEqual({
      stopId: '8507000',
      line: 'IC 1',
      mode: 'train',
      destination: 'St. Gallen',
      platform: '7',
      planned: '2027-01-11T07:00:00.000Z',
      realtime: '2027-01-11T07:02:00.000Z',
      cancelled: false,
      tripReference: { id: 'ic-1', date: '2027-01-11' },
    });
  });

  test.each([
    [null, null],
    [0, '2027-01-11T07:00:00.000Z'],
  ])('with delay %s has realtime %s', async (delay, realtime) => {
    expect(await getDeparture({ stop: { delay } })).toMatchObject({ realtime });
  });

  test.each([4, null, undefined, '4', 99])('of category BAT is a boat with categoryCode %p', async (categoryCode) => {
    server.serveRaw(JSON.stringify({ stationboard: [buildProviderBoardRow({ category: 'BAT', categoryCode, a: 1 })] }));

    expect(await server.createApi().getDepartures('8507000', 20)).toMatchObject([{ mode: 'boat' }]);
  });

  test.each([
    ['IR', 2, '15', 'train', 'IR 15'],
    ['S', 5, '3', 'train', 'S3'],
    ['EC', 1, '000015', 'train', 'EC'],
    ['ICE', 0, null, 'train', 'ICE'],
    ['B', 6, '10', 'bus', '10'],
    ['EV', 6, '1', 'bus', 'EV1'],
    ['EV', null, 'EV1', 'bus', 'EV1'],
    ['T', 9, '9', 'tram', '9'],
    ['M', 9, 'm2', 'tram', 'm2'],
    ['FUN', null, '2350', 'cableway', '2350'],
    ['NEW', null, '4', 'train', 'NEW 4'],
    [null, null, '31', 'bus', '31'],
  ])('of category %s, code %s and number %s is %s "%s"', async (category, categoryCode, number, mode, line) => {
    expect(await getDeparture({ category, categoryCode, number })).toMatchObject({ mode, line });
  });

  test.each([
    [null, null],
    ['', null],
    ['41/42', '41/42'],
    ['7!', '7'],
  ])('with platform %p has platform %p', async (platform, expectedPlatform) => {
    expect(await getDeparture({ stop: { platform } })).toMatchObject({ platform: expectedPlatform });
  });

  test('belongs to the requested stop when its passList starts with the terminus id', async () => {
    const passList = [buildProviderCheckpoint({ station: { ...ZURICH, name: null } })];
    server.serveRaw(JSON.stringify({ stationboard: [buildProviderBoardRow({ passList })] }));

    expect(await server.createApi().getDepartures('8507000', 20)).toMatchObject([{ stopId: '8507000' }]);
  });

  test('is skipped when it has no planned time', async () => {
    server.serveJson({ stationboard: [buildProviderBoardRow({ stop: { departure: null } }), buildProviderBoardRow()] });

    expect(await server.createApi().getDepartures('8507000', 20)).toHaveLength(1);
  });

  test('is requested and reported when cancelled', async () => {
    expect(await getDeparture({ cancelled: true })).toMatchObject({ cancelled: true });
    expect(server.getQuery().get('showCancelled')).toBe('1');
  });
});

describe('a vehicle planned for 07:58 and 10 minutes late', () => {
  const rows = [buildProviderBoardRow({ stop: { departure: '2027-01-11T06:58:00Z', delay: 10 } })];

  test.each(['07:00:00', '07:08:59'])('is on the board at %s UTC', async (time) => {
    expect(await getDepartures(rows, `2027-01-11T${time}Z`)).toHaveLength(1);
  });

  test('is gone at 08:09', async () => {
    expect(await getDepartures(rows, '2027-01-11T07:09:00Z')).toEqual([]);
  });
});

describe('paging', () => {
  test.each([
    [30, 1],
    [100, 2],
    [600, 2],
  ])('gives 20 upcoming rows at %i departures an hour, in %i requests', async (departuresPerHour, requestCount) => {
    const departures = await getDepartures(buildProviderBoard(departuresPerHour, 3));

    expect(departures).toHaveLength(20);
    expect(departures[0].planned).toBe('2027-01-11T07:00:00.000Z');
    expect(server.getRequestUrls()).toHaveLength(requestCount);
  });

  test('neither skips nor repeats a row at a page boundary', async () => {
    const departures = await getDepartures(buildProviderBoard(72));

    const tripNumbers = departures.map(({ tripReference }) => Number(tripReference.id.split('.')[4]));
    expect(tripNumbers).toEqual(Array.from({ length: 20 }, (_value, index) => 144 + index));
  });

  test.each([30, 100, 200])('transfers a tenth of the default bytes at %i departures an hour', async (frequency) => {
    const rows = buildProviderBoard(frequency);
    const countBytes = (query) =>
      JSON.stringify(applyFields({ stationboard: selectBoardRows(rows, query) }, query)).length;

    await getDepartures(rows);

    const byteCount = server.getRequestUrls().reduce((sum, url) => sum + countBytes(url.searchParams), 0);
    expect(byteCount * 10).toBeLessThan(countBytes(new URLSearchParams()));
  });
});

describe('the start of the board', () => {
  test.each([
    ['2027-01-11T07:30:00Z', '2027-01-11 08:00'],
    ['2027-01-10T23:10:00Z', '2027-01-10 23:40'],
    ['2027-03-28T01:10:00Z', '2027-03-28 01:40'],
    ['2027-03-28T02:00:00Z', '2027-03-28 03:30'],
    ['2027-10-31T02:30:00Z', '2027-10-31 03:00'],
  ])('at %s is Zurich time %s', async (now, expectedDateTime) => {
    await getDepartures([], now);

    expect(server.getQuery().get('datetime')).toBe(expectedDateTime);
  });

  test('in the repeated hour of the DST change yields only departures that are still to come', async () => {
    const rows = ['00:20', '00:50', '01:20', '01:50'].map((time) =>
      buildProviderBoardRow({ stop: { departure: `2027-10-31T${time}:00Z` } }),
    );

    expect(await getDepartures(rows, '2027-10-31T01:40:00Z')).toMatchObject([{ planned: '2027-10-31T01:50:00.000Z' }]);
  });
});

test('filters boats by the name that the provider knows', async () => {
  server.serveJson({ stationboard: [] });

  await server.createApi().getDeparturesOfMode('8507000', 'boat', 20);

  expect(server.getQuery().getAll('transportations[]')).toEqual(['ship']);
});

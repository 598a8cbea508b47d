import { readFileSync, utimesSync } from 'node:fs';
import { buildSnapshotFile } from '../../../scripts/gtfs/buildSnapshotFile';
import { getFeedUrl } from '../../../scripts/gtfs/downloadFeed';
import { isSnapshotFresh } from '../../../scripts/gtfs/snapshotFile';
import { openSnapshot } from '../../../src/services/vehicles/snapshot/openSnapshot';
import { buildGtfsTables, createTemporaryDirectory, zipGtfsTables } from '../../support/gtfsFixtures';
import { startLoopbackServer } from '../../support/loopbackServer';
import { buildSnapshot } from '../../support/vehicleFixtures';

const { getPath, writeFile } = createTemporaryDirectory();
const ZIP = zipGtfsTables(buildGtfsTables());
const startDate = '2027-01-10';

async function buildFromServer(handler, outputPath: string) {
  const server = await startLoopbackServer(handler);
  await buildSnapshotFile({ input: `${server.origin}/permalink`, outputPath, startDate }).finally(server.close);
}

test('downloads the feed through a redirect into a new directory', async () => {
  const outputPath = getPath('generated/timetable.bin');
  await buildFromServer((request, response) => {
    if (request.url === '/permalink') response.writeHead(302, { Location: '/signed' }).end();
    else response.end(ZIP);
  }, outputPath);

  expect(openSnapshot(readFileSync(outputPath)).releaseDate).toBe('2027-01-07');
});

test.each([
  ['status 404', (_, response) => response.writeHead(404).end(), 'Download of'],
  [
    'a broken connection',
    (_, response) => response.write(ZIP.subarray(0, 99), () => response.destroy()),
    'Download of',
  ],
  ['a truncated zip', (_, response) => response.end(ZIP.subarray(0, 99)), 'not a readable zip file'],
])('keeps the previous snapshot after %s', async (_, handler, expectedMessage) => {
  const outputPath = writeFile('previous.bin', 'previous');

  await expect(buildFromServer(handler, outputPath)).rejects.toThrow(expectedMessage);

  expect(readFileSync(outputPath, 'utf8')).toBe('previous');
});

test.each([
  ['2026-12-12T22:59:00Z', 2026],
  ['2026-12-12T23:00:00Z', 2027],
  ['2027-12-11T12:00:00Z', 2027],
  ['2027-12-12T12:00:00Z', 2028],
])('at %s downloads the timetable year %d', (instant, expectedYear) => {
  expect(getFeedUrl(new Date(instant))).toContain(`/timetable-${expectedYear}-gtfs2020/`);
});

describe('isSnapshotFresh', () => {
  test.each([
    ['2027-01-17T00:00:00Z', true],
    ['2027-01-17T00:00:01Z', false],
  ])('at %s a snapshot of 10 January gives %s', (instant, isExpectedFresh) => {
    const snapshotPath = writeFile('dated.bin', buildSnapshot());
    utimesSync(snapshotPath, new Date('2027-01-10'), new Date('2027-01-10'));
    expect(isSnapshotFresh(snapshotPath, new Date(instant))).toBe(isExpectedFresh);
  });

  test('is false for a missing file', () => {
    expect(isSnapshotFresh(getPath('missing.bin'), new Date('2027-01-11'))).toBe(false);
  });
});

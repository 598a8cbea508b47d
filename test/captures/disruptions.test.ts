import { createDisruptionFeed } from '../../src/services/disruptions/createDisruptionFeed';
import { startLoopbackServer } from '../support/loopbackServer';
import { readCapture } from '../support/readCapture';
import { buildSiriXml } from '../support/siriFixtures';

const BUS_XML = readCapture('disruptions/siri-sx-complete-one-situation-2026-10-23.xml').toString();

/** The `ojp-*` captures hold real rail situations under another element name, in the journey planner's envelope. */
function convertOjpCapture(fileName: string) {
  const situations = readCapture(`disruptions/${fileName}`)
    .toString()
    .match(/<PtSituation>[\s\S]*?<\/PtSituation>/g);
  return buildSiriXml(situations.map((situation) => situation.replaceAll('PtSituation>', 'PtSituationElement>')));
}

async function listDisruptions(xml: string, instant: string, language) {
  const server = await startLoopbackServer((_, response) => response.end(xml));
  const getCurrentTime = () => new Date(instant);
  const feed = createDisruptionFeed({ url: server.origin, token: 'test-token', fetch, getCurrentTime });
  return feed.listDisruptions(language).finally(server.close);
}

test('drops the BERNMOBIL notice, which is not rail', async () => {
  expect(await listDisruptions(BUS_XML, '2026-10-23T17:00:00Z', 'de')).toEqual([]);
});

test('reads the BERNMOBIL notice in French once its line has a rail name', async () => {
  const xml = BUS_XML.replace('PublishedLineName>12<', 'PublishedLineName>S12<');

  expect(await listDisruptions(xml, '2026-10-23T17:00:00Z', 'fr')).toMatchObject([
    {
      title: 'Bern, Liebegg déplacé direction Bern, Zentrum Paul Klee',
      text: expect.stringContaining('Des travaux en sont la cause.\n\nLa ligne 12 est concernée.'),
      stopIds: ['8590035'],
      validTo: '2026-10-26T00:00:00.000Z',
    },
  ]);
});

test('lists the SBB and BLS situations of one night', async () => {
  const xml = convertOjpCapture('ojp-rail-situations-2026-11-21.xml');

  expect(await listDisruptions(xml, '2026-11-21T22:00:00Z', 'de')).toMatchObject([
    { title: 'Einschränkung Biel/Bienne - Grenchen Süd', lines: [] },
    { lines: ['RE1'], stopIds: ['8501609', '8501952', '8501951', '8501950', '8301003'] },
    { lines: ['S1', 'S3'] },
    { title: 'Le trafic ferroviaire est restreint entre Lausanne et Genève.' },
  ]);
});

test('omits the night closures on the following day', async () => {
  const xml = convertOjpCapture('ojp-rail-situations-2026-11-21.xml');

  expect(await listDisruptions(xml, '2026-11-22T12:00:00Z', 'de')).toHaveLength(2);
});

test('reads the English situations', async () => {
  const xml = convertOjpCapture('ojp-rail-situations-en-2026-11-22.xml');

  expect(await listDisruptions(xml, '2026-11-30T01:00:00Z', 'en')).toMatchObject([
    { title: 'Limited train service between Bern and Olten.' },
    { title: 'Limited train service between Bern and Zollikofen.', stopNames: ['Bern', 'Bern Wankdorf', 'Zollikofen'] },
    { lines: ['S3'] },
  ]);
});

test('gives a title to the situation with an empty summary', async () => {
  // The captured period starts and ends at the same instant, so it is never valid.
  const xml = convertOjpCapture('ojp-empty-summary-situation-2026-10-15.xml').replace(
    'EndTime>2026-09-30T08:23:22Z',
    'EndTime>2026-10-19T03:00:00Z',
  );

  const [disruption] = await listDisruptions(xml, '2026-10-15T12:00:00Z', 'de');

  expect(disruption.title).toBe('Betroffen sind die Linien R11, RE1 und S1.');
});

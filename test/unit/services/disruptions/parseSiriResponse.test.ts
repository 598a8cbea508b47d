import * as fc from 'fast-check';
import type { Language } from '../../../../src/domain/language';
import { createRailDisruption, parseSiriResponse } from '../../../../src/services/disruptions/parseSiriResponse';
import {
  buildActionXml,
  buildContentXml,
  buildLineXml,
  buildSiriXml,
  buildSituationXml,
  buildStopPlacesXml,
} from '../../../support/siriFixtures';

const INVALID_RESPONSE = expect.objectContaining({ kind: 'invalidResponse' });

async function parseDisruptions(xml: string, language: Language = 'en') {
  const situations = await parseSiriResponse(xml);
  return situations.flatMap((situation) => createRailDisruption(situation, language) ?? []);
}

async function parseSituation(situation, language?: Language) {
  const [disruption] = await parseDisruptions(buildSiriXml([buildSituationXml(situation)]), language);
  return disruption;
}

function parseAction(action, language?: Language) {
  return parseSituation({ actions: [buildActionXml(action)] }, language);
}

test('reads a notice with the title of size S and the text of size L', async () => {
  expect(await parseDisruptions(buildSiriXml())).toEqual([
    {
      id: 'ch:1:sstid:1:situation-1',
      title: 'Limited service',
      text: 'Rail service is limited.\n\nThis is due to a fault.',
      lines: ['IR 15'],
      stopIds: ['8502001', '8502007'],
      stopNames: ['Zofingen', 'Sursee'],
      validFrom: '2027-01-11T05:40:00.000Z',
      validTo: '2027-01-11T10:30:00.000Z',
      validityPeriods: [{ from: '2027-01-11T05:40:00.000Z', to: '2027-01-11T10:30:00.000Z' }],
    },
  ]);
});

describe('text', () => {
  test('falls back to German', async () => {
    expect(await parseAction({}, 'it')).toMatchObject({ title: 'Einschränkung Zofingen – Sursee' });
  });

  test('prefers the action with the general perspective', async () => {
    const contents = [buildContentXml('S', { Summary: { EN: 'For the platform display' } })];
    const actions = [buildActionXml({ perspective: 'stopPoint', contents }), buildActionXml()];

    expect(await parseSituation({ actions })).toMatchObject({ title: 'Limited service' });
  });

  test('uses the first paragraph as the title when the summary is empty', async () => {
    const contents = [buildContentXml('L', { Summary: {}, Description: { EN: 'Line S1 is affected.' } })];

    expect(await parseAction({ contents })).toMatchObject({ title: 'Line S1 is affected.' });
  });

  test('reads the shape with text and Affects directly on the situation', async () => {
    const directXml = `<Summary xml:lang="EN">Line closed</Summary><Description xml:lang="EN">No trains.</Description>
      <Affects>${buildLineXml({ name: 'IC 6' })}</Affects>`;

    const disruption = await parseSituation({ actions: [], directXml });

    expect(disruption).toMatchObject({ title: 'Line closed', text: 'No trains.', lines: ['IC 6'] });
  });

  test('reads a content without a size', async () => {
    const contents = [buildContentXml('', { Summary: { EN: 'Line closed' } })];

    expect(await parseAction({ contents })).toMatchObject({ title: 'Line closed' });
  });

  test('ignores a self-closing content', async () => {
    const contents = ['<TextualContent />', buildContentXml('S', { Summary: { EN: 'Line closed' } })];

    expect(await parseAction({ contents })).toMatchObject({ title: 'Line closed' });
  });

  test('decodes character references once', async () => {
    const contents = [buildContentXml('S', { Summary: { FR: 'Gen&#232;ve &amp; Z&#xFC;rich &amp;lt;' } })];

    expect(await parseAction({ contents }, 'fr')).toMatchObject({ title: 'Genève & Zürich &lt;' });
  });

  test('decodes a document with 20,000 character references', async () => {
    const contents = [buildContentXml('S', { Summary: { FR: '&#233;&amp;'.repeat(10_000) } })];

    expect(await parseAction({ contents }, 'fr')).toMatchObject({ title: 'é&'.repeat(10_000) });
  });
});

describe('stops', () => {
  test.each([
    ['ch:1:sloid:7000', '8507000'],
    ['ch:1:sloid:7000:4:8', '8507000'],
    ['ch:1:sloid:8301003', '8301003'],
    ['8301003', '8301003'],
  ])('converts the reference %s to %s', async (stopRef, stopId) => {
    expect(await parseAction({ affects: buildLineXml({ stops: { [stopRef]: 'Stop' } }) })).toMatchObject({
      stopIds: [stopId],
    });
  });

  test('lists a stop once that several lines repeat', async () => {
    const affects = buildLineXml({ name: 'IR 15' }) + buildLineXml({ name: 'IR 27' });

    expect(await parseAction({ affects })).toMatchObject({
      lines: ['IR 15', 'IR 27'],
      stopNames: ['Zofingen', 'Sursee'],
    });
  });

  test('ignores the stops of an affected journey', async () => {
    const affects = `<VehicleJourneys><AffectedVehicleJourney><PublishedLineName>IC 1</PublishedLineName>
      <Route>${buildStopPlacesXml({ 'ch:1:sloid:7000': 'Bern' })}</Route></AffectedVehicleJourney></VehicleJourneys>`;

    expect(await parseAction({ affects })).toMatchObject({ lines: ['IC 1'], stopIds: [] });
  });

  test('keeps a notice with unknown line and stop ids', async () => {
    const affects = buildLineXml({ name: 'XY 99', stops: { 'unknown:stop': 'Nirgendwo' } });

    expect(await parseAction({ affects })).toMatchObject({ lines: ['XY 99'], stopNames: ['Nirgendwo'] });
  });
});

describe('rail inference', () => {
  const busOperator = 'ch:1:sboid:100626';

  test.each([
    ['a rail line name', buildLineXml({ name: 'RE8', operatorRef: 'ch:1:sboid:100053' })],
    ['a rail operator number', buildLineXml({ name: 'EV', operatorRef: '33' })],
    ['the mode rail', buildLineXml({ name: '62', operatorRef: busOperator, vehicleMode: 'rail' })],
    ['only station names', buildStopPlacesXml({ 'ch:1:sloid:9000': 'Chur' })],
  ])('keeps a notice with %s', async (_, affects) => {
    expect(await parseAction({ affects })).toBeDefined();
  });

  test('keeps a notice of SBB that names no lines or stops', async () => {
    expect(
      await parseSituation({ id: 'ch:1:sstid:100001:a', actions: [buildActionXml({ affects: '' })] }),
    ).toBeDefined();
  });

  test.each([
    ['a bus line', buildLineXml({ name: '12', operatorRef: busOperator })],
    ['the mode bus', buildLineXml({ name: 'S', vehicleMode: 'bus' })],
    ['only a bus stop', buildStopPlacesXml({ 'ch:1:sloid:90035': 'Bern, Liebegg' })],
  ])('drops a notice with %s', async (_, affects) => {
    expect(await parseAction({ affects })).toBeUndefined();
  });
});

describe('situations', () => {
  test('orders repeated periods and leaves an open end null', async () => {
    const periods = [['2027-01-12T21:00:00Z'], ['2027-01-11T21:00:00Z', '2027-01-12T04:00:00Z']];

    expect(await parseSituation({ periods })).toMatchObject({ validFrom: '2027-01-11T21:00:00.000Z', validTo: null });
  });

  test.each(['closing', 'closed'])('drops a situation with Progress %s', async (progress) => {
    expect(await parseSituation({ progress })).toBeUndefined();
  });

  test('drops a situation whose latest version is closed', async () => {
    const situations = [buildSituationXml({ version: 2, progress: 'closed', periods: [] }), buildSituationXml()];

    expect(await parseDisruptions(buildSiriXml(situations))).toEqual([]);
  });

  test('skips a situation without a readable validity', async () => {
    const situations = [buildSituationXml({ id: 'invalid', periods: [['soon']] }), buildSituationXml({ id: 'valid' })];

    expect(await parseDisruptions(buildSiriXml(situations))).toMatchObject([{ id: 'valid' }]);
  });

  test('reads a delivery without situations as an empty list', async () => {
    expect(await parseDisruptions(buildSiriXml([]))).toEqual([]);
  });

  test.each([
    ['a DTD', buildSiriXml().replace('<Siri', '<!DOCTYPE Siri [<!ENTITY a "b">]><Siri')],
    ['an HTML page', '<html><body>Maintenance</body></html>'],
    ['a document without a delivery', '<Siri></Siri>'],
    ['a failed delivery', buildSiriXml([]).replace('<Situations>', '<Status>false</Status><Situations>')],
    ['an unclosed situation', buildSiriXml([buildSituationXml().replace('</PtSituationElement>', '')])],
    ['only invalid situations', buildSiriXml([buildSituationXml({ id: '' })])],
  ])('refuses %s', async (_, xml) => {
    await expect(parseSiriResponse(xml)).rejects.toEqual(INVALID_RESPONSE);
  });
});

describe('properties', () => {
  const options = { seed: 4, numRuns: 200 };
  const xml = buildSiriXml();

  test('every truncation is refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(xml.length - 1), async (length) => {
        await expect(parseSiriResponse(xml.slice(0, length))).rejects.toEqual(INVALID_RESPONSE);
      }),
      options,
    );
  });

  test('a namespace prefix does not change the result', async () => {
    await fc.assert(
      fc.asyncProperty(fc.stringMatching(/^[a-w][a-z0-9]{0,5}$/), async (prefix) => {
        expect(await parseDisruptions(xml.replace(/<(\/?)(?=[A-Z])/g, `<$1${prefix}:`))).toEqual(
          await parseDisruptions(xml),
        );
      }),
      options,
    );
  });

  test('a corrupted document is refused or gives well-formed notices', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(xml.length), fc.nat(40), fc.string(), async (index, deletedCount, insertedText) => {
        let disruptions = [];
        try {
          disruptions = await parseDisruptions(xml.slice(0, index) + insertedText + xml.slice(index + deletedCount));
        } catch (error) {
          expect(error).toEqual(INVALID_RESPONSE);
        }
        expect(disruptions.filter(({ title, validFrom }) => !title || Number.isNaN(Date.parse(validFrom)))).toEqual([]);
      }),
      options,
    );
  });
});

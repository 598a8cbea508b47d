import { getRelatedDisruptions } from '../../../src/domain/disruptions/getRelatedDisruptions';
import { groupDisruptions } from '../../../src/domain/disruptions/groupDisruptions';
import { isValidAt } from '../../../src/domain/disruptions/validity';
import {
  BERN,
  buildConnection,
  buildDirectConnection,
  buildPlace,
  buildStopCall,
  buildWalk,
  KOENIZ,
  SPIEZ,
  THUN,
  toInstant,
} from '../../support/builders';
import { buildDisruption } from '../../support/feedBuilders';

function buildPeriod(from: string, to: string | null) {
  return { from: toInstant(from), to: to && toInstant(to) };
}

/** Tests a notice against the IC 8 from Bern (08:10) to Thun (08:30). */
function isRelated(disruptionOptions, legOptions = {}) {
  return getRelatedDisruptions(buildDirectConnection(legOptions), [buildDisruption(disruptionOptions)]).length > 0;
}

test.each([
  ['06:39', false],
  ['06:40', true],
  ['11:29', true],
  ['11:30', false],
])('a notice for 06:40 to 11:30 is valid at %s: %s', (time, expected) => {
  expect(isValidAt(buildDisruption(), new Date(toInstant(time)))).toBe(expected);
});

describe('getRelatedDisruptions', () => {
  const stopIds = [BERN.id, THUN.id];

  test('relates a notice on other lines whose section the ride uses', () => {
    expect(isRelated({ lines: ['S1'], stopIds })).toBe(true);
  });

  test('ignores the same line name in another region', () => {
    expect(isRelated({ lines: ['S3'], stopIds: ['8503000', '8503003'] }, { line: 'S3' })).toBe(false);
  });

  test('ignores a notice on other lines that only names the boarding hub', () => {
    expect(isRelated({ lines: ['S6'], stopIds: [BERN.id, KOENIZ.id] })).toBe(false);
  });

  test("relates a notice with one shared stop and the ride's line, whatever its spacing", () => {
    expect(isRelated({ lines: ['IC8'], stopIds: [THUN.id, SPIEZ.id] })).toBe(true);
  });

  test('relates a notice with one shared stop and no lines', () => {
    expect(isRelated({ lines: [], stopIds: [BERN.id] })).toBe(true);
  });

  test('counts intermediate stops', () => {
    const leg = { to: SPIEZ, intermediateStops: [buildStopCall({ stop: THUN, time: '08:20' })] };

    expect(isRelated({ lines: [], stopIds: [THUN.id] }, leg)).toBe(true);
  });

  test('ignores a notice whose periods lie before and after the ride', () => {
    const validityPeriods = [buildPeriod('05:00', '08:10'), buildPeriod('08:31', null)];

    expect(isRelated({ stopIds, validityPeriods })).toBe(false);
  });

  test('relates a notice that starts before the delayed arrival', () => {
    expect(isRelated({ stopIds, validityPeriods: [buildPeriod('08:35', null)] }, { arriveDelay: 10 })).toBe(true);
  });

  test('ignores a walk', () => {
    const disruption = buildDisruption({ lines: [], stopIds: [BERN.id] });

    expect(getRelatedDisruptions(buildConnection(buildWalk()), [disruption])).toEqual([]);
  });
});

test('groupDisruptions separates the notices at a Place or on a connection from the others', () => {
  const disruptions = [
    buildDisruption({ id: 'far' }),
    buildDisruption({ id: 'at-place', stopIds: [KOENIZ.id] }),
    buildDisruption({ id: 'on-connection', stopIds: [BERN.id, THUN.id] }),
  ];

  expect(groupDisruptions(disruptions, [buildPlace({ stop: KOENIZ })], [buildDirectConnection()])).toMatchObject({
    onRoutes: [{ id: 'at-place' }, { id: 'on-connection' }],
    elsewhere: [{ id: 'far' }],
  });
});

import { carryOverRideState, markPlatformChanges } from '../../../src/domain/timetable/mergeConnections';
import { buildDirectConnection } from '../../support/builders';

test.each([
  ['an unchanged platform', ['7', '7'], null],
  ['a changed platform', ['7', '9'], '7'],
  ['a change one refresh ago', ['7', '9', '9'], '7'],
  ['a second change', ['7', '9', '12'], '7'],
  ['a change back', ['7', '9', '7'], null],
  ['a platform that becomes known', [null, '7'], null],
  ['a platform that becomes unknown', ['7', null], null],
])('finds the previous platform after %s', (_name, platforms, expectedPlatform) => {
  const refreshes = platforms.map((platform) => buildDirectConnection({ platform }));

  const latest = refreshes.reduce((previous, next) => markPlatformChanges(previous, next));

  expect(latest.legs[0].previousPlatform).toBe(expectedPlatform);
});

test('keeps a known cancellation in a fresh result', () => {
  const [merged] = carryOverRideState([buildDirectConnection({ cancelled: true })], [buildDirectConnection()]);

  expect(merged.legs[0].cancelled).toBe(true);
});

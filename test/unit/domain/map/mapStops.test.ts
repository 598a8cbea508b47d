import { getStopLabel } from '../../../../src/domain/map/mapStops';
import { getStopLimit } from '../../../../src/domain/map/zoomLevels';
import { buildMapStop } from '../../../support/mapBuilders';

test.each([
  { rank: 'key', zoom: 7, expectedLabel: 'Bern, Bundesplatz' },
  { rank: 'station', zoom: 12, expectedLabel: null },
  { rank: 'station', zoom: 13, expectedLabel: 'Bern, Bundesplatz' },
  { rank: 'minor', zoom: 15, expectedLabel: null },
  { rank: 'minor', zoom: 16, expectedLabel: 'Bundesplatz' },
] as const)('labels a $rank stop at zoom $zoom with $expectedLabel', ({ rank, zoom, expectedLabel }) => {
  expect(getStopLabel(buildMapStop({ name: 'Bern, Bundesplatz', rank }), zoom)).toBe(expectedLabel);
});

test('shows more stops as the map zooms in', () => {
  expect([8, 10, 12, 13, 15].map(getStopLimit)).toEqual([0, 10, 20, 40, 60]);
});

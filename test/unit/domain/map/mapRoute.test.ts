import { createConnectionRoute } from '../../../../src/domain/map/mapRoute';
import { buildConnection, buildLeg, buildStopCall, buildWalk, KOENIZ } from '../../../support/builders';

test('runs a ride through its intermediate stops', () => {
  const leg = buildLeg({ intermediateStops: [buildStopCall({ stop: KOENIZ, time: '08:15' })] });

  const { sections } = createConnectionRoute(buildConnection(leg));

  expect(sections[0].path.map(({ lat }) => lat)).toEqual([46.9489, 46.9243, 46.7549]);
});

test('omits a leg that has only one known position', () => {
  expect(createConnectionRoute(buildConnection(buildLeg({ toPosition: null }))).sections).toEqual([]);
});

test("puts a ride's ends before a walk's, and both before the intermediate stops", () => {
  const ride = buildLeg({ intermediateStops: [buildStopCall({ stop: KOENIZ, time: '08:15' })] });

  const { stops } = createConnectionRoute(buildConnection(buildWalk(), ride));

  expect(stops.map(({ routeMode, rank }) => `${routeMode} ${rank}`)).toEqual([
    'train key',
    'train key',
    'walk key',
    'walk key',
    'train minor',
  ]);
});

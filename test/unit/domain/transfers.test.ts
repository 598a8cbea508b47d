import { getConnectionProblem } from '../../../src/domain/timetable/transfers';
import { buildConnection, buildLeg, buildWalk } from '../../support/builders';

/** The first ride arrives at 08:30. */
function buildTransfer({
  nextDeparture = '08:38',
  arriveDelay = 0,
  departDelay = 0,
  walkEnd = null,
  cancelled = false,
}) {
  const walks = walkEnd ? [buildWalk({ depart: '08:30', arrive: walkEnd })] : [];
  const nextRide = buildLeg({ depart: nextDeparture, arrive: '09:00', departDelay, cancelled });
  return buildConnection(buildLeg({ arrive: '08:30', arriveDelay }), ...walks, nextRide);
}

test.each([
  ['a delay that leaves 3 minutes inside one stop', { arriveDelay: 5 }, null],
  ['a delay that leaves 2 minutes inside one stop', { arriveDelay: 6 }, 'transferAtRisk'],
  ['an arrival after the next departure', { arriveDelay: 9 }, 'transferMissed'],
  ['a next ride that is late too', { arriveDelay: 9, departDelay: 6 }, null],
  ['a planned transfer of 0 minutes', { nextDeparture: '08:30' }, null],
  ['no realtime data', { arriveDelay: null, departDelay: null }, null],
  ['less time than the walk', { arriveDelay: 4, walkEnd: '08:36' }, 'transferAtRisk'],
  ['less than half the time of the walk', { arriveDelay: 6, walkEnd: '08:36' }, 'transferMissed'],
  ['a cancellation besides a missed transfer', { arriveDelay: 9, cancelled: true }, 'cancelled'],
])('rates %s', (_name, options, expectedProblem) => {
  expect(getConnectionProblem(buildTransfer(options))).toBe(expectedProblem);
});

import { findBoardingIndex, findNextStopIndex } from '../../../src/domain/timetable/tripStops';
import { BERN, buildDeparture, buildStopCall, THUN, toInstant } from '../../support/builders';

const circularTrip = {
  cancelled: false,
  stops: [
    buildStopCall({ stop: BERN, time: '08:10' }),
    buildStopCall({ stop: THUN, time: '08:30', departRealtime: toInstant('08:35') }),
    buildStopCall({ stop: BERN, time: '08:50' }),
  ],
};

test('finds the second call at a stop by its planned time', () => {
  expect(findBoardingIndex(circularTrip, buildDeparture({ planned: toInstant('08:50') }))).toBe(2);
});

test.each([
  ['08:10', -1],
  ['08:11', 1],
  ['08:35', 1],
  ['08:36', 2],
  ['08:51', -1],
])('at %s the next stop has index %i', (time, expectedIndex) => {
  expect(findNextStopIndex(circularTrip, new Date(toInstant(time)))).toBe(expectedIndex);
});

test('a cancelled trip has no next stop', () => {
  expect(findNextStopIndex({ ...circularTrip, cancelled: true }, new Date(toInstant('08:20')))).toBe(-1);
});

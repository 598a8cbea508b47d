import * as fc from 'fast-check';
import { getDistanceMeters } from '../../../src/domain/geometry/position';
import { interpolatePosition } from '../../../src/domain/vehicles/interpolatePosition';
import { spreadZeroDurationSegments } from '../../../src/domain/vehicles/spreadZeroDurationSegments';

function buildSegment(departureMs: number, arrivalMs: number, points: number[][]) {
  return { departureMs, arrivalMs, path: points.map(([lat, lon]) => ({ lat, lon })), toStopId: null, toStopName: '' };
}

function spreadMinutes(minutes: number[]) {
  const timesMs = minutes.map((minute) => minute * 60_000);
  spreadZeroDurationSegments(timesMs);
  return timesMs.map((timeMs) => timeMs / 1000);
}

describe('interpolatePosition', () => {
  const northwards = buildSegment(0, 100, [
    [46, 7],
    [46.25, 7],
    [47, 7],
  ]);
  const eastwards = buildSegment(200, 300, [
    [47, 7],
    [47, 7],
    [47, 8],
  ]);

  test('moves at constant speed along points of uneven distance', () => {
    expect(interpolatePosition([northwards], 50)).toMatchObject({ lat: 46.5, lon: 7, bearing: 0 });
  });

  test('waits at a stop facing the way that it will leave', () => {
    expect(interpolatePosition([northwards, eastwards], 150)).toEqual({
      lat: 47,
      lon: 7,
      bearing: 90,
      segment: eastwards,
    });
  });

  test('stays at the end of the last segment', () => {
    expect(interpolatePosition([northwards, eastwards], 999)).toMatchObject({ lat: 47, lon: 8, bearing: 90 });
  });

  const point = fc
    .tuple(fc.integer({ min: 460, max: 463 }), fc.integer({ min: 70, max: 73 }))
    .map((values) => values.map((value) => value / 10));
  const path = fc.array(point, { minLength: 2 });

  test('gives a position on the grid and a valid bearing for any path and duration', () => {
    fc.assert(
      fc.property(path, fc.nat(3), fc.integer({ min: -1, max: 4 }), (points, durationMs, nowMs) => {
        const { lat, lon, bearing } = interpolatePosition([buildSegment(0, durationMs, points)], nowMs);
        expect([lat > 45.999 && lat < 46.301, lon > 6.999 && lon < 7.301, bearing >= 0 && bearing < 360]).toEqual([
          true,
          true,
          true,
        ]);
      }),
      { seed: 1 },
    );
  });

  test('never jumps', () => {
    fc.assert(
      fc.property(path, fc.nat(1000), (points, nowMs) => {
        const segment = buildSegment(0, 1000, points);
        const pathMeters = segment.path
          .slice(1)
          .reduce((sum, to, index) => sum + getDistanceMeters(segment.path[index], to), 0);
        const stepMeters = getDistanceMeters(
          interpolatePosition([segment], nowMs),
          interpolatePosition([segment], nowMs + 1),
        );
        expect(stepMeters).toBeLessThanOrEqual((1.01 * pathMeters) / 1000);
      }),
      { seed: 1 },
    );
  });
});

describe('spreadZeroDurationSegments', () => {
  test.each([
    ['shares the next minute of travel', [0, 0, 0, 0, 0, 3], [0, 20, 20, 40, 40, 180]],
    ['shortens the following wait', [0, 0, 2, 3], [0, 30, 120, 180]],
    ['uses the preceding minute at the end of the trip', [0, 2, 2, 2], [0, 90, 90, 120]],
  ])('%s', (_, minutes, expectedSeconds) => {
    expect(spreadMinutes(minutes)).toEqual(expectedSeconds);
  });

  test('keeps order, start and end, and gives every segment a duration', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(1), fc.nat(2)), { minLength: 1 }), (steps) => {
        let minute = 0;
        const minutes = steps.flat().map((step) => (minute += step));
        fc.pre(minute > minutes[0]);

        const seconds = spreadMinutes(minutes);

        expect(seconds).toEqual([...seconds].sort((a, b) => a - b));
        expect([seconds[0], seconds.at(-1)]).toEqual([minutes[0] * 60, minute * 60]);
        expect(steps.filter((_, index) => seconds[2 * index] === seconds[2 * index + 1])).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

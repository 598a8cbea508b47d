import { findDepartureDelay, findSameVehicle, getRemainingStops } from '../../../../src/domain/map/selectedVehicle';
import { buildDeparture, toInstant } from '../../../support/builders';
import { buildSegment, buildVehicle, buildVehicleRoute } from '../../../support/mapBuilders';

describe('findSameVehicle', () => {
  const selected = buildVehicle({ tripId: 'snapshot-1', line: 'S 1' });

  test('finds a late vehicle that is still one stop behind after a change of source', () => {
    const segments = [
      buildSegment({ toStopId: 'earlier' }),
      buildSegment({ arrivalMs: Date.parse(toInstant('08:05')) }),
    ];
    const lateVehicle = buildVehicle({ line: 'S1', delayMin: 3, segments });

    expect(findSameVehicle([lateVehicle], selected, true)).toBe(lateVehicle);
  });

  test('rejects the next run of the line', () => {
    const segments = [buildSegment({ arrivalMs: Date.parse(toInstant('08:08')) })];

    expect(findSameVehicle([buildVehicle({ line: 'S1', segments })], selected, true)).toBeNull();
  });

  test('rejects the vehicle that reaches the stop from the other side', () => {
    const path = [
      { lat: 46.9489, lon: 7.46 },
      { lat: 46.9489, lon: 7.4451 },
    ];

    expect(
      findSameVehicle([buildVehicle({ line: 'S1', segments: [buildSegment({ path })] })], selected, true),
    ).toBeNull();
  });

  test('takes no other vehicle from the same source', () => {
    expect(findSameVehicle([buildVehicle({ line: 'S 1' })], selected, false)).toBeNull();
  });
});

describe('getRemainingStops', () => {
  test('starts at the end of the segment', () => {
    const stops = getRemainingStops(buildVehicleRoute(), buildSegment(), null);

    expect(stops.map(({ name }) => name)).toEqual(['Bern, Zytglogge', 'Bern Wankdorf, Bahnhof']);
  });

  test('starts at the second call of a loop when the time is that of the second', () => {
    const { stops } = buildVehicleRoute();
    const secondCall = { ...stops[1], planned: toInstant('08:22') };
    const segment = buildSegment({ arrivalMs: Date.parse(toInstant('08:22')) });

    expect(getRemainingStops(buildVehicleRoute({ stops: [...stops, secondCall] }), segment, 0)).toEqual([secondCall]);
  });

  test("has the segment's stop at its planned time without a route", () => {
    expect(getRemainingStops(null, buildSegment(), 2)).toMatchObject([
      { name: 'Bern, Zytglogge', planned: '2027-01-11T07:00:00.000Z' },
    ]);
  });
});

describe('findDepartureDelay', () => {
  const call = { line: 'IC8', direction: 'Brig', planned: toInstant('08:10') };

  test('reads the delay of the departure with the same line and time', () => {
    expect(findDepartureDelay([buildDeparture({ realtime: toInstant('08:13') })], call)).toBe(3);
  });

  test('ignores a later run of the line', () => {
    const departure = buildDeparture({ planned: toInstant('08:40'), realtime: toInstant('08:43') });

    expect(findDepartureDelay([departure], call)).toBeNull();
  });

  test('decides by the destination when both directions leave in the same minute', () => {
    const departures = [
      buildDeparture({ destination: 'Romanshorn', realtime: toInstant('08:19') }),
      buildDeparture({ destination: 'Brig', realtime: toInstant('08:11') }),
    ];

    expect(findDepartureDelay(departures, call)).toBe(1);
  });
});

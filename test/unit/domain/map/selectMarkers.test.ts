import * as fc from 'fast-check';
import {
  MAX_MARKER_COUNT,
  selectMarkers,
  type MapOffer,
  type MarkerSelection,
  type MarkerSelectionInput,
} from '../../../../src/domain/map/selectMarkers';
import type { VehiclePosition } from '../../../../src/domain/vehicles/types';
import { buildMapStop, buildVehicle, buildViewport, getPositionAt } from '../../../support/mapBuilders';

function runSelection(overrides: Partial<MarkerSelectionInput<MapOffer>>): MarkerSelection<MapOffer> {
  const defaults = {
    vehicles: [],
    stops: [],
    offers: [],
    riderPosition: null,
    selectedId: null,
    previousTripIds: new Set<string>(),
  };
  return selectMarkers({ viewport: buildViewport(), ...defaults, ...overrides });
}

function getTripIds(vehicles: { item: VehiclePosition }[]): string[] {
  return vehicles.map(({ item }) => item.tripId);
}

const bus = buildVehicle({ tripId: 'bus', mode: 'bus', ...getPositionAt(100, 100) });
const adjacentTrain = buildVehicle({ tripId: 'train', mode: 'train', ...getPositionAt(130, 100) });

describe('vehicles', () => {
  test('gives the marker to the train when a bus is too close', () => {
    expect(getTripIds(runSelection({ vehicles: [bus, adjacentTrain] }).vehicles)).toEqual(['train']);
  });

  test('draws a vehicle without room as a dot', () => {
    expect(getTripIds(runSelection({ vehicles: [bus, adjacentTrain] }).dots)).toEqual(['bus']);
  });

  test('omits a dot that a marker covers', () => {
    const coveringTrain = buildVehicle({ tripId: 'train', mode: 'train', ...getPositionAt(105, 100) });

    expect(runSelection({ vehicles: [bus, coveringTrain] }).dots).toEqual([]);
  });

  test("omits a dot that the rider's position covers", () => {
    const viewport = buildViewport({ zoom: 8 });

    expect(runSelection({ vehicles: [bus], viewport, riderPosition: bus }).dots).toEqual([]);
  });

  test('keeps the marker of a bus when a train comes close', () => {
    const selection = runSelection({ vehicles: [bus, adjacentTrain], previousTripIds: new Set(['bus']) });

    expect(getTripIds(selection.vehicles)).toEqual(['bus']);
  });

  test('ignores a vehicle outside the viewport', () => {
    const selection = runSelection({ vehicles: [buildVehicle(getPositionAt(401, 100))] });

    expect([...selection.vehicles, ...selection.dots]).toEqual([]);
  });

  test('draws every vehicle as a dot at country zoom', () => {
    const selection = runSelection({ vehicles: [bus, adjacentTrain], viewport: buildViewport({ zoom: 8 }) });

    expect(getTripIds(selection.dots)).toEqual(['bus', 'train']);
  });

  test('gives a bus no marker at region zoom', () => {
    expect(runSelection({ vehicles: [bus], viewport: buildViewport({ zoom: 11 }) }).vehicles).toEqual([]);
  });

  test('gives the selected vehicle a marker at country zoom', () => {
    const selection = runSelection({ vehicles: [bus], viewport: buildViewport({ zoom: 8 }), selectedId: 'bus' });

    expect(getTripIds(selection.vehicles)).toEqual(['bus']);
  });
});

describe('stops', () => {
  test('keeps the more important of two overlapping stops', () => {
    const stops = [
      buildMapStop({ id: 'first', ...getPositionAt(100, 100) }),
      buildMapStop({ id: 'second', ...getPositionAt(110, 100) }),
    ];

    expect(runSelection({ stops }).stops.map(({ item }) => item.id)).toEqual(['first']);
  });

  test('omits a label that has no room', () => {
    const stops = [
      buildMapStop({ id: 'first', ...getPositionAt(100, 100) }),
      buildMapStop({ id: 'second', name: 'Bern Wankdorf', rank: 'station', ...getPositionAt(130, 82) }),
    ];

    expect(runSelection({ stops }).stops.map(({ label }) => label)).toEqual([null, null]);
  });

  test('gives no marker to a vehicle under the name of a key stop', () => {
    const stops = [buildMapStop({ rank: 'key', ...getPositionAt(100, 82) })];

    expect(runSelection({ stops, vehicles: [bus] }).vehicles).toEqual([]);
  });

  test('keeps the marker of a train beside a key stop at region zoom', () => {
    const viewport = buildViewport({ zoom: 11 });
    const stops = [buildMapStop({ rank: 'key', ...getPositionAt(100, 100, viewport) })];
    const train = buildVehicle({ tripId: 'train', mode: 'train', ...getPositionAt(150, 100, viewport) });

    expect(getTripIds(runSelection({ viewport, stops, vehicles: [train] }).vehicles)).toEqual(['train']);
  });

  test('keeps the marker of a vehicle that waits at a stop', () => {
    const selection = runSelection({ stops: [buildMapStop(getPositionAt(100, 100))], vehicles: [bus] });

    expect(getTripIds(selection.vehicles)).toEqual(['bus']);
  });
});

describe('offers', () => {
  const offer = { id: 'car', ...getPositionAt(100, 100) };

  test('hides offers at city zoom', () => {
    expect(runSelection({ offers: [offer], viewport: buildViewport({ zoom: 12 }) }).offers).toEqual([]);
  });

  test('shows the selected offer at city zoom', () => {
    const selection = runSelection({ offers: [offer], viewport: buildViewport({ zoom: 12 }), selectedId: 'car' });

    expect(selection.offers).toHaveLength(1);
  });

  test('draws a vehicle beside an offer as a dot', () => {
    expect(getTripIds(runSelection({ offers: [offer], vehicles: [adjacentTrain] }).dots)).toEqual(['train']);
  });
});

describe('a crowded map', () => {
  const coordinates = fc.tuple(fc.integer({ min: 1, max: 399 }), fc.integer({ min: 1, max: 799 }));
  const crowdedInputs = fc.array(coordinates, { minLength: 900, maxLength: 900 }).map((points) => {
    const positions = points.map(([x, y]) => getPositionAt(x, y));
    return {
      offers: positions.slice(0, 50).map((position, index) => ({ id: `${index}`, ...position })),
      stops: positions.slice(50, 200).map((position, index) => buildMapStop({ id: `${index}`, ...position })),
      vehicles: positions.slice(200).map((position, index) => buildVehicle({ tripId: `${index}`, ...position })),
    };
  });
  const parameters = { seed: 1, numRuns: 15 };

  test('leaves one of MAX_MARKER_COUNT for the rider', () => {
    const property = fc.property(crowdedInputs, (input) => {
      const { vehicles, stops, offers } = runSelection(input);
      return vehicles.length + stops.length + offers.length < MAX_MARKER_COUNT;
    });

    fc.assert(property, parameters);
  });

  test('has no overlapping vehicle markers', () => {
    const property = fc.property(crowdedInputs, (input) => {
      const { vehicles } = runSelection(input);
      return vehicles.every((first, index) =>
        vehicles.slice(index + 1).every(({ x, y }) => Math.max(Math.abs(x - first.x), Math.abs(y - first.y)) > 35.9),
      );
    });

    fc.assert(property, parameters);
  });

  test('keeps its markers when the report lists the vehicles in another order', () => {
    const property = fc.property(crowdedInputs, (input) => {
      const previousTripIds = new Set(getTripIds(runSelection(input).vehicles));
      const nextSelection = runSelection({ ...input, vehicles: [...input.vehicles].reverse(), previousTripIds });
      expect(new Set(getTripIds(nextSelection.vehicles))).toEqual(previousTripIds);
    });

    fc.assert(property, parameters);
  });
});

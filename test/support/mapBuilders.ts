import { createProjection, type Viewport } from '../../src/domain/geometry/mercator';
import type { Position } from '../../src/domain/geometry/position';
import type { MapStop } from '../../src/domain/map/mapStops';
import type { VehiclePosition, VehicleRoute, VehicleSegment } from '../../src/domain/vehicles/types';

/** 400 × 800 points around Bern's railway station. */
export function buildViewport(overrides: Partial<Viewport> = {}): Viewport {
  return { center: { lat: 46.9489, lon: 7.4391 }, zoom: 15, size: { width: 400, height: 800 }, ...overrides };
}

/** The position that `viewport` shows at the point (`x`, `y`). */
export function getPositionAt(x: number, y: number, viewport = buildViewport()): Position {
  return createProjection(viewport).unprojectPoint({ x, y });
}

export function buildMapStop(overrides: Partial<MapStop> = {}): MapStop {
  return {
    id: '8507000',
    stopId: '8507000',
    name: 'Bern',
    lat: 46.9489,
    lon: 7.4391,
    rank: 'minor',
    routeMode: null,
    ...overrides,
  };
}

/** Runs east from Bern's railway station, from 08:00 to 08:02 Zurich time. */
export function buildSegment(overrides: Partial<VehicleSegment> = {}): VehicleSegment {
  return {
    departureMs: Date.parse('2027-01-11T07:00:00Z'),
    arrivalMs: Date.parse('2027-01-11T07:02:00Z'),
    path: [
      { lat: 46.9489, lon: 7.4391 },
      { lat: 46.9489, lon: 7.4451 },
    ],
    toStopId: '8507110',
    toStopName: 'Bern, Zytglogge',
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<VehiclePosition> = {}): VehiclePosition {
  return {
    tripId: 'trip-1',
    line: '9',
    mode: 'tram',
    direction: 'Wankdorf Bahnhof',
    lat: 46.9489,
    lon: 7.4391,
    bearing: 90,
    nextStopId: '8507110',
    delayMin: null,
    estimated: true,
    updatedAt: '2027-01-11T07:00:00.000Z',
    segments: [buildSegment()],
    ...overrides,
  };
}

/** The route of the vehicle that `buildVehicle` returns. */
export function buildVehicleRoute(overrides: Partial<VehicleRoute> = {}): VehicleRoute {
  const stops = [
    { stopId: '8576646', name: 'Bern, Bahnhof', lat: 46.9489, lon: 7.4391, planned: '2027-01-11T07:00:00.000Z' },
    { stopId: '8507110', name: 'Bern, Zytglogge', lat: 46.9489, lon: 7.4451, planned: '2027-01-11T07:02:00.000Z' },
    { stopId: '8590129', name: 'Bern Wankdorf, Bahnhof', lat: 46.967, lon: 7.465, planned: '2027-01-11T07:12:00.000Z' },
  ];
  return { direction: 'Wankdorf Bahnhof', path: stops.map(({ lat, lon }) => ({ lat, lon })), stops, ...overrides };
}

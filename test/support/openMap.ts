import { fireEvent, screen, within } from '@testing-library/react-native';
import type { VehicleReport } from '../../src/services/vehicles/VehicleFeed';
import { advanceTime, openTab, renderApp } from './renderApp';
import { createScriptedLocationSource, createScriptedVehicleFeed } from './scriptedFakes';
import { createTestMap } from './TestMap';

/** Has Bern's station, and the vehicle of `buildVehicle`, in view at street zoom. */
export const RIDER = { lat: 46.947, lon: 7.441 };
export const POLL_INTERVAL_MS = 15_000;

/** Starts the app on the Map tab, and returns its dependencies and the test map as `map`. */
export async function openMap({ vehicles = [], stops = [], route = null, map = createTestMap(), ...appOptions } = {}) {
  const dependencies = await renderApp({
    vehicleFeed: createScriptedVehicleFeed({ vehicles, stops, route }),
    locationSource: createScriptedLocationSource({ position: RIDER }),
    MapView: map.MapView,
    ...appOptions,
  });
  await openTab('Map');
  return { ...dependencies, map };
}

export function buildReport(overrides: Partial<VehicleReport> = {}): VehicleReport {
  return {
    source: 'live',
    vehicles: [],
    computedAt: '2027-01-11T07:00:00.000Z',
    realtimeUpdatedAt: '2027-01-11T07:00:00.000Z',
    snapshotDate: null,
    error: null,
    ...overrides,
  };
}

/** A feed that answers every poll with the same report. */
export function createReportFeed(overrides: Partial<VehicleReport>) {
  return { ...createScriptedVehicleFeed(), getPositions: jest.fn(async () => buildReport(overrides)) };
}

export function queryMarker(name: string | RegExp) {
  return within(screen.getByTestId('map')).queryByRole('button', { name });
}

export async function pressMarker(name: string | RegExp) {
  fireEvent.press(queryMarker(name));
  await advanceTime();
}

import { getCommuterPosition } from '../../../dev/scenarios/commuter';
import type { VehiclePosition } from '../../../src/domain/vehicles/types';
import type { VehicleFeed } from '../../../src/services/vehicles/VehicleFeed';
import { createDemoServices } from './demoServices';

const NOW = '2027-01-13T16:50:00Z';
const SWITZERLAND = { south: 45.8, west: 5.9, north: 47.9, east: 10.5 };
const CENTRAL_BERN = { south: 46.94, west: 7.43, north: 46.955, east: 7.455 };

test.each([
  ['at home', '2027-01-13T06:30:00Z'],
  ['at work', '2027-01-13T16:30:00Z'],
  ['in Thun', '2027-01-16T16:30:00Z'],
  ['at the Bärenpark', '2027-01-17T16:30:00Z'],
])('has 3 free and 2 booked cars near the commuter %s', async (_situation, instant) => {
  const position = getCommuterPosition(new Date(instant));

  const cars = await createDemoServices(instant).sharedMobilityApi.getNearbyCars(position, 2000);

  expect(cars.map(({ available }) => available).sort()).toEqual([false, false, true, true, true]);
});

test("has four current rail notices in the rider's language", async () => {
  const disruptions = await createDemoServices(NOW).disruptionFeed?.listDisruptions('fr');

  expect(disruptions).toHaveLength(4);
  expect(disruptions?.[0]).toMatchObject({ title: 'Trafic restreint Liebefeld – Köniz', lines: ['S6'] });
});

test('has thousands of vehicles across the country', async () => {
  const { vehicles } = await createDemoServices(NOW).vehicleFeed.getPositions(SWITZERLAND);

  expect(vehicles.length).toBeGreaterThan(2500);
});

async function getLiveVehicles(vehicleFeed: VehicleFeed): Promise<VehiclePosition[]> {
  for (;;) {
    const nextUpdate = new Promise<void>((resolve) => vehicleFeed.subscribe(resolve));
    const { source, vehicles, error } = await vehicleFeed.getPositions(CENTRAL_BERN);
    if (error !== null) throw error;
    if (source === 'live') return vehicles;
    await nextUpdate;
  }
}

test('has live trains, trams and buses in central Bern', async () => {
  const vehicles = await getLiveVehicles(createDemoServices(NOW).vehicleFeed);

  expect(vehicles.map(({ mode }) => mode)).toEqual(expect.arrayContaining(['train', 'tram', 'bus']));
});

test('has a route for a live vehicle', async () => {
  const { vehicleFeed } = createDemoServices(NOW);
  const [{ tripId }] = await getLiveVehicles(vehicleFeed);

  expect(await vehicleFeed.getRoute(tripId)).not.toBeNull();
});

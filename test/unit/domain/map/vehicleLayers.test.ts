import { countVehiclesByMode, filterVehiclesByLayers } from '../../../../src/domain/map/vehicleLayers';
import { buildVehicle } from '../../../support/mapBuilders';

const VEHICLES = [buildVehicle({ mode: 'bus' }), buildVehicle({ mode: 'boat' }), buildVehicle({ mode: 'bus' })];

test.each([
  { layers: ['vehicles', 'boats'], expectedModes: ['bus', 'boat', 'bus'] },
  { layers: ['vehicles'], expectedModes: ['bus', 'bus'] },
  { layers: ['boats'], expectedModes: ['boat'] },
  { layers: ['stops'], expectedModes: [] },
] as const)('shows $expectedModes for the layers $layers', ({ layers, expectedModes }) => {
  expect(filterVehiclesByLayers(VEHICLES, layers).map(({ mode }) => mode)).toEqual(expectedModes);
});

test('counts the vehicles of each mode', () => {
  expect(countVehiclesByMode(VEHICLES)).toEqual({ train: 0, bus: 2, tram: 0, boat: 1, cableway: 0 });
});

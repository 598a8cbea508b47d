import { getVehicleAppearance } from '../../../../src/domain/map/vehicleAppearance';
import { buildVehicle } from '../../../support/mapBuilders';

test.each([
  { mode: 'train', line: 'IR 35', expectedLabel: 'IR35' },
  { mode: 'train', line: 'Glacier Express', expectedLabel: null },
  { mode: 'bus', line: '', expectedLabel: null },
  { mode: 'cableway', line: '2352', expectedLabel: null },
] as const)('labels $mode "$line" with $expectedLabel', ({ mode, line, expectedLabel }) => {
  expect(getVehicleAppearance(buildVehicle({ mode, line }), false).label).toBe(expectedLabel);
});

test.each([
  { bearing: 11, expectedBearing: 0 },
  { bearing: 12, expectedBearing: 22.5 },
  { bearing: 355, expectedBearing: 0 },
])('rounds a bearing of $bearing to $expectedBearing', ({ bearing, expectedBearing }) => {
  expect(getVehicleAppearance(buildVehicle({ bearing }), false).bearing).toBe(expectedBearing);
});

import { getSharingCenter } from '../../../../src/domain/map/sharingCenter';
import { moveNorth } from '../../../support/profileBuilders';

const START = { lat: 46.948, lon: 7.4495 };

test("is the rider's position while the map is within 1 km of it", () => {
  expect(getSharingCenter(moveNorth(START, 5000), moveNorth(START, 900), START)).toBe(START);
});

test('stays after a pan of 600 m', () => {
  expect(getSharingCenter(START, moveNorth(START, 600), null)).toBe(START);
});

test('follows a pan of 800 m', () => {
  const mapCenter = moveNorth(START, 800);

  expect(getSharingCenter(START, mapCenter, null)).toBe(mapCenter);
});

import { findHitTarget } from '../../../../src/domain/map/hitTest';

const TARGETS = [
  { item: 'left', x: 100, y: 100 },
  { item: 'right', x: 120, y: 100 },
];

test('finds the nearest of two targets in reach', () => {
  expect(findHitTarget(TARGETS, { x: 112, y: 105 })?.item).toBe('right');
});

test('finds a target 21 points away', () => {
  expect(findHitTarget(TARGETS, { x: 79, y: 100 })?.item).toBe('left');
});

test('finds nothing 23 points away', () => {
  expect(findHitTarget(TARGETS, { x: 77, y: 100 })).toBeNull();
});

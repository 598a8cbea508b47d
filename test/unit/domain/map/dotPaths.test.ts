import { createDotPaths, getDotDiameter } from '../../../../src/domain/map/dotPaths';

const SIZE = { width: 400, height: 800 };
const BUS = { mode: 'bus' } as const;
const TRAIN = { mode: 'train' } as const;

test('writes each dot in half points into the path of its mode', () => {
  const dots = [
    { item: BUS, x: 10.3, y: 20 },
    { item: TRAIN, x: 1, y: 2 },
    { item: BUS, x: 30, y: 40 },
  ];

  expect(createDotPaths(dots, SIZE)).toEqual({
    bus: 'M21 40h.1M60 80h.1',
    train: 'M2 4h.1',
    tram: '',
    boat: '',
    cableway: '',
  });
});

test('draws two dots of one mode in the same square point once', () => {
  const dots = [
    { item: BUS, x: 10, y: 20 },
    { item: BUS, x: 10.9, y: 20.9 },
  ];

  expect(createDotPaths(dots, SIZE).bus).toBe('M20 40h.1');
});

test('draws dots of two modes in the same square point', () => {
  const dots = [
    { item: BUS, x: 10, y: 20 },
    { item: TRAIN, x: 10, y: 20 },
  ];

  expect(createDotPaths(dots, SIZE)).toMatchObject({ bus: 'M20 40h.1', train: 'M20 40h.1' });
});

test.each([
  { zoom: 5, expectedDiameter: 1.5 },
  { zoom: 9, expectedDiameter: 3.2 },
  { zoom: 18, expectedDiameter: 8 },
])('draws a bus $expectedDiameter points wide at zoom $zoom', ({ zoom, expectedDiameter }) => {
  expect(getDotDiameter('bus', zoom)).toBeCloseTo(expectedDiameter);
});

import { fitCamera, getFocusCamera, getInitialCamera, getLayerTransform } from '../../../../src/domain/map/camera';
import { buildViewport, getPositionAt } from '../../../support/mapBuilders';

const { size } = buildViewport();
const PADDING = { top: 100, bottom: 300 };

test('starts on Bern at zoom 8 without a position', () => {
  expect(getInitialCamera(null)).toEqual({ center: { lat: 46.9489, lon: 7.4391 }, zoom: 8 });
});

test('starts at street zoom on a position', () => {
  expect(getInitialCamera({ lat: 47.3, lon: 8.5 })).toEqual({ center: { lat: 47.3, lon: 8.5 }, zoom: 15 });
});

test('takes the focus from the centre of the area inside the padding', () => {
  expect(getFocusCamera(buildViewport(), PADDING).center).toEqual(getPositionAt(200, 300));
});

describe('fitCamera', () => {
  test('zooms out one level for a route twice as wide as the area inside the margins', () => {
    expect(fitCamera([getPositionAt(0, 0), getPositionAt(576, 10)], size, PADDING).zoom).toBeCloseTo(14);
  });

  test('allows for the padding when the route is tall', () => {
    expect(fitCamera([getPositionAt(0, 0), getPositionAt(10, 1088)], size, PADDING).zoom).toBeCloseTo(13);
  });

  test('shows the middle of the route 40 points above the centre', () => {
    const { center } = fitCamera([getPositionAt(0, 0), getPositionAt(10, 10), getPositionAt(288, 200)], size, PADDING);

    const { lat, lon } = getPositionAt(144, 140);
    expect(center).toEqual({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });
  });

  test('stops at zoom 16 for a single position', () => {
    expect(fitCamera([getPositionAt(0, 0)], size, PADDING).zoom).toBe(16);
  });
});

describe('getLayerTransform', () => {
  test('moves the layer against a pan', () => {
    const transform = getLayerTransform(buildViewport(), buildViewport({ center: getPositionAt(230, 380) }));

    expect(transform).toEqual({ translateX: expect.closeTo(-30), translateY: expect.closeTo(20), scale: 1 });
  });

  test('doubles the layer for one zoom level', () => {
    expect(getLayerTransform(buildViewport(), buildViewport({ zoom: 16 })).scale).toBe(2);
  });
});

import { advanceSelection } from '../../../../src/domain/map/advanceSelection';
import { buildSegment, buildVehicle, buildViewport, getPositionAt } from '../../../support/mapBuilders';

const HALFWAY_MS = Date.parse('2027-01-11T07:01:00Z');
const NO_MARKERS = { vehicles: [], stops: [], offers: [], rider: null };

/** A vehicle at (`fromX`, 100) that runs to (`toX`, 100). */
function buildProjectedVehicle(fromX: number, toX: number) {
  const path = [getPositionAt(fromX, 100), getPositionAt(toX, 100)];
  return { item: buildVehicle({ segments: [buildSegment({ path })] }), x: fromX, y: 100 };
}

test('moves a dot along its segment at street zoom', () => {
  const selection = { ...NO_MARKERS, dots: [buildProjectedVehicle(100, 200)] };

  expect(advanceSelection(selection, buildViewport(), HALFWAY_MS).dots[0].x).toBeCloseTo(150);
});

test('omits a dot that a marker has driven over', () => {
  const selection = {
    ...NO_MARKERS,
    vehicles: [buildProjectedVehicle(200, 100)],
    dots: [buildProjectedVehicle(100, 200)],
  };

  expect(advanceSelection(selection, buildViewport(), HALFWAY_MS).dots).toEqual([]);
});

test('omits a dot that has left the view', () => {
  const selection = { ...NO_MARKERS, dots: [buildProjectedVehicle(390, 490)] };

  expect(advanceSelection(selection, buildViewport(), HALFWAY_MS).dots).toEqual([]);
});

test('leaves the dots where they are at region zoom', () => {
  const selection = { ...NO_MARKERS, dots: [buildProjectedVehicle(100, 200)] };

  expect(advanceSelection(selection, buildViewport({ zoom: 11 }), HALFWAY_MS).dots).toBe(selection.dots);
});

import type { TransportMode } from '../../src/domain/timetable/modes';
import { createDemoNetwork } from '../network/createDemoNetwork';
import { createShape, type Shape } from './shapes';

const LINES = [...new Set(createDemoNetwork().patterns.map(({ line }) => line))];

function getLineShapes(modes: TransportMode[]): Shape[] {
  return LINES.filter(({ category }) => modes.includes(category.mode)).map(({ stops }) => createShape(stops));
}

// The stand-in has no street data, so it draws the lines of the demo network, which its vehicles follow.
export const ROADS = getLineShapes(['bus', 'tram']);
export const RAILWAYS = getLineShapes(['train']);

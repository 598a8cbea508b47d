import type { TransportMode } from '../../src/domain/timetable/modes';

export interface Category {
  name: string;
  mode: TransportMode;
  /** The `categoryCode` of /v1. */
  code: number;
  /** The `mode` of /v2/map. */
  mapMode: string;
  /** Along the straight line between two stops. */
  speedKmh: number;
  dwellMinutes: number;
}

const CATEGORIES: Category[] = [
  { name: 'IC', mode: 'train', code: 1, mapMode: 'LONG_DISTANCE', speedKmh: 100, dwellMinutes: 2 },
  { name: 'IR', mode: 'train', code: 2, mapMode: 'REGIONAL_RAIL', speedKmh: 85, dwellMinutes: 1 },
  { name: 'PE', mode: 'train', code: 2, mapMode: 'REGIONAL_RAIL', speedKmh: 40, dwellMinutes: 2 },
  { name: 'RE', mode: 'train', code: 3, mapMode: 'REGIONAL_RAIL', speedKmh: 70, dwellMinutes: 1 },
  { name: 'R', mode: 'train', code: 3, mapMode: 'REGIONAL_RAIL', speedKmh: 50, dwellMinutes: 1 },
  { name: 'S', mode: 'train', code: 5, mapMode: 'SUBURBAN', speedKmh: 65, dwellMinutes: 0 },
  { name: 'T', mode: 'tram', code: 9, mapMode: 'TRAM', speedKmh: 26, dwellMinutes: 0 },
  { name: 'B', mode: 'bus', code: 6, mapMode: 'BUS', speedKmh: 27, dwellMinutes: 0 },
  { name: 'BAT', mode: 'boat', code: 4, mapMode: 'FERRY', speedKmh: 22, dwellMinutes: 1 },
  { name: 'CC', mode: 'cableway', code: 7, mapMode: 'FUNICULAR', speedKmh: 10, dwellMinutes: 0 },
  { name: 'FUN', mode: 'cableway', code: 7, mapMode: 'FUNICULAR', speedKmh: 12, dwellMinutes: 0 },
  { name: 'PB', mode: 'cableway', code: 7, mapMode: 'AERIAL_LIFT', speedKmh: 14, dwellMinutes: 0 },
];

export function getCategory(name: string): Category {
  const category = CATEGORIES.find((candidate) => candidate.name === name);
  if (category === undefined) throw new Error(`Unknown category name "${name}"`);
  return category;
}

import type { Size } from '../geometry/mercator';
import type { TransportMode } from '../timetable/modes';
import type { Projected } from './projectItems';

/** Path coordinates are integers in half points: integers format much faster than decimals. */
export const DOT_UNITS_PER_POINT = 2;

export type DotPaths = Record<TransportMode, string>;

const MODE_BITS: Record<TransportMode, number> = { train: 1, bus: 2, tram: 4, boat: 8, cableway: 16 };

/**
 * One SVG path a mode, in which each dot is a very short line to be stroked with round caps.
 * Dots of one mode within the same square point are drawn once. Every dot must lie inside `size`.
 */
export function createDotPaths(dots: readonly Projected<{ mode: TransportMode }>[], size: Size): DotPaths {
  const columnCount = Math.ceil(size.width);
  const drawnModesByCell = new Uint8Array(columnCount * Math.ceil(size.height));
  const paths: DotPaths = { train: '', bus: '', tram: '', boat: '', cableway: '' };
  for (const { item, x, y } of dots) {
    const { mode } = item;
    const cellIndex = Math.floor(y) * columnCount + Math.floor(x);
    if ((drawnModesByCell[cellIndex] & MODE_BITS[mode]) === 0) {
      drawnModesByCell[cellIndex] |= MODE_BITS[mode];
      paths[mode] += `M${Math.round(x * DOT_UNITS_PER_POINT)} ${Math.round(y * DOT_UNITS_PER_POINT)}h.1`;
    }
  }
  return paths;
}

const DOT_DIAMETERS = { atCountryZoom: 1.5, perZoomLevel: 0.85, max: 8 };
const COUNTRY_ZOOM = 7;
/** Buses are three quarters of all vehicles, so the rarer modes are drawn larger to stay visible among them. */
const EXTRA_DIAMETERS: Record<TransportMode, number> = { train: 1.3, bus: 0, tram: 0.3, boat: 1.5, cableway: 0.8 };

/** In points. */
export function getDotDiameter(mode: TransportMode, zoom: number): number {
  const growth = Math.max(0, zoom - COUNTRY_ZOOM) * DOT_DIAMETERS.perZoomLevel;
  return Math.min(DOT_DIAMETERS.max, DOT_DIAMETERS.atCountryZoom + growth + EXTRA_DIAMETERS[mode]);
}

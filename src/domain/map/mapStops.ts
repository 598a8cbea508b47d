import type { Size } from '../geometry/mercator';
import type { Position } from '../geometry/position';
import type { LegMode } from '../timetable/modes';
import type { Endpoint, Stop } from '../timetable/types';
import { MIN_ZOOM } from './zoomLevels';

export interface MapStop extends Endpoint {
  /** Unique among the stops of a map, also without a `stopId`. */
  id: string;
  /** `key`: where the drawn route starts, changes or ends. `station`: a railway station. */
  rank: 'key' | 'station' | 'minor';
  /** The mode of the drawn route that calls here; null for any other stop. */
  routeMode: LegMode | null;
}

const STOP_MARKER_SIZE: Size = { width: 20, height: 20 };
/** From the centre of a stop's symbol down to the centre of its label. */
export const STOP_LABEL_OFFSET = 18;
const LABEL_HEIGHT = 16;
const LABEL_WIDTHS = { perCharacter: 7, padding: 16, max: 150 };

export function createMapStop({ id, name, lat, lon, modes }: Stop): MapStop {
  return { id, stopId: id, name, lat, lon, rank: modes.includes('train') ? 'station' : 'minor', routeMode: null };
}

export function createRouteStop(
  { stopId, name, lat, lon }: Endpoint,
  rank: MapStop['rank'],
  routeMode: LegMode | null,
): MapStop {
  return { id: stopId ?? formatPositionId({ lat, lon }), stopId, name, lat, lon, rank, routeMode };
}

function formatPositionId({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

/** The name to show at `zoom`, or null. A minor stop omits its town: "Bern, Bundesplatz" is "Bundesplatz". */
export function getStopLabel({ name, rank }: MapStop, zoom: number): string | null {
  if (name === '') {
    return null;
  }
  if (rank === 'minor') {
    return zoom >= MIN_ZOOM.stopNames ? name.replace(/^[^,]+, /, '') : null;
  }
  return rank === 'key' || zoom >= MIN_ZOOM.stationNames ? name : null;
}

/** An estimate from the label's length; a label that is wider is truncated. */
export function getStopLabelSize(label: string): Size {
  const width = Math.min(LABEL_WIDTHS.max, label.length * LABEL_WIDTHS.perCharacter + LABEL_WIDTHS.padding);
  return { width, height: LABEL_HEIGHT };
}

/** A marker is centred on its position, so a label adds as much height above the symbol as below. */
export function getStopMarkerSize(label: string | null): Size {
  if (label === null) return STOP_MARKER_SIZE;
  return { width: getStopLabelSize(label).width, height: 2 * STOP_LABEL_OFFSET + LABEL_HEIGHT };
}

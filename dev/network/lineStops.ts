import LINE_STOP_ROWS from './stops/lineStops.json';
import type { DemoStop } from './types';

/** `row` is `[id, name, lat, lon]`. */
export function parseStopRow([id, name, lat, lon]: (string | number)[]): DemoStop {
  return { id: String(id), name: String(name), lat: Number(lat), lon: Number(lon) };
}

const stopsByName = new Map(LINE_STOP_ROWS.map(parseStopRow).map((stop) => [stop.name, stop]));

/** Looks up a stop of the line tables in `lines/`. */
export function getLineStop(name: string): DemoStop {
  const stop = stopsByName.get(name);
  if (stop === undefined) throw new Error(`lineStops.json has no stop with the name "${name}"`);
  return stop;
}

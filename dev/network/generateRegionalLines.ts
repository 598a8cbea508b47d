import { getDistanceMeters } from '../../src/domain/geometry/position';
import { getCategory } from './categories';
import { findNearestStop } from './findNearestStop';
import { getLineStop, parseStopRow } from './lineStops';
import { getSeededInteger, pickSeededItem } from './random';
import REGIONAL_STOP_ROWS from './stops/regionalStops.json';
import type { DemoStop, Line } from './types';

const HEADWAYS_MINUTES = [6, 10, 10, 12, 15];
const TRAM_HUB_NAMES = ['Basel SBB', 'Genève', 'Zürich HB', 'Zürich Oerlikon', 'Zürich Altstetten'];

/**
 * Joins each stop to the nearest one that is closer to `hub`, and returns the paths from `hub` to the leaves of that
 * tree. Settlements line valleys and shores, so the paths follow them.
 */
function buildRadialPaths(hub: DemoStop, stops: DemoStop[]): DemoStop[][] {
  const pathByLastStop = new Map([[hub, [hub]]]);
  const parents = new Set<DemoStop>();
  for (const stop of [...stops].sort((a, b) => getDistanceMeters(hub, a) - getDistanceMeters(hub, b))) {
    const parent = findNearestStop([...pathByLastStop.keys()], stop);
    parents.add(parent);
    pathByLastStop.set(stop, [...(pathByLastStop.get(parent) ?? []), stop]);
  }
  return [...pathByLastStop].filter(([lastStop]) => !parents.has(lastStop)).map(([, path]) => path);
}

function generateHubLines(hub: DemoStop, stops: DemoStop[]): Line[] {
  const isTramHub = TRAM_HUB_NAMES.includes(hub.name);
  const firstNumber = isTramHub ? 2 : 101 + 10 * getSeededInteger(hub.id, 80);
  return buildRadialPaths(hub, stops).map((path, pathIndex) => {
    const seed = `${hub.id}/${pathIndex}`;
    return {
      category: getCategory(isTramHub ? 'T' : 'B'),
      number: String(firstNumber + pathIndex),
      headwayMinutes: pickSeededItem(`${seed}/headway`, HEADWAYS_MINUTES),
      outboundMinute: getSeededInteger(`${seed}/outbound`, 60),
      inboundMinute: getSeededInteger(`${seed}/inbound`, 60),
      stops: path,
    };
  });
}

/** Invents the bus and tram lines from each railway station in regionalStops.json to the real stops around it. */
export function generateRegionalLines(): Line[] {
  return Object.entries(REGIONAL_STOP_ROWS).flatMap(([hubName, stopRows]) =>
    generateHubLines(getLineStop(hubName), stopRows.map(parseStopRow)),
  );
}

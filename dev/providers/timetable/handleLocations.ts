import { getDistanceMeters, type Position } from '../../../src/domain/geometry/position';
import type { TransportMode } from '../../../src/domain/timetable/modes';
import { getTransportation } from '../../../src/services/timetable/parse/mode';
import type { NetworkStop } from '../../network/types';
import { createJsonResponse } from '../responses';
import type { DemoRequest, DemoResponse } from '../types';
import { parsePosition } from './parameters';
import { formatLocation } from './records';

const MAX_RESULT_COUNT = 10;
const ICON_PRIORITY: TransportMode[] = ['train', 'tram', 'boat', 'cableway', 'bus'];

/** Ignores case, accents and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function getIconMode({ patternCalls }: NetworkStop): TransportMode {
  const modes = patternCalls.map(({ pattern }) => pattern.line.category.mode);
  return ICON_PRIORITY.find((mode) => modes.includes(mode)) ?? 'bus';
}

/** Names that start with the query come first, and among equals railway stations and then busy stops. */
function searchByName(stops: NetworkStop[], query: string): NetworkStop[] {
  const normalizedQuery = normalizeName(query);
  const words = normalizedQuery.split(' ');
  return stops
    .map((stop) => ({ stop, name: normalizeName(stop.name) }))
    .filter(({ name }) => normalizedQuery !== '' && words.every((word) => name.includes(word)))
    .map(({ stop, name }) => ({
      stop,
      isPrefix: name.startsWith(normalizedQuery),
      isStation: getIconMode(stop) === 'train',
      callCount: name === normalizedQuery ? Number.MAX_SAFE_INTEGER : stop.patternCalls.length,
    }))
    .sort(
      (a, b) =>
        Number(b.isPrefix) - Number(a.isPrefix) ||
        Number(b.isStation) - Number(a.isStation) ||
        b.callCount - a.callCount,
    )
    .map(({ stop }) => stop);
}

function sortByDistance(stops: NetworkStop[], position: Position): NetworkStop[] {
  return stops
    .map((stop) => ({ stop, distanceMeters: getDistanceMeters(stop, position) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ stop }) => stop);
}

export function handleLocations({ parameters, network }: DemoRequest): DemoResponse {
  const stops = [...network.stopsById.values()];
  const position = parsePosition(`${parameters.get('x')},${parameters.get('y')}`);
  const matches =
    position === null ? searchByName(stops, parameters.get('query') ?? '') : sortByDistance(stops, position);
  const stations = matches
    .slice(0, MAX_RESULT_COUNT)
    .map((stop) => ({ ...formatLocation(stop), icon: getTransportation(getIconMode(stop)) }));
  return createJsonResponse({ stations });
}

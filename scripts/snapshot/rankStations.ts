import { TRANSPORT_MODES, type TransportMode } from '../../src/domain/timetable/modes';
import type { NetworkInput } from './types';

/** A route with one sequence of stops, and how often it runs in the whole snapshot. */
export interface PatternUsage {
  routeIndex: number;
  stopIndices: number[];
  runCount: number;
}

export interface Station {
  id: string;
  /** The served stops of the station, in input order. */
  stopIndices: number[];
  /** Bit `i` is set when `TRANSPORT_MODES[i]` serves the station. */
  modeBits: number;
  importance: number;
}

const MODE_WEIGHTS: Record<TransportMode, number> = { train: 10, boat: 3, tram: 2, bus: 1, cableway: 0.5 };

/**
 * The served stations, most important first. Each route adds the square root of its run count, so that a junction of
 * many lines outranks a lift that leaves every minute.
 */
export function rankStations({ stops, routes }: NetworkInput, patterns: PatternUsage[]): Station[] {
  const usageByStationId = new Map<string, { stopIndices: Set<number>; runCountByRoute: Map<number, number> }>();
  for (const { routeIndex, stopIndices, runCount } of patterns) {
    for (const stopIndex of stopIndices) {
      const { stationId } = stops[stopIndex];
      const usage = usageByStationId.get(stationId) ?? { stopIndices: new Set(), runCountByRoute: new Map() };
      usage.stopIndices.add(stopIndex);
      usage.runCountByRoute.set(routeIndex, (usage.runCountByRoute.get(routeIndex) ?? 0) + runCount);
      usageByStationId.set(stationId, usage);
    }
  }

  const stations = Array.from(usageByStationId, ([id, { stopIndices, runCountByRoute }]) => {
    const station = { id, stopIndices: [...stopIndices].sort((a, b) => a - b), modeBits: 0, importance: 0 };
    for (const [routeIndex, runCount] of runCountByRoute) {
      const { mode } = routes[routeIndex];
      station.modeBits |= 1 << TRANSPORT_MODES.indexOf(mode);
      station.importance += MODE_WEIGHTS[mode] * Math.sqrt(runCount);
    }
    return station;
  });
  return stations.sort((a, b) => b.importance - a.importance || a.stopIndices[0] - b.stopIndices[0]);
}

import { getDistanceMeters, METERS_PER_LATITUDE_DEGREE } from '../../src/domain/geometry/position';
import { generateRegionalLines } from './generateRegionalLines';
import { BERN_LINES } from './lines/bernLines';
import { LEISURE_LINES } from './lines/leisureLines';
import { LONG_DISTANCE_LINES } from './lines/longDistanceLines';
import { parseLineTable } from './parseLineTable';
import type { DemoNetwork, DemoStop, Line, NetworkStop, Pattern, PatternCall } from './types';
import { getWalkMinutes, MAX_WALK_METERS } from './walking';

/** The time lost to braking and accelerating, per stop. */
const STOP_PENALTY_MINUTES = 0.7;

function scheduleCalls({ category }: Line, stops: DemoStop[]): PatternCall[] {
  const metersPerMinute = (category.speedKmh * 1000) / 60;
  const calls: PatternCall[] = [{ stop: stops[0], arrivalOffset: 0, departureOffset: 0 }];
  for (const stop of stops.slice(1)) {
    const previous = calls[calls.length - 1];
    const runMinutes = Math.round(getDistanceMeters(previous.stop, stop) / metersPerMinute + STOP_PENALTY_MINUTES);
    const arrivalOffset = previous.departureOffset + runMinutes;
    const dwellMinutes = calls.length === stops.length - 1 ? 0 : category.dwellMinutes;
    calls.push({ stop, arrivalOffset, departureOffset: arrivalOffset + dwellMinutes });
  }
  return calls;
}

function createPatterns(line: Line, lineIndex: number): Pattern[] {
  const inboundStops = [...line.stops].reverse();
  return [
    { index: 2 * lineIndex, line, startMinuteOfHour: line.outboundMinute, calls: scheduleCalls(line, line.stops) },
    { index: 2 * lineIndex + 1, line, startMinuteOfHour: line.inboundMinute, calls: scheduleCalls(line, inboundStops) },
  ];
}

function indexStops(patterns: Pattern[]): Map<string, NetworkStop> {
  const stopsById = new Map<string, NetworkStop>();
  for (const pattern of patterns) {
    pattern.calls.forEach(({ stop }, callIndex) => {
      const networkStop = stopsById.get(stop.id) ?? { ...stop, patternCalls: [], footpaths: [] };
      networkStop.patternCalls.push({ pattern, callIndex });
      stopsById.set(stop.id, networkStop);
    });
  }
  return stopsById;
}

/** Sweeps from south to north, which avoids comparing every pair of stops. */
function addFootpaths(stops: NetworkStop[]): void {
  const sortedStops = [...stops].sort((a, b) => a.lat - b.lat);
  sortedStops.forEach((stop, stopIndex) => {
    const maxLat = stop.lat + MAX_WALK_METERS / METERS_PER_LATITUDE_DEGREE;
    for (let index = stopIndex + 1; index < sortedStops.length && sortedStops[index].lat <= maxLat; index++) {
      const neighbor = sortedStops[index];
      if (getDistanceMeters(stop, neighbor) > MAX_WALK_METERS) continue;
      const durationMinutes = getWalkMinutes(stop, neighbor);
      stop.footpaths.push({ stop: neighbor, durationMinutes });
      neighbor.footpaths.push({ stop, durationMinutes });
    }
  });
}

/** The stops are real; the lines resemble real ones, but their times are invented. */
export function createDemoNetwork(): DemoNetwork {
  const tableLines = [LONG_DISTANCE_LINES, BERN_LINES, LEISURE_LINES].flatMap(parseLineTable);
  const patterns = [...tableLines, ...generateRegionalLines()].flatMap(createPatterns);
  const stopsById = indexStops(patterns);
  addFootpaths([...stopsById.values()]);
  return { stopsById, patterns };
}

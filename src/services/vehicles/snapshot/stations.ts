import type { BoundingBox } from '../../../domain/geometry/boundingBox';
import type { Position } from '../../../domain/geometry/position';
import { TRANSPORT_MODES } from '../../../domain/timetable/modes';
import type { Stop } from '../../../domain/timetable/types';
import { COORDINATE_SCALE } from './format';
import type { Snapshot } from './openSnapshot';

export function getStopPosition({ stopLats, stopLons }: Snapshot, stopIndex: number): Position {
  return { lat: stopLats[stopIndex] / COORDINATE_SCALE, lon: stopLons[stopIndex] / COORDINATE_SCALE };
}

/** The id of the stop's station, as `TimetableApi` uses it. */
export function getStopId(snapshot: Snapshot, stopIndex: number): string {
  return snapshot.getString(snapshot.stationIds[snapshot.stopStations[stopIndex]]);
}

export function getStopName(snapshot: Snapshot, stopIndex: number): string {
  return snapshot.getString(snapshot.stationNames[snapshot.stopStations[stopIndex]]);
}

export function readStation(snapshot: Snapshot, stationIndex: number): Stop {
  return {
    id: getStopId(snapshot, stationIndex),
    name: getStopName(snapshot, stationIndex),
    ...getStopPosition(snapshot, stationIndex),
    modes: TRANSPORT_MODES.filter((_, modeIndex) => snapshot.stationModes[stationIndex] & (1 << modeIndex)),
  };
}

/** Stations are stored by descending importance, so the first `limit` in `box` are the most important. */
export function listStations(snapshot: Snapshot, box: BoundingBox, limit: number): Stop[] {
  const { stopLats, stopLons } = snapshot;
  const [south, north, west, east] = [box.south, box.north, box.west, box.east].map((degrees) =>
    Math.round(degrees * COORDINATE_SCALE),
  );
  const stationCount = snapshot.stationIds.length;
  const stations: Stop[] = [];
  for (let index = 0; index < stationCount; index++) {
    const lon = stopLons[index];
    if (lon < west || lon > east || stopLats[index] < south || stopLats[index] > north) continue;
    if (stations.length >= limit) break;
    stations.push(readStation(snapshot, index));
  }
  return stations;
}

export function findStationIndex(snapshot: Snapshot, stationId: string): number | null {
  const { stationsById } = snapshot;
  let lowIndex = 0;
  let highIndex = stationsById.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const middleId = getStopId(snapshot, stationsById[middleIndex]);
    if (middleId === stationId) return stationsById[middleIndex];
    if (middleId < stationId) lowIndex = middleIndex + 1;
    else highIndex = middleIndex - 1;
  }
  return null;
}

import type { Position } from '../../src/domain/geometry/position';
import { COORDINATE_SCALE, type Sections } from '../../src/services/vehicles/snapshot/format';
import type { StringPool } from './createStringPool';
import type { Station } from './rankStations';
import type { StopInput } from './types';

interface EncodedStops {
  sections: Pick<Sections, (`station${string}` & keyof Sections) | 'stopLats' | 'stopLons' | 'stopStations'>;
  /** The index in the stop sections for each index in the input. */
  encodedStopIndices: Uint32Array;
}

function getCentroid(positions: Position[]): Position {
  return {
    lat: positions.reduce((sum, { lat }) => sum + lat, 0) / positions.length,
    lon: positions.reduce((sum, { lon }) => sum + lon, 0) / positions.length,
  };
}

/** The stop sections start with the stations, so a station index is also a stop index. Platforms follow. */
export function encodeStops(stops: StopInput[], stations: Station[], strings: StringPool): EncodedStops {
  const positions = stations.map(({ stopIndices }) => getCentroid(stopIndices.map((stopIndex) => stops[stopIndex])));
  const stationIndices = stations.map((_, stationIndex) => stationIndex);
  const stopStations = [...stationIndices];
  const encodedStopIndices = new Uint32Array(stops.length);

  stations.forEach(({ stopIndices }, stationIndex) => {
    if (stopIndices.length === 1) {
      encodedStopIndices[stopIndices[0]] = stationIndex;
      return;
    }
    for (const stopIndex of stopIndices) {
      encodedStopIndices[stopIndex] = positions.length;
      positions.push(stops[stopIndex]);
      stopStations.push(stationIndex);
    }
  });

  return {
    encodedStopIndices,
    sections: {
      stationIds: Uint32Array.from(stations, ({ id }) => strings.addString(id)),
      stationNames: Uint32Array.from(stations, ({ stopIndices }) => strings.addString(stops[stopIndices[0]].name)),
      stationModes: Uint8Array.from(stations, ({ modeBits }) => modeBits),
      stationsById: Uint32Array.from(stationIndices.sort((a, b) => (stations[a].id < stations[b].id ? -1 : 1))),
      stopLats: Int32Array.from(positions, ({ lat }) => Math.round(lat * COORDINATE_SCALE)),
      stopLons: Int32Array.from(positions, ({ lon }) => Math.round(lon * COORDINATE_SCALE)),
      stopStations: Uint32Array.from(stopStations),
    },
  };
}

import swissMaps from 'swiss-maps/2024/ch-combined.json';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Position } from '../../src/domain/geometry/position';
import { createShape, type Shape } from './shapes';

interface Town {
  name: string;
  position: Position;
  minZoom: number;
}

const topology = swissMaps as unknown as Topology<Record<'country' | 'lakes', GeometryCollection>>;

function createGeoJsonShape(coordinates: number[][]): Shape {
  return createShape(coordinates.map(([lon, lat]) => ({ lat, lon })));
}

/** One pass of Chaikin's algorithm. */
function roundCorners(coordinates: number[][]): number[][] {
  const roundedCorners = coordinates.slice(1).flatMap((end, index) => {
    const start = coordinates[index];
    return [0.25, 0.75].map((fraction) => start.map((value, axis) => value + (end[axis] - value) * fraction));
  });
  return [coordinates[0], ...roundedCorners, coordinates[coordinates.length - 1]];
}

function readRings(collection: GeometryCollection): Shape[] {
  return feature(topology, collection)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
      return geometry.type === 'Polygon' ? geometry.coordinates : [];
    })
    .map(createGeoJsonShape);
}

export const COUNTRY = readRings(topology.objects.country);
export const LAKES = readRings(topology.objects.lakes);

/** An approximation of the Aare from Thun through Bern, as longitude and latitude. */
// prettier-ignore
const AARE = [
  [7.6385, 46.7455], [7.6275, 46.759], [7.605, 46.775], [7.585, 46.797], [7.565, 46.83], [7.545, 46.868],
  [7.52, 46.895], [7.498, 46.915], [7.48, 46.92], [7.466, 46.929], [7.456, 46.9345], [7.449, 46.935],
  [7.4455, 46.9375], [7.4448, 46.941], [7.4455, 46.944], [7.4475, 46.9455], [7.451, 46.9458], [7.4555, 46.9458],
  [7.4582, 46.9466], [7.459, 46.9482], [7.4582, 46.9498], [7.4555, 46.9505], [7.451, 46.9505], [7.447, 46.9512],
  [7.4435, 46.9528], [7.4418, 46.956], [7.4418, 46.96], [7.4445, 46.964], [7.452, 46.967], [7.459, 46.972],
  [7.461, 46.978], [7.455, 46.982], [7.453, 46.99], [7.448, 46.988], [7.447, 46.977], [7.442, 46.973],
  [7.436, 46.976], [7.428, 46.974], [7.415, 46.971], [7.39, 46.965], [7.36, 46.965], [7.32, 46.968],
  [7.285, 46.971], [7.25, 46.975], [7.24, 47.0], [7.272, 47.04], [7.22, 47.045], [7.181, 47.061],
];

export const RIVERS = [createGeoJsonShape(roundCorners(roundCorners(roundCorners(AARE))))];

export const TOWNS: Town[] = [
  { name: 'Zürich', position: { lat: 47.3769, lon: 8.5417 }, minZoom: 6 },
  { name: 'Bern', position: { lat: 46.948, lon: 7.4474 }, minZoom: 6 },
  { name: 'Basel', position: { lat: 47.5596, lon: 7.5886 }, minZoom: 6 },
  { name: 'Genève', position: { lat: 46.2044, lon: 6.1432 }, minZoom: 6 },
  { name: 'Lugano', position: { lat: 46.0037, lon: 8.9511 }, minZoom: 6 },
  { name: 'Chur', position: { lat: 46.8508, lon: 9.532 }, minZoom: 6 },
  { name: 'Lausanne', position: { lat: 46.5197, lon: 6.6323 }, minZoom: 7 },
  { name: 'Luzern', position: { lat: 47.0502, lon: 8.3093 }, minZoom: 7 },
  { name: 'St. Gallen', position: { lat: 47.4245, lon: 9.3767 }, minZoom: 7 },
  { name: 'Sion', position: { lat: 46.2331, lon: 7.3606 }, minZoom: 7 },
  { name: 'Biel/Bienne', position: { lat: 47.1368, lon: 7.2468 }, minZoom: 8 },
  { name: 'Thun', position: { lat: 46.758, lon: 7.628 }, minZoom: 8 },
  { name: 'Fribourg', position: { lat: 46.8065, lon: 7.162 }, minZoom: 8 },
  { name: 'Neuchâtel', position: { lat: 46.99, lon: 6.9293 }, minZoom: 8 },
  { name: 'Olten', position: { lat: 47.3499, lon: 7.9033 }, minZoom: 8 },
  { name: 'Winterthur', position: { lat: 47.5, lon: 8.7241 }, minZoom: 8 },
  { name: 'Interlaken', position: { lat: 46.6863, lon: 7.8632 }, minZoom: 8 },
  { name: 'Brig', position: { lat: 46.3159, lon: 7.9876 }, minZoom: 8 },
  { name: 'Bellinzona', position: { lat: 46.1946, lon: 9.0244 }, minZoom: 8 },
  { name: 'Köniz', position: { lat: 46.9244, lon: 7.4146 }, minZoom: 11 },
  { name: 'Ostermundigen', position: { lat: 46.9569, lon: 7.4871 }, minZoom: 11 },
];

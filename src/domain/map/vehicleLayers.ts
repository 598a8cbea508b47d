import type { MapLayer } from '../profile/types';
import type { TransportMode } from '../timetable/modes';
import type { VehiclePosition } from '../vehicles/types';

/** Boats have their own layer; `vehicles` holds the other modes. */
export function filterVehiclesByLayers(
  vehicles: readonly VehiclePosition[],
  layers: readonly MapLayer[],
): readonly VehiclePosition[] {
  const showsBoats = layers.includes('boats');
  const showsOtherModes = layers.includes('vehicles');
  if (showsBoats && showsOtherModes) {
    return vehicles;
  }
  return vehicles.filter(({ mode }) => (mode === 'boat' ? showsBoats : showsOtherModes));
}

export function countVehiclesByMode(vehicles: readonly VehiclePosition[]): Record<TransportMode, number> {
  const counts = { train: 0, bus: 0, tram: 0, boat: 0, cableway: 0 };
  for (const { mode } of vehicles) {
    counts[mode] += 1;
  }
  return counts;
}

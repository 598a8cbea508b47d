import type { TransportMode } from '../timetable/modes';
import type { VehiclePosition } from '../vehicles/types';

/** Each change of a marker's bearing takes a new bitmap, so the bearing has only 16 steps. */
const BEARING_STEP_DEGREES = 360 / 16;
const MAX_LABEL_LENGTH = 5;

/** Everything that a vehicle's marker shows. */
export interface VehicleAppearance {
  mode: TransportMode;
  /** At most 5 characters; null for the mode's icon. */
  label: string | null;
  bearing: number;
  delayMinutes: number;
  isEstimated: boolean;
  isSelected: boolean;
}

function getLabel({ mode, line }: VehiclePosition): string | null {
  if (mode === 'boat' || mode === 'cableway') return null;
  const label = line.replaceAll(' ', '');
  return label.length > 0 && label.length <= MAX_LABEL_LENGTH ? label : null;
}

export function getVehicleAppearance(vehicle: VehiclePosition, isSelected: boolean): VehicleAppearance {
  return {
    mode: vehicle.mode,
    label: getLabel(vehicle),
    bearing: (Math.round(vehicle.bearing / BEARING_STEP_DEGREES) * BEARING_STEP_DEGREES) % 360,
    delayMinutes: Math.max(0, vehicle.delayMin ?? 0),
    isEstimated: vehicle.estimated,
    isSelected,
  };
}

import { useState } from 'react';
import type { Viewport } from '../../../domain/geometry/mercator';
import { findSameVehicle, isExpectedOutOfView } from '../../../domain/map/selectedVehicle';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import type { VehicleReport } from '../../../services/vehicles/VehicleFeed';

interface TrackingState {
  vehicle: VehiclePosition;
  isMissing: boolean;
  /** The source of the report that `vehicle` is from. */
  source: VehicleReport['source'];
  /** The last report that was searched for the vehicle. */
  searchedReport: VehicleReport;
}

interface SelectedVehicle {
  /** The latest record of the vehicle, which stays while reports lack it. */
  vehicle: VehiclePosition | null;
  /** True when reports lack the vehicle although it is not merely out of view: it has arrived, or does not run. */
  isMissing: boolean;
  setVehicle(vehicle: VehiclePosition | null): void;
}

/** Follows the selected vehicle from report to report. */
export function useSelectedVehicle(report: VehicleReport | undefined, viewport: Viewport | null): SelectedVehicle {
  const [state, setState] = useState<TrackingState | null>(null);

  function setVehicle(vehicle: VehiclePosition | null): void {
    setState(vehicle && report ? { vehicle, isMissing: false, source: report.source, searchedReport: report } : null);
  }

  if (state && report && viewport && state.searchedReport !== report) {
    const vehicle = findSameVehicle(report.vehicles, state.vehicle, report.source !== state.source);
    if (vehicle) {
      setVehicle(vehicle);
    } else {
      const isMissing = state.isMissing || !isExpectedOutOfView(state.vehicle, viewport, Date.parse(report.computedAt));
      setState({ ...state, isMissing, searchedReport: report });
    }
  }
  return { vehicle: state?.vehicle ?? null, isMissing: state?.isMissing ?? false, setVehicle };
}

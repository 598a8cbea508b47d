import { useState } from 'react';
import { findSameVehicle } from '../../../domain/map/selectedVehicle';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import type { VehicleReport } from '../../../services/vehicles/VehicleFeed';

interface Sighting {
  vehicle: VehiclePosition;
  /** The source of the report that `vehicle` is from. */
  source: VehicleReport['source'];
  /** The last report that was searched for the vehicle. */
  searchedReport: VehicleReport;
}

/** Follows the selected vehicle from report to report, and keeps its last record while a report lacks it. */
export function useSelectedVehicle(
  report: VehicleReport | undefined,
): [VehiclePosition | null, (vehicle: VehiclePosition | null) => void] {
  const [sighting, setSighting] = useState<Sighting | null>(null);

  function selectVehicle(vehicle: VehiclePosition | null): void {
    setSighting(vehicle && report ? { vehicle, source: report.source, searchedReport: report } : null);
  }

  if (sighting && report && sighting.searchedReport !== report) {
    const vehicle = findSameVehicle(report.vehicles, sighting.vehicle, report.source !== sighting.source);
    if (vehicle) selectVehicle(vehicle);
    else setSighting({ ...sighting, searchedReport: report });
  }
  return [sighting?.vehicle ?? null, selectVehicle];
}

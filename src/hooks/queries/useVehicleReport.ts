import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { BoundingBox } from '../../domain/geometry/boundingBox';
import { SECOND_MS } from '../../domain/time/duration';
import type { VehicleReport } from '../../services/vehicles/VehicleFeed';
import { useDependencies } from '../useDependencies';
import { useIsScreenActive } from '../useIsScreenActive';
import { useLastDefined } from '../useLastDefined';
import { queryKeys } from './queryKeys';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface VehicleReportQuery {
  /** The latest report, which stays through a pan and a failure; undefined before the first. */
  report: VehicleReport | undefined;
  /** Why `report` could not be replaced. The failures of its realtime data are in `report.error`. */
  error: Error | null;
  refetch(): void;
}

/** Polls the vehicles in `bounds` while the screen is visible and `bounds` is not null. */
export function useVehicleReport(bounds: BoundingBox | null): VehicleReportQuery {
  const { vehicleFeed } = useDependencies();
  const isEnabled = useIsScreenActive() && bounds !== null;
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.vehicleReport(bounds),
    queryFn: bounds === null ? skipToken : ({ signal }) => vehicleFeed.getPositions(bounds, signal),
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    // A deep comparison would evaluate the lazy fields of thousands of vehicles.
    structuralSharing: false,
  });
  useEffect(
    () => (isEnabled ? vehicleFeed.subscribe(() => void refetch()) : undefined),
    [isEnabled, vehicleFeed, refetch],
  );
  function retry(): void {
    vehicleFeed.allowRetry();
    void refetch();
  }
  return { report: useLastDefined(data), error, refetch: retry };
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useFormatters } from '../../../i18n/useFormatters';

/** Returns a function that describes a vehicle to a screen reader: "Tram 9, to Wabern, 2 minutes late". */
export function useDescribeVehicle(): (vehicle: VehiclePosition) => string {
  const { t } = useTranslation('transit');
  const { describeLine } = useFormatters();
  return useCallback(
    (vehicle) => {
      const { direction, delayMin } = vehicle;
      return [
        describeLine(vehicle),
        direction !== '' && t('direction', { direction }),
        delayMin !== null && delayMin > 0 && t('minutesLate', { count: delayMin }),
      ]
        .filter(Boolean)
        .join(', ');
    },
    [t, describeLine],
  );
}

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
      const { direction, delayMin, segments } = vehicle;
      const heading = direction ? t('direction', { direction }) : `${t('nextStop')} ${segments[0].toStopName}`;
      const description = `${describeLine(vehicle)}, ${heading}`;
      return delayMin !== null && delayMin > 0
        ? `${description}, ${t('minutesLate', { count: delayMin })}`
        : description;
    },
    [t, describeLine],
  );
}

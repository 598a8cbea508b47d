import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Departure, Trip } from '../../domain/timetable/types';

/** A trip reports only its cancellation as a whole, so a departure that is cancelled without it is a skipped stop. */
export function CancellationNotice({ trip, departure }: { trip: Trip; departure: Departure }): ReactElement | null {
  const { t } = useTranslation('departures');
  if (trip.cancelled) return <Banner icon="close-circle-outline" message={t('tripCancelled')} />;
  const skippedCall = departure.cancelled && trip.stops.find(({ stopId }) => stopId === departure.stopId);
  if (!skippedCall) return null;
  return <Banner icon="close-circle-outline" message={t('stopSkipped', { stop: skippedCall.stopName })} />;
}

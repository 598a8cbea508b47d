import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { HomeOrigin } from './useHomeOrigin';

/** Opens the departures of the stop that Home routes from: the station that the rider is at, or a chosen stop. */
export function StationRow({ origin: { endpoint } }: { origin: HomeOrigin }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { stopId } = endpoint;
  if (stopId === null) return null;
  return (
    <Banner
      icon="list-outline"
      message={t('stationDepartures', { station: endpoint.name })}
      onPress={() => navigation.navigate('StopDepartures', { stop: { ...endpoint, stopId } })}
    />
  );
}

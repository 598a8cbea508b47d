import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { getDistanceMeters } from '../../../domain/geometry/position';
import type { Endpoint } from '../../../domain/timetable/types';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenStop } from '../hooks/useOpenStop';

export function StopSummary({ stop }: { stop: Endpoint }): ReactElement {
  const { t } = useTranslation(['map', 'sharing']);
  const { formatDistance } = useFormatters();
  const { fix } = useDeviceLocation();
  const openStop = useOpenStop();
  return (
    <View>
      <Text role="heading" variant="sectionTitle">
        {stop.name}
      </Text>
      {fix && (
        <Text variant="secondary" color="secondaryText">
          {t('sharing:distanceAway', { distance: formatDistance(getDistanceMeters(fix, stop)) })}
        </Text>
      )}
      {stop.stopId !== null && <ListRow icon="time-outline" title={t('departures')} onPress={() => openStop(stop)} />}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { useErrorDescription } from '../../../components/useErrorDescription';
import { getDistanceMeters, type Position } from '../../../domain/geometry/position';
import { getNearestFreeStations } from '../../../domain/sharedMobility/nearby';
import type { CarStation } from '../../../domain/sharedMobility/types';
import { useNearbyCars } from '../../../hooks/queries/useNearbyCars';
import { useNetworkStatus } from '../../../hooks/useNetworkStatus';
import { SPACING } from '../../../theme/tokens';
import { CarListMessage } from './CarListMessage';
import { CarListSkeleton, CarStationRow } from './CarStationRow';

/** How far the map's centre must be from a position for the rider to have panned away. */
const MIN_PAN_METERS = 500;

interface NearestCarsProps {
  /** Null makes the list follow `mapCenter`. */
  riderPosition: Position | null;
  mapCenter: Position;
  /** The area that the rider chose to list, or null for the cars near the rider. */
  areaCenter: Position | null;
  onChangeAreaCenter(areaCenter: Position | null): void;
  onSelectStation(station: CarStation): void;
}

interface CarListProps extends Pick<NearestCarsProps, 'onSelectStation'> {
  center: Position;
  isNearRider: boolean;
}

function CarListError({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return <CarListMessage {...useErrorDescription(error)} action={{ label: t('retry'), onPress: onRetry }} />;
}

function CarList({ center, isNearRider, onSelectStation }: CarListProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { isOnline } = useNetworkStatus();
  const { stations, isLoading, error, refetch } = useNearbyCars(center);
  const nearestStations = getNearestFreeStations(stations, center);

  if (nearestStations.length === 0) {
    if (isLoading) return <CarListSkeleton />;
    if (error) return <CarListError error={error} onRetry={refetch} />;
    return <CarListMessage illustration="car" title={t('noFreeCars')} detail={t('noFreeCarsDetail')} />;
  }
  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
      {isOnline && error && <Banner icon="refresh-outline" message={t('refreshFailed')} onPress={refetch} />}
      <DividedList>
        {nearestStations.map((station) => (
          <CarStationRow
            key={station.id}
            station={station}
            origin={center}
            showsWalkingTime={isNearRider}
            onPress={() => onSelectStation(station)}
          />
        ))}
      </DividedList>
    </>
  );
}

export function NearestCars(props: NearestCarsProps): ReactElement {
  const { riderPosition, mapCenter, areaCenter, onChangeAreaCenter, onSelectStation } = props;
  const { t } = useTranslation('sharing');
  const center = areaCenter ?? riderPosition ?? mapCenter;
  const isNearRider = areaCenter === null && riderPosition !== null;
  const hasPannedFrom = (position: Position | null): boolean =>
    position === null || getDistanceMeters(position, mapCenter) >= MIN_PAN_METERS;
  const canListArea = hasPannedFrom(center) && hasPannedFrom(riderPosition);
  const canListNearRider = areaCenter !== null && riderPosition !== null;
  return (
    <View style={styles.content}>
      <View>
        <Text role="heading" variant="sectionTitle">
          {t(isNearRider ? 'nearestCars' : 'carsInArea')}
        </Text>
        {!isNearRider && (
          <Text variant="secondary" color="secondaryText">
            {t('distancesFromArea')}
          </Text>
        )}
      </View>
      {(canListArea || canListNearRider) && (
        <View style={styles.actions}>
          {canListArea && (
            <Button
              variant="secondary"
              icon="search-outline"
              label={t('listArea')}
              onPress={() => onChangeAreaCenter(mapCenter)}
              style={styles.action}
            />
          )}
          {canListNearRider && (
            <Button
              variant="secondary"
              icon="navigate-outline"
              label={t('listNearRider')}
              onPress={() => onChangeAreaCenter(null)}
              style={styles.action}
            />
          )}
        </View>
      )}
      <CarList center={center} isNearRider={isNearRider} onSelectStation={onSelectStation} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.small },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1, maxWidth: '100%' },
});

import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { LineBadge } from '../../../components/transit/LineBadge';
import { getRemainingStops } from '../../../domain/map/selectedVehicle';
import { interpolatePosition } from '../../../domain/vehicles/interpolatePosition';
import type { VehiclePosition, VehicleRoute } from '../../../domain/vehicles/types';
import { useVehicleDelay } from '../../../hooks/queries/useVehicleDelay';
import { useClockValue } from '../../../hooks/useClockValue';
import { SIZE, SPACING } from '../../../theme/tokens';
import type { VehicleFollowing } from '../hooks/useVehicleFollowing';
import { RemainingStops } from './RemainingStops';
import { SheetHeader } from './SheetHeader';

interface VehicleDetailsProps {
  vehicle: VehiclePosition;
  /** True when the vehicle's position is no longer known. */
  isMissing: boolean;
  routeQuery: UseQueryResult<VehicleRoute | null>;
  following: VehicleFollowing;
  onClose(): void;
}

function DelayText({ delayMinutes }: { delayMinutes: number | null }): ReactElement {
  const { t } = useTranslation(['map', 'transit']);
  if (delayMinutes === null) return <Text color="secondaryText">{t('noLiveData')}</Text>;
  if (delayMinutes < 1) return <Text variant="bodyStrong">{t('onTime')}</Text>;
  return (
    <Text variant="bodyStrong" color="danger">
      {t('transit:minutesLate', { count: delayMinutes })}
    </Text>
  );
}

export function VehicleDetails(props: VehicleDetailsProps): ReactElement {
  const { vehicle, isMissing, routeQuery, following, onClose } = props;
  const { mode, line, segments, delayMin, estimated } = vehicle;
  const { t } = useTranslation(['map', 'transit']);
  const route = routeQuery.data ?? null;
  const segmentIndex = useClockValue((now) => segments.indexOf(interpolatePosition(segments, now.getTime()).segment));
  const stops = useMemo(
    () => getRemainingStops(route, segments[segmentIndex], delayMin),
    [route, segments, segmentIndex, delayMin],
  );
  const direction = vehicle.direction || (route?.direction ?? '');
  const delayMinutes = useVehicleDelay(vehicle, direction, stops[0]);
  const positionKey = estimated ? 'estimatedPosition' : 'measuredPosition';

  return (
    <View style={styles.details}>
      <SheetHeader onClose={onClose}>
        <View style={styles.title}>
          <LineBadge mode={mode} line={line} />
          {direction ? (
            <Text role="heading" variant="sectionTitle" style={styles.shrinking}>
              {t('transit:direction', { direction })}
            </Text>
          ) : null}
        </View>
      </SheetHeader>
      <View style={styles.status}>
        <View style={styles.shrinking}>
          <DelayText delayMinutes={delayMinutes} />
          <Text variant="footnote" color="secondaryText">
            {t(isMissing ? 'noPosition' : positionKey)}
          </Text>
        </View>
        {!isMissing && (
          <Chip label={t('follow')} icon="locate" isSelected={following.isFollowing} onToggle={following.toggle} />
        )}
      </View>
      {!isMissing && <RemainingStops stops={stops} mode={mode} delayMinutes={delayMinutes} />}
      {routeQuery.isError && (
        <Banner icon="refresh-outline" message={t('routeFailed')} onPress={() => void routeQuery.refetch()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.small },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, minHeight: SIZE.touchTarget },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    marginBottom: SPACING.tiny,
  },
  shrinking: { flexShrink: 1 },
});

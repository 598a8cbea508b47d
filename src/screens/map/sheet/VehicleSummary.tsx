import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { countVehiclesByMode } from '../../../domain/map/vehicleLayers';
import { formatZurichTime } from '../../../domain/time/zurichTime';
import type { TransportMode } from '../../../domain/timetable/modes';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useFormatters } from '../../../i18n/useFormatters';
import type { VehicleReport } from '../../../services/vehicles/VehicleFeed';
import { SIZE, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

const MODES_IN_ORDER: readonly TransportMode[] = ['train', 'tram', 'bus', 'boat', 'cableway'];

interface VehicleSummaryProps {
  report: VehicleReport | undefined;
  hasFailed: boolean;
  /** The vehicles of `report` that are in view. */
  vehicles: readonly VehiclePosition[];
}

function ModeCounts({ vehicles }: Pick<VehicleSummaryProps, 'vehicles'>): ReactElement {
  const { t } = useTranslation('transit');
  const { modeLineColors } = useTheme();
  const { formatCount } = useFormatters();
  const counts = countVehiclesByMode(vehicles);
  const modes = MODES_IN_ORDER.filter((mode) => counts[mode] > 0);
  const label = modes.map((mode) => `${t(`modes.${mode}`)}: ${counts[mode]}`).join(', ');
  return (
    <View accessible accessibilityLabel={label} style={styles.counts}>
      {modes.map((mode) => (
        <View key={mode} style={styles.count}>
          <Icon name={mode} size={SIZE.smallIcon} tint={modeLineColors[mode]} />
          <Text variant="label">{formatCount(counts[mode])}</Text>
        </View>
      ))}
    </View>
  );
}

function SummarySkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock width="65%" height={20} />
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="80%" height={16} />
      </View>
    </Skeleton>
  );
}

export const VehicleSummary = memo(function VehicleSummary(props: VehicleSummaryProps): ReactElement {
  const { report, hasFailed, vehicles } = props;
  const { t } = useTranslation('map');
  const { formatCount, formatDate } = useFormatters();

  if (report?.source !== 'live' && report?.source !== 'snapshot') {
    if (report?.source !== 'boxTooWide' && !hasFailed) return <SummarySkeleton />;
    return (
      <View>
        <Text role="heading" variant="sectionTitle">
          {t('vehiclesUnavailable')}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {t(report?.source === 'boxTooWide' ? 'tooWideDetail' : 'failedDetail')}
        </Text>
      </View>
    );
  }
  const count = vehicles.length;
  return (
    <View>
      <Text role="heading" variant="sectionTitle">
        {count === 0 ? t('noVehicles') : t('vehicleCount', { count, formattedCount: formatCount(count) })}
      </Text>
      <Text variant="secondary" color="secondaryText" isTabular>
        {t('estimatedPositions', { time: formatZurichTime(report.computedAt) })}
      </Text>
      {count > 0 && <ModeCounts vehicles={vehicles} />}
      {report.source === 'snapshot' && report.snapshotDate !== null && (
        <Text variant="footnote" color="secondaryText" style={styles.snapshotDate}>
          {t('snapshotDate', { date: formatDate(report.snapshotDate) })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, marginTop: SPACING.small },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  snapshotDate: { marginTop: SPACING.small },
  skeleton: { gap: 10, paddingTop: SPACING.tiny },
});

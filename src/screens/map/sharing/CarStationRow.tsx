import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Position } from '../../../domain/geometry/position';
import { estimateWalk } from '../../../domain/sharedMobility/estimateWalk';
import { isOutdated } from '../../../domain/sharedMobility/isOutdated';
import type { CarStation } from '../../../domain/sharedMobility/types';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../i18n/useFormatters';
import { SIZE, SPACING } from '../../../theme/tokens';
import { formatStationName } from './stationTexts';

const SKELETON_TITLE_WIDTHS = ['70%', '55%', '62%'] as const;

interface CarStationRowProps {
  station: CarStation;
  origin: Position;
  /** False when `origin` is a point on the map, from which nobody walks. */
  showsWalkingTime: boolean;
  onPress(): void;
}

/** Not a `ListRow`: its value would wrap below long station names, and the distances could not be compared. */
export function CarStationRow({ station, origin, showsWalkingTime, onPress }: CarStationRowProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { formatDistance, formatDuration } = useFormatters();
  const isStationOutdated = useClockValue((now) => isOutdated(station, now));
  const { distanceMeters, durationMinutes } = estimateWalk(origin, station);
  const name = formatStationName(station, t);
  const details = [station.providerName, t('free', { count: station.freeCarCount })];
  if (isStationOutdated) details.push(t('outdated'));
  const distance = formatDistance(distanceMeters);
  const duration = showsWalkingTime ? formatDuration(durationMinutes) : null;
  const spokenDistance = duration ? t('walk', { distance, duration }) : distance;
  return (
    <Touchable accessibilityLabel={[name, ...details, spokenDistance].join(', ')} onPress={onPress} style={styles.row}>
      <Icon name="car" color="freeCar" />
      <View style={styles.titles}>
        <Text>{name}</Text>
        <Text variant="secondary" color="secondaryText">
          {details.join(' · ')}
        </Text>
      </View>
      <View style={styles.walk}>
        <Text>{distance}</Text>
        {duration && (
          <Text variant="secondary" color="secondaryText">
            {duration}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function CarListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {SKELETON_TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <SkeletonBlock width={SIZE.icon} height={SIZE.icon} />
          <View style={[styles.titles, styles.skeletonTitles]}>
            <SkeletonBlock width={titleWidth} height={16} />
            <SkeletonBlock width="40%" height={12} />
          </View>
          <SkeletonBlock width={48} height={16} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: SIZE.row, paddingVertical: SPACING.small },
  titles: { flex: 1 },
  skeletonTitles: { gap: 6 },
  walk: { alignItems: 'flex-end' },
});

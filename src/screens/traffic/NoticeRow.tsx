import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useValidityFormatters } from '../../components/transit/useValidityFormatters';
import type { Disruption } from '../../domain/disruptions/types';
import { SPACING } from '../../theme/tokens';
import { AffectedLines } from './AffectedLines';

const MAX_BADGE_COUNT = 6;
const MAX_STOP_COUNT = 4;
const SKELETON_TITLE_WIDTHS = ['80%', '60%', '72%'] as const;

function useStopSummary(stopNames: string[]): string {
  const { t } = useTranslation('traffic');
  if (stopNames.length <= MAX_STOP_COUNT) return stopNames.join(', ');
  const shownNames = stopNames.slice(0, MAX_STOP_COUNT - 1);
  return t('moreStops', { stops: shownNames.join(', '), stopCount: stopNames.length - shownNames.length });
}

export function NoticeRow({ disruption }: { disruption: Disruption }): ReactElement {
  const navigation = useNavigation();
  const [periodText] = useValidityFormatters().formatPeriods(disruption);
  const stopSummary = useStopSummary(disruption.stopNames);
  const details = [stopSummary, periodText].filter(Boolean);
  return (
    <Touchable
      accessibilityLabel={[disruption.title, ...disruption.lines, ...details].join(', ')}
      onPress={() => navigation.navigate('Notice', { disruption })}
      style={styles.row}
    >
      <View style={styles.content}>
        <Text>{disruption.title}</Text>
        <AffectedLines lines={disruption.lines} maxBadgeCount={MAX_BADGE_COUNT} />
        <View>
          {details.map((detail) => (
            <Text key={detail} variant="secondary" color="secondaryText">
              {detail}
            </Text>
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

export function NoticeListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {SKELETON_TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.skeletonRow}>
          <SkeletonBlock width={titleWidth} height={18} />
          <SkeletonBlock width={120} height={22} />
          <SkeletonBlock width="50%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: SPACING.medium },
  content: { flex: 1, gap: 6 },
  skeletonRow: { gap: SPACING.small, paddingTop: SPACING.section },
});

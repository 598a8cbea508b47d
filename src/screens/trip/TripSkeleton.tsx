import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TimelineRow } from '../../components/transit/TimelineRow';
import { SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const NAME_WIDTHS = ['55%', '40%', '65%', '45%', '60%', '50%'] as const;

export function TripSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <Skeleton>
      {NAME_WIDTHS.map((width, index) => (
        <TimelineRow
          key={width}
          node="minor"
          colorAbove={index === 0 ? null : colors.divider}
          colorBelow={index === NAME_WIDTHS.length - 1 ? null : colors.divider}
          time={
            <View style={styles.cell}>
              <SkeletonBlock width={42} height={14} />
            </View>
          }
        >
          <View style={styles.cell}>
            <SkeletonBlock width={width} height={14} />
          </View>
        </TimelineRow>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ cell: { minHeight: SIZE.touchTarget, paddingTop: SPACING.small } });

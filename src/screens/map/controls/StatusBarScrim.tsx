import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

/** Keeps the status bar legible over markers. */
export const StatusBarScrim = memo(function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={insets.top + SPACING.page}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.35} stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LegMode } from '../../domain/timetable/modes';
import { useFormatters } from '../../i18n/useFormatters';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Text } from '../Text';

interface PlatformLabelProps {
  mode: LegMode;
  platform: string | null;
  /** Shown struck through beside a changed platform. */
  previousPlatform?: string | null;
  /** The boarding platform has the accent fill, and so has any changed one. */
  isBoarding?: boolean;
}

export function PlatformLabel({
  mode,
  platform,
  previousPlatform,
  isBoarding,
}: PlatformLabelProps): ReactElement | null {
  const styles = useStyles();
  const { formatPlatform } = useFormatters();
  if (platform === null) return null;
  if (!isBoarding && !previousPlatform) {
    return (
      <Text variant="secondary" color="secondaryText">
        {formatPlatform(mode, platform)}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      {previousPlatform ? (
        <Text variant="secondaryStrong" color="danger" isStruckThrough>
          {formatPlatform(mode, previousPlatform)}
        </Text>
      ) : null}
      <View style={styles.badge}>
        <Text variant="secondaryStrong" color="onAccent">
          {formatPlatform(mode, platform)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: 6 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.platform,
    backgroundColor: colors.accent,
  },
}));

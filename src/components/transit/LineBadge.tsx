import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TransportMode } from '../../domain/timetable/modes';
import { useFormatters } from '../../i18n/useFormatters';
import { MODE_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface LineBadgeProps {
  mode: TransportMode;
  line: string;
  isCancelled?: boolean;
}

export function LineBadge({ mode, line, isCancelled }: LineBadgeProps): ReactElement {
  const styles = useStyles();
  const { formatLine } = useFormatters();
  const color = isCancelled ? 'secondaryText' : 'onMode';
  return (
    <View
      testID={`line-badge-${mode}`}
      style={[styles.badge, isCancelled ? styles.cancelled : { backgroundColor: MODE_COLORS[mode] }]}
    >
      <Icon name={mode} size={14} color={color} />
      <Text variant="badge" color={color} style={styles.label}>
        {formatLine({ mode, line })}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: 22,
    maxWidth: '100%',
    paddingLeft: 5,
    paddingRight: 7,
    borderRadius: RADIUS.badge,
  },
  cancelled: { backgroundColor: colors.surfaceFill },
  label: { flexShrink: 1 },
}));

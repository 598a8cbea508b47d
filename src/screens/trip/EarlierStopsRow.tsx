import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TimelineRow } from '../../components/transit/TimelineRow';
import { SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Stands for the collapsed stops at the start of a trip. */
export function EarlierStopsRow({ stopCount, onPress }: { stopCount: number; onPress(): void }): ReactElement {
  const { t } = useTranslation('departures');
  const { colors } = useTheme();
  const label = t('earlierStops', { count: stopCount });
  return (
    <Touchable accessibilityLabel={label} aria-expanded={false} onPress={onPress}>
      <TimelineRow node="minor" colorAbove={null} colorBelow={colors.border}>
        <View style={styles.content}>
          <Text variant="secondary" color="secondaryText" style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-down" size={SIZE.smallIcon} color="secondaryText" />
        </View>
      </TimelineRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: SIZE.touchTarget,
    paddingBottom: SPACING.large,
  },
  label: { flexShrink: 1 },
});

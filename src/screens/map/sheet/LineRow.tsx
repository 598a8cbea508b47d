import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { LineBadge } from '../../../components/transit/LineBadge';
import type { TransportMode } from '../../../domain/timetable/modes';
import { SIZE, SPACING } from '../../../theme/tokens';

interface LineRowProps {
  mode: TransportMode;
  line: string;
  title: string;
  subtitle?: string;
  value: string;
  accessibilityLabel: string;
  onPress(): void;
}

export function LineRow({ mode, line, title, subtitle, value, ...touchableProps }: LineRowProps): ReactElement {
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <View style={styles.badge}>
        <LineBadge mode={mode} line={line} />
      </View>
      <View style={styles.title}>
        <Text>{title}</Text>
        {subtitle && (
          <Text variant="footnote" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      <Text variant="secondary" color="secondaryText" isTabular>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.small,
    minHeight: SIZE.row,
    paddingVertical: SPACING.small,
  },
  badge: { minWidth: 60, alignItems: 'flex-start' },
  title: { flexGrow: 1, flexBasis: 100 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'accessibilityLabel'> {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Replaces the chevron; null leaves it out. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, icon, titleColor, iconColor = titleColor, accessory, onPress, ...ariaProps } = props;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />;
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text color={titleColor}>{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="secondary" color="secondaryText" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.row} {...ariaProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: SIZE.row, paddingVertical: SPACING.small },
  // The value wraps below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});

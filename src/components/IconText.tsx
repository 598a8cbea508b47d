import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  color?: ColorName;
  children: string;
}

/** A secondary line that starts with an icon. */
export function IconText({ icon, color = 'secondaryText', children }: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={SIZE.smallIcon} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.tiny },
  text: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SHADOW, SIZE } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, variant !== 'plain' && styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={variant === 'plain' ? SIZE.icon : 20} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
  filled: { backgroundColor: colors.surfaceFill },
  floating: { backgroundColor: colors.surface, boxShadow: SHADOW.floating },
}));

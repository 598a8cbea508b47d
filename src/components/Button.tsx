import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'secondary';

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'inverseText',
  outline: 'text',
  danger: 'danger',
  secondary: 'text',
};

export function Button({ label, onPress, variant = 'primary', icon, disabled, style }: ButtonProps): ReactElement {
  const styles = useStyles();
  const labelColor = disabled ? 'secondaryText' : LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <Text
        variant={variant === 'secondary' ? 'secondaryStrong' : 'bodyStrong'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: SIZE.primaryButton,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.text },
  outline: { borderWidth: 1, borderColor: colors.border },
  danger: { borderWidth: 1, borderColor: colors.danger },
  secondary: { minHeight: SIZE.touchTarget, backgroundColor: colors.surfaceFill },
  disabled: { backgroundColor: colors.surfaceFill, borderWidth: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));

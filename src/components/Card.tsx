import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  accessibilityLabel: string;
  testID?: string;
  onPress(): void;
  /** `hero` is the one large card of a screen. `compact` is a row that starts with a `Thumbnail`. */
  variant?: 'hero' | 'regular' | 'compact';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'regular', style, ...touchableProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <Touchable feedback="scale" style={[styles.card, styles[variant], style]} {...touchableProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOW.card },
  hero: { borderRadius: RADIUS.hero, padding: SPACING.card },
  regular: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.large },
  compact: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.small },
}));

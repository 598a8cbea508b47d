import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses tabular figures, as every time does. */
  isTabular?: boolean;
  isStruckThrough?: boolean;
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', isTabular, isStruckThrough, style, ...nativeProps } = props;
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a word that is wider than its row break.
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});

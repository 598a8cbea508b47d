import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../theme/typography';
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
  const isTitle = variant === 'tabTitle' || variant === 'pageTitle';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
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

import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, DARK_MODE_LINE_COLORS, LIGHT_COLORS, MODE_COLORS, type Colors, type ModeColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Mode colours for lines and dots on the background. */
  modeLineColors: ModeColors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, modeLineColors: MODE_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, modeLineColors: DARK_MODE_LINE_COLORS };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once a theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold };

/** The weight is in the family name; `fontWeight` would make Android fall back to the system font. */
export const FONT_FAMILY = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TYPOGRAPHY = {
  tabTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 29.5, lineHeight: 36, letterSpacing: -0.6 },
  pageTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 25, lineHeight: 31, letterSpacing: -0.4 },
  time: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  sectionTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 17 },
  footnote: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 17 },
  tabLabel: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Layouts hold up to this system text scale. */
export const MAX_FONT_SCALE = 2;
const MAX_LARGE_FONT_SCALE = 1.4;

/** Titles and times are large already and scale less, as they do in iOS. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.time.fontSize ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE;
}

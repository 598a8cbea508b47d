import { Easing } from 'react-native-reanimated';

export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, card: 20, page: 24, section: 32 } as const;

export const RADIUS = { badge: 6, platform: 8, control: 12, card: 20, hero: 24, capsule: 999 } as const;

export const SIZE = { touchTarget: 44, primaryButton: 48, row: 56, icon: 24, smallIcon: 16, thumbnail: 44 } as const;

/** `card` is for cards that can be tapped, and `floating` for what lies above the content. */
export const SHADOW = {
  card: '0 0 0 1px rgba(0, 0, 0, 0.035), 0 6px 20px rgba(0, 0, 0, 0.1)',
  floating: '0 1px 3px rgba(0, 0, 0, 0.08), 0 3px 12px rgba(0, 0, 0, 0.16)',
  thumb: '0 1px 3px rgba(0, 0, 0, 0.14)',
} as const;

// Reanimated skips both timings when the system's reduce-motion setting is on.
const EASING = Easing.bezier(0.2, 0, 0, 1);
export const MOTION = {
  fast: { duration: 160, easing: EASING },
  regular: { duration: 240, easing: EASING },
} as const;

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../../platform/map/MapProps';
import { SIZE, SPACING } from '../../../theme/tokens';

const CHIP_ROW_HEIGHT = SIZE.touchTarget + 2 * SPACING.medium;
const COLLAPSED_SHEET_HEIGHT = 128;
const HALF_SHEET_HEIGHT = 248;
const MAX_SHEET_FONT_SCALE = 1.4;
const MAX_HALF_SHEET_SHARE = 0.38;

export const SHEET_INDICES = { collapsed: 0, half: 1, expanded: 2 } as const;

/** The heights that the controls cover, in points. */
export interface MapLayout {
  headerHeight: number;
  collapsedSheetHeight: number;
  halfSheetHeight: number;
  /** The part of the sheet that lies under the home indicator. */
  bottomInset: number;
}

/** The expanded sheet hides the map, so it keeps the padding of the half one. */
export function getMapPadding(layout: MapLayout, sheetIndex: number): MapPadding {
  const bottom = sheetIndex === SHEET_INDICES.collapsed ? layout.collapsedSheetHeight : layout.halfSheetHeight;
  return { top: layout.headerHeight, bottom };
}

/** The tab bar covers the bottom safe area where there is one. */
export function useMapLayout({ hasTabBar }: { hasTabBar: boolean }): MapLayout {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return useMemo(() => {
    const scale = Math.min(Math.max(1, fontScale), MAX_SHEET_FONT_SCALE);
    return {
      headerHeight: insets.top + CHIP_ROW_HEIGHT,
      collapsedSheetHeight: COLLAPSED_SHEET_HEIGHT * scale + bottomInset,
      halfSheetHeight: Math.min(HALF_SHEET_HEIGHT * scale, height * MAX_HALF_SHEET_SHARE) + bottomInset,
      bottomInset,
    };
  }, [insets.top, bottomInset, height, fontScale]);
}

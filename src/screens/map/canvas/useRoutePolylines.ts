import { useMemo } from 'react';
import type { MapRoute } from '../../../domain/map/mapRoute';
import type { MapPolyline } from '../../../platform/map/MapProps';
import { useTheme } from '../../../theme/useTheme';

const RIDE_WIDTH = 5;
const WALK_WIDTH = 3;

export function useRoutePolylines(route: MapRoute | null): MapPolyline[] {
  const { colors, modeLineColors } = useTheme();
  return useMemo(
    () =>
      (route?.sections ?? []).map(({ mode, path }, index) => ({
        id: `section-${index}`,
        path,
        color: mode === 'walk' ? colors.secondaryText : modeLineColors[mode],
        width: mode === 'walk' ? WALK_WIDTH : RIDE_WIDTH,
        isDashed: mode === 'walk',
      })),
    [route, colors, modeLineColors],
  );
}

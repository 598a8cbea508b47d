import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import type { Size } from '../../../domain/geometry/mercator';
import { useTheme } from '../../../theme/useTheme';

export const RIDER_MARKER_SIZE: Size = { width: 40, height: 40 };

export function RiderMarker(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...RIDER_MARKER_SIZE} viewBox="-20 -20 40 40">
      <Circle r={20} fill={colors.accent} opacity={0.32} />
      <Circle r={10} fill={colors.onMode} stroke={colors.onAccent} strokeWidth={1.5} />
      <Circle r={7} fill={colors.accent} />
    </Svg>
  );
}

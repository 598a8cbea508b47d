import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export const ICON_FONT_ASSETS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** Means of transport come from MaterialCommunityIcons, and every other icon from Ionicons. */
const TRANSPORT_GLYPHS = {
  train: 'train',
  bus: 'bus',
  tram: 'tram',
  boat: 'ferry',
  cableway: 'gondola',
  walk: 'walk',
  car: 'car',
  bookedCar: 'car-off',
  bike: 'bike',
} as const;

type TransportIconName = keyof typeof TRANSPORT_GLYPHS;

export type IconName = TransportIconName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with a mode colour. */
  tint?: string;
}

function isTransportIconName(name: IconName): name is TransportIconName {
  return name in TRANSPORT_GLYPHS;
}

/** Icons are decorative: the control around one carries the label. */
export function Icon({ name, size = SIZE.icon, color = 'text', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyphProps = { size, color: tint ?? colors[color], 'aria-hidden': true };
  return isTransportIconName(name) ? (
    <MaterialCommunityIcons name={TRANSPORT_GLYPHS[name]} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}

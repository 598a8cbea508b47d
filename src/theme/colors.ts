import type { TransportMode } from '../domain/timetable/modes';

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  text: '#222222',
  /** Text on a fill in the `text` colour. */
  inverseText: '#FFFFFF',
  secondaryText: '#6A6A6A',
  fill: '#F2F2F2',
  /** A fill on `surface`, which in the dark theme has the colour of `fill`. */
  surfaceFill: '#F2F2F2',
  /** The selected part of a control whose track is `fill`. */
  thumb: '#FFFFFF',
  divider: '#EBEBEB',
  border: '#DDDDDD',
  fieldBorder: '#929292',
  accent: '#FFD43B',
  onAccent: '#4A3B00',
  softAccent: '#FFF3C4',
  onSoftAccent: '#4A3B00',
  danger: '#C13515',
  softDanger: '#FFF1EE',
  freeCar: '#15803D',
  bookedCar: '#929292',
  /** Text on a mode colour. */
  onMode: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#1C1C1E',
  surface: '#2C2C2E',
  text: '#F2F2F2',
  inverseText: '#1C1C1E',
  secondaryText: '#A8A8AD',
  fill: '#2C2C2E',
  surfaceFill: '#38383A',
  thumb: '#48484A',
  divider: '#38383A',
  border: '#48484A',
  fieldBorder: '#8E8E93',
  accent: '#FFD43B',
  onAccent: '#4A3B00',
  softAccent: '#3D3510',
  onSoftAccent: '#FFD43B',
  danger: '#FF8A70',
  softDanger: '#3F2620',
  freeCar: '#4ADE80',
  bookedCar: '#8E8E93',
  onMode: '#FFFFFF',
};

export type ModeColors = Record<TransportMode, string>;

/** Fills under `onMode` text, in both themes. */
export const MODE_COLORS: ModeColors = {
  train: '#C8102E',
  tram: '#6B3FA0',
  bus: '#1F5FBF',
  boat: '#0B7285',
  cableway: '#8A5A2B',
};

/** Thin lines and dots need lighter mode colours on a dark background. */
export const DARK_MODE_LINE_COLORS: ModeColors = {
  train: '#F2556C',
  tram: '#A985DB',
  bus: '#5B96F0',
  boat: '#2FB0C7',
  cableway: '#C99459',
};

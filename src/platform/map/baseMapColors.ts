export interface BaseMapColors {
  land: string;
  water: string;
  road: string;
  border: string;
  label: string;
}

const LIGHT_COLORS: BaseMapColors = {
  land: '#F3F2ED',
  water: '#C9E1F0',
  road: '#FFFFFF',
  border: '#CFCEC6',
  label: '#6A6A6A',
};

const DARK_COLORS: BaseMapColors = {
  land: '#232325',
  water: '#1B3242',
  road: '#343437',
  border: '#55555A',
  label: '#A8A8AD',
};

/** The base map is muted, so that the colours of the transport modes stand out. */
export function getBaseMapColors(isDark: boolean): BaseMapColors {
  return isDark ? DARK_COLORS : LIGHT_COLORS;
}

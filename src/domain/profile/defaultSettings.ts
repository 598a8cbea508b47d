import { TRANSPORT_MODES, type TransportMode } from '../timetable/modes';
import { MAP_LAYERS, type Settings } from './types';

/** The modes that `Settings.defaultModes` can hold. */
export const LAND_MODES: TransportMode[] = TRANSPORT_MODES.filter((mode) => mode !== 'boat');

export const DEFAULT_SETTINGS: Settings = {
  learningEnabled: true,
  defaultModes: LAND_MODES,
  boatsIncluded: false,
  lastOrigin: null,
  visibleMapLayers: [...MAP_LAYERS],
};

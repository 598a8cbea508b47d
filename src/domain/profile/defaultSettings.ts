import { MAP_LAYERS, type Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  learningEnabled: true,
  defaultModes: ['train', 'bus', 'tram', 'cableway'],
  boatsIncluded: false,
  lastOrigin: null,
  visibleMapLayers: [...MAP_LAYERS],
};

import { createRef } from 'react';
import { Text } from 'react-native';
import type { MapHandle, MapMarker, MapProps } from '../../src/platform/map/MapProps';

export function buildMapMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    id: 'tram-9',
    position: { lat: 46.95, lon: 7.44 },
    size: { width: 44, height: 44 },
    content: <Text>9</Text>,
    contentKey: 'north',
    zIndex: 1,
    accessibilityLabel: 'Tram 9',
    ...overrides,
  };
}

export function buildMapProps(overrides: Partial<MapProps> = {}) {
  return {
    initialCamera: { center: { lat: 46.95, lon: 7.44 }, zoom: 8 },
    padding: { top: 100, bottom: 300 },
    markers: [],
    polylines: [],
    ...overrides,
    ref: createRef<MapHandle>(),
    onCameraMove: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onTilesLoaded: jest.fn(),
  };
}

import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { TILE_SIZE } from '../../domain/geometry/mercator';
import { METERS_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '../../domain/geometry/position';
import { createLatLng } from './googleGeometry';
import type { MapPolyline } from './MapProps';

interface GooglePolylineProps {
  polyline: MapPolyline;
  zoom: number;
}

/** Android measures a dash pattern in pixels, and iOS in metres on the ground. */
function getDashUnitsPerPoint(lat: number, zoom: number): number {
  if (Platform.OS === 'android') return PixelRatio.get();
  return (360 * METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom);
}

export function GooglePolyline({ polyline, zoom }: GooglePolylineProps): ReactElement | null {
  const { path, color, width, isDashed } = polyline;
  if (path.length < 2) return null;
  const dashLength = width * getDashUnitsPerPoint(path[0].lat, zoom);
  return (
    <Polyline
      // Neither platform removes the dash pattern of a mounted polyline.
      key={isDashed ? 'dashed' : 'solid'}
      coordinates={path.map(createLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? [dashLength, dashLength] : undefined}
    />
  );
}

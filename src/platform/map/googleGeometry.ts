import type { Camera as GoogleCamera, LatLng, Region } from 'react-native-maps';
import { createProjection, TILE_SIZE, type Camera, type Size, type Viewport } from '../../domain/geometry/mercator';
import type { Position } from '../../domain/geometry/position';
import type { MapPadding } from './MapProps';

/** What both Google Maps SDKs call the visible region: the area inside the padding. */
export interface VisibleBounds {
  northEast: LatLng;
  southWest: LatLng;
}

export function createLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Android throws on a camera without `heading` or `pitch`. */
export function createGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: createLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** The latitude of a region is the mean of its edges, which is not its centre on a Mercator map. */
export function getRegionBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): VisibleBounds {
  return {
    northEast: { latitude: latitude + latitudeDelta / 2, longitude: longitude + longitudeDelta / 2 },
    southWest: { latitude: latitude - latitudeDelta / 2, longitude: longitude - longitudeDelta / 2 },
  };
}

/** The viewport of the whole view; null while the map or the view has no size. */
export function getViewport({ northEast, southWest }: VisibleBounds, padding: MapPadding, size: Size): Viewport | null {
  const longitudeSpan = northEast.longitude - southWest.longitude;
  if (!(longitudeSpan > 0 && size.width > 0)) return null;
  const zoom = Math.log2((360 * size.width) / (TILE_SIZE * longitudeSpan));
  // The northern edge lies `padding.top` below the top of the view; the view's centre follows from there.
  const northernEdge = { lat: northEast.latitude, lon: southWest.longitude + longitudeSpan / 2 };
  const { unprojectPoint } = createProjection({ center: northernEdge, zoom, size });
  return { center: unprojectPoint({ x: size.width / 2, y: size.height - padding.top }), zoom, size };
}

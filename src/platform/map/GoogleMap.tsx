import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../../theme/useTheme';
import { getBaseMapColors } from './baseMapColors';
import { createMapStyle } from './createMapStyle';
import { createMarkerRegistry } from './createMarkerRegistry';
import { GoogleMarker } from './GoogleMarker';
import { GooglePolyline } from './GooglePolyline';
import type { MapProps } from './MapProps';
import { useGoogleCamera } from './useGoogleCamera';
import { MAX_ZOOM, MIN_ZOOM } from './zoomRange';

export function GoogleMap({ ref, ...props }: MapProps): ReactElement {
  const { markers, polylines, onMarkerPress, onTilesLoaded } = props;
  const { isDark } = useTheme();
  const mapView = useRef<MapView>(null);
  const { idleZoom, moveCamera, cameraProps } = useGoogleCamera(mapView, props);
  const [registry] = useState(createMarkerRegistry);
  useImperativeHandle(ref, () => ({ moveCamera, moveMarker: registry.moveMarker }));

  // A marker that changes its index is removed from the native map and added again, which flickers.
  const sortedMarkers = [...markers].sort((first, second) => (first.id < second.id ? -1 : 1));

  return (
    <MapView
      ref={mapView}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      customMapStyle={createMapStyle(getBaseMapColors(isDark))}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      // Android only: on iOS, react-native-maps always lets Google Maps centre a pressed marker.
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapLoaded={() => onTilesLoaded()}
      onMarkerPress={({ nativeEvent }) => onMarkerPress(nativeEvent.id)}
      {...cameraProps}
    >
      {polylines.map((polyline) => (
        <GooglePolyline key={polyline.id} polyline={polyline} zoom={idleZoom} />
      ))}
      {sortedMarkers.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} registry={registry} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

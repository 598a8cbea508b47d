import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';
import { useTheme } from '../../theme/useTheme';
import type { MarkerRegistry } from './createMarkerRegistry';
import { createLatLng } from './googleGeometry';
import type { MapMarker } from './MapProps';

interface GoogleMarkerProps {
  marker: MapMarker;
  registry: MarkerRegistry;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for the first layout of the content and for its icon font. */
const INITIAL_TRACKING_MS = 500;

/** Each poll and each pan creates all markers again, most of them with the same values. */
function hasSameMarker({ marker: previous }: GoogleMarkerProps, { marker: next }: GoogleMarkerProps): boolean {
  return (
    previous.contentKey === next.contentKey &&
    previous.position.lat === next.position.lat &&
    previous.position.lon === next.position.lon &&
    previous.zIndex === next.zIndex &&
    previous.accessibilityLabel === next.accessibilityLabel
  );
}

/** Google Maps shows a bitmap of the content. It is a child view because `image` and `icon` do not load on iOS. */
export const GoogleMarker = memo(function GoogleMarker({ marker, registry }: GoogleMarkerProps): ReactElement {
  const { isDark } = useTheme();
  const nativeMarker = useRef<NativeMarker>(null);
  // A marker that tracks view changes takes a new bitmap on every frame.
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), INITIAL_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isTracking) nativeMarker.current?.redraw();
  }, [isTracking, marker.contentKey, isDark]);

  useEffect(
    () => registry.addMarker(marker.id, (position) => nativeMarker.current?.setCoordinates(createLatLng(position))),
    [registry, marker.id],
  );

  return (
    <Marker
      ref={nativeMarker}
      identifier={marker.id}
      coordinate={createLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.accessibilityLabel}
    >
      {/* Android takes the size of the bitmap from the first native child. */}
      <View style={marker.size} collapsable={false}>
        {marker.content}
      </View>
    </Marker>
  );
}, hasSameMarker);

import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Projection } from '../../src/domain/geometry/mercator';
import type { MarkerRegistry } from '../../src/platform/map/createMarkerRegistry';
import type { MapMarker } from '../../src/platform/map/MapProps';

interface FakeMarkerProps {
  marker: MapMarker;
  registry: MarkerRegistry;
  projection: Projection;
  onPress(): void;
}

export function FakeMarker({ marker, registry, projection, onPress }: FakeMarkerProps): ReactElement {
  // As on a native marker, an imperative move lasts until the `position` prop changes its value.
  const positionKey = `${marker.position.lat},${marker.position.lon}`;
  const [move, setMove] = useState({ positionKey, position: marker.position });
  useEffect(
    () => registry.addMarker(marker.id, (position) => setMove({ positionKey, position })),
    [registry, marker.id, positionKey],
  );

  const { x, y } = projection.projectPosition(move.positionKey === positionKey ? move.position : marker.position);
  const transform = [{ translateX: x - marker.size.width / 2 }, { translateY: y - marker.size.height / 2 }];
  return (
    <Pressable
      role="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={onPress}
      style={[styles.marker, marker.size, { zIndex: marker.zIndex, transform }]}
    >
      {marker.content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
});

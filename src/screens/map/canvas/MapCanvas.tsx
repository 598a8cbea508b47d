import { useMemo, useRef, type ComponentType, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point, Viewport } from '../../../domain/geometry/mercator';
import { advanceSelection } from '../../../domain/map/advanceSelection';
import { findHitTarget } from '../../../domain/map/hitTest';
import type { MapRoute } from '../../../domain/map/mapRoute';
import type { MapStop } from '../../../domain/map/mapStops';
import type { Projected } from '../../../domain/map/projectItems';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useDependencies } from '../../../hooks/useDependencies';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { MapHandle, MapProps } from '../../../platform/map/MapProps';
import type { MapCamera } from '../hooks/useMapCamera';
import type { MapContent } from '../hooks/useMapContent';
import type { StationOffer } from '../hooks/useMapOffers';
import type { MapSelection } from '../hooks/useMapSelection';
import { useOpenStop } from '../hooks/useOpenStop';
import type { TileStatus } from '../hooks/useTileStatus';
import { DotLayer, type DotLayerHandle } from './DotLayer';
import { useMapMarkers } from './useMapMarkers';
import { useMarkerAnimation } from './useMarkerAnimation';
import { useMarkerSelection } from './useMarkerSelection';
import { useRoutePolylines } from './useRoutePolylines';

type MapItem = VehiclePosition | MapStop | StationOffer;

interface MapCanvasProps {
  MapView: ComponentType<MapProps>;
  mapRef: RefObject<MapHandle | null>;
  camera: MapCamera;
  content: MapContent;
  selection: MapSelection;
  route: MapRoute | null;
  tiles: TileStatus;
  /** Fires repeatedly while the rider pans or zooms. */
  onGesture(): void;
}

/** The map view with its markers, route and dots. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { MapView, mapRef, camera, content, selection, route, tiles, onGesture } = props;
  const { viewport } = camera;
  const { getCurrentTime } = useDependencies();
  const dotLayerRef = useRef<DotLayerHandle>(null);
  const { fix: riderPosition } = useDeviceLocation();
  const openStop = useOpenStop();

  const selectedId = selection.vehicle?.tripId ?? selection.offer?.id ?? null;
  const stops = useMemo(() => [...(route?.stops ?? []), ...content.stops], [route, content.stops]);
  // A station that was chosen from the list has a marker even while its layer is off.
  const offers = useMemo(
    () => [...(selection.offer ? [selection.offer] : []), ...content.offers],
    [selection.offer, content.offers],
  );
  const shown = useMarkerSelection({ viewport, vehicles: content.vehicles, stops, offers, riderPosition, selectedId });
  const markers = useMapMarkers(shown, riderPosition, selectedId);
  const polylines = useRoutePolylines(route);
  useMarkerAnimation(mapRef, shown.vehicles, viewport);

  function handleItemPress(item: MapItem | undefined): void {
    if (item === undefined) selection.clear();
    else if ('tripId' in item) selection.selectVehicle(item);
    else if ('station' in item) selection.selectStation(item.station);
    else openStop(item);
  }

  function handlePress(point: Point): void {
    if (viewport === null) return;
    const { vehicles, dots } = advanceSelection(shown, viewport, getCurrentTime().getTime());
    const targets: Projected<MapItem>[] = [...vehicles, ...shown.offers, ...shown.stops, ...dots];
    handleItemPress(findHitTarget(targets, point)?.item);
  }

  function handleMarkerPress(id: string): void {
    const target =
      shown.vehicles.find(({ item }) => item.tripId === id) ??
      [...shown.stops, ...shown.offers].find(({ item }) => item.id === id);
    if (target) handleItemPress(target.item);
    // The rider's marker passes the press on to what lies under it.
    else if (shown.rider) handlePress(shown.rider);
  }

  function handleCameraMove(currentViewport: Viewport, isGesture: boolean): void {
    dotLayerRef.current?.followCamera(currentViewport);
    if (isGesture) onGesture();
  }

  return (
    <View style={styles.canvas}>
      <MapView
        key={tiles.attemptIndex}
        ref={mapRef}
        initialCamera={camera.focus}
        padding={camera.padding}
        markers={markers}
        polylines={polylines}
        onCameraMove={handleCameraMove}
        onCameraIdle={camera.setViewport}
        onPress={handlePress}
        onMarkerPress={handleMarkerPress}
        onTilesLoaded={tiles.markLoaded}
      />
      {viewport && <DotLayer ref={dotLayerRef} selection={shown} viewport={viewport} isDimmed={polylines.length > 0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});

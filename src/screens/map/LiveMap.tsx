import { useMemo, useRef, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import type { Camera } from '../../domain/geometry/mercator';
import { createVehicleRoute, type MapRoute } from '../../domain/map/mapRoute';
import { useVehicleRoute } from '../../hooks/queries/useVehicleRoute';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import type { MapHandle, MapProps } from '../../platform/map/MapProps';
import { MapCanvas } from './canvas/MapCanvas';
import { getFeedStatus } from './controls/getFeedStatus';
import { MapHeader } from './controls/MapHeader';
import { MapToast } from './controls/MapToast';
import { StatusBarScrim } from './controls/StatusBarScrim';
import { StatusPill } from './controls/StatusPill';
import { useMapCamera } from './hooks/useMapCamera';
import { useMapContent } from './hooks/useMapContent';
import { getMapPadding, type MapLayout } from './hooks/useMapLayout';
import { useMapSelection } from './hooks/useMapSelection';
import { useRecenter } from './hooks/useRecenter';
import { useSheetIndex } from './hooks/useSheetIndex';
import { useTileStatus } from './hooks/useTileStatus';
import { StationDetail } from './sharing/StationDetail';
import { MapSheet } from './sheet/MapSheet';
import type { SheetContext } from './sheet/Overview';
import { VehicleDetails } from './sheet/VehicleDetails';

interface LiveMapProps {
  MapView: ComponentType<MapProps>;
  layout: MapLayout;
  initialCamera: Camera;
  initialSheetIndex: number;
  /** Drawn while no selected vehicle has a route. A map without one centres on the rider's first position. */
  route?: MapRoute;
  /** Shows a back button. */
  onBack?(): void;
  /** The sheet's content while nothing is selected. */
  renderOverview(context: SheetContext): ReactNode;
}

export function LiveMap(props: LiveMapProps): ReactElement {
  const { MapView, layout, initialCamera, initialSheetIndex, route, onBack, renderOverview } = props;
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const { isOnline } = useNetworkStatus();
  const { fix } = useDeviceLocation();
  const mapRef = useRef<MapHandle>(null);
  const sheet = useSheetIndex(initialSheetIndex);
  const camera = useMapCamera(mapRef, initialCamera, getMapPadding(layout, sheet.index));
  const content = useMapContent(camera);
  const selection = useMapSelection(camera, content, sheet.setHasSelection);
  const recenter = useRecenter(camera, route === undefined);
  const tiles = useTileStatus();

  const { vehicle, offer, following } = selection;
  const routeQuery = useVehicleRoute(vehicle?.tripId ?? null);
  const vehicleMode = vehicle?.mode;
  const vehicleRoute = useMemo(
    () => routeQuery.data && vehicleMode && createVehicleRoute(routeQuery.data, vehicleMode),
    [routeQuery.data, vehicleMode],
  );
  const feedStatus = content.vehicleQuery && getFeedStatus(content.vehicleQuery, isOnline);

  function handleGesture(): void {
    following.stop();
    recenter.cancel();
  }

  function handleRecenter(): void {
    following.stop();
    void recenter.recenter();
  }

  function renderSheetContent(): ReactNode {
    if (offer) return <StationDetail station={offer.station} riderPosition={fix} onClose={selection.clear} />;
    if (!vehicle) return renderOverview({ camera, content, selection });
    return (
      <VehicleDetails
        vehicle={vehicle}
        isMissing={selection.isVehicleMissing}
        routeQuery={routeQuery}
        following={following}
        onClose={selection.clear}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <MapCanvas
        MapView={MapView}
        mapRef={mapRef}
        camera={camera}
        content={content}
        selection={selection}
        route={vehicleRoute ?? route ?? null}
        tiles={tiles}
        onGesture={handleGesture}
      />
      <StatusBarScrim />
      <View style={[styles.header, { top: insets.top }]}>
        <MapHeader onBack={onBack} />
        {feedStatus && <StatusPill status={feedStatus} />}
      </View>
      <MapSheet
        layout={layout}
        index={sheet.index}
        onIndexChange={sheet.setIndex}
        contentKey={offer?.id ?? vehicle?.tripId ?? 'overview'}
        button={
          <IconButton
            icon="navigate-outline"
            variant="floating"
            accessibilityLabel={t('recenter')}
            onPress={handleRecenter}
          />
        }
        toast={<MapToast recenter={recenter} tiles={tiles} requests={content.requests} />}
      >
        {renderSheetContent()}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});

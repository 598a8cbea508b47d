import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StackPage } from '../../components/pages/StackPage';
import type { Position } from '../../domain/geometry/position';
import { fitCamera } from '../../domain/map/camera';
import { createConnectionRoute, createStopRoute, getLegStops } from '../../domain/map/mapRoute';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import type { MapCamera } from './hooks/useMapCamera';
import { getMapPadding, SHEET_INDICES, useMapLayout } from './hooks/useMapLayout';
import { LiveMap } from './LiveMap';
import { MapUnavailable } from './MapUnavailable';
import { NearbyVehicles } from './sheet/NearbyList';
import { RouteSummary } from './sheet/RouteSummary';
import { StopSummary } from './sheet/StopSummary';

/** The live map with a connection's route, or centred on a stop. */
export function RouteMapScreen({ navigation, route: { params } }: ScreenProps<'RouteMap'>): ReactElement {
  const { MapView } = useDependencies();
  const layout = useMapLayout({ hasTabBar: false });
  const { width, height } = useWindowDimensions();
  const route = useMemo(
    () => ('connection' in params ? createConnectionRoute(params.connection) : createStopRoute(params.stop)),
    [params],
  );
  const initialSheetIndex =
    'connection' in params && params.connection.transfers > 0 ? SHEET_INDICES.half : SHEET_INDICES.collapsed;

  function showPositions({ moveCamera, padding }: MapCamera, positions: readonly Position[]): void {
    const { center, zoom } = fitCamera(positions, { width, height }, padding);
    moveCamera(center, zoom);
  }

  if (MapView === null) {
    return (
      <StackPage>
        <MapUnavailable />
      </StackPage>
    );
  }
  return (
    <LiveMap
      MapView={MapView}
      layout={layout}
      initialCamera={fitCamera(route.stops, { width, height }, getMapPadding(layout, initialSheetIndex))}
      initialSheetIndex={initialSheetIndex}
      route={route}
      onBack={navigation.goBack}
      renderOverview={({ camera, content, selection }) => (
        <>
          {'connection' in params ? (
            <RouteSummary
              connection={params.connection}
              onRidePress={(ride) => showPositions(camera, getLegStops(ride))}
            />
          ) : (
            <StopSummary stop={params.stop} />
          )}
          <NearbyVehicles items={content.vehicles} center={camera.focus.center} onPress={selection.selectVehicle} />
        </>
      )}
    />
  );
}

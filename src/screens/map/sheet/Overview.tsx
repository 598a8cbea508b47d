import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../../domain/geometry/position';
import { MIN_ZOOM } from '../../../domain/map/zoomLevels';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { MapCamera } from '../hooks/useMapCamera';
import type { MapContent } from '../hooks/useMapContent';
import type { MapSelection } from '../hooks/useMapSelection';
import { useOpenStop } from '../hooks/useOpenStop';
import { NearestCars } from '../sharing/NearestCars';
import { NearbyStops, NearbyVehicles } from './NearbyList';
import { VehicleSummary } from './VehicleSummary';

export interface SheetContext {
  camera: MapCamera;
  content: MapContent;
  selection: MapSelection;
}

interface OverviewProps extends SheetContext {
  carAreaCenter: Position | null;
  onChangeCarAreaCenter(center: Position | null): void;
}

/** The tab's sheet without a selection. It leads with the cars when the map shows them, and else with the vehicles. */
export function Overview(props: OverviewProps): ReactElement {
  const { camera, content, selection, carAreaCenter, onChangeCarAreaCenter } = props;
  const { vehicleQuery, vehicles } = content;
  const { fix } = useDeviceLocation();
  const openStop = useOpenStop();
  const leadsWithCars = camera.focus.zoom >= MIN_ZOOM.offers && content.layers.includes('cars');
  const summary = vehicleQuery && (
    <VehicleSummary
      report={vehicleQuery.report}
      hasFailed={Boolean(vehicleQuery.error ?? vehicleQuery.report?.error)}
      vehicles={vehicles}
    />
  );
  return (
    <>
      {!leadsWithCars && summary && <View style={styles.leadingSummary}>{summary}</View>}
      <NearestCars
        riderPosition={fix}
        mapCenter={content.sharingCenter}
        areaCenter={carAreaCenter}
        onChangeAreaCenter={onChangeCarAreaCenter}
        onSelectStation={selection.selectStation}
      />
      {leadsWithCars && summary}
      <NearbyVehicles items={vehicles} center={camera.focus.center} onPress={selection.selectVehicle} />
      <NearbyStops items={content.stops} center={camera.focus.center} onPress={openStop} />
    </>
  );
}

const styles = StyleSheet.create({
  // Fills the collapsed sheet, which would otherwise cut through the next heading.
  leadingSummary: { minHeight: 88 },
});

import { useState, type ReactElement } from 'react';
import { TabPage } from '../../components/pages/TabPage';
import type { Position } from '../../domain/geometry/position';
import { getInitialCamera } from '../../domain/map/camera';
import { useDependencies } from '../../hooks/useDependencies';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useAppSelector } from '../../store/hooks';
import { SHEET_INDICES, useMapLayout } from './hooks/useMapLayout';
import { LiveMap } from './LiveMap';
import { MapUnavailable } from './MapUnavailable';
import { Overview } from './sheet/Overview';

export function MapScreen(): ReactElement {
  const { MapView } = useDependencies();
  const layout = useMapLayout({ hasTabBar: true });
  const { fix } = useDeviceLocation();
  const lastOrigin = useAppSelector((state) => state.settings.lastOrigin);
  const [carAreaCenter, setCarAreaCenter] = useState<Position | null>(null);
  const position = fix ?? lastOrigin;

  if (MapView === null) {
    return (
      <TabPage>
        <MapUnavailable />
      </TabPage>
    );
  }
  return (
    <LiveMap
      MapView={MapView}
      layout={layout}
      initialCamera={getInitialCamera(position)}
      initialSheetIndex={position ? SHEET_INDICES.half : SHEET_INDICES.collapsed}
      renderOverview={(context) => (
        <Overview {...context} carAreaCenter={carAreaCenter} onChangeCarAreaCenter={setCarAreaCenter} />
      )}
    />
  );
}

import { useState, type ReactElement } from 'react';
import type { Position } from '../../domain/geometry/position';
import { getInitialCamera } from '../../domain/map/camera';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useAppSelector } from '../../store/hooks';
import { SHEET_INDICES, useMapLayout } from './hooks/useMapLayout';
import { LiveMap } from './LiveMap';
import { Overview } from './sheet/Overview';

export function MapScreen(): ReactElement {
  const layout = useMapLayout({ hasTabBar: true });
  const { fix } = useDeviceLocation();
  const lastOrigin = useAppSelector((state) => state.settings.lastOrigin);
  const [carAreaCenter, setCarAreaCenter] = useState<Position | null>(null);
  const position = fix ?? lastOrigin;
  return (
    <LiveMap
      layout={layout}
      initialCamera={getInitialCamera(position)}
      initialSheetIndex={position ? SHEET_INDICES.half : SHEET_INDICES.collapsed}
      renderOverview={(context) => (
        <Overview {...context} carAreaCenter={carAreaCenter} onChangeCarAreaCenter={setCarAreaCenter} />
      )}
    />
  );
}

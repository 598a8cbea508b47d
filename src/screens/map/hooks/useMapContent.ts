import { useMemo } from 'react';
import { getViewportBounds } from '../../../domain/geometry/mercator';
import type { Position } from '../../../domain/geometry/position';
import type { MapStop } from '../../../domain/map/mapStops';
import { filterVehiclesByLayers } from '../../../domain/map/vehicleLayers';
import type { MapLayer } from '../../../domain/profile/types';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useMapStops } from '../../../hooks/queries/useMapStops';
import { useVehicleReport, type VehicleReportQuery } from '../../../hooks/queries/useVehicleReport';
import { useAppSelector } from '../../../store/hooks';
import type { MapRequest } from '../controls/MapToast';
import type { MapCamera } from './useMapCamera';
import { useMapOffers, type StationOffer } from './useMapOffers';

/** The data of the visible layers around the camera. */
export interface MapContent {
  layers: readonly MapLayer[];
  /** Null while the layers of vehicles and boats are both off. */
  vehicleQuery: VehicleReportQuery | null;
  vehicles: readonly VehiclePosition[];
  stops: MapStop[];
  offers: StationOffer[];
  sharingCenter: Position;
  requests: MapRequest[];
}

export function useMapContent({ viewport, focus }: MapCamera): MapContent {
  const layers = useAppSelector((state) => state.settings.visibleMapLayers);
  const showsVehicles = layers.includes('vehicles') || layers.includes('boats');
  const vehicleQuery = useVehicleReport(showsVehicles && viewport ? getViewportBounds(viewport) : null);
  const { report } = vehicleQuery;
  const vehicles = useMemo(() => filterVehiclesByLayers(report?.vehicles ?? [], layers), [report, layers]);
  const stopsQuery = useMapStops(layers.includes('stops') ? viewport : null, focus.center);
  const { center, offers, requests: offerRequests } = useMapOffers(focus, layers);

  const vehicleError = showsVehicles ? (vehicleQuery.error ?? report?.error ?? null) : null;
  return {
    layers,
    vehicleQuery: showsVehicles ? vehicleQuery : null,
    vehicles,
    stops: stopsQuery.stops,
    offers,
    sharingCenter: center,
    requests: [{ error: vehicleError, refetch: vehicleQuery.refetch }, stopsQuery, ...offerRequests],
  };
}

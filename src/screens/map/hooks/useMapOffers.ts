import { useMemo, useState } from 'react';
import type { Camera } from '../../../domain/geometry/mercator';
import { getDistanceMeters, type Position } from '../../../domain/geometry/position';
import type { MapOffer } from '../../../domain/map/selectMarkers';
import { getSharingCenter } from '../../../domain/map/sharingCenter';
import { MIN_ZOOM } from '../../../domain/map/zoomLevels';
import type { MapLayer } from '../../../domain/profile/types';
import { isCarStation } from '../../../domain/sharedMobility/sharingStation';
import type { SharingStation } from '../../../domain/sharedMobility/types';
import { useNearbyBikeStations } from '../../../hooks/queries/useNearbyBikeStations';
import { useNearbyCars } from '../../../hooks/queries/useNearbyCars';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { MapRequest } from '../controls/MapToast';

export interface StationOffer extends MapOffer {
  station: SharingStation;
}

interface MapOffers {
  center: Position;
  /** Nearest to `center` first. */
  offers: StationOffer[];
  requests: MapRequest[];
}

export function createStationOffer(station: SharingStation): StationOffer {
  // A car station and a bike station can have the same id.
  const id = `${isCarStation(station) ? 'car' : 'bike'}:${station.id}`;
  return { id, lat: station.lat, lon: station.lon, station };
}

/** The car and bike stations around the map's centre. */
export function useMapOffers(focus: Camera, layers: readonly MapLayer[]): MapOffers {
  const { fix } = useDeviceLocation();
  const [previousCenter, setPreviousCenter] = useState(focus.center);
  const center = getSharingCenter(previousCenter, focus.center, fix);
  if (center !== previousCenter) setPreviousCenter(center);

  const isZoomedIn = focus.zoom >= MIN_ZOOM.offers;
  const cars = useNearbyCars(isZoomedIn && layers.includes('cars') ? center : null);
  const bikes = useNearbyBikeStations(isZoomedIn && layers.includes('bikes') ? center : null);
  const offers = useMemo(
    () =>
      [...cars.stations, ...bikes.stations]
        .map(createStationOffer)
        .sort((first, second) => getDistanceMeters(center, first) - getDistanceMeters(center, second)),
    [cars.stations, bikes.stations, center],
  );
  return { center, offers, requests: [cars, bikes] };
}

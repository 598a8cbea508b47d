import { useState } from 'react';
import { getVehiclePositionAt } from '../../../domain/map/selectedVehicle';
import { MIN_ZOOM, STREET_ZOOM } from '../../../domain/map/zoomLevels';
import type { SharingStation } from '../../../domain/sharedMobility/types';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useDependencies } from '../../../hooks/useDependencies';
import { useBackPress } from './useBackPress';
import type { MapCamera } from './useMapCamera';
import type { MapContent } from './useMapContent';
import { createStationOffer, type StationOffer } from './useMapOffers';
import { useSelectedVehicle } from './useSelectedVehicle';
import { useVehicleFollowing, type VehicleFollowing } from './useVehicleFollowing';

/** At most one of `vehicle` and `offer` is selected. Selecting one centres the map on it. */
export interface MapSelection {
  vehicle: VehiclePosition | null;
  isVehicleMissing: boolean;
  offer: StationOffer | null;
  following: VehicleFollowing;
  selectVehicle(vehicle: VehiclePosition): void;
  selectStation(station: SharingStation): void;
  clear(): void;
}

export function useMapSelection(
  camera: MapCamera,
  content: MapContent,
  onChange: (hasSelection: boolean) => void,
): MapSelection {
  const { getCurrentTime } = useDependencies();
  const { vehicle, isMissing, setVehicle } = useSelectedVehicle(content.vehicleQuery?.report, camera.viewport);
  const [chosenOffer, setChosenOffer] = useState<StationOffer | null>(null);
  const following = useVehicleFollowing(camera, isMissing ? null : vehicle);
  const { zoom } = camera.focus;

  function setSelection(nextVehicle: VehiclePosition | null, nextOffer: StationOffer | null): void {
    following.stop();
    setVehicle(nextVehicle);
    setChosenOffer(nextOffer);
    onChange(nextVehicle !== null || nextOffer !== null);
  }

  const clear = (): void => setSelection(null, null);
  useBackPress(vehicle !== null || chosenOffer !== null, clear);

  return {
    vehicle,
    isVehicleMissing: isMissing,
    offer: content.offers.find(({ id }) => id === chosenOffer?.id) ?? chosenOffer,
    following,
    selectVehicle(nextVehicle) {
      setSelection(nextVehicle, null);
      camera.moveCamera(getVehiclePositionAt(nextVehicle, getCurrentTime().getTime()), zoom);
    },
    selectStation(station) {
      setSelection(null, createStationOffer(station));
      camera.moveCamera(station, zoom >= MIN_ZOOM.offers ? zoom : STREET_ZOOM);
    },
    clear,
  };
}

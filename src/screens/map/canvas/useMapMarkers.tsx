import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Position } from '../../../domain/geometry/position';
import { getStopMarkerSize } from '../../../domain/map/mapStops';
import type { MarkerSelection } from '../../../domain/map/selectMarkers';
import type { LabelledStop } from '../../../domain/map/selectStops';
import { getVehicleAppearance } from '../../../domain/map/vehicleAppearance';
import { getAvailableCount } from '../../../domain/sharedMobility/sharingStation';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import type { MapMarker } from '../../../platform/map/MapProps';
import { useDescribeVehicle } from '../hooks/useDescribeVehicle';
import type { StationOffer } from '../hooks/useMapOffers';
import { SHARING_MARKER_SIZE, SharingMarker } from '../sharing/SharingMarker';
import { describeStation } from '../sharing/stationTexts';
import { RIDER_MARKER_SIZE, RiderMarker } from './RiderMarker';
import { StopMarker } from './StopMarker';
import { VEHICLE_MARKER_SIZE, VehicleMarker } from './VehicleMarker';

const RIDER_MARKER_ID = 'rider';

const Z_INDICES = { stop: 1, offer: 2, vehicle: 3, keyStop: 4, rider: 5, selected: 6 };

/** A poll creates new elements for all markers. This skips the render of those that look the same. */
const KeyedContent = memo(
  function KeyedContent({ children }: { contentKey: string; children: ReactElement }): ReactElement {
    return children;
  },
  (previous, next) => previous.contentKey === next.contentKey,
);

function createMarker({ lat, lon }: Position, fields: Omit<MapMarker, 'position'>): MapMarker {
  const content = <KeyedContent contentKey={fields.contentKey}>{fields.content}</KeyedContent>;
  return { ...fields, position: { lat, lon }, content };
}

function createStopMarker({ item: stop, label }: LabelledStop): MapMarker {
  const appearance = { rank: stop.rank, routeMode: stop.routeMode, label };
  return createMarker(stop, {
    id: stop.id,
    size: getStopMarkerSize(label),
    content: <StopMarker {...appearance} />,
    contentKey: JSON.stringify(appearance),
    zIndex: stop.rank === 'key' ? Z_INDICES.keyStop : Z_INDICES.stop,
    accessibilityLabel: stop.name,
  });
}

function createOfferMarker(offer: StationOffer, isSelected: boolean, accessibilityLabel: string): MapMarker {
  return createMarker(offer, {
    id: offer.id,
    size: SHARING_MARKER_SIZE,
    content: <SharingMarker station={offer.station} isSelected={isSelected} />,
    contentKey: `${getAvailableCount(offer.station)} ${isSelected}`,
    zIndex: isSelected ? Z_INDICES.selected : Z_INDICES.offer,
    accessibilityLabel,
  });
}

function createVehicleMarker(vehicle: VehiclePosition, isSelected: boolean, accessibilityLabel: string): MapMarker {
  const appearance = getVehicleAppearance(vehicle, isSelected);
  return createMarker(vehicle, {
    id: vehicle.tripId,
    size: VEHICLE_MARKER_SIZE,
    content: <VehicleMarker {...appearance} />,
    contentKey: JSON.stringify(appearance),
    zIndex: isSelected ? Z_INDICES.selected : Z_INDICES.vehicle,
    accessibilityLabel,
  });
}

function createRiderMarker(position: Position, accessibilityLabel: string): MapMarker {
  return createMarker(position, {
    id: RIDER_MARKER_ID,
    size: RIDER_MARKER_SIZE,
    content: <RiderMarker />,
    contentKey: RIDER_MARKER_ID,
    zIndex: Z_INDICES.rider,
    accessibilityLabel,
  });
}

/** The markers of `selection` and of the rider's position. A marker's id is its stop's or offer's id, or the `tripId`. */
export function useMapMarkers(
  selection: MarkerSelection<StationOffer>,
  riderPosition: Position | null,
  selectedId: string | null,
): MapMarker[] {
  const { t } = useTranslation('map');
  const { t: tSharing } = useTranslation('sharing');
  const describeVehicle = useDescribeVehicle();
  return useMemo(
    () => [
      ...selection.stops.map(createStopMarker),
      ...selection.offers.map(({ item }) =>
        createOfferMarker(item, item.id === selectedId, describeStation(item.station, tSharing)),
      ),
      ...selection.vehicles.map(({ item }) =>
        createVehicleMarker(item, item.tripId === selectedId, describeVehicle(item)),
      ),
      ...(riderPosition ? [createRiderMarker(riderPosition, t('riderPosition'))] : []),
    ],
    [selection, riderPosition, selectedId, t, tSharing, describeVehicle],
  );
}

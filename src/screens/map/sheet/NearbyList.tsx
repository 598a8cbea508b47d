import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DividedList } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Position } from '../../../domain/geometry/position';
import { findNearestItems } from '../../../domain/map/findNearest';
import type { MapStop } from '../../../domain/map/mapStops';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDescribeVehicle } from '../hooks/useDescribeVehicle';
import { LineRow } from './LineRow';

const NEARBY_SEARCH = { radiusMeters: 5000, limit: 6 };

interface NearbyProps<Item> {
  items: readonly Item[];
  center: Position;
  onPress(item: Item): void;
}

function SheetSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text role="heading" variant="sectionTitle">
        {title}
      </Text>
      <DividedList>{children}</DividedList>
    </View>
  );
}

/** The vehicles around `center` as a list, which is also how a screen reader reaches them. */
export function NearbyVehicles({ items, center, onPress }: NearbyProps<VehiclePosition>): ReactElement | null {
  const { t } = useTranslation(['map', 'transit']);
  const { formatDistance } = useFormatters();
  const describeVehicle = useDescribeVehicle();
  const nearestVehicles = findNearestItems(items, center, NEARBY_SEARCH);
  if (nearestVehicles.length === 0) return null;
  return (
    <SheetSection title={t('nearbyVehicles')}>
      {nearestVehicles.map(({ item: vehicle, distanceMeters }) => (
        <LineRow
          key={vehicle.tripId}
          mode={vehicle.mode}
          line={vehicle.line}
          title={vehicle.direction || vehicle.segments[0].toStopName}
          subtitle={vehicle.direction ? undefined : t('transit:nextStop')}
          value={formatDistance(distanceMeters)}
          accessibilityLabel={`${describeVehicle(vehicle)}, ${formatDistance(distanceMeters)}`}
          onPress={() => onPress(vehicle)}
        />
      ))}
    </SheetSection>
  );
}

export const NearbyStops = memo(function NearbyStops(props: NearbyProps<MapStop>): ReactElement | null {
  const { items, center, onPress } = props;
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();
  const nearestStops = findNearestItems(items, center, NEARBY_SEARCH);
  if (nearestStops.length === 0) return null;
  return (
    <SheetSection title={t('nearbyStops')}>
      {nearestStops.map(({ item: stop, distanceMeters }) => (
        <ListRow key={stop.id} title={stop.name} value={formatDistance(distanceMeters)} onPress={() => onPress(stop)} />
      ))}
    </SheetSection>
  );
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DividedList } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { formatZurichTime } from '../../../domain/time/zurichTime';
import { getRides } from '../../../domain/timetable/rides';
import type { Connection, Ride } from '../../../domain/timetable/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { LineRow } from './LineRow';

interface RouteSummaryProps {
  connection: Connection;
  onRidePress(ride: Ride): void;
}

export function RouteSummary({ connection, onRidePress }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation(['map', 'transit']);
  const { describeLine } = useFormatters();
  const rides = getRides(connection);
  const legs = rides.length > 0 ? rides : connection.legs;
  const [firstLeg, lastLeg] = [legs[0], legs[legs.length - 1]];
  const transfers =
    connection.transfers === 0 ? t('transit:direct') : t('transit:transfers', { count: connection.transfers });
  return (
    <View>
      <Text role="heading" variant="sectionTitle">
        {t('routeTitle', { from: firstLeg.fromStopName, to: lastLeg.toStopName })}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {rides.length > 0 ? transfers : t('transit:onFoot')}
      </Text>
      <DividedList>
        {rides.map((ride) => {
          const times = `${formatZurichTime(ride.departPlanned)} – ${formatZurichTime(ride.arrivePlanned)}`;
          return (
            <LineRow
              key={ride.departPlanned}
              mode={ride.mode}
              line={ride.line}
              title={ride.toStopName}
              value={times}
              accessibilityLabel={`${describeLine(ride)}, ${t('transit:direction', { direction: ride.toStopName })}, ${times}`}
              onPress={() => onRidePress(ride)}
            />
          );
        })}
      </DividedList>
    </View>
  );
}

import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatZurichTime } from '../../domain/time/zurichTime';
import { getPlannedMinutes } from '../../domain/timetable/connectionTimes';
import { getBoardingLeg, getRides } from '../../domain/timetable/rides';
import type { Connection } from '../../domain/timetable/types';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { DelayBadge } from './DelayBadge';

function JourneyTime(props: { planned: string; realtime: string | null; isCancelled: boolean }): ReactElement {
  const { planned, realtime, isCancelled } = props;
  return (
    <View style={useStyles().time}>
      <Text variant="time" color={isCancelled ? 'secondaryText' : 'text'} isStruckThrough={isCancelled}>
        {formatZurichTime(planned)}
      </Text>
      {!isCancelled && <DelayBadge planned={planned} realtime={realtime} />}
    </View>
  );
}

/** Departure, a bar split by the duration of the rides, and arrival. */
export function JourneyBar({ connection }: { connection: Connection }): ReactElement {
  const styles = useStyles();
  const { modeLineColors } = useTheme();
  const rides = getRides(connection);
  const boardingLeg = getBoardingLeg(connection);
  const isCancelled = rides.some((ride) => ride.cancelled);
  return (
    <View style={styles.row}>
      <JourneyTime
        planned={boardingLeg.departPlanned}
        realtime={boardingLeg.departRealtime}
        isCancelled={isCancelled}
      />
      <View style={styles.bar}>
        <View style={styles.endDot} />
        {rides.length === 0 && <View style={styles.segment} />}
        {rides.map((ride, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.transferDot} />}
            <View
              style={[
                styles.segment,
                { flexGrow: Math.max(1, getPlannedMinutes(ride)) },
                !isCancelled && { backgroundColor: modeLineColors[ride.mode] },
              ]}
            />
          </Fragment>
        ))}
        <View style={styles.endDot} />
      </View>
      <JourneyTime planned={connection.arrivePlanned} realtime={connection.arriveRealtime} isCancelled={isCancelled} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.medium,
  },
  time: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.tiny },
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  segment: { flexGrow: 1, height: 3, backgroundColor: colors.border },
  endDot: { width: 7, height: 7, borderRadius: RADIUS.capsule, backgroundColor: colors.text },
  transferDot: { width: 9, height: 9, borderRadius: RADIUS.capsule, borderWidth: 2, borderColor: colors.text },
}));

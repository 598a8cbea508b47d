import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from '../../components/Button';
import { getMinutesBetween, type IsoInstant } from '../../domain/time/duration';
import { formatZurichTime } from '../../domain/time/zurichTime';
import { getEndStop, getStartStop, type StopEndpoint } from '../../domain/timetable/connectionEndpoints';
import { getPlannedMinutes } from '../../domain/timetable/connectionTimes';
import { getExpectedArrival } from '../../domain/timetable/delay';
import { findNextStop, isInProgress } from '../../domain/timetable/progress';
import { getBoardingLeg, getRides } from '../../domain/timetable/rides';
import { getTransfers, type Transfer } from '../../domain/timetable/transfers';
import type { Connection } from '../../domain/timetable/types';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { RideSection } from './RideSection';
import { TimelineBand } from './TimelineBand';

interface TimelineProps {
  connection: Connection;
  /** Searches from `stop` to the destination, for a rider who is there at `departAt`. */
  onSearchOnward(stop: StopEndpoint, departAt: IsoInstant): void;
}

function TransferBand({ transfer, onwardAction }: { transfer: Transfer; onwardAction?: Action }): ReactElement {
  const { t } = useTranslation(['connection', 'transit']);
  const { formatDuration } = useFormatters();
  const { walkMinutes, availableMinutes, status } = transfer;
  const walk = walkMinutes > 0 ? t('transit:walk', { duration: formatDuration(walkMinutes) }) : undefined;
  const available =
    availableMinutes >= 0 ? t('transferTime', { duration: formatDuration(availableMinutes) }) : undefined;
  if (status === 'safe') {
    return <TimelineBand icon={walk ? 'walk' : 'swap-horizontal'} title={walk ?? t('transfer')} detail={available} />;
  }
  const detail = [walk, available].filter(Boolean).join(' · ');
  return <TimelineBand isProblem icon="warning" title={t(`transit:${status}`)} detail={detail} action={onwardAction} />;
}

export function Timeline({ connection, onSearchOnward }: TimelineProps): ReactElement {
  const { t } = useTranslation(['connection', 'transit']);
  const { formatDuration } = useFormatters();
  const now = useCurrentMinute();
  const rides = getRides(connection);
  const transfers = getTransfers(connection);
  const nextStop = findNextStop(connection, now);
  const currentRideIndex = nextStop?.rideIndex ?? (isInProgress(connection, now) ? rides.length : -1);
  const lastRide = rides.at(-1);
  const firstWalkMinutes = lastRide
    ? getMinutesBetween(connection.departPlanned, getBoardingLeg(connection).departPlanned)
    : getPlannedMinutes(connection);
  const lastWalkMinutes = lastRide ? getMinutesBetween(lastRide.arrivePlanned, connection.arrivePlanned) : 0;

  function getPassedStopCount(rideIndex: number): number {
    if (rideIndex === nextStop?.rideIndex) return nextStop.stopIndex;
    return rideIndex < currentRideIndex ? Infinity : 0;
  }

  function createOnwardAction(stop: StopEndpoint | null, departAt: IsoInstant): Action | undefined {
    if (stop === null) return undefined;
    return { label: t('onwardConnections', { stop: stop.name }), onPress: () => onSearchOnward(stop, departAt) };
  }

  return (
    <View style={{ gap: SPACING.small }}>
      {firstWalkMinutes > 0 && (
        <TimelineBand
          icon="walk"
          title={t('transit:walk', { duration: formatDuration(firstWalkMinutes) })}
          detail={t('leaveAt', { time: formatZurichTime(connection.departPlanned) })}
        />
      )}
      {rides.map((ride, index) => {
        const transfer = index > 0 ? transfers[index - 1] : null;
        const onwardAction = transfer
          ? createOnwardAction(getEndStop(transfer.arrivingRide), getExpectedArrival(transfer.arrivingRide))
          : createOnwardAction(getStartStop(ride), ride.departPlanned);
        return (
          <Fragment key={index}>
            {ride.cancelled ? (
              <TimelineBand isProblem icon="warning" title={t('rideCancelled')} action={onwardAction} />
            ) : (
              transfer && <TransferBand transfer={transfer} onwardAction={onwardAction} />
            )}
            <RideSection
              ride={ride}
              passedStopCount={getPassedStopCount(index)}
              hasNextStop={index === nextStop?.rideIndex}
            />
          </Fragment>
        );
      })}
      {lastWalkMinutes > 0 && (
        <TimelineBand
          icon="walk"
          title={t('transit:walk', { duration: formatDuration(lastWalkMinutes) })}
          detail={t('arriveAt', { time: formatZurichTime(getExpectedArrival(connection)) })}
        />
      )}
    </View>
  );
}

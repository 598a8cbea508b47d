import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RideDirection } from '../../components/transit/RideDirection';
import { TimelineRow } from '../../components/transit/TimelineRow';
import { TimelineStop } from '../../components/transit/TimelineStop';
import {
  getEndStop,
  getStartStop,
  toStopEndpoint,
  type StopEndpoint,
} from '../../domain/timetable/connectionEndpoints';
import { getPlannedMinutes } from '../../domain/timetable/connectionTimes';
import type { Ride } from '../../domain/timetable/types';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface RideSectionProps {
  ride: Ride;
  /** How many of the ride's stops the rider has passed. */
  passedStopCount: number;
  /** Whether the first stop that is not passed is the rider's next one. */
  hasNextStop: boolean;
}

type TimelineStopState = Pick<
  ComponentProps<typeof TimelineStop>,
  'mode' | 'isCancelled' | 'isNextStop' | 'colorAbove' | 'colorBelow' | 'onPress'
>;

function RideFacts({
  ride,
  isExpanded,
  onToggle,
}: {
  ride: Ride;
  isExpanded: boolean;
  onToggle(): void;
}): ReactElement {
  const { t } = useTranslation(['connection', 'transit']);
  const { formatDuration, describeLine } = useFormatters();
  const stopCount = ride.intermediateStops.length;
  const facts = [
    stopCount > 0 ? t('stops', { count: stopCount }) : t('nonstop'),
    formatDuration(getPlannedMinutes(ride)),
  ];
  const label = [describeLine(ride), ride.direction && t('transit:direction', { direction: ride.direction }), ...facts];
  return (
    <Touchable
      role={stopCount > 0 ? 'button' : 'none'}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      aria-expanded={stopCount > 0 ? isExpanded : undefined}
      disabled={stopCount === 0}
      onPress={onToggle}
      style={styles.facts}
    >
      <RideDirection ride={ride}>
        {ride.cancelled && (
          <Text variant="secondaryStrong" color="danger">
            {t('transit:cancelled')}
          </Text>
        )}
      </RideDirection>
      <View style={styles.stopCount}>
        <Text variant="secondary" color="secondaryText" style={styles.stopCountText}>
          {facts.join(' · ')}
        </Text>
        {stopCount > 0 && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="secondaryText" />}
      </View>
    </Touchable>
  );
}

export function RideSection({ ride, passedStopCount, hasNextStop }: RideSectionProps): ReactElement {
  const { colors, modeLineColors } = useTheme();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lastStopIndex = ride.intermediateStops.length + 1;

  /** The colour of the line that leads to the stop at `stopIndex`. */
  const getLineColor = (stopIndex: number): string =>
    ride.cancelled || stopIndex <= passedStopCount ? colors.border : modeLineColors[ride.mode];

  function getStopProps(stopIndex: number, stop: StopEndpoint | null): TimelineStopState {
    return {
      mode: ride.mode,
      isCancelled: ride.cancelled,
      isNextStop: hasNextStop && stopIndex === passedStopCount,
      colorAbove: stopIndex === 0 ? null : getLineColor(stopIndex),
      colorBelow: stopIndex === lastStopIndex ? null : getLineColor(stopIndex + 1),
      onPress: stop ? () => navigation.navigate('StopDepartures', { stop }) : undefined,
    };
  }

  return (
    <View>
      <TimelineStop
        {...getStopProps(0, getStartStop(ride))}
        emphasis="boarding"
        name={ride.fromStopName}
        planned={ride.departPlanned}
        realtime={ride.departRealtime}
        platform={ride.platform}
        previousPlatform={ride.previousPlatform}
      />
      <TimelineRow colorAbove={getLineColor(1)} colorBelow={getLineColor(1)}>
        <RideFacts ride={ride} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)} />
      </TimelineRow>
      {ride.intermediateStops.map((call, index) => {
        const stopProps = getStopProps(index + 1, toStopEndpoint(call.stopId, call.stopName, call.position));
        const planned = call.arrivePlanned ?? call.departPlanned;
        if (planned === null || (!isExpanded && !stopProps.isNextStop)) return null;
        const realtime = call.arrivePlanned ? call.arriveRealtime : call.departRealtime;
        return (
          <TimelineStop
            {...stopProps}
            key={index}
            emphasis="minor"
            name={call.stopName}
            planned={planned}
            realtime={realtime}
            platform={null}
          />
        );
      })}
      <TimelineStop
        {...getStopProps(lastStopIndex, getEndStop(ride))}
        emphasis="major"
        name={ride.toStopName}
        planned={ride.arrivePlanned}
        realtime={ride.arriveRealtime}
        platform={ride.arrivalPlatform}
        previousPlatform={ride.previousArrivalPlatform}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.small, paddingBottom: SPACING.large },
  stopCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  stopCountText: { flexShrink: 1 },
});

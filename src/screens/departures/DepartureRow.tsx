import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DelayBadge } from '../../components/transit/DelayBadge';
import { LineBadge } from '../../components/transit/LineBadge';
import { getMinutesUntil } from '../../domain/time/duration';
import { formatZurichTime, getZurichDayOffset } from '../../domain/time/zurichTime';
import { getDelayMinutes } from '../../domain/timetable/delay';
import { getExpectedTime } from '../../domain/timetable/departures';
import type { Departure } from '../../domain/timetable/types';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';

/** From here on, a departure on another day shows that day instead of a countdown. */
const DISTANT_MINUTES = 60;
// Both widths scale with the text size. With less room, the next element wraps to its own line, so no word breaks.
const MIN_TEXT_COLUMN_WIDTH = 170;
const MIN_DESTINATION_WIDTH = 96;

/** "Cancelled", "now", "5 min" or "Tomorrow". */
function useDepartureStatus(departure: Departure): string {
  const { t } = useTranslation(['transit', 'departures']);
  const { formatDay, formatDuration } = useFormatters();
  return useClockValue((now) => {
    if (departure.cancelled) return t('cancelled');
    const minutes = getMinutesUntil(getExpectedTime(departure), now);
    if (minutes <= 0) return t('departures:departsNow');
    const isOnAnotherDay = getZurichDayOffset(departure.planned, now) > 0;
    return isOnAnotherDay && minutes >= DISTANT_MINUTES ? formatDay(departure.planned) : formatDuration(minutes);
  });
}

function DepartureDetails({ departure }: { departure: Departure }): ReactElement {
  const { t } = useTranslation('transit');
  const { formatPlatform } = useFormatters();
  const { mode, planned, platform, cancelled } = departure;
  const realtime = cancelled ? null : departure.realtime;
  return (
    <View style={styles.details}>
      <Text variant="secondary" color="secondaryText" isTabular isStruckThrough={cancelled}>
        {formatZurichTime(planned)}
      </Text>
      <DelayBadge planned={planned} realtime={realtime} />
      {realtime !== null && getDelayMinutes(planned, realtime) !== 0 && (
        <Text variant="secondary" color="danger" isTabular>
          {formatZurichTime(realtime)}
        </Text>
      )}
      {realtime === null && !cancelled && (
        <Text variant="secondary" color="secondaryText">
          {t('planned')}
        </Text>
      )}
      {platform !== null && (
        <Text variant="secondary" color="secondaryText">
          {`· ${formatPlatform(mode, platform)}`}
        </Text>
      )}
    </View>
  );
}

interface DepartureRowProps {
  departure: Departure;
  onPress(departure: Departure): void;
}

export const DepartureRow = memo(function DepartureRow({ departure, onPress }: DepartureRowProps): ReactElement {
  const { t } = useTranslation(['transit', 'departures']);
  const { describeLine, describePlatform, describeTime } = useFormatters();
  const { mode, line, destination, planned, realtime, platform, cancelled } = departure;
  const status = useDepartureStatus(departure);
  const { fontScale } = useWindowDimensions();
  const label = [
    describeLine(departure),
    destination && t('direction', { direction: destination }),
    t('departs', { time: describeTime(planned, cancelled ? null : realtime) }),
    describePlatform(mode, platform),
    status,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t('departures:showStopsHint')}
      onPress={() => onPress(departure)}
      style={styles.row}
    >
      <View style={styles.badgeColumn}>
        <LineBadge mode={mode} line={line} isCancelled={cancelled} />
      </View>
      <View style={[styles.textColumn, { flexBasis: MIN_TEXT_COLUMN_WIDTH * fontScale }]}>
        <View style={styles.firstLine}>
          <Text
            color={cancelled ? 'secondaryText' : 'text'}
            isStruckThrough={cancelled}
            style={[styles.destination, { flexBasis: MIN_DESTINATION_WIDTH * fontScale }]}
          >
            {destination}
          </Text>
          <Text variant={cancelled ? 'secondaryStrong' : 'bodyStrong'} color={cancelled ? 'danger' : 'text'} isTabular>
            {status}
          </Text>
        </View>
        <DepartureDetails departure={departure} />
      </View>
    </Touchable>
  );
});

export function DepartureRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.badgeColumn}>
        <SkeletonBlock width={56} height={22} />
      </View>
      <View style={[styles.textColumn, styles.skeletonLines]}>
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width="40%" height={13} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.small,
    minHeight: 66,
    paddingVertical: SPACING.medium,
  },
  badgeColumn: { minWidth: 68, maxWidth: '100%', alignItems: 'flex-start' },
  textColumn: { flexGrow: 1, flexShrink: 1 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.small },
  destination: { flexGrow: 1, flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  skeletonLines: { gap: SPACING.small },
});

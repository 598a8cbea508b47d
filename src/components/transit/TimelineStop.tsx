import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IsoInstant } from '../../domain/time/duration';
import { formatZurichTime } from '../../domain/time/zurichTime';
import { getDelayMinutes } from '../../domain/timetable/delay';
import type { LegMode } from '../../domain/timetable/modes';
import { useFormatters } from '../../i18n/useFormatters';
import { SIZE, SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DelayBadge } from './DelayBadge';
import { PlatformLabel } from './PlatformLabel';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';

interface TimelineStopProps extends Pick<TimelineRowProps, 'colorAbove' | 'colorBelow'> {
  name: string;
  mode: LegMode;
  planned: IsoInstant;
  realtime: IsoInstant | null;
  platform: string | null;
  previousPlatform?: string | null;
  /** A `minor` stop has lighter type and no "planned" note. */
  emphasis: 'boarding' | 'major' | 'minor';
  isNextStop?: boolean;
  isCancelled?: boolean;
  onPress?(): void;
}

function StopTime({ mode, planned, realtime, emphasis, isCancelled }: TimelineStopProps): ReactElement {
  const { t } = useTranslation('transit');
  const isMinor = emphasis === 'minor';
  const shownRealtime = isCancelled ? null : realtime;
  return (
    <View style={styles.times}>
      <View style={styles.plannedTime}>
        <Text
          variant={isMinor ? 'secondary' : 'bodyStrong'}
          color={isMinor || isCancelled ? 'secondaryText' : 'text'}
          isTabular
          isStruckThrough={isCancelled}
        >
          {formatZurichTime(planned)}
        </Text>
        <DelayBadge planned={planned} realtime={shownRealtime} />
      </View>
      {!isMinor && shownRealtime !== null && getDelayMinutes(planned, shownRealtime) !== 0 && (
        <Text variant="footnote" color="danger" isTabular>
          {formatZurichTime(shownRealtime)}
        </Text>
      )}
      {!isMinor && realtime === null && !isCancelled && mode !== 'walk' && (
        <Text variant="footnote" color="secondaryText">
          {t('planned')}
        </Text>
      )}
    </View>
  );
}

export function TimelineStop(props: TimelineStopProps): ReactElement {
  const { name, mode, planned, realtime, platform, previousPlatform, emphasis, isNextStop, isCancelled, onPress } =
    props;
  const { t } = useTranslation('transit');
  const { describeTime, describePlatform } = useFormatters();
  const isMinor = emphasis === 'minor';
  const label = [
    name,
    describeTime(planned, realtime),
    describePlatform(mode, platform, previousPlatform),
    isCancelled && t('cancelled'),
    isNextStop && t('nextStop'),
  ]
    .filter(Boolean)
    .join(', ');
  const node = isMinor ? 'minor' : 'major';
  return (
    <Touchable accessibilityLabel={label} role={onPress ? 'button' : 'none'} disabled={!onPress} onPress={onPress}>
      <TimelineRow
        time={<StopTime {...props} />}
        colorAbove={props.colorAbove}
        colorBelow={props.colorBelow}
        node={isNextStop ? 'current' : node}
      >
        <View style={styles.content}>
          <View style={styles.firstLine}>
            <Text
              variant={isMinor ? 'secondary' : 'bodyStrong'}
              color={isCancelled ? 'secondaryText' : 'text'}
              isStruckThrough={isCancelled}
              style={styles.name}
            >
              {name}
            </Text>
            <PlatformLabel
              mode={mode}
              platform={platform}
              previousPlatform={previousPlatform}
              isBoarding={emphasis === 'boarding' && !isCancelled}
            />
          </View>
          {isNextStop && (
            <Text variant="footnote" color="secondaryText">
              {t('nextStop')}
            </Text>
          )}
        </View>
      </TimelineRow>
    </Touchable>
  );
}

const FIRST_LINE_HEIGHT = 28;

const styles = StyleSheet.create({
  times: { paddingBottom: SPACING.tiny },
  plannedTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.tiny,
    minHeight: FIRST_LINE_HEIGHT,
  },
  content: { minHeight: SIZE.touchTarget, paddingBottom: SPACING.tiny },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    minHeight: FIRST_LINE_HEIGHT,
  },
  name: { flexShrink: 1 },
});

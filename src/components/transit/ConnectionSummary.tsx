import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMinutesUntil } from '../../domain/time/duration';
import { getZurichDayOffset } from '../../domain/time/zurichTime';
import { getBoardingTime, hasDeparted } from '../../domain/timetable/connectionTimes';
import { getBoardingLeg, getRides } from '../../domain/timetable/rides';
import { getConnectionProblem } from '../../domain/timetable/transfers';
import type { Connection } from '../../domain/timetable/types';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconText } from '../IconText';
import { SkeletonBlock } from '../Skeleton';
import { SpreadRow } from '../SpreadRow';
import { Text } from '../Text';
import { JourneyBar } from './JourneyBar';
import { LineBadge } from './LineBadge';
import { PlatformLabel } from './PlatformLabel';
import { useConnectionTexts } from './useConnectionTexts';

interface ConnectionProps {
  connection: Connection;
}

export const MAX_COUNTDOWN_MINUTES = 59;

/** The countdown within the next hour, and the date of a connection on another day. */
function Countdown({ connection }: ConnectionProps): ReactElement {
  const { t } = useTranslation('transit');
  const { formatDay, formatDuration } = useFormatters();
  const { departPlanned } = getBoardingLeg(connection);
  const text = useClockValue((now) => {
    const minutes = getMinutesUntil(getBoardingTime(connection), now);
    const parts = getZurichDayOffset(departPlanned, now) === 0 ? [] : [formatDay(departPlanned)];
    if (hasDeparted(connection, now)) parts.push(t('departed'));
    else if (minutes <= 0) parts.push(t('now'));
    else if (minutes <= MAX_COUNTDOWN_MINUTES) parts.push(t('countdown', { duration: formatDuration(minutes) }));
    return parts.join(' · ');
  });
  return (
    <Text variant="secondary" color="secondaryText">
      {text}
    </Text>
  );
}

/** Names the stop too when the rider first walks to it. */
function BoardingPoint({ connection }: ConnectionProps): ReactElement {
  const { t } = useTranslation('transit');
  const { formatPlatform } = useFormatters();
  const boardingLeg = getBoardingLeg(connection);
  const { mode, fromStopName, platform, previousPlatform, departRealtime } = boardingLeg;
  const facts = [
    boardingLeg !== connection.legs[0] && fromStopName,
    platform !== null && previousPlatform === null && formatPlatform(mode, platform),
    departRealtime === null && mode !== 'walk' && t('planned'),
  ];
  return (
    <View style={styles.group}>
      {previousPlatform !== null && (
        <PlatformLabel mode={mode} platform={platform} previousPlatform={previousPlatform} />
      )}
      <Text variant="secondary" color="secondaryText">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function NoticeMark(): ReactElement {
  return <Icon name="warning-outline" size={18} color="danger" />;
}

/** The three lines of a connection: its lines and countdown, its times, and its platform and duration. */
export const ConnectionSummary = memo(function ConnectionSummary({ connection }: ConnectionProps): ReactElement {
  const { t } = useTranslation('transit');
  const { summary, firstWalk, hasNotice } = useConnectionTexts(connection);
  const rides = getRides(connection);
  const problem = getConnectionProblem(connection);
  const hasPlatformChanged = getBoardingLeg(connection).previousPlatform !== null;
  const transferProblem = problem === 'cancelled' ? null : problem;
  return (
    <View style={styles.lines}>
      <SpreadRow>
        <View style={styles.group}>
          {firstWalk && <IconText icon="walk">{firstWalk.duration}</IconText>}
          {rides.length === 0 && <Icon name="walk" size={SIZE.smallIcon} />}
          {rides.map((ride, index) => (
            <LineBadge key={index} mode={ride.mode} line={ride.line} isCancelled={ride.cancelled} />
          ))}
          {hasNotice && <NoticeMark />}
        </View>
        {problem === 'cancelled' ? (
          <Text variant="secondaryStrong" color="danger">
            {t('cancelled')}
          </Text>
        ) : (
          <Countdown connection={connection} />
        )}
      </SpreadRow>
      <JourneyBar connection={connection} />
      <SpreadRow>
        {(transferProblem === null || hasPlatformChanged) && <BoardingPoint connection={connection} />}
        {transferProblem !== null && (
          <IconText icon="warning" color="danger">
            {t(transferProblem)}
          </IconText>
        )}
        <Text variant="secondary" color="secondaryText">
          {summary}
        </Text>
      </SpreadRow>
    </View>
  );
});

export function ConnectionSummarySkeleton(): ReactElement {
  return (
    <View style={styles.skeletonLines}>
      <SpreadRow>
        <SkeletonBlock width={56} height={22} />
        <SkeletonBlock width={60} height={14} />
      </SpreadRow>
      <SkeletonBlock height={22} />
      <SpreadRow>
        <SkeletonBlock width={44} height={15} />
        <SkeletonBlock width={110} height={15} />
      </SpreadRow>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  skeletonLines: { gap: 10 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.tiny,
  },
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { SpreadRow } from '../../components/SpreadRow';
import { Text } from '../../components/Text';
import { MAX_COUNTDOWN_MINUTES, NoticeMark } from '../../components/transit/ConnectionSummary';
import { JourneyBar } from '../../components/transit/JourneyBar';
import { PlatformLabel } from '../../components/transit/PlatformLabel';
import { RideDirection } from '../../components/transit/RideDirection';
import { useConnectionTexts } from '../../components/transit/useConnectionTexts';
import { getMinutesUntil } from '../../domain/time/duration';
import { formatZurichTime, getZurichDayOffset } from '../../domain/time/zurichTime';
import { getLeaveTime, hasDeparted } from '../../domain/timetable/connectionTimes';
import { getBoardingLeg, isRide } from '../../domain/timetable/rides';
import { getConnectionProblem } from '../../domain/timetable/transfers';
import type { Connection } from '../../domain/timetable/types';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { useLeadConnection } from './useLeadConnection';
import type { ReadyContent } from './useOfferStates';

/** "Leave in 4 min" before a walk, and "Departs in 4 min" for a rider who is at the stop. */
function useHeadline(connection: Connection): string {
  const { t } = useTranslation(['home', 'transit']);
  const { formatDuration } = useFormatters();
  const verb = connection.legs[0].mode === 'walk' ? 'leave' : 'departs';
  const leaveTime = getLeaveTime(connection);
  return useClockValue((now) => {
    if (getConnectionProblem(connection) === 'cancelled') return t('transit:cancelled');
    if (hasDeparted(connection, now)) return t('transit:departed');
    const minutes = getMinutesUntil(leaveTime, now);
    if (minutes <= 0) return t(`${verb}Now`);
    if (minutes <= MAX_COUNTDOWN_MINUTES) return t(`${verb}In`, { duration: formatDuration(minutes) });
    return t(`${verb}At`, { time: formatZurichTime(leaveTime) });
  });
}

const HeroDetails = memo(function HeroDetails({ connection }: { connection: Connection }): ReactElement {
  const { t } = useTranslation('transit');
  const { formatDay } = useFormatters();
  const { summary, firstWalk, hasNotice } = useConnectionTexts(connection);
  const boardingLeg = getBoardingLeg(connection);
  const problem = getConnectionProblem(connection);
  const isToday = useClockValue((now) => getZurichDayOffset(boardingLeg.departPlanned, now) === 0);
  const notes = [!isToday && formatDay(boardingLeg.departPlanned), boardingLeg.departRealtime === null && t('planned')];
  return (
    <View style={styles.details}>
      {isRide(boardingLeg) && (
        <SpreadRow>
          <RideDirection ride={boardingLeg}>{hasNotice && <NoticeMark />}</RideDirection>
          <Text variant="secondary" color="secondaryText">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </SpreadRow>
      )}
      <JourneyBar connection={connection} />
      <SpreadRow>
        {firstWalk && <IconText icon="walk">{firstWalk.description}</IconText>}
        {!firstWalk && isRide(boardingLeg) && <IconText icon="location-outline">{boardingLeg.fromStopName}</IconText>}
        <Text variant="secondary" color="secondaryText">
          {summary}
        </Text>
      </SpreadRow>
      {problem !== null && problem !== 'cancelled' && (
        <IconText icon="warning" color="danger">
          {t(problem)}
        </IconText>
      )}
    </View>
  );
});

export function HeroCard({
  content,
  onPress,
}: {
  content: ReadyContent;
  onPress(connection: Connection): void;
}): ReactElement {
  const connection = useLeadConnection(content);
  const { description } = useConnectionTexts(connection);
  const headline = useHeadline(connection);
  const boardingLeg = getBoardingLeg(connection);
  const problem = getConnectionProblem(connection);
  return (
    <Card
      variant="hero"
      testID="connection"
      accessibilityLabel={`${headline}. ${description}`}
      onPress={() => onPress(connection)}
    >
      <SpreadRow>
        <Text variant="pageTitle" color={problem === 'cancelled' ? 'danger' : 'text'} style={styles.headline}>
          {headline}
        </Text>
        <PlatformLabel
          isBoarding
          mode={boardingLeg.mode}
          platform={boardingLeg.platform}
          previousPlatform={boardingLeg.previousPlatform}
        />
      </SpreadRow>
      <HeroDetails connection={connection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexShrink: 1 },
  details: { gap: 6, marginTop: SPACING.medium },
});

import { useTranslation } from 'react-i18next';
import { getMinutesBetween } from '../../domain/time/duration';
import { getJourneyMinutes } from '../../domain/timetable/connectionTimes';
import { getBoardingLeg, getRides } from '../../domain/timetable/rides';
import { getConnectionProblem } from '../../domain/timetable/transfers';
import type { Connection } from '../../domain/timetable/types';
import { useRelatedDisruptions } from '../../hooks/queries/useRelatedDisruptions';
import { useFormatters } from '../../i18n/useFormatters';

interface ConnectionTexts {
  /** "1 transfer · 48 min" */
  summary: string;
  /** The walk to the first ride; null without one. */
  firstWalk: { duration: string; description: string } | null;
  hasNotice: boolean;
  /** The whole connection as one sentence for a screen reader. */
  description: string;
}

export function useConnectionTexts(connection: Connection): ConnectionTexts {
  const { t } = useTranslation('transit');
  const { formatDuration, formatDay, describeLine, describeTime, describePlatform } = useFormatters();
  const hasNotice = useRelatedDisruptions(connection).length > 0;
  const rides = getRides(connection);
  const boardingLeg = getBoardingLeg(connection);
  const problem = getConnectionProblem(connection);

  const transfers = connection.transfers > 0 ? t('transfers', { count: connection.transfers }) : t('direct');
  const summaryParts = [rides.length > 0 ? transfers : t('onFoot'), formatDuration(getJourneyMinutes(connection))];

  const walkMinutes = getMinutesBetween(connection.departPlanned, boardingLeg.departPlanned);
  const duration = formatDuration(walkMinutes);
  const firstWalk =
    walkMinutes > 0 ? { duration, description: t('walkTo', { duration, stop: boardingLeg.fromStopName }) } : null;

  const description = [
    ...rides.map(describeLine),
    formatDay(boardingLeg.departPlanned),
    t('departs', { time: describeTime(boardingLeg.departPlanned, boardingLeg.departRealtime) }),
    describePlatform(boardingLeg.mode, boardingLeg.platform, boardingLeg.previousPlatform),
    t('arrives', { time: describeTime(connection.arrivePlanned, connection.arriveRealtime) }),
    ...summaryParts,
    firstWalk && t('walk', { duration }),
    problem && t(problem),
    hasNotice && t('trafficNotice'),
  ]
    .filter(Boolean)
    .join(', ');

  return { summary: summaryParts.join(' · '), firstWalk, hasNotice, description };
}

import { useTranslation } from 'react-i18next';
import type { Disruption, ValidityPeriod } from '../../domain/disruptions/types';
import { getDisplayedPeriods } from '../../domain/disruptions/validity';
import type { IsoInstant } from '../../domain/time/duration';
import { formatZurichDate, formatZurichTime, getZurichDayOffset } from '../../domain/time/zurichTime';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatters } from '../../i18n/useFormatters';

interface ValidityFormatters {
  /** One text for the current period and each coming one, such as "Today 06:40 – 11:30". */
  formatPeriods(disruption: Disruption): string[];
  /** "Until 11:30" during a period, and otherwise the whole period. */
  formatEnd(disruption: Disruption): string;
}

export function useValidityFormatters(): ValidityFormatters {
  const { t } = useTranslation('traffic');
  const { formatDate, formatDay } = useFormatters();
  const now = useCurrentMinute();

  /** For the middle of a sentence, where the capitalized "Yesterday" and "Tomorrow" do not fit. */
  function formatInlineInstant(instant: IsoInstant): string {
    const time = formatZurichTime(instant);
    return getZurichDayOffset(instant, now) === 0 ? time : `${formatDate(instant)}, ${time}`;
  }

  function hasStarted({ from }: ValidityPeriod): boolean {
    return Date.parse(from) <= now.getTime();
  }

  function formatPeriod(period: ValidityPeriod): string {
    const { from, to } = period;
    if (to === null) return t(hasStarted(period) ? 'since' : 'from', { time: formatInlineInstant(from) });
    const endDay = formatZurichDate(from) === formatZurichDate(to) ? '' : `${formatDay(to)} `;
    return `${formatDay(from)} ${formatZurichTime(from)} – ${endDay}${formatZurichTime(to)}`;
  }

  return {
    formatPeriods: (disruption) => getDisplayedPeriods(disruption, now).map(formatPeriod),
    formatEnd(disruption) {
      const [period] = getDisplayedPeriods(disruption, now);
      if (!hasStarted(period)) return formatPeriod(period);
      return period.to === null ? t('untilFurtherNotice') : t('until', { time: formatInlineInstant(period.to) });
    },
  };
}

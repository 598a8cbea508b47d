import { format, parseISO, type Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import type { TFunction } from 'i18next';
import type { Language } from '../domain/language';
import type { IsoInstant } from '../domain/time/duration';
import { formatZurichDate, formatZurichTime, getZurichDayOffset } from '../domain/time/zurichTime';
import { getDelayMinutes } from '../domain/timetable/delay';
import type { LegMode, TransportMode } from '../domain/timetable/modes';

interface Line {
  mode: TransportMode;
  line: string;
}

/** `format…` functions return visible text, and `describe…` functions text for screen readers. */
export interface Formatters {
  /** "45 min", "1 h 5 min" */
  formatDuration(minutes: number): string;
  /** "240 m", "1.2 km" */
  formatDistance(meters: number): string;
  /** "6,290" */
  formatCount(count: number): string;
  /** "Mon 11 Jan" */
  formatDate(instant: Date | IsoInstant): string;
  /** "Today", "Tomorrow", "Yesterday" or the date */
  formatDay(instant: Date | IsoInstant): string;
  /** "08:05" today, and "Yesterday, 08:05" on another day */
  formatTimestamp(instant: Date | IsoInstant): string;
  /** "Monday" for 1 */
  formatWeekday(weekday: number): string;
  /** "IR 15", "10", "Boat" */
  formatLine(line: Line): string;
  /** "Pl. 7", "Stop B", "Pier 1" */
  formatPlatform(mode: LegMode, platform: string): string;
  /** "Train IR 15" */
  describeLine(line: Line): string;
  /** "08:00, 3 minutes late" */
  describeTime(planned: IsoInstant, realtime: IsoInstant | null): string;
  /** "Platform 7, changed from 5"; null without a platform */
  describePlatform(mode: LegMode, platform: string | null, previousPlatform?: string | null): string | null;
}

interface LocaleFormats {
  dateLocale: Locale;
  datePattern: string;
  groupSeparator: string;
  decimalSeparator: string;
}

const LOCALE_FORMATS: Record<Language, LocaleFormats> = {
  en: { dateLocale: enGB, datePattern: 'EEE d MMM', groupSeparator: ',', decimalSeparator: '.' },
  de: { dateLocale: de, datePattern: 'EEEEEE, d. MMM', groupSeparator: '’', decimalSeparator: '.' },
  fr: { dateLocale: fr, datePattern: 'EEE d MMM', groupSeparator: '\u00a0', decimalSeparator: ',' },
  it: { dateLocale: it, datePattern: 'EEE d MMM', groupSeparator: '’', decimalSeparator: '.' },
};

const PLATFORM_KINDS = {
  train: 'rail',
  cableway: 'rail',
  bus: 'road',
  tram: 'road',
  walk: 'road',
  boat: 'pier',
} as const;

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow' | undefined> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** The numbers of boats and cableways are timetable fields that no sign shows. */
function hasSignedLine({ mode, line }: Line): boolean {
  return mode !== 'boat' && mode !== 'cableway' && line !== '';
}

export function createFormatters(t: TFunction<'transit'>, language: Language, getCurrentTime: () => Date): Formatters {
  const { dateLocale, datePattern, groupSeparator, decimalSeparator } = LOCALE_FORMATS[language];

  function formatDate(instant: Date | IsoInstant): string {
    return format(parseISO(formatZurichDate(instant)), datePattern, { locale: dateLocale });
  }

  function formatDay(instant: Date | IsoInstant): string {
    const relativeDayKey = RELATIVE_DAY_KEYS[getZurichDayOffset(instant, getCurrentTime())];
    return relativeDayKey ? t(relativeDayKey) : formatDate(instant);
  }

  return {
    formatDate,
    formatDay,
    formatTimestamp(instant) {
      const time = formatZurichTime(instant);
      return getZurichDayOffset(instant, getCurrentTime()) === 0 ? time : `${formatDay(instant)}, ${time}`;
    },
    formatDuration(minutes) {
      if (minutes < 60) return t('minutes', { minutes });
      const hours = Math.floor(minutes / 60);
      return minutes % 60 === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes: minutes % 60 });
    },
    formatDistance(meters) {
      const roundedMeters = Math.round(meters / 10) * 10;
      if (roundedMeters < 1000) return `${roundedMeters} m`;
      return `${(meters / 1000).toFixed(1).replace('.', decimalSeparator)} km`;
    },
    formatCount: (count) => String(count).replace(/\B(?=(\d{3})+$)/g, groupSeparator),
    // 1 January 2024 was a Monday.
    formatWeekday: (weekday) => format(new Date(2024, 0, weekday), 'EEEE', { locale: dateLocale }),
    formatLine: (line) => (hasSignedLine(line) ? line.line : t(`modes.${line.mode}`)),
    formatPlatform: (mode, platform) => t(`platform.${PLATFORM_KINDS[mode]}`, { platform }),
    describeLine: (line) => (hasSignedLine(line) ? `${t(`modes.${line.mode}`)} ${line.line}` : t(`modes.${line.mode}`)),
    describeTime(planned, realtime) {
      const delayMinutes = getDelayMinutes(planned, realtime);
      const time = formatZurichTime(planned);
      return delayMinutes ? `${time}, ${t('minutesLate', { count: delayMinutes })}` : time;
    },
    describePlatform(mode, platform, previousPlatform) {
      if (platform === null) return null;
      const description = t(`platformDescription.${PLATFORM_KINDS[mode]}`, { platform });
      return previousPlatform ? `${description}, ${t('changedFrom', { platform: previousPlatform })}` : description;
    },
  };
}

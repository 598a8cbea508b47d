import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { TimelineRow } from '../../components/transit/TimelineRow';
import { getMinutesUntil, type IsoInstant } from '../../domain/time/duration';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface BoardingCaptionProps {
  /** Null when the departure is cancelled. */
  expectedDeparture: IsoInstant | null;
  lineColor: string | null;
}

/** Marks the stop above it as the rider's, with the time left. */
export function BoardingCaption({ expectedDeparture, lineColor }: BoardingCaptionProps): ReactElement {
  const { t } = useTranslation(['transit', 'departures']);
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const status = useClockValue((now) => {
    if (expectedDeparture === null) return t('cancelled');
    const minutes = getMinutesUntil(expectedDeparture, now);
    if (minutes < 0) return t('departed');
    return minutes === 0 ? t('now') : t('countdown', { duration: formatDuration(minutes) });
  });
  return (
    <TimelineRow colorAbove={lineColor} colorBelow={lineColor}>
      <View style={styles.caption}>
        <Text variant="label" color="onSoftAccent">
          {`${t('departures:yourStop')} · ${status}`}
        </Text>
      </View>
    </TimelineRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  caption: {
    alignSelf: 'flex-start',
    marginBottom: SPACING.card,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.platform,
    backgroundColor: colors.softAccent,
  },
}));

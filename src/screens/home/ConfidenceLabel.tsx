import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { FadeIn } from '../../components/FadeIn';
import { Text } from '../../components/Text';
import type { Position } from '../../domain/geometry/position';
import { explainPrediction, type Explanation } from '../../domain/prediction/explainPrediction';
import type { Confidence } from '../../domain/prediction/types';
import type { Place } from '../../domain/profile/types';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useAppSelector } from '../../store/hooks';
import { createStylesHook } from '../../theme/useTheme';
import { CaptionButton } from './CaptionButton';

interface ConfidenceLabelProps {
  confidence: Confidence;
  isExpanded: boolean;
  onPress(): void;
}

const BAR_HEIGHTS = [6, 9, 12];
const FILLED_BAR_COUNTS: Record<Confidence, number> = { low: 1, medium: 2, high: 3 };
const WEEKDAY_KEYS = ['1', '2', '3', '4', '5', '6', '7'] as const;

export function ConfidenceLabel({ confidence, isExpanded, onPress }: ConfidenceLabelProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const label = t(`confidence.${confidence}`);
  return (
    <CaptionButton
      accessibilityLabel={label}
      accessibilityHint={t('explainHint')}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, { height }, index < FILLED_BAR_COUNTS[confidence] && styles.filledBar]}
          />
        ))}
      </View>
      <Text variant="secondary" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </CaptionButton>
  );
}

function formatExplanation(t: TFunction<'home'>, explanation: Explanation): string {
  if (explanation.kind === 'saved') return t('explanation.saved');
  if (explanation.kind !== 'sameWeekday') return t(`explanation.${explanation.kind}`, { count: explanation.tripCount });
  const { weekday, matchCount, weekCount } = explanation;
  // Italian inflects the words around the count by weekday, so its weekday phrases contain weekCount.
  const weekdays = t(`weekdays.${WEEKDAY_KEYS[weekday - 1]}`, { weekCount });
  return t('explanation.sameWeekday', { matchCount, weekCount, weekdays });
}

/** Why Home shows `place`; with a null `place`, why it shows several. */
export function PredictionExplanation({ place, position }: { place: Place | null; position: Position }): ReactElement {
  const { t } = useTranslation('home');
  const tripEvents = useAppSelector((state) => state.tripEvents);
  const now = useCurrentMinute();
  const message = place
    ? formatExplanation(t, explainPrediction({ place, tripEvents, position, now }))
    : t('explanation.noHabit');
  return (
    <FadeIn>
      <Banner icon="sparkles-outline" message={message} />
    </FadeIn>
  );
}

const useStyles = createStylesHook((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));

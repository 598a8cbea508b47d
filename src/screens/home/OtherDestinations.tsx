import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { getPlaceIcon } from '../../components/transit/getPlaceIcon';
import { getJourneyMinutes } from '../../domain/timetable/connectionTimes';
import { getBoardingLeg } from '../../domain/timetable/rides';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import type { OfferState } from './useOfferStates';

interface OtherDestinationsProps {
  states: OfferState[];
  onSelect(offerId: string): void;
}

function OtherDestinationCard({
  state: { offer, content },
  onPress,
}: {
  state: OfferState;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('home');
  const { formatDuration, formatTimestamp } = useFormatters();
  const times =
    content.status === 'ready'
      ? `${formatTimestamp(getBoardingLeg(content.lead).departPlanned)} · ${formatDuration(getJourneyMinutes(content.lead))}`
      : t('noTimes');
  const isLoading = content.status === 'loading';
  return (
    <Card
      variant="compact"
      accessibilityLabel={isLoading ? offer.title : `${offer.title}, ${times}`}
      onPress={onPress}
      style={styles.card}
    >
      <Thumbnail icon={getPlaceIcon(offer.place?.kind ?? 'learned')} />
      <View style={styles.texts}>
        <Text variant="secondaryStrong">{offer.title}</Text>
        {isLoading ? (
          <SkeletonBlock width={80} height={17} />
        ) : (
          <Text variant="footnote" color="secondaryText">
            {times}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function OtherDestinations({ states, onSelect }: OtherDestinationsProps): ReactElement | null {
  const { t } = useTranslation('home');
  if (states.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="sectionTitle">
        {t('otherDestination')}
      </Text>
      <View style={styles.cards}>
        {states.map((state) => (
          <OtherDestinationCard key={state.offer.id} state={state} onPress={() => onSelect(state.offer.id)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  // The cards stack when their texts do not fit side by side.
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  card: { flexGrow: 1, flexShrink: 1, minWidth: '46%' },
  texts: { flexShrink: 1 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/Banner';
import { ErrorState } from '../../components/EmptyState';
import { SpreadRow } from '../../components/SpreadRow';
import { Text } from '../../components/Text';
import { RetryToast } from '../../components/Toast';
import type { Confidence } from '../../domain/prediction/types';
import { isSameArea } from '../../domain/profile/proximity';
import { resolveOrigin } from '../../domain/timetable/connectionEndpoints';
import type { Connection } from '../../domain/timetable/types';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useOpenConnection } from '../../hooks/useOpenConnection';
import { SPACING } from '../../theme/tokens';
import { CandidateCard } from './CandidateCard';
import { ConfidenceLabel, PredictionExplanation } from './ConfidenceLabel';
import { HomePage } from './HomePage';
import { LeadingDestination } from './LeadingDestination';
import { OriginButton } from './OriginButton';
import { OtherDestinations } from './OtherDestinations';
import { StationRow } from './StationRow';
import { useBackgroundEffect } from './useBackgroundEffect';
import type { HomeOffer } from './useHomeOffers';
import type { HomeOrigin } from './useHomeOrigin';
import { useOfferStates, type OfferState } from './useOfferStates';

interface DestinationsPageProps {
  origin: HomeOrigin;
  /** One to three. */
  offers: HomeOffer[];
  confidence: Confidence | null;
  onSearch(): void;
}

export function DestinationsPage({ origin, offers, confidence, onSearch }: DestinationsPageProps): ReactElement {
  const { t } = useTranslation('home');
  const { isOnline } = useNetworkStatus();
  const openConnection = useOpenConnection('home_tap');
  const [selectedOfferId, setSelectedOfferId] = useState<string | null>(null);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  useBackgroundEffect(() => setSelectedOfferId(null));

  const states = useOfferStates(origin.endpoint, offers);
  const selectedState = states.find(({ offer }) => offer.id === selectedOfferId);
  const leadingState = selectedState ?? states[0];
  const showsEqualCandidates = confidence === 'low' && states.length > 1 && selectedState === undefined;
  const showsConfidence = confidence !== null && leadingState === states[0];

  const mainStates = showsEqualCandidates ? states : [leadingState];
  const readyContents = mainStates.flatMap(({ content }) => (content.status === 'ready' ? [content] : []));
  const outdatedContent = readyContents.find((content) => content.isOutdated);
  const error = mainStates.find((state) => state.error && state.content.status !== 'loading')?.error ?? null;
  const hasOnlyFailures = mainStates.every(({ content }) => content.status === 'failed');
  const retryFailures = (): void => states.filter((state) => state.error !== null).forEach((state) => state.refetch());

  const originName =
    outdatedContent && (origin.name === null || !isSameArea(outdatedContent.list.origin, origin.endpoint))
      ? resolveOrigin(outdatedContent.list.origin, outdatedContent.lead).name
      : origin.name;

  function openOfferConnection({ offer, content }: OfferState, connection: Connection): void {
    if (content.status !== 'ready') return;
    const { fetchedAt } = content.list;
    openConnection({ connection, origin: origin.endpoint, destination: offer.destination, fetchedAt });
  }

  return (
    <HomePage
      onSearch={onSearch}
      isLocationApproximate={origin.source === 'approximateDevice'}
      toast={error && isOnline && !hasOnlyFailures && <RetryToast error={error} onRetry={retryFailures} />}
    >
      {outdatedContent && <OfflineBanner fetchedAt={outdatedContent.list.fetchedAt} />}
      <View style={styles.heading}>
        <Text role="heading" variant="tabTitle">
          {showsEqualCandidates ? t('whereTo') : leadingState.offer.title}
        </Text>
        <SpreadRow>
          <OriginButton name={originName} />
          {showsConfidence && (
            <ConfidenceLabel
              confidence={confidence}
              isExpanded={isExplanationVisible}
              onPress={() => setIsExplanationVisible(!isExplanationVisible)}
            />
          )}
        </SpreadRow>
      </View>
      {showsConfidence && isExplanationVisible && (
        <PredictionExplanation
          place={showsEqualCandidates ? null : leadingState.offer.place}
          position={origin.position}
        />
      )}
      {hasOnlyFailures && <ErrorState error={error} onRetry={retryFailures} />}
      {!hasOnlyFailures &&
        showsEqualCandidates &&
        states.map((state) => (
          <CandidateCard
            key={state.offer.id}
            state={state}
            onOpenConnection={(connection) => openOfferConnection(state, connection)}
            onSelect={() => setSelectedOfferId(state.offer.id)}
          />
        ))}
      {!hasOnlyFailures && !showsEqualCandidates && (
        <LeadingDestination
          content={leadingState.content}
          onOpenConnection={(connection) => openOfferConnection(leadingState, connection)}
          onSearch={onSearch}
        />
      )}
      <StationRow origin={origin} />
      {!showsEqualCandidates && (
        <OtherDestinations states={states.filter((state) => state !== leadingState)} onSelect={setSelectedOfferId} />
      )}
    </HomePage>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.small },
});

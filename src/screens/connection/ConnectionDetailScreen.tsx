import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PageTitle } from '../../components/pages/PageTitle';
import { StackPage } from '../../components/pages/StackPage';
import { RetryToast, Toast } from '../../components/Toast';
import { NoticeCard } from '../../components/transit/NoticeCard';
import { useConnectionTexts } from '../../components/transit/useConnectionTexts';
import { findPlace } from '../../domain/profile/places';
import type { IsoInstant } from '../../domain/time/duration';
import { getBoardingLeg, hasRide } from '../../domain/timetable/rides';
import type { Endpoint } from '../../domain/timetable/types';
import { useRefreshedConnection } from '../../hooks/queries/useRefreshedConnection';
import { useRelatedDisruptions } from '../../hooks/queries/useRelatedDisruptions';
import { useDependencies } from '../../hooks/useDependencies';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { formatShareText } from './formatShareText';
import { Timeline } from './Timeline';

export function ConnectionDetailScreen({ route, navigation }: ScreenProps<'ConnectionDetail'>): ReactElement {
  const { origin, destination } = route.params;
  const { t } = useTranslation(['connection', 'common']);
  const { t: translateTransit } = useTranslation('transit');
  const formatters = useFormatters();
  const { getCurrentTime } = useDependencies();
  const { isOnline } = useNetworkStatus();
  const { connection, fetchedAt, error, refetch } = useRefreshedConnection(route.params);
  const { summary } = useConnectionTexts(connection);
  const disruptions = useRelatedDisruptions(connection);
  const place = useAppSelector((state) => findPlace(state.places, destination));
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const getName = (endpoint: Endpoint): string => endpoint.name || translateTransit('currentLocation');

  function shareConnection(): void {
    Share.share({ message: formatShareText(connection, translateTransit, formatters) }).catch(() =>
      setHasShareFailed(true),
    );
  }

  function searchOnward(stop: Endpoint, departAt: IsoInstant): void {
    const isFuture = Date.parse(departAt) > getCurrentTime().getTime();
    navigation.push('Search', { origin: stop, destination, departAt: isFuture ? departAt : undefined });
  }

  const placeAction =
    place && place.kind !== 'learned'
      ? { label: t('editPlace'), onPress: () => navigation.navigate('EditPlace', { placeId: place.id }) }
      : { label: t('savePlace'), onPress: () => navigation.navigate('SavePlace', { destination }) };
  const shareToast = hasShareFailed && (
    <Toast message={t('shareFailed')} action={{ label: t('common:close'), onPress: () => setHasShareFailed(false) }} />
  );
  return (
    <StackPage
      headerAction={
        hasRide(connection) && (
          <IconButton icon="share-outline" accessibilityLabel={t('share')} onPress={shareConnection} />
        )
      }
      toast={shareToast || (error && isOnline && <RetryToast error={error} onRetry={refetch} />)}
      footer={
        <>
          <Button
            variant="outline"
            label={t('showOnMap')}
            onPress={() => navigation.navigate('RouteMap', { connection })}
            style={styles.footerButton}
          />
          {(place || destination.stopId !== null) && <Button {...placeAction} style={styles.footerButton} />}
        </>
      }
    >
      <PageTitle
        title={t('title', { origin: getName(origin), destination: getName(destination) })}
        subtitle={`${formatters.formatDay(getBoardingLeg(connection).departPlanned)} · ${summary}`}
      />
      <View style={styles.content}>
        {(!isOnline || error) && <OfflineBanner fetchedAt={fetchedAt} />}
        {disruptions.map((disruption) => (
          <NoticeCard key={disruption.id} disruption={disruption} />
        ))}
        <Timeline connection={connection} onSearchOnward={searchOnward} />
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium, paddingTop: SPACING.tiny },
  footerButton: { flexGrow: 1, flexShrink: 1, minWidth: '46%' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/Banner';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { PageTitle } from '../../components/pages/PageTitle';
import { StackPage } from '../../components/pages/StackPage';
import { RetryToast } from '../../components/Toast';
import { LineBadge } from '../../components/transit/LineBadge';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useTrip } from '../../hooks/queries/useTrip';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { CancellationNotice } from './CancellationNotice';
import { TripSkeleton } from './TripSkeleton';
import { TripTimeline } from './TripTimeline';

export function TripScreen({ navigation, route }: ScreenProps<'Trip'>): ReactElement {
  const { departure } = route.params;
  const { t } = useTranslation(['departures', 'common']);
  const { formatDay, formatTimestamp } = useFormatters();
  const { isOnline } = useNetworkStatus();
  const { data, error, refetch } = useTrip(departure.tripReference);
  const refreshControl = useRefreshControl(refetch);
  const isOutdated = !isOnline || error !== null;
  const updateTime = data?.trip && !isOutdated && t('common:updatedAt', { time: formatTimestamp(data.fetchedAt) });
  const subtitle = [formatDay(departure.planned), updateTime].filter(Boolean).join(' · ');

  function renderBody(): ReactElement {
    if (data === undefined) return error ? <ErrorState error={error} onRetry={refetch} /> : <TripSkeleton />;
    if (data.trip === null) {
      const action = { label: t('backToDepartures'), onPress: () => navigation.goBack() };
      return <EmptyState illustration="signpost" title={t('tripUnknown')} action={action} />;
    }
    return (
      <View style={styles.body}>
        {isOutdated && <OfflineBanner fetchedAt={data.fetchedAt} />}
        <CancellationNotice trip={data.trip} departure={departure} />
        <TripTimeline
          trip={data.trip}
          departure={departure}
          onPressStop={(stop) => navigation.push('StopDepartures', { stop })}
        />
      </View>
    );
  }

  return (
    <StackPage refreshControl={refreshControl} toast={data && error && <RetryToast error={error} onRetry={refetch} />}>
      <View style={styles.badge}>
        <LineBadge mode={departure.mode} line={departure.line} isCancelled={data?.trip?.cancelled} />
      </View>
      <PageTitle title={departure.destination} subtitle={subtitle} />
      {renderBody()}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', paddingTop: SPACING.small },
  body: { gap: SPACING.large, paddingTop: SPACING.tiny },
});

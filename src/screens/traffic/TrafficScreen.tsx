import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { PageTitle } from '../../components/pages/PageTitle';
import { TabPage } from '../../components/pages/TabPage';
import { RetryToast } from '../../components/Toast';
import { isValidAt } from '../../domain/disruptions/validity';
import { useDisruptions } from '../../hooks/queries/useDisruptions';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useDependencies } from '../../hooks/useDependencies';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { NoticeList } from './NoticeList';
import { NoticeListSkeleton } from './NoticeRow';

function UnavailablePage(): ReactElement {
  const { t } = useTranslation('traffic');
  const navigation = useNavigation();
  return (
    <TabPage>
      <PageTitle variant="tabTitle" title={t('title')} />
      <View style={styles.centered}>
        <EmptyState
          illustration="signpost"
          title={t('unavailable')}
          detail={t('unavailableDetail')}
          action={{ label: t('searchConnection'), onPress: () => navigation.navigate('Search') }}
        />
      </View>
    </TabPage>
  );
}

function NoticesPage(): ReactElement {
  const { t } = useTranslation(['traffic', 'common']);
  const { formatTimestamp } = useFormatters();
  const { getCurrentTime } = useDependencies();
  const { isOnline } = useNetworkStatus();
  const { data, error, isPending, isFetching, isFetchedAfterMount, refetch } = useDisruptions();
  // Renders once a minute to drop ended notices. The start of the minute would hide one that began seconds ago.
  useCurrentMinute();
  const disruptions = data?.disruptions.filter((disruption) => isValidAt(disruption, getCurrentTime())) ?? [];
  const hasNotices = disruptions.length > 0;

  function renderBody(): ReactElement {
    if (hasNotices) return <NoticeList disruptions={disruptions} />;
    // An empty list from an earlier request is no proof that nothing is disrupted now.
    if (isPending || (isFetching && !isFetchedAfterMount)) return <NoticeListSkeleton />;
    return (
      <View style={styles.centered}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <EmptyState illustration="allClear" title={t('allClear')} detail={t('allClearDetail')} />
        )}
      </View>
    );
  }

  return (
    <TabPage toast={hasNotices && error && !isFetching && <RetryToast error={error} onRetry={refetch} />}>
      <PageTitle
        variant="tabTitle"
        title={t('title')}
        subtitle={data && t('common:updatedAt', { time: formatTimestamp(data.fetchedAt) })}
      />
      {!isOnline && data && (hasNotices || !error) && (
        <View style={styles.banner}>
          <Banner icon="cloud-offline-outline" message={t('offline')} />
        </View>
      )}
      {renderBody()}
    </TabPage>
  );
}

export function TrafficScreen(): ReactElement {
  return useDependencies().disruptionFeed === null ? <UnavailablePage /> : <NoticesPage />;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: 2 * SPACING.section },
  banner: { marginTop: SPACING.large },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { PageTitle } from '../../components/pages/PageTitle';
import { StackPage } from '../../components/pages/StackPage';
import { RetryToast } from '../../components/Toast';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { DepartureList } from './DepartureList';
import { ModeFilter } from './ModeFilter';
import { useDepartureBoard } from './useDepartureBoard';

export function StopDeparturesScreen({ navigation, route }: ScreenProps<'StopDepartures'>): ReactElement {
  const { stop } = route.params;
  const { t } = useTranslation(['departures', 'common']);
  const { formatTimestamp } = useFormatters();
  const { isOnline } = useNetworkStatus();
  const board = useDepartureBoard(stop.stopId);
  const refreshControl = useRefreshControl(board.refetch);
  const { fetchedAt, error } = board;
  const hasRows = board.departures.length > 0;
  const isOutdated = hasRows && fetchedAt !== undefined && (!isOnline || error !== null);
  const subtitle = fetchedAt && !isOutdated ? t('common:updatedAt', { time: formatTimestamp(fetchedAt) }) : t('title');
  return (
    <StackPage
      headerAction={
        <IconButton
          icon="map-outline"
          accessibilityLabel={t('showOnMap')}
          onPress={() => navigation.navigate('RouteMap', { stop })}
        />
      }
      refreshControl={refreshControl}
      toast={hasRows && error && <RetryToast error={error} onRetry={board.refetch} />}
    >
      <PageTitle title={stop.name} subtitle={subtitle} />
      <ModeFilter board={board} />
      {isOutdated && (
        <View style={styles.banner}>
          <OfflineBanner fetchedAt={fetchedAt} />
        </View>
      )}
      <DepartureList board={board} stop={stop} />
    </StackPage>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: SPACING.tiny } });

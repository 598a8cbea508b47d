import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/Divider';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { FadeIn } from '../../components/FadeIn';
import { Skeleton } from '../../components/Skeleton';
import { ConnectionRow, ConnectionRowSkeletons } from '../../components/transit/ConnectionRow';
import { TRANSPORT_MODES } from '../../domain/timetable/modes';
import type { Connection } from '../../domain/timetable/types';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { hasErrorKind } from '../../services/http/ServiceError';
import { SPACING } from '../../theme/tokens';
import type { SearchForm } from './useSearchForm';
import type { SearchResults } from './useSearchResults';

interface ResultListProps {
  form: SearchForm;
  results: SearchResults;
  onOpenConnection(connection: Connection): void;
  onPickTime(): void;
}

function NoResults({ form, results, onPickTime }: ResultListProps): ReactElement {
  const { t } = useTranslation(['search', 'transit']);
  if (results.hasHiddenBoats) {
    const action = { label: t('transit:includeBoats'), onPress: () => form.setModes([...form.modes, 'boat']) };
    return <EmptyState illustration="boat" title={t('transit:onlyByBoat')} action={action} />;
  }
  const isLandModeOff = TRANSPORT_MODES.some((mode) => mode !== 'boat' && !form.modes.includes(mode));
  const action = isLandModeOff
    ? { label: t('useAllModes'), onPress: () => form.setModes(TRANSPORT_MODES) }
    : { label: t('changeTime'), onPress: onPickTime };
  return <EmptyState illustration="signpost" title={t('transit:noConnections')} action={action} />;
}

function PageButton(props: { label: string; isLoading: boolean; onPress: (() => void) | null }): ReactElement | null {
  if (props.isLoading) {
    return (
      <Skeleton>
        <ConnectionRowSkeletons rowCount={1} />
      </Skeleton>
    );
  }
  return props.onPress && <Button variant="secondary" label={props.label} onPress={props.onPress} />;
}

export function ResultList(props: ResultListProps): ReactElement {
  const { results, onOpenConnection, onPickTime } = props;
  const { t } = useTranslation(['search', 'common']);
  const { isOnline } = useNetworkStatus();
  const { connections, fetchedAt, error } = results;
  const isDateOutsideTimetable = hasErrorKind(error, 'dateOutsideTimetable');

  if (connections.length === 0 && isDateOutsideTimetable) {
    const action = { label: t('changeTime'), onPress: onPickTime };
    return <EmptyState illustration="station" title={t('common:errors.dateOutsideTimetable')} action={action} />;
  }
  if (connections.length === 0 && error) return <ErrorState error={error} onRetry={results.retry} />;
  if (fetchedAt === null) {
    return (
      <Skeleton>
        <ConnectionRowSkeletons rowCount={4} />
      </Skeleton>
    );
  }
  if (connections.length === 0) return <NoResults {...props} />;
  return (
    <FadeIn style={styles.list}>
      {(!isOnline || (error && !isDateOutsideTimetable)) && (
        <View style={styles.banner}>
          <OfflineBanner fetchedAt={fetchedAt} />
        </View>
      )}
      <PageButton label={t('earlier')} isLoading={results.isLoadingEarlier} onPress={results.loadEarlier} />
      <DividedList>
        {connections.map((connection) => (
          <ConnectionRow key={connection.id} connection={connection} onPress={onOpenConnection} />
        ))}
      </DividedList>
      <PageButton label={t('later')} isLoading={results.isLoadingLater} onPress={results.loadLater} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.tiny },
  banner: { marginBottom: SPACING.medium },
});

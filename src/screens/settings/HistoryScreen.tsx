import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TOAST_CLEARANCE } from '../../components/pages/PageBody';
import { PageTitle } from '../../components/pages/PageTitle';
import { StackPage } from '../../components/pages/StackPage';
import { Toast } from '../../components/Toast';
import { formatZurichDate } from '../../domain/time/zurichTime';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { SPACING } from '../../theme/tokens';
import { HistoryRow } from './HistoryRow';
import { useEventDeletion, type HistoryEntry } from './useEventDeletion';
import { useTripCountText } from './useTripCountText';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('settings');
  const entries = useHistoryEntries();
  const tripCountText = useTripCountText();
  const { deleteEntry, undoDeletion, discardUndo } = useEventDeletion();
  const toast = undoDeletion && (
    <Toast message={t('tripDeleted')} action={{ label: t('undo'), onPress: undoDeletion }} />
  );

  function askToClear(): void {
    discardUndo();
    navigation.navigate('ClearHistory');
  }

  if (entries.length === 0) {
    return (
      <StackPage toast={toast}>
        <PageTitle title={t('history')} />
        <EmptyHistory onSearch={() => navigation.navigate('Search')} />
      </StackPage>
    );
  }
  return (
    <StackPage
      isScrollable={false}
      toast={toast}
      footer={<Button label={t('clearAll')} variant="danger" onPress={askToClear} style={styles.clearButton} />}
    >
      <FlashList
        data={entries}
        keyExtractor={({ event }) => event.id}
        ListHeaderComponent={<PageTitle title={t('history')} subtitle={tripCountText} />}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <HistoryRow {...item} isFirstOfDay={isFirstOfDay(entries, index)} onDelete={() => deleteEntry(item)} />
        )}
      />
    </StackPage>
  );
}

function EmptyHistory({ onSearch }: { onSearch(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const learningEnabled = useAppSelector((state) => state.settings.learningEnabled);
  if (learningEnabled) {
    return (
      <EmptyState
        illustration="station"
        title={t('emptyHistory')}
        action={{ label: t('searchTrip'), onPress: onSearch }}
      />
    );
  }
  const enableAction = {
    label: t('turnOnLearning'),
    onPress: () => dispatch(updateSettings({ learningEnabled: true })),
  };
  return <EmptyState illustration="station" title={t('learningOff')} action={enableAction} />;
}

/** Newest first. */
function useHistoryEntries(): HistoryEntry[] {
  const places = useAppSelector((state) => state.places);
  const tripEvents = useAppSelector((state) => state.tripEvents);
  return useMemo(() => {
    const placesById = new Map(places.map((place) => [place.id, place]));
    return tripEvents.map((event) => ({ event, place: placesById.get(event.destPlaceId) })).reverse();
  }, [places, tripEvents]);
}

function isFirstOfDay(entries: HistoryEntry[], index: number): boolean {
  if (index === 0) return true;
  return formatZurichDate(entries[index].event.createdAt) !== formatZurichDate(entries[index - 1].event.createdAt);
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page, paddingBottom: TOAST_CLEARANCE },
  clearButton: { flex: 1 },
});

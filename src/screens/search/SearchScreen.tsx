import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackPage } from '../../components/pages/StackPage';
import { RetryToast } from '../../components/Toast';
import { DAY_MS } from '../../domain/time/duration';
import { isSameEndpoint } from '../../domain/timetable/endpoint';
import type { Connection } from '../../domain/timetable/types';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocationPrompt } from '../../hooks/useLocationPrompt';
import { useOpenConnection } from '../../hooks/useOpenConnection';
import type { ScreenProps } from '../../navigation/routes';
import { EndpointFields } from './EndpointFields';
import { FieldSuggestions } from './FieldSuggestions';
import { ResultList } from './ResultList';
import { SearchOptions } from './SearchOptions';
import { useSearchForm, type SearchForm } from './useSearchForm';
import { useSearchResults } from './useSearchResults';

// The provider holds about 7 days back and 90 days ahead.
const MAX_PAST_MS = 6 * DAY_MS;
const MAX_FUTURE_MS = 80 * DAY_MS;

function SearchTimePicker({ form: { time, setTime }, onClose }: { form: SearchForm; onClose(): void }): ReactElement {
  const { DateTimePicker, getCurrentTime } = useDependencies();
  const [dates] = useState(() => {
    const nowMs = getCurrentTime().getTime();
    return {
      initialValue: new Date(time.dateTime ?? nowMs),
      minimumDate: new Date(nowMs - MAX_PAST_MS),
      maximumDate: new Date(nowMs + MAX_FUTURE_MS),
    };
  });
  function confirmTime(value: Date): void {
    setTime({ ...time, dateTime: value.toISOString() });
    onClose();
  }
  return <DateTimePicker {...dates} onConfirm={confirmTime} onDismiss={onClose} />;
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const openConnection = useOpenConnection('search');
  const form = useSearchForm(route.params);
  const [isPickingTime, setIsPickingTime] = useState(false);
  useLocationPrompt(true);

  const { activeField, time, modes } = form;
  const { origin, destination } = form.endpoints;
  const journey = origin && destination && !isSameEndpoint(origin, destination) ? { origin, destination, modes } : null;
  const results = useSearchResults(journey, time);
  const pickTime = (): void => setIsPickingTime(true);

  function openResult(connection: Connection): void {
    if (journey === null || results.fetchedAt === null) return;
    const tripTime = time.isArrivalTime ? connection.departPlanned : time.dateTime;
    openConnection({
      ...journey,
      connection,
      fetchedAt: results.fetchedAt,
      tripTime: tripTime ? new Date(tripTime) : undefined,
    });
  }

  const canCancelEditing = activeField !== null && origin !== null && destination !== null;
  usePreventRemove(canCancelEditing, () => form.editField(null));
  const showsToast = activeField === null && results.error !== null && results.connections.length > 0;
  return (
    <StackPage
      title={t('title')}
      headerAction={
        canCancelEditing && (
          <IconButton icon="close" accessibilityLabel={t('common:cancel')} onPress={() => form.editField(null)} />
        )
      }
      toast={showsToast && <RetryToast error={results.error} onRetry={results.retry} />}
    >
      <EndpointFields form={form} />
      {activeField === null ? (
        <SearchOptions form={form} onPickTime={pickTime} />
      ) : (
        <FieldSuggestions key={activeField} form={form} field={activeField} />
      )}
      {activeField === null && journey !== null && (
        <ResultList form={form} results={results} onOpenConnection={openResult} onPickTime={pickTime} />
      )}
      {activeField === null && journey === null && (
        <EmptyState
          illustration="signpost"
          title={t('sameEndpoints')}
          action={{ label: t('changeDestination'), onPress: () => form.editField('destination') }}
        />
      )}
      {isPickingTime && <SearchTimePicker form={form} onClose={() => setIsPickingTime(false)} />}
    </StackPage>
  );
}

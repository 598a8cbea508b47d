import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../components/Divider';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { FadeIn } from '../../components/FadeIn';
import { Skeleton } from '../../components/Skeleton';
import { getDepartureKey } from '../../domain/timetable/departures';
import type { Departure, Endpoint } from '../../domain/timetable/types';
import { DepartureRow, DepartureRowSkeleton } from './DepartureRow';
import type { DepartureBoard } from './useDepartureBoard';

const SKELETON_ROW_COUNT = 8;

/** The rows of `board`, or its error, empty or loading state. */
export function DepartureList({ board, stop }: { board: DepartureBoard; stop: Endpoint }): ReactElement {
  const { t } = useTranslation('departures');
  const navigation = useNavigation();
  const openTrip = useCallback((departure: Departure) => navigation.navigate('Trip', { departure }), [navigation]);

  if (board.departures.length > 0) {
    return (
      <FadeIn>
        <DividedList>
          {board.departures.map((departure) => (
            <DepartureRow key={getDepartureKey(departure)} departure={departure} onPress={openTrip} />
          ))}
        </DividedList>
      </FadeIn>
    );
  }
  if (board.error !== null) return <ErrorState error={board.error} onRetry={board.refetch} />;
  if (board.hasNoService) {
    const action =
      board.selectedMode === null
        ? { label: t('searchFromHere'), onPress: () => navigation.navigate('Search', { origin: stop }) }
        : { label: t('showAllModes'), onPress: () => board.selectMode(null) };
    return <EmptyState illustration="station" title={t('noDepartures')} action={action} />;
  }
  return (
    <Skeleton>
      <DividedList>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_row, index) => (
          <DepartureRowSkeleton key={index} />
        ))}
      </DividedList>
    </Skeleton>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDistanceMeters } from '../../domain/geometry/position';
import { createPlaceEndpoint } from '../../domain/profile/createPlaceEndpoint';
import { createStopEndpoint } from '../../domain/timetable/endpoint';
import { isSearchableQuery, matchesQuery } from '../../domain/timetable/stopQuery';
import type { Endpoint, Stop } from '../../domain/timetable/types';
import { useNearbyStops } from '../../hooks/queries/useNearbyStops';
import { useStopSearch } from '../../hooks/queries/useStopSearch';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useFormatters } from '../../i18n/useFormatters';
import { hasErrorKind } from '../../services/http/ServiceError';
import { useAppSelector } from '../../store/hooks';
import { SIZE } from '../../theme/tokens';
import { DividedList } from '../Divider';
import { EmptyState, ErrorState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { getPlaceIcon } from './getPlaceIcon';

interface StopSuggestionsProps {
  query: string;
  /** Whether the rider's Places are offered besides stops. */
  includesPlaces: boolean;
  onSelect(endpoint: Endpoint): void;
}

type SelectionProps = Pick<StopSuggestionsProps, 'onSelect'>;

const MAX_PLACE_COUNT = 8;
const MAX_NEARBY_STOP_COUNT = 5;
const SKELETON_WIDTHS = ['55%', '70%', '45%'] as const;

function StopRow({ stop, value, onSelect }: SelectionProps & { stop: Stop; value?: string }): ReactElement {
  return (
    <ListRow
      icon={stop.modes[0] ?? 'location-outline'}
      title={stop.name}
      value={value}
      accessory={null}
      onPress={() => onSelect(createStopEndpoint(stop))}
    />
  );
}

function StopResults({ query, onSelect }: SelectionProps & { query: string }): ReactElement {
  const { t } = useTranslation('search');
  const { isOnline } = useNetworkStatus();
  const { data: stops, error, refetch } = useStopSearch(query);
  if (!isOnline || hasErrorKind(error, 'offline')) {
    const retryAction = { label: t('retry', { ns: 'common' }), onPress: () => void refetch() };
    return <EmptyState illustration="offline" title={t('offline')} action={retryAction} />;
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (stops === undefined) {
    return (
      <Skeleton>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.skeletonRow}>
            <SkeletonBlock width={SIZE.icon} height={SIZE.icon} />
            <SkeletonBlock width={width} height={16} />
          </View>
        ))}
      </Skeleton>
    );
  }
  if (stops.length === 0)
    return <EmptyState illustration="signpost" title={t('noStops')} detail={t('noStopsDetail')} />;
  return (
    <DividedList>
      {stops.map((stop) => (
        <StopRow key={stop.id} stop={stop} onSelect={onSelect} />
      ))}
    </DividedList>
  );
}

function NearbyStops({ onSelect }: SelectionProps): ReactElement | null {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatters();
  const { fix } = useDeviceLocation();
  const { data: stops } = useNearbyStops(fix);
  if (fix === null || !stops?.length) return null;
  return (
    <Section title={t('nearbyStops')}>
      {stops.slice(0, MAX_NEARBY_STOP_COUNT).map((stop) => (
        <StopRow key={stop.id} stop={stop} value={formatDistance(getDistanceMeters(fix, stop))} onSelect={onSelect} />
      ))}
    </Section>
  );
}

function MatchingPlaces({ query, onSelect }: SelectionProps & { query: string }): ReactElement | null {
  const { t } = useTranslation('search');
  const places = useAppSelector((state) => state.places).filter((place) => matchesQuery(place.label, query));
  const savedPlaces = places.filter((place) => place.kind !== 'learned');
  const newestLearnedPlaces = places.filter((place) => place.kind === 'learned').reverse();
  const shownPlaces = [...savedPlaces, ...newestLearnedPlaces].slice(0, Math.max(MAX_PLACE_COUNT, savedPlaces.length));
  if (shownPlaces.length === 0) return null;
  return (
    <Section title={t('places')}>
      {shownPlaces.map((place) => (
        <ListRow
          key={place.id}
          icon={getPlaceIcon(place.kind)}
          title={place.label}
          value={place.label === place.stopName ? undefined : place.stopName}
          accessory={null}
          onPress={() => onSelect(createPlaceEndpoint(place))}
        />
      ))}
    </Section>
  );
}

/** Autocomplete for `query`; Places and nearby stops while it is too short to search. */
export function StopSuggestions({ query, includesPlaces, onSelect }: StopSuggestionsProps): ReactElement {
  return (
    <View>
      {includesPlaces && <MatchingPlaces query={query} onSelect={onSelect} />}
      {isSearchableQuery(query) ? (
        <StopResults query={query} onSelect={onSelect} />
      ) : (
        <NearbyStops onSelect={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: 14, height: SIZE.row },
});

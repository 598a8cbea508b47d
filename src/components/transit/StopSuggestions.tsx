import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDistanceMeters } from '../../domain/geometry/position';
import { createPlaceEndpoint } from '../../domain/profile/createPlaceEndpoint';
import type { Place } from '../../domain/profile/types';
import { createStopEndpoint } from '../../domain/timetable/endpoint';
import { equalsQuery, isSearchableQuery, matchesQuery } from '../../domain/timetable/stopQuery';
import type { Endpoint, Stop } from '../../domain/timetable/types';
import { useStopSearch, type StopSearch } from '../../hooks/queries/useStopSearch';
import { useDeviceOrigin, type DeviceOrigin } from '../../hooks/useDeviceOrigin';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useFormatters } from '../../i18n/useFormatters';
import { hasErrorKind } from '../../services/http/ServiceError';
import { useAppSelector } from '../../store/hooks';
import { SIZE, SPACING } from '../../theme/tokens';
import { DividedList } from '../Divider';
import { EmptyState, ErrorState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Text } from '../Text';
import { getPlaceIcon } from './getPlaceIcon';
import type { TypedQuery } from './useTypedQuery';

interface StopSuggestionsProps {
  query: TypedQuery;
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

function StopResults({ search, onSelect }: SelectionProps & { search: StopSearch }): ReactElement {
  const { t } = useTranslation('search');
  const { isOnline } = useNetworkStatus();
  const { stops, error, refetch } = search;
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

function NearbyStops({ deviceOrigin, onSelect }: SelectionProps & { deviceOrigin: DeviceOrigin }): ReactElement {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatters();
  const { position, nearbyStops } = deviceOrigin;
  return (
    <Section title={t('nearbyStops')}>
      {nearbyStops.slice(0, MAX_NEARBY_STOP_COUNT).map((stop) => (
        <StopRow
          key={stop.id}
          stop={stop}
          value={formatDistance(getDistanceMeters(position, stop))}
          onSelect={onSelect}
        />
      ))}
    </Section>
  );
}

function PlaceRows({ places, onSelect }: SelectionProps & { places: Place[] }): ReactElement {
  const { t } = useTranslation('search');
  const savedPlaces = places.filter((place) => place.kind !== 'learned');
  const newestLearnedPlaces = places.filter((place) => place.kind === 'learned').reverse();
  const shownPlaces = [...savedPlaces, ...newestLearnedPlaces].slice(0, Math.max(MAX_PLACE_COUNT, savedPlaces.length));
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
  const { t } = useTranslation('search');
  const deviceOrigin = useDeviceOrigin();
  const search = useStopSearch(query.text);
  const allPlaces = useAppSelector((state) => state.places);
  const places = includesPlaces ? allPlaces.filter((place) => matchesQuery(place.label, query.text)) : [];

  // The search key chooses the Place with that label, else the first stop as soon as it is known.
  const namedPlace = places.find((place) => equalsQuery(place.label, query.text));
  const firstStop = search.isCurrent ? search.stops?.at(0) : undefined;
  const selectBestMatch = useEffectEvent(() => {
    if (namedPlace) onSelect(createPlaceEndpoint(namedPlace));
    else if (firstStop) onSelect(createStopEndpoint(firstStop));
  });
  const canSelect = query.isSubmitted && (namedPlace ?? firstStop) !== undefined;
  useEffect(() => {
    if (canSelect) selectBestMatch();
  }, [canSelect]);

  function renderStops(): ReactNode {
    if (isSearchableQuery(query.text)) return <StopResults search={search} onSelect={onSelect} />;
    if (deviceOrigin?.nearbyStops.length) return <NearbyStops deviceOrigin={deviceOrigin} onSelect={onSelect} />;
    return (
      places.length === 0 && (
        <Text variant="secondary" color="secondaryText" style={styles.hint}>
          {t('typeStop')}
        </Text>
      )
    );
  }

  return (
    <View>
      {places.length > 0 && <PlaceRows places={places} onSelect={onSelect} />}
      {renderStops()}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.large, textAlign: 'center' },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: 14, height: SIZE.row },
});

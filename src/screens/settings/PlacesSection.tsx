import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getPlaceIcon } from '../../components/transit/getPlaceIcon';
import { comparePlaceKinds } from '../../domain/profile/places';
import type { Place } from '../../domain/profile/types';
import { useAppSelector } from '../../store/hooks';

const INITIAL_LEARNED_COUNT = 3;
const LEARNED_PAGE_SIZE = 20;

/** Every saved Place, then the newest learned ones, of which a long history has hundreds. */
export function PlacesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const places = useAppSelector((state) => state.places);
  const [learnedLimit, setLearnedLimit] = useState(INITIAL_LEARNED_COUNT);
  const savedPlaces = places.filter((place) => place.kind !== 'learned').sort(comparePlaceKinds);
  const learnedPlaces = places.filter((place) => place.kind === 'learned').reverse();

  function getPlaceValue({ kind, label, stopName }: Place): string | undefined {
    if (kind === 'learned') return t('learned');
    return label === stopName ? undefined : stopName;
  }

  return (
    <Section title={t('savedPlaces')}>
      {[...savedPlaces, ...learnedPlaces.slice(0, learnedLimit)].map((place) => (
        <ListRow
          key={place.id}
          icon={getPlaceIcon(place.kind)}
          title={place.label}
          value={getPlaceValue(place)}
          onPress={() => navigation.navigate('EditPlace', { placeId: place.id })}
        />
      ))}
      {learnedPlaces.length > learnedLimit && (
        <ListRow
          icon="ellipsis-horizontal"
          title={t('showMore')}
          accessory={null}
          onPress={() => setLearnedLimit(learnedLimit + LEARNED_PAGE_SIZE)}
        />
      )}
      <ListRow icon="add" title={t('addPlace')} onPress={() => navigation.navigate('AddPlace')} />
    </Section>
  );
}

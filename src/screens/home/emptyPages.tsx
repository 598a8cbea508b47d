import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getPlaceIcon } from '../../components/transit/getPlaceIcon';
import { createPlaceEndpoint } from '../../domain/profile/createPlaceEndpoint';
import type { Place } from '../../domain/profile/types';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { HomePage } from './HomePage';
import { OriginButton } from './OriginButton';
import { StationRow } from './StationRow';
import type { HomeOrigin } from './useHomeOrigin';

interface EmptyPageProps {
  onSearch(): void;
}

interface EmptyHistoryPageProps extends EmptyPageProps {
  origin: HomeOrigin | null;
  shortcuts: Place[];
}

export function EmptyHistoryPage({ origin, shortcuts, onSearch }: EmptyHistoryPageProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <HomePage>
      {origin && <StationRow origin={origin} />}
      <EmptyState
        size="page"
        illustration="station"
        title={t('emptyTitle')}
        detail={t('emptyDetail')}
        action={{ label: t('search'), onPress: onSearch }}
      />
      {shortcuts.length > 0 && (
        <Section title={t('savedPlaces')}>
          {shortcuts.map((place) => (
            <ListRow
              key={place.id}
              icon={getPlaceIcon(place.kind)}
              title={place.label}
              value={place.stopName}
              onPress={() => navigation.navigate('Search', { destination: createPlaceEndpoint(place) })}
            />
          ))}
        </Section>
      )}
    </HomePage>
  );
}

export function SavePlacesPage({ origin, onSearch }: EmptyPageProps & { origin: HomeOrigin }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <HomePage onSearch={onSearch}>
      <StationRow origin={origin} />
      <EmptyState
        size="page"
        illustration="signpost"
        title={t('savePlacesTitle')}
        detail={t('savePlacesDetail')}
        action={{ label: t('saveHome'), onPress: () => navigation.navigate('AddPlace', { kind: 'home' }) }}
      />
      <Button
        variant="outline"
        label={t('saveWork')}
        onPress={() => navigation.navigate('AddPlace', { kind: 'work' })}
      />
    </HomePage>
  );
}

export function NoCandidatePage({ origin, onSearch }: EmptyPageProps & { origin: HomeOrigin }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <HomePage>
      <OriginButton name={origin.name} />
      <StationRow origin={origin} />
      <EmptyState
        size="page"
        illustration="signpost"
        title={t('noCandidateTitle')}
        action={{ label: t('search'), onPress: onSearch }}
      />
    </HomePage>
  );
}

export function MissingOriginPage({ onSearch }: EmptyPageProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { access, requestAccess } = useDeviceLocation();
  const reason = access === 'granted' ? 'noFix' : access === 'servicesOff' ? 'servicesOff' : 'noAccess';
  return (
    <HomePage onSearch={onSearch}>
      <EmptyState
        size="page"
        illustration="location"
        title={t('originTitle')}
        detail={t(`originDetail.${reason}`)}
        action={{ label: t('chooseOrigin'), onPress: () => navigation.navigate('OriginPicker') }}
      />
      {access !== 'granted' && (
        <Button variant="outline" label={t('useLocation')} onPress={() => void requestAccess()} />
      )}
    </HomePage>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { planHome } from '../../domain/prediction/planHome';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useLocationPrompt } from '../../hooks/useLocationPrompt';
import { useAppSelector } from '../../store/hooks';
import { DestinationsPage } from './DestinationsPage';
import { EmptyHistoryPage, MissingOriginPage, NoCandidatePage, SavePlacesPage } from './emptyPages';
import { useHomeOffers } from './useHomeOffers';
import { useHomeOrigin } from './useHomeOrigin';
import { useOpeningRecord } from './useOpeningRecord';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const places = useAppSelector((state) => state.places);
  const tripEvents = useAppSelector((state) => state.tripEvents);
  const learningEnabled = useAppSelector((state) => state.settings.learningEnabled);
  const { access } = useDeviceLocation();
  const origin = useHomeOrigin();
  const now = useCurrentMinute();
  const position = origin?.position;

  const plan = useMemo(
    () => (position ? planHome({ places, tripEvents, learningEnabled, position, now }) : null),
    [places, tripEvents, learningEnabled, position, now],
  );
  const offers = useHomeOffers(plan);
  useOpeningRecord(origin, offers);
  // A new rider is asked for the position in Search, where its use is evident.
  useLocationPrompt(places.length > 0);

  const openSearch = (): void => navigation.navigate('Search', { origin: origin?.chosenEndpoint });

  if (origin === null || plan === null) {
    const isNewRider = places.length === 0 && learningEnabled && (access === 'undetermined' || access === 'granted');
    return isNewRider ? (
      <EmptyHistoryPage origin={null} shortcuts={[]} onSearch={openSearch} />
    ) : (
      <MissingOriginPage onSearch={openSearch} />
    );
  }
  switch (plan.kind) {
    case 'empty':
      return <EmptyHistoryPage origin={origin} shortcuts={plan.shortcuts} onSearch={openSearch} />;
    case 'savePlaces':
      return <SavePlacesPage origin={origin} onSearch={openSearch} />;
    case 'noCandidate':
      return <NoCandidatePage origin={origin} onSearch={openSearch} />;
    case 'candidates':
      return <DestinationsPage origin={origin} offers={offers} confidence={plan.confidence} onSearch={openSearch} />;
    case 'wayBack':
      return <DestinationsPage origin={origin} offers={offers} confidence={null} onSearch={openSearch} />;
  }
}

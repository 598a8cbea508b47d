import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { PlaceForm } from './PlaceForm';
import { useDestinationPlace } from './useDestinationPlace';

export function NamePlaceScreen({ route }: ScreenProps<'NamePlace'>): ReactElement {
  const place = useDestinationPlace(route.params.destination);
  return <PlaceForm place={place} initialKind={route.params.kind} />;
}

import type { ReactElement } from 'react';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { PlaceForm } from './PlaceForm';

export function EditPlaceScreen({ route }: ScreenProps<'EditPlace'>): ReactElement | null {
  // The form stays on screen while the page of a deleted Place closes.
  const place = useLastDefined(useAppSelector((state) => state.places.find(({ id }) => id === route.params.placeId)));
  return place ? <PlaceForm place={place} canDelete /> : null;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeLabel } from '../../domain/profile/places';
import type { Place, SavedPlaceKind } from '../../domain/profile/types';
import { usePlacePosition, type PlacePosition } from './usePlacePosition';

export interface PlaceDraft {
  /** The Place that saving would store. */
  place: Place;
  kind: SavedPlaceKind;
  labelText: string;
  hasTypedLabel: boolean;
  placePosition: PlacePosition;
  setKind(kind: SavedPlaceKind): void;
  setLabelText(labelText: string): void;
}

/** The values of the Place form. The label follows the kind until the rider types one. */
export function usePlaceDraft(place: Place, initialKind?: SavedPlaceKind): PlaceDraft {
  const { t } = useTranslation('places');
  const [kind, setKind] = useState(initialKind ?? (place.kind === 'learned' ? 'custom' : place.kind));
  const [typedLabel, setLabelText] = useState<string | null>(null);
  const placePosition = usePlacePosition();

  const kindLabel = kind === 'custom' ? place.stopName : t(`kinds.${kind}`);
  const suggestedLabel = kind === place.kind ? place.label : kindLabel;
  const labelText = typedLabel ?? suggestedLabel;
  const label = normalizeLabel(labelText);
  return {
    place: { ...place, ...placePosition.position, kind, label },
    kind,
    labelText,
    hasTypedLabel: label !== '' && label !== suggestedLabel,
    placePosition,
    setKind,
    setLabelText,
  };
}

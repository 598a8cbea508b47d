import type { PlaceKind } from '../../domain/profile/types';
import type { IconName } from '../Icon';

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  custom: 'star-outline',
  learned: 'time-outline',
};

export function getPlaceIcon(kind: PlaceKind): IconName {
  return PLACE_ICONS[kind];
}

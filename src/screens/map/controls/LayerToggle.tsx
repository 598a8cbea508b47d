import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import type { MapLayer } from '../../../domain/profile/types';

const LAYER_ICONS: Record<MapLayer, IconName> = {
  vehicles: 'train',
  stops: 'ellipse-outline',
  cars: 'car',
  bikes: 'bike',
  boats: 'boat',
};

/** The icons of the other layers need no label, which lets all five toggles fit a phone's width. */
const LABELLED_LAYERS: readonly MapLayer[] = ['vehicles', 'stops'];

interface LayerToggleProps {
  layer: MapLayer;
  isSelected: boolean;
  onToggle(): void;
}

export function LayerToggle({ layer, ...chipProps }: LayerToggleProps): ReactElement {
  const { t } = useTranslation('map');
  const isIconOnly = !LABELLED_LAYERS.includes(layer);
  return (
    <Chip isFloating isIconOnly={isIconOnly} label={t(`layers.${layer}`)} icon={LAYER_ICONS[layer]} {...chipProps} />
  );
}

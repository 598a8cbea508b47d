import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { playSelectionHaptic } from '../../../components/haptics';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { MapLayer } from '../../../domain/profile/types';
import { RADIUS, SHADOW, SIZE } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';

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

export function LayerToggle({ layer, isSelected, onToggle }: LayerToggleProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const label = t(`layers.${layer}`);
  const icon = LAYER_ICONS[layer];

  if (LABELLED_LAYERS.includes(layer)) {
    return <Chip label={label} icon={icon} isSelected={isSelected} onToggle={onToggle} isFloating />;
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => {
        playSelectionHaptic();
        onToggle();
      }}
      style={[styles.toggle, isSelected && styles.selected]}
    >
      <Icon name={icon} size={20} color={isSelected ? 'inverseText' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  selected: { backgroundColor: colors.text },
}));

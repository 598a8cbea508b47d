import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { MAP_LAYERS, type MapLayer } from '../../../domain/profile/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSettings } from '../../../store/settingsSlice';
import { SPACING } from '../../../theme/tokens';

const LAYER_ICONS: Record<MapLayer, IconName> = {
  vehicles: 'train',
  stops: 'ellipse-outline',
  cars: 'car',
  bikes: 'bike',
  boats: 'boat',
};

export const MapHeader = memo(function MapHeader({ onBack }: { onBack?(): void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const dispatch = useAppDispatch();
  const visibleLayers = useAppSelector((state) => state.settings.visibleMapLayers);

  function toggleLayer(layer: MapLayer): void {
    const visibleMapLayers = visibleLayers.includes(layer)
      ? visibleLayers.filter((other) => other !== layer)
      : [...visibleLayers, layer];
    dispatch(updateSettings({ visibleMapLayers }));
  }

  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          variant="floating"
          accessibilityLabel={t('common:back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.chips}>
        <ChipRow>
          {MAP_LAYERS.map((layer) => (
            <Chip
              key={layer}
              label={t(`layers.${layer}`)}
              icon={LAYER_ICONS[layer]}
              isSelected={visibleLayers.includes(layer)}
              onToggle={() => toggleLayer(layer)}
              isFloating
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  // The button lies over the page margin of the chip row, and the chips scroll under it.
  back: { marginLeft: SPACING.large, marginRight: -SPACING.large, zIndex: 1 },
  chips: { flex: 1 },
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MAP_LAYERS, type MapLayer } from '../../../domain/profile/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSettings } from '../../../store/settingsSlice';
import { SPACING } from '../../../theme/tokens';
import { LayerToggle } from './LayerToggle';

export const MapHeader = memo(function MapHeader({ onBack }: { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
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
          accessibilityLabel={t('back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.toggles}>
        {MAP_LAYERS.map((layer) => (
          <LayerToggle
            key={layer}
            layer={layer}
            isSelected={visibleLayers.includes(layer)}
            onToggle={() => toggleLayer(layer)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start' },
  // The button lies over the margin of the toggles, which scroll under it.
  back: { marginTop: SPACING.medium, marginLeft: SPACING.large, marginRight: -SPACING.small, zIndex: 1 },
  // The scroll view clips at its edge, so the padding also holds the shadows.
  toggles: { alignItems: 'center', gap: 6, padding: SPACING.large, paddingTop: SPACING.medium },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { SPACING } from '../../theme/tokens';
import type { DepartureBoard } from './useDepartureBoard';

/** Selects one mode or all. Renders nothing for a board with a single mode. */
export function ModeFilter({ board }: { board: DepartureBoard }): ReactElement | null {
  const { t } = useTranslation(['departures', 'transit']);
  const { modes, selectedMode, selectMode } = board;
  if (modes.length < 2 && selectedMode === null) return null;
  return (
    <View style={styles.fullWidth}>
      <ChipRow>
        <Chip label={t('allModes')} isSelected={selectedMode === null} onToggle={() => selectMode(null)} />
        {modes.map((mode) => (
          <Chip
            key={mode}
            icon={mode}
            label={t(`transit:modes.${mode}`)}
            isSelected={mode === selectedMode}
            onToggle={() => selectMode(mode === selectedMode ? null : mode)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.page, marginTop: -SPACING.small },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';
import { MAX_LABEL_LENGTH } from '../../domain/profile/places';
import type { SavedPlaceKind } from '../../domain/profile/types';
import { SPACING } from '../../theme/tokens';
import type { PlaceDraft } from './usePlaceDraft';

const SAVED_PLACE_KINDS: SavedPlaceKind[] = ['home', 'work', 'custom'];

interface PlaceFieldsProps {
  draft: PlaceDraft;
  labelError: string | null;
  onFocus(): void;
  onSubmit(): void;
}

export function PlaceFields({ draft, labelError, onFocus, onSubmit }: PlaceFieldsProps): ReactElement {
  const { t } = useTranslation('places');
  const { isEnabled, error: positionError, setEnabled } = draft.placePosition;
  return (
    <View style={styles.fields}>
      <SegmentedControl
        options={SAVED_PLACE_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
        value={draft.kind}
        onChange={draft.setKind}
      />
      <TextField
        label={t('name')}
        value={draft.labelText}
        error={labelError}
        maxLength={MAX_LABEL_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
        selectTextOnFocus
        onFocus={onFocus}
        onChangeText={draft.setLabelText}
        onSubmitEditing={onSubmit}
      />
      <View>
        <ToggleRow title={t('usePosition')} subtitle={t('usePositionDetail')} isOn={isEnabled} onChange={setEnabled} />
        {positionError && (
          <Text role="alert" variant="footnote" color={positionError === 'locating' ? 'secondaryText' : 'danger'}>
            {t(`positionErrors.${positionError}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.large, paddingVertical: SPACING.medium },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { MAX_STOP_QUERY_LENGTH } from '../../domain/timetable/stopQuery';
import type { Endpoint } from '../../domain/timetable/types';
import { SPACING } from '../../theme/tokens';
import { TextField } from '../TextField';
import { StopSuggestions } from './StopSuggestions';
import { useTypedQuery } from './useTypedQuery';

export const STOP_INPUT_PROPS = {
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
  enterKeyHint: 'search',
  maxLength: MAX_STOP_QUERY_LENGTH,
} as const satisfies TextInputProps;

interface StopPickerProps {
  includesPlaces: boolean;
  onSelect(endpoint: Endpoint): void;
  /** Shown above the suggestions while the field is empty. */
  children?: ReactNode;
}

/** A stop field with its suggestions, for the body of a page. */
export function StopPicker({ includesPlaces, onSelect, children }: StopPickerProps): ReactElement {
  const { t } = useTranslation('search');
  const query = useTypedQuery();
  return (
    <View style={styles.picker}>
      <TextField
        {...STOP_INPUT_PROPS}
        autoFocus
        label={t('stop')}
        placeholder={t('stopPlaceholder')}
        value={query.text}
        onChangeText={query.setText}
        onSubmitEditing={query.submitText}
      />
      {query.text === '' && children}
      <StopSuggestions query={query} includesPlaces={includesPlaces} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.tiny, paddingTop: SPACING.small },
});

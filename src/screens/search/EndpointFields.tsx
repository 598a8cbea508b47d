import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { LabeledInput } from '../../components/TextField';
import { STOP_INPUT_PROPS } from '../../components/transit/StopPicker';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import type { EndpointField, SearchForm } from './useSearchForm';

function EndpointInput({ form, field }: { form: SearchForm; field: EndpointField }): ReactElement {
  const { t } = useTranslation(['search', 'transit']);
  const inputRef = useRef<TextInput>(null);
  const endpoint = form.endpoints[field];
  const name = endpoint && (endpoint.name || t('transit:currentLocation'));
  const isActive = form.activeField === field;
  useEffect(() => (isActive ? inputRef.current?.focus() : inputRef.current?.blur()), [isActive]);
  return (
    <View style={useStyles().input}>
      <LabeledInput
        {...STOP_INPUT_PROPS}
        ref={inputRef}
        // Android shows no keyboard for a `focus()` call before the page is attached to the window.
        autoFocus={isActive}
        label={t(field === 'origin' ? 'from' : 'to')}
        value={isActive ? form.query.text : (name ?? '')}
        placeholder={name ?? t('stopPlaceholder')}
        onFocus={() => !isActive && form.editField(field)}
        // A keyboard can commit its pending word after the field has lost the focus.
        onChangeText={(text) => isActive && form.query.setText(text)}
        onSubmitEditing={form.query.submitText}
      />
    </View>
  );
}

export function EndpointFields({ form }: { form: SearchForm }): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <EndpointInput form={form} field="origin" />
      <Divider />
      <EndpointInput form={form} field="destination" />
      <IconButton
        icon="swap-vertical"
        variant="filled"
        accessibilityLabel={t('swap')}
        onPress={form.swapEndpoints}
        style={styles.swapButton}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    justifyContent: 'center',
    marginTop: SPACING.tiny,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
  },
  input: { marginRight: SIZE.touchTarget },
  swapButton: { position: 'absolute', right: SPACING.medium },
}));

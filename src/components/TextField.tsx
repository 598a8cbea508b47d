import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { FONT_FAMILY, MAX_FONT_SCALE, TYPOGRAPHY } from '../theme/typography';
import { createStylesHook, useTheme } from '../theme/useTheme';
import { Text } from './Text';

interface LabeledInputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
}

/** A text input with its label inside, and no border. The input covers the label, so a tap on either focuses it. */
export function LabeledInput({ label, ...inputProps }: LabeledInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View>
      <Text aria-hidden variant="footnote" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <TextInput
        accessibilityLabel={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

export function TextField({ error, ...inputProps }: LabeledInputProps & { error?: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={[styles.box, error ? styles.invalidBox : null]}>
        <LabeledInput {...inputProps} />
      </View>
      {error ? (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const LABEL_OVERLAP = 28;

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: { borderWidth: 1, borderColor: colors.fieldBorder, borderRadius: RADIUS.control },
  invalidBox: { borderColor: colors.danger },
  label: { paddingTop: 10, paddingHorizontal: SPACING.large, marginBottom: 1 - LABEL_OVERLAP },
  input: {
    paddingTop: LABEL_OVERLAP,
    paddingBottom: 10,
    paddingHorizontal: SPACING.large,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

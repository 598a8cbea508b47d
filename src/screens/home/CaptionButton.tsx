import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { SIZE, SPACING } from '../../theme/tokens';

/** A control in the line below Home's title. Its touch target extends past that line without making it taller. */
export function CaptionButton(props: Omit<ComponentProps<typeof Touchable>, 'style'>): ReactElement {
  return <Touchable style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.small,
    paddingVertical: SPACING.small,
  },
});

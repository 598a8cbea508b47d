import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../theme/tokens';

/** The first row of a selection, with the button that closes it. */
export function SheetHeader({ onClose, children }: { onClose(): void; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.content}>{children}</View>
      <IconButton icon="close" variant="filled" accessibilityLabel={t('close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small },
  content: { flex: 1 },
});

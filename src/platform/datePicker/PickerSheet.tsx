import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface PickerSheetProps {
  children: ReactNode;
  onConfirm(): void;
  onDismiss(): void;
}

const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.4)';

/** The frame of a picker that has no dialog of its own. */
export function PickerSheet({ children, onConfirm, onDismiss }: PickerSheetProps): ReactElement {
  const { t } = useTranslation(['datePicker', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={onDismiss} />
        <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, SPACING.page) }]}>
          <View style={styles.header}>
            <Text role="heading" variant="sectionTitle" style={styles.title}>
              {t('title')}
            </Text>
            <IconButton icon="close" accessibilityLabel={t('common:close')} onPress={onDismiss} />
          </View>
          {children}
          <Button label={t('done')} onPress={onConfirm} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  dismissArea: { flex: 1 },
  sheet: {
    gap: SPACING.medium,
    paddingTop: SPACING.large,
    paddingHorizontal: SPACING.page,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.medium },
  title: { flex: 1 },
}));

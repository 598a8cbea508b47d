import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MAX_HEIGHT_RATIO = 0.85;

/** The content of a native form sheet, which takes its height from this view. */
export function SheetPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView
      nestedScrollEnabled
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight }}
      contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.page) }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" accessibilityLabel={t('close')} onPress={() => navigation.goBack()} />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium, paddingTop: SPACING.large, paddingHorizontal: SPACING.page },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.medium },
  title: { flex: 1 },
});

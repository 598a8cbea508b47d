import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { CaptionButton } from './CaptionButton';

export function OriginButton({ name }: { name: string | null }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const label = name ? t('fromOrigin', { origin: name }) : t('fromLocation');
  return (
    <CaptionButton
      accessibilityLabel={label}
      accessibilityHint={t('changeOrigin')}
      onPress={() => navigation.navigate('OriginPicker')}
    >
      <Text variant="secondary" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-down" size={14} color="secondaryText" />
    </CaptionButton>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Disruption } from '../../domain/disruptions/types';
import { SIZE, SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';
import { useValidityFormatters } from './useValidityFormatters';

/** Opens the notice's page. */
export function NoticeCard({ disruption }: { disruption: Disruption }): ReactElement {
  const { t } = useTranslation('transit');
  const navigation = useNavigation();
  const endText = useValidityFormatters().formatEnd(disruption);
  return (
    <Card
      variant="compact"
      accessibilityLabel={[t('trafficNotice'), disruption.title, endText].join(', ')}
      onPress={() => navigation.navigate('Notice', { disruption })}
      style={styles.card}
    >
      <Thumbnail icon="warning-outline" tone="danger" />
      <View style={styles.texts}>
        <Text variant="secondaryStrong">{disruption.title}</Text>
        <Text variant="footnote" color="secondaryText" isTabular>
          {endText}
        </Text>
      </View>
      <Icon name="chevron-forward" size={SIZE.smallIcon} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.medium },
  texts: { flex: 1 },
});

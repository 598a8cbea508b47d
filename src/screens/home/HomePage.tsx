import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TabPage } from '../../components/pages/TabPage';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ActiveConnectionCard } from './ActiveConnectionCard';

interface HomePageProps {
  /** Leaving it out hides the search button, for a page whose main action is Search. */
  onSearch?(): void;
  isLocationApproximate?: boolean;
  toast?: ReactNode;
  children: ReactNode;
}

/** What every state of Home shares: the search button and the connection in progress. */
export function HomePage({ onSearch, isLocationApproximate, toast, children }: HomePageProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <TabPage toast={toast}>
      <View style={styles.content}>
        {onSearch && (
          <Card accessibilityLabel={t('search')} onPress={onSearch} style={styles.searchButton}>
            <Icon name="search" size={18} />
            <Text variant="bodyStrong">{t('search')}</Text>
          </Card>
        )}
        <ActiveConnectionCard />
        {isLocationApproximate && (
          <Banner
            icon="navigate-outline"
            message={t('approximateLocation')}
            onPress={() => navigation.navigate('OriginPicker')}
          />
        )}
        {children}
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.medium, paddingTop: SPACING.small },
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: 15,
    borderRadius: RADIUS.capsule,
  },
});

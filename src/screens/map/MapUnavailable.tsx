import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';

/** Takes the place of the map in a build without the Google Maps key. */
export function MapUnavailable(): ReactElement {
  const { t } = useTranslation(['map', 'traffic']);
  const navigation = useNavigation();
  return (
    <View style={styles.centered}>
      <EmptyState
        illustration="signpost"
        title={t('unavailable')}
        detail={t('unavailableDetail')}
        action={{ label: t('traffic:searchConnection'), onPress: () => navigation.navigate('Search') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});

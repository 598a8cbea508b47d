import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { StopSuggestions } from '../../components/transit/StopSuggestions';
import { useDeviceOrigin } from '../../hooks/useDeviceOrigin';
import { SPACING } from '../../theme/tokens';
import type { EndpointField, SearchForm } from './useSearchForm';

export function FieldSuggestions({ form, field }: { form: SearchForm; field: EndpointField }): ReactElement {
  const { t } = useTranslation('transit');
  const deviceOrigin = useDeviceOrigin();
  return (
    <View style={{ paddingTop: SPACING.tiny }}>
      {field === 'origin' && form.query.text === '' && deviceOrigin && (
        <ListRow
          icon="navigate-outline"
          title={t('currentLocation')}
          accessory={null}
          onPress={() => form.selectEndpoint(field, deviceOrigin.endpoint)}
        />
      )}
      <StopSuggestions
        query={form.query}
        includesPlaces
        onSelect={(endpoint) => form.selectEndpoint(field, endpoint)}
      />
    </View>
  );
}

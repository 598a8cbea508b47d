import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '../../components/pages/StackPage';
import { StopPicker } from '../../components/transit/StopPicker';
import type { ScreenProps } from '../../navigation/routes';

export function AddPlaceScreen({ route, navigation }: ScreenProps<'AddPlace'>): ReactElement {
  const { t } = useTranslation('places');
  const kind = route.params?.kind;
  return (
    <StackPage title={t(`addTitles.${kind ?? 'custom'}`)}>
      <StopPicker
        includesPlaces={false}
        onSelect={(destination) => navigation.replace('NamePlace', { destination, kind })}
      />
    </StackPage>
  );
}

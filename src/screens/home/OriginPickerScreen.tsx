import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { StackPage } from '../../components/pages/StackPage';
import { StopPicker } from '../../components/transit/StopPicker';
import type { Endpoint } from '../../domain/timetable/types';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';

export function OriginPickerScreen({ navigation }: ScreenProps<'OriginPicker'>): ReactElement {
  const { t } = useTranslation('home');
  const dispatch = useAppDispatch();
  const { access, requestAccess } = useDeviceLocation();

  function returnHome(origin: Endpoint | undefined): void {
    navigation.popTo('Tabs', { screen: 'Home', params: { origin } });
  }

  function selectOrigin(origin: Endpoint): void {
    dispatch(updateSettings({ lastOrigin: origin }));
    returnHome(origin);
  }

  function selectDeviceLocation(): void {
    if (access !== 'granted') void requestAccess();
    returnHome(undefined);
  }

  return (
    <StackPage title={t('originPickerTitle')}>
      <StopPicker includesPlaces onSelect={selectOrigin}>
        <ListRow icon="navigate-outline" title={t('useLocation')} accessory={null} onPress={selectDeviceLocation} />
      </StopPicker>
    </StackPage>
  );
}

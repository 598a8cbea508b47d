import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../components/Divider';
import { SheetPage } from '../../components/pages/SheetPage';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { LAND_MODES } from '../../domain/profile/defaultSettings';
import type { TransportMode } from '../../domain/timetable/modes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';

export function DefaultModesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'transit']);
  const dispatch = useAppDispatch();
  const defaultModes = useAppSelector((state) => state.settings.defaultModes);
  const [isChangeRejected, setIsChangeRejected] = useState(false);

  function setModeEnabled(changedMode: TransportMode, isEnabled: boolean): void {
    const nextModes = LAND_MODES.filter((mode) => (mode === changedMode ? isEnabled : defaultModes.includes(mode)));
    setIsChangeRejected(nextModes.length === 0);
    if (nextModes.length > 0) dispatch(updateSettings({ defaultModes: nextModes }));
  }

  return (
    <SheetPage title={t('transportModes')}>
      <DividedList>
        {LAND_MODES.map((mode) => (
          <ToggleRow
            key={mode}
            icon={mode}
            title={t(`transit:modes.${mode}`)}
            isOn={defaultModes.includes(mode)}
            onChange={(isOn) => setModeEnabled(mode, isOn)}
          />
        ))}
      </DividedList>
      <Text aria-live="polite" variant="secondary" color={isChangeRejected ? 'danger' : 'secondaryText'}>
        {t(isChangeRejected ? 'lastModeError' : 'modesDetail')}
      </Text>
    </SheetPage>
  );
}

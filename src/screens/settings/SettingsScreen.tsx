import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/pages/PageTitle';
import { TabPage } from '../../components/pages/TabPage';
import { Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { LAND_MODES } from '../../domain/profile/defaultSettings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { PlacesSection } from './PlacesSection';
import { useTripCountText } from './useTripCountText';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'transit']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { learningEnabled, defaultModes, boatsIncluded } = useAppSelector((state) => state.settings);
  const tripCountText = useTripCountText();
  const hasAllModes = LAND_MODES.every((mode) => defaultModes.includes(mode));
  const modesText = hasAllModes ? t('allModes') : defaultModes.map((mode) => t(`transit:modes.${mode}`)).join(', ');

  return (
    <TabPage>
      <PageTitle variant="tabTitle" title={t('title')} />
      <PlacesSection />
      <Section title={t('learning')}>
        <ToggleRow
          icon="sparkles-outline"
          title={t('learnFromTrips')}
          isOn={learningEnabled}
          onChange={(isOn) => dispatch(updateSettings({ learningEnabled: isOn }))}
        />
        <ListRow
          icon="list-outline"
          title={t('history')}
          value={tripCountText}
          onPress={() => navigation.navigate('History')}
        />
      </Section>
      <Section title={t('defaultFilters')}>
        <ListRow
          icon="options-outline"
          title={t('transportModes')}
          value={modesText}
          onPress={() => navigation.navigate('DefaultModes')}
        />
        <ToggleRow
          icon="boat-outline"
          title={t('transit:includeBoats')}
          isOn={boatsIncluded}
          onChange={(isOn) => dispatch(updateSettings({ boatsIncluded: isOn }))}
        />
      </Section>
      <Section title={t('data')}>
        <ListRow icon="server-outline" title={t('dataSources')} onPress={() => navigation.navigate('DataSources')} />
        <ListRow
          icon="trash-outline"
          title={t('clearAll')}
          titleColor="danger"
          accessory={null}
          onPress={() => navigation.navigate('ClearHistory')}
        />
      </Section>
    </TabPage>
  );
}

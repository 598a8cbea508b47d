import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { DividedList } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/pages/PageTitle';
import { StackPage } from '../../components/pages/StackPage';
import { SectionTitle } from '../../components/Section';
import { Text } from '../../components/Text';
import { Toast } from '../../components/Toast';

const DATA_SOURCES = [
  { id: 'openData', icon: 'time-outline', name: 'opentransportdata.swiss', url: 'https://opentransportdata.swiss' },
  { id: 'routing', icon: 'git-commit-outline', name: 'transport.opendata.ch', url: 'https://transport.opendata.ch' },
  { id: 'sharing', icon: 'bicycle-outline', name: 'sharedmobility.ch', url: 'https://sharedmobility.ch' },
  { id: 'tracks', icon: 'analytics-outline', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'baseMap', icon: 'map-outline', name: 'Google Maps', url: 'https://www.google.com/help/terms_maps/' },
] as const;

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const closeAction = { label: t('common:close'), onPress: () => setHasLinkFailed(false) };
  return (
    <StackPage toast={hasLinkFailed && <Toast message={t('linkFailed')} action={closeAction} />}>
      <PageTitle title={t('dataSources')} />
      <DividedList>
        {DATA_SOURCES.map(({ id, icon, name, url }) => (
          <ListRow
            key={id}
            role="link"
            icon={icon}
            title={name}
            subtitle={t(`sources.${id}`)}
            accessory={<Icon name="open-outline" size={18} color="secondaryText" />}
            onPress={() => Linking.openURL(url).catch(() => setHasLinkFailed(true))}
          />
        ))}
      </DividedList>
      <SectionTitle>{t('privacy')}</SectionTitle>
      <Text color="secondaryText">{t('privacyDetail')}</Text>
    </StackPage>
  );
}

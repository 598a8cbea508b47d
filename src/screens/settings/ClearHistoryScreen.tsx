import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/Confirmation';
import { SheetPage } from '../../components/pages/SheetPage';
import { useClearConnectionCache } from '../../hooks/queries/useClearConnectionCache';
import type { ScreenProps } from '../../navigation/routes';
import { clearHistory } from '../../store/clearHistory';
import { useAppDispatch } from '../../store/hooks';

export function ClearHistoryScreen({ navigation }: ScreenProps<'ClearHistory'>): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const clearConnectionCache = useClearConnectionCache();

  function clearAll(): void {
    dispatch(clearHistory());
    clearConnectionCache();
    navigation.goBack();
  }

  return (
    <SheetPage title={t('clearQuestion')}>
      <Confirmation
        consequence={t('clearConsequence')}
        action={{ label: t('clearHistory'), onPress: clearAll }}
        isDestructive
        onCancel={() => navigation.goBack()}
      />
    </SheetPage>
  );
}

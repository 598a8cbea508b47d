import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { retryStorageWrite } from '../store/storageStatusSlice';
import { SPACING } from '../theme/tokens';
import { Toast } from './Toast';

/** Reports a failed save or unreadable stored data at the top of any screen. */
export function StorageToast(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { hasWriteFailed, hasUnreadableValue } = useAppSelector((state) => state.storageStatus);
  const [isUnreadableDismissed, setIsUnreadableDismissed] = useState(false);
  if (!hasWriteFailed && (!hasUnreadableValue || isUnreadableDismissed)) return null;
  return (
    <View style={[styles.area, { top: insets.top + TOP_CONTROLS_HEIGHT }]}>
      {hasWriteFailed ? (
        <Toast message={t('saveFailed')} action={{ label: t('retry'), onPress: () => dispatch(retryStorageWrite()) }} />
      ) : (
        <Toast
          message={t('storageUnreadable')}
          action={{ label: t('close'), onPress: () => setIsUnreadableDismissed(true) }}
        />
      )}
    </View>
  );
}

/** Keeps the back button and Home's search button reachable. */
const TOP_CONTROLS_HEIGHT = 68;

const styles = StyleSheet.create({
  area: { position: 'absolute', left: SPACING.large, right: SPACING.large },
});

import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** The pull-to-refresh control of a page. It spins after a pull only, never during an automatic refresh. */
export function useRefreshControl(refetch: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function startRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
    />
  );
}

import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { HOUR_MS } from '../domain/time/duration';
import { isAppInForeground, subscribeToAppState } from '../hooks/appActivity';
import { useDependencies } from '../hooks/useDependencies';
import type { StackParamList } from './routes';

const MAX_BACKGROUND_MS = 3 * HOUR_MS;

/** Phones keep an app suspended for days. After a long absence it opens on Home, as it does after a restart. */
export function useReturnToHome(navigation: NavigationContainerRef<StackParamList>): void {
  const { getCurrentTime } = useDependencies();
  useEffect(() => {
    let backgroundStartMs: number | null = null;
    return subscribeToAppState(() => {
      const nowMs = getCurrentTime().getTime();
      const backgroundMs = nowMs - (backgroundStartMs ?? nowMs);
      backgroundStartMs = isAppInForeground() ? null : nowMs;
      if (backgroundMs > MAX_BACKGROUND_MS) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    });
  }, [navigation, getCurrentTime]);
}

import { useEffect, useEffectEvent } from 'react';
import { isAppInForeground, subscribeToAppState } from '../../hooks/appActivity';

/** Calls `onBackground` each time that the app leaves the foreground. */
export function useBackgroundEffect(onBackground: () => void): void {
  const handleAppStateChange = useEffectEvent(() => {
    if (!isAppInForeground()) onBackground();
  });
  useEffect(() => subscribeToAppState(() => handleAppStateChange()), []);
}

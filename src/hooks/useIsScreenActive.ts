import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isAppInForeground, subscribeToAppState } from './appActivity';

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}

/** Whether the rider can see this screen. Nothing polls while it is false. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsAppInForeground() && isFocused;
}

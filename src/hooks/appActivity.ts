import { AppState } from 'react-native';

/** iOS is "inactive" under a system dialog or the control centre, which still counts as the foreground. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBackPress` instead of leaving this screen. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isGuarded`, calls `onCloseAttempt` instead of leaving the screen. Returns a function that leaves regardless.
 * Only for pushed pages: Android cannot prevent the dismissal of a form sheet.
 */
export function useCloseGuard(isGuarded: boolean, onCloseAttempt: () => void): () => void {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  usePreventRemove(isGuarded, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else onCloseAttempt();
  });
  return () => {
    isClosingRef.current = true;
    navigation.goBack();
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useDiscardDialog } from '../../hooks';

/** Asks before Android back closes the app from a root screen while `isDirty`. */
export function useExitConfirmation(isDirty: boolean): void {
  const confirmDiscard = useDiscardDialog();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isDirty || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void confirmDiscard().then(isConfirmed => {
        if (isConfirmed) BackHandler.exitApp();
      });
      return true;
    });
    return () => subscription.remove();
  }, [confirmDiscard, isDirty, isFocused]);
}

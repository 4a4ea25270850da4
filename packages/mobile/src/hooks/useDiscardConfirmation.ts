import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDiscardDialog } from './useDiscardDialog';

/**
 * Asks for confirmation before the screen is removed while `isDirty`: by its back button, the
 * swipe gesture or Android back. After a save, call `allowRemoval` before navigating away.
 */
export function useDiscardConfirmation(isDirty: boolean): { allowRemoval: () => void } {
  const confirmDiscard = useDiscardDialog();
  const navigation = useNavigation();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isRemovalAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowedRef.current = true;
  }, []);
  return { allowRemoval };
}

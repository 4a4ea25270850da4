import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../platform';

/**
 * Asks for confirmation before the screen is removed while `isDirty`: by its back button, the
 * swipe gesture or Android back. After a save, call `allowRemoval` before navigating away.
 */
export function useDiscardConfirmation(isDirty: boolean): { allowRemoval: () => void } {
  const { t } = useTranslation();
  const { dialogs } = usePlatform();
  const navigation = useNavigation();
  const isRemovalAllowedRef = useRef(false);

  const confirmDiscard = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });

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

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../platform';

/** Returns a function that asks whether to discard a form's input, and resolves to the answer. */
export function useDiscardDialog(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = usePlatform();
  return useCallback(
    () =>
      dialogs.confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }),
    [dialogs, t],
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import type { RootNavigation } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { api, type PublicUser } from '../../services/api';

export type Neighbor = Pick<PublicUser, 'id' | 'firstName'>;

/** Returns a function that confirms, blocks the neighbor and returns to the tabs. */
export function useBlockUser(): (neighbor: Neighbor) => Promise<void> {
  const { t } = useTranslation(['safety', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { dialogs } = usePlatform();
  const { showToast, showErrorToast } = useToast();
  const [blockUser] = api.useBlockUserMutation();

  return async ({ id: userId, firstName: name }) => {
    const isConfirmed = await dialogs.confirm({
      title: t('block.title', { name }),
      message: t('block.message', { name }),
      confirmLabel: t('block.confirm'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await blockUser({ userId }).unwrap();
    } catch (error) {
      showErrorToast(error);
      return;
    }
    // Every stack screen about this neighbor would now show its not-found state.
    navigation.popTo('Tabs');
    showToast(t('block.done', { name }));
  };
}

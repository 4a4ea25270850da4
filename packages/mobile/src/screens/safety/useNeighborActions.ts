import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components';
import type { RootNavigation } from '../../navigation/types';
import { useBlockUser, type Neighbor } from './useBlockUser';

/**
 * Returns the Report and Block entries of an action menu. A null `neighbor` may be someone who has
 * blocked the user, so they can still be reported through `requestId`.
 */
export function useNeighborActions(
  neighbor: Neighbor | null | undefined,
  requestId?: string,
): MenuAction[] {
  const { t } = useTranslation('safety');
  const navigation = useNavigation<RootNavigation>();
  const blockUser = useBlockUser();
  if (neighbor === null && requestId) {
    const label = t('report.action', { name: t('report.unnamedNeighbor') });
    return [{ label, icon: Flag, onPress: () => navigation.navigate('Report', { requestId }) }];
  }
  if (!neighbor) return [];

  const { id: userId, firstName } = neighbor;
  return [
    {
      label: t('report.action', { name: firstName }),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { userId, firstName }),
    },
    {
      label: t('block.action', { name: firstName }),
      icon: Ban,
      isDestructive: true,
      requiresNetwork: true,
      onPress: () => blockUser(neighbor),
    },
  ];
}

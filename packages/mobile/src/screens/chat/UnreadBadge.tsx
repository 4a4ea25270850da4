import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../../components';

/** A row's count of unread messages; renders nothing for 0. */
export function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation('rides');
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('unread', { count })}>
      <CountBadge count={count} />
    </View>
  );
}

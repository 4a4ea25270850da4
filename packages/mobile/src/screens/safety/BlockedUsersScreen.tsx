import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  QueryContent,
  RowSkeletons,
  Screen,
  useToast,
} from '../../components';
import { getServiceDate, useFormatters } from '../../i18n';
import type { RootNavigation } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { api, type BlockedUser } from '../../services/api';

export function BlockedUsersScreen() {
  const { t } = useTranslation('safety');
  const query = api.useListBlocksQuery();

  return (
    <Screen query={query} header={<Header title={t('blocked.title')} />}>
      <QueryContent query={query} skeleton={<RowSkeletons count={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="shield"
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
            />
          ) : (
            <>
              <Notice icon={ShieldCheck} message={t('blocked.notice')} />
              <ListGroup>
                {items.map(user => (
                  <BlockedUserRow key={user.userId} user={user} />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: BlockedUser }) {
  const { t } = useTranslation(['safety', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { formatDate } = useFormatters();
  const { dialogs } = usePlatform();
  const { showToast, showErrorToast } = useToast();
  const [unblockUser] = api.useUnblockUserMutation();
  const { userId, firstName: name, blockedAt } = user;

  const confirmUnblock = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('unblock.title', { name }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.confirm'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (!isConfirmed) return;
    const { error } = await unblockUser({ userId });
    if (error) showErrorToast(error);
    else showToast(t('unblock.done', { name }));
  };

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={name}
      titleVariant="bodyStrong"
      subtitle={t('blocked.since', { date: formatDate(getServiceDate(blockedAt)) })}
      trailing={
        <IconButton
          icon={Flag}
          label={t('report.action', { name })}
          onPress={() =>
            navigation.navigate('Report', { userId, firstName: name, isBlocked: true })
          }
        />
      }
      value={
        <Button
          isCompact
          requiresNetwork
          variant="tinted"
          label={t('unblock.confirm')}
          accessibilityLabel={t('unblock.action', { name })}
          onPress={confirmUnblock}
        />
      }
    />
  );
}

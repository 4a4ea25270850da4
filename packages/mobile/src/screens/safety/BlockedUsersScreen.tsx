import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Header,
  Notice,
  QueryContent,
  Row,
  RowSkeletons,
  Screen,
  Stack,
  Text,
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
              {items.map(user => (
                <BlockedUserCard key={user.userId} user={user} />
              ))}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function BlockedUserCard({ user }: { user: BlockedUser }) {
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
    <Card>
      <Row gap="m">
        <Avatar user={user} />
        <Stack flex={1}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textMuted">
            {t('blocked.since', { date: formatDate(getServiceDate(blockedAt)) })}
          </Text>
        </Stack>
      </Row>
      <Row isWrapping gap="s">
        <Button
          isCompact
          variant="muted"
          label={t('blocked.report')}
          accessibilityLabel={t('report.action', { name })}
          onPress={() =>
            navigation.navigate('Report', { userId, firstName: name, isBlocked: true })
          }
          style={styles.button}
        />
        <Button
          isCompact
          requiresNetwork
          variant="tinted"
          label={t('unblock.confirm')}
          accessibilityLabel={t('unblock.action', { name })}
          onPress={confirmUnblock}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

// The thread that a request and its rides share.

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Avatar,
  EmptyState,
  Header,
  IconButton,
  NotFoundState,
  QueryContent,
  Screen,
  useActionMenu,
} from '../../components';
import { useIsKeyboardVisible, useUserName } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { isNotFoundError, type Chat } from '../../services/api';
import { spacing } from '../../theme';
import { useNeighborActions } from '../safety';
import { ChatFooter } from './ChatFooter';
import { MeetingCard } from './MeetingCard';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useChat } from './useChat';
import { useListedNeighbor } from './useListedNeighbor';
import { useReplacementRedirect } from './useReplacementRedirect';

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  const { requestId } = route.params;
  const { t } = useTranslation('chat');
  const getUserName = useUserName();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { chatQuery, messagesQuery, items } = useChat(requestId);
  const chat = isNotFoundError(chatQuery.error) ? undefined : chatQuery.currentData;
  const listedNeighbor = useListedNeighbor(requestId);
  const hasLoadFailed = !messagesQuery.currentData && messagesQuery.error !== undefined;
  useReplacementRedirect(requestId, chat);

  return (
    <Screen
      isScrollable={false}
      query={messagesQuery}
      header={<ChatHeader requestId={requestId} neighbor={chat ? chat.neighbor : listedNeighbor} />}
    >
      {chat && !isKeyboardVisible && <MeetingCard chat={chat} />}
      {chat && messagesQuery.currentData && items.length > 0 ? (
        <Thread
          key={requestId}
          items={items}
          neighborName={getUserName(chat.neighbor)}
          isLoadingHistory={messagesQuery.isFetchingNextPage}
          onStartReached={() => {
            if (messagesQuery.hasNextPage) void messagesQuery.fetchNextPage();
          }}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          <QueryContent
            query={chatQuery}
            skeleton={<ThreadSkeleton />}
            notFound={<NotFoundState title={t('notFound.title')} />}
          >
            {loadedChat => (
              <QueryContent query={messagesQuery} skeleton={<ThreadSkeleton />}>
                {() => <EmptyThread chat={loadedChat} />}
              </QueryContent>
            )}
          </QueryContent>
        </ScrollView>
      )}
      {chat && !hasLoadFailed && <ChatFooter chat={chat} />}
    </Screen>
  );
}

interface ChatHeaderProps {
  requestId: string;
  /** Undefined while unknown, and null for a former member. */
  neighbor: Chat['neighbor'] | undefined;
}

function ChatHeader({ requestId, neighbor }: ChatHeaderProps) {
  const { t } = useTranslation(['chat', 'common']);
  const getUserName = useUserName();
  const showMenu = useActionMenu();
  const actions = useNeighborActions(neighbor, requestId);
  if (neighbor === undefined) return <Header title={t('title')} />;
  return (
    <Header
      title={getUserName(neighbor)}
      leading={<Avatar user={neighbor} size={40} />}
      trailing={
        actions.length > 0 && (
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => showMenu({ actions })}
          />
        )
      }
    />
  );
}

function EmptyThread({ chat }: { chat: Chat }) {
  const { t } = useTranslation('chat', { keyPrefix: 'empty' });
  if (chat.isReadOnly || !chat.neighbor) {
    return <EmptyState illustration="chat" title={t('closedTitle')} />;
  }
  const title = t('title', { name: chat.neighbor.firstName });
  return <EmptyState illustration="chat" title={title} message={t('message')} />;
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: spacing.page },
});

// The quick replies and the composer, or the reason that the chat is read-only.

import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Notice, Stack, useBottomInset } from '../../components';
import type { Chat } from '../../services/api';
import { selectDraft, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { Composer } from './Composer';
import { useQuickReplies } from './QuickReplies';
import { useSendQuickReply } from './useSendMessage';

export function ChatFooter({ chat }: { chat: Chat }) {
  const { t } = useTranslation('chat');
  const paddingBottom = Math.max(useBottomInset(), spacing.m);
  const hasDraft = useAppSelector(state => selectDraft(state, chat.requestId) !== '');
  return (
    <Stack gap="m" style={[styles.footer, { paddingBottom }]}>
      {chat.isReadOnly ? (
        <Notice
          tone="neutral"
          icon={Lock}
          message={t(chat.neighbor ? 'readOnly.closed' : 'readOnly.formerMember')}
          style={styles.notice}
        />
      ) : (
        <>
          {!hasDraft && <QuickReplyList chat={chat} />}
          <Composer requestId={chat.requestId} />
        </>
      )}
    </Stack>
  );
}

function QuickReplyList({ chat }: { chat: Chat }) {
  const replies = useQuickReplies(chat.myRole, chat.meeting.rideState);
  const sendQuickReply = useSendQuickReply(chat.requestId);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.replies}
    >
      {replies.map(reply => (
        <Chip key={reply} label={reply} requiresNetwork onPress={() => sendQuickReply(reply)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.m },
  notice: { marginHorizontal: spacing.page },
  replies: { gap: spacing.s, paddingHorizontal: spacing.page },
});

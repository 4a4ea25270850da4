// An own message that the server has not stored: being sent, or failed and kept for a retry.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, TextLink } from '../../components';
import { useAnnouncement } from '../../hooks';
import { sendMessage } from '../../services/realtime';
import {
  removeOutboxMessage,
  selectSendingMessageIds,
  useAppDispatch,
  useAppSelector,
  type OutboxMessage,
} from '../../store';
import { spacing } from '../../theme';
import { MessageBubble } from './MessageBubble';

export function OutboxBubble({ message }: { message: OutboxMessage }) {
  const { t } = useTranslation(['chat', 'common']);
  const isSending = useAppSelector(state => selectSendingMessageIds(state).includes(message.id));
  return (
    <MessageBubble isOwn hasTail body={message.body} senderName={t('common:you')}>
      {isSending ? (
        <Text variant="caption" color="textMuted">
          {t('message.sending')}
        </Text>
      ) : (
        <SendFailure message={message} />
      )}
    </MessageBubble>
  );
}

function SendFailure({ message }: { message: OutboxMessage }) {
  const { t } = useTranslation(['chat', 'common']);
  const dispatch = useAppDispatch();
  const description = [t('message.failed'), message.errorMessage].filter(Boolean).join('. ');
  useAnnouncement(description);
  return (
    <Row isWrapping justify="flex-end" style={styles.failure}>
      <Row gap="xs" style={styles.description}>
        <Icon icon={CircleAlert} size={16} color="danger" strokeWidth={2} />
        <Text role="alert" variant="caption" color="danger">
          {description}
        </Text>
      </Row>
      <Row gap="l">
        <TextLink
          label={t('common:actions.delete')}
          color="textMuted"
          onPress={() => dispatch(removeOutboxMessage(message.id))}
        />
        <TextLink
          requiresNetwork
          label={t('common:actions.retry')}
          onPress={() => dispatch(sendMessage(message))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '100%', columnGap: spacing.l },
  description: { flexShrink: 1 },
});

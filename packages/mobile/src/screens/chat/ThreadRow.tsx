import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../components';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { ChatEventBadge } from './ChatEventBadge';
import { MessageBubble } from './MessageBubble';
import { OutboxBubble } from './OutboxBubble';
import type { ThreadItem } from './threadItems';

interface ThreadRowProps {
  item: ThreadItem;
  neighborName: string;
}

/** One row of a thread: a day separator, an event or a message. */
export const ThreadRow = memo(function ThreadRow({ item, neighborName }: ThreadRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimestampTime } = useFormatters();
  switch (item.type) {
    case 'date':
      return (
        <Text role="heading" variant="caption" color="textMuted" align="center" style={styles.date}>
          {formatRelativeDate(item.date)}
        </Text>
      );
    case 'event':
      return (
        <Row justify="center" style={styles.event}>
          <ChatEventBadge event={item.event} name={neighborName} />
        </Row>
      );
    case 'outbox':
      return <OutboxBubble message={item.message} />;
    case 'message':
      return (
        <MessageBubble
          body={item.body}
          senderName={item.isOwn ? t('you') : neighborName}
          isOwn={item.isOwn}
          hasTail={item.isLastFromSender}
        >
          {item.showsTime && (
            <Text variant="caption" color="textMuted">
              {formatTimestampTime(item.timestamp)}
            </Text>
          )}
        </MessageBubble>
      );
  }
});

const styles = StyleSheet.create({
  date: { paddingTop: spacing.m, paddingBottom: spacing.xs },
  event: { paddingVertical: spacing.s },
});

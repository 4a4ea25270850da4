// A message and, below it, its time or delivery state.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { createThemedStyles, spacing } from '../../theme';

const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  body: string;
  senderName: string;
  isOwn: boolean;
  hasTail: boolean;
  children?: ReactNode;
}

export function MessageBubble({ body, senderName, isOwn, hasTail, children }: MessageBubbleProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const tailStyle = isOwn ? styles.ownTail : styles.neighborTail;
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <View
        accessible
        role="article"
        aria-label={t('message.label', { name: senderName, body })}
        style={[styles.bubble, isOwn && styles.ownBubble, hasTail && tailStyle]}
      >
        <Text selectable color={isOwn ? 'onFill' : 'text'}>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: 3 },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.surfaceMuted,
  },
  ownBubble: { backgroundColor: colors.primaryFill },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  neighborTail: { borderBottomLeftRadius: TAIL_RADIUS },
}));

// The virtualized thread. It is inverted, so the latest row stays in view when the keyboard opens.

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components';
import { spacing, useTheme } from '../../theme';
import type { ThreadItem } from './threadItems';
import { ThreadRow } from './ThreadRow';

/** Beyond this scroll offset the user is reading the history, and a new row does not move it. */
const HISTORY_SCROLL_OFFSET = 240;

interface ThreadProps {
  /** Oldest first. */
  items: readonly ThreadItem[];
  neighborName: string;
  isLoadingHistory: boolean;
  onHistoryEndReached: () => void;
}

export function Thread({
  items,
  neighborName,
  isLoadingHistory,
  onHistoryEndReached,
}: ThreadProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [isReadingHistory, setIsReadingHistory] = useState(false);
  const invertedItems = useMemo(() => [...items].reverse(), [items]);
  const latestItem = items.at(-1);

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  const handleNewItem = useEffectEvent(() => {
    if (!isReadingHistory || latestItem?.type === 'outbox') scrollToLatest();
  });
  useEffect(() => handleNewItem(), [latestItem?.id]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        inverted
        data={invertedItems}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={({ item }) => <ThreadRow item={item} neighborName={neighborName} />}
        maintainVisibleContentPosition={{ disabled: !isReadingHistory }}
        onScroll={event => {
          setIsReadingHistory(event.nativeEvent.contentOffset.y > HISTORY_SCROLL_OFFSET);
        }}
        onEndReached={onHistoryEndReached}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          isLoadingHistory ? (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.textMuted} />
          ) : null
        }
      />
      {isReadingHistory && (
        <View style={styles.scrollButton}>
          <IconButton
            variant="floating"
            icon={ArrowDown}
            label={t('scrollToLatest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.s },
  scrollButton: { position: 'absolute', right: spacing.page, bottom: spacing.m },
});

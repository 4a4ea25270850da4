// The virtualized thread. It follows new rows and the keyboard unless the user has scrolled up.

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
} from 'react-native';

import { IconButton } from '../../components';
import { spacing, useTheme } from '../../theme';
import type { ThreadItem } from './threadItems';
import { ThreadRow } from './ThreadRow';

/** The distance from the end, as a fraction of the list's height, within which it follows new rows. */
const AUTOSCROLL_THRESHOLD = 0.5;

interface ThreadProps {
  /** Oldest first. */
  items: readonly ThreadItem[];
  neighborName: string;
  isLoadingHistory: boolean;
  onStartReached: () => void;
}

export function Thread({ items, neighborName, isLoadingHistory, onStartReached }: ThreadProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const listHeightRef = useRef<number>(undefined);
  const [isReadingHistory, setIsReadingHistory] = useState(false);
  const latestItem = items.at(-1);
  const latestOutboxId = latestItem?.type === 'outbox' ? latestItem.id : undefined;

  useEffect(() => {
    if (latestOutboxId) listRef.current?.scrollToEnd({ animated: true });
  }, [latestOutboxId]);

  // A scroll event can report a resized list before the layout event does. Measuring against the
  // last layout's height keeps that resize from counting as a scroll away from the end.
  function handleScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    const listHeight = listHeightRef.current;
    if (listHeight === undefined) return;
    const endDistance = contentSize.height - contentOffset.y - listHeight;
    setIsReadingHistory(endDistance > listHeight * AUTOSCROLL_THRESHOLD);
  }

  // The keyboard can shrink the list by more than the autoscroll threshold.
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    listHeightRef.current = nativeEvent.layout.height;
    if (!isReadingHistory) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={({ item }) => <ThreadRow item={item} neighborName={neighborName} />}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
        }}
        onScroll={event => handleScroll(event.nativeEvent)}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isLoadingHistory && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.textMuted}
          style={styles.historyIndicator}
        />
      )}
      {isReadingHistory && (
        <View style={styles.scrollButton}>
          <IconButton
            variant="floating"
            icon={ArrowDown}
            label={t('scrollToLatest')}
            onPress={() => void listRef.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.page },
  historyIndicator: { position: 'absolute', top: spacing.s, alignSelf: 'center' },
  scrollButton: { position: 'absolute', right: spacing.page, bottom: spacing.m },
});

import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { OfflineBar } from '../states/OfflineBar';
import type { QueryResult } from '../states/queryResult';
import { Footer } from './Footer';
import { ScrollContent } from './ScrollContent';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  /** A Header or LargeHeader. */
  header?: ReactNode;
  /** The primary action; stays above the keyboard. */
  footer?: ReactNode;
  /** The screen's main query, which gives the OfflineBar its data age and Retry. */
  query?: QueryResult<unknown>;
  /** False when the child scrolls and pads itself, like PagedList. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** The scaffold of a screen without a map: safe areas, keyboard avoidance and the OfflineBar. */
export function Screen({ header, footer, query, isScrollable = true, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasFooter = Boolean(footer);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <OfflineBar query={query} style={styles.offlineBar} />
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.m)}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          style={[styles.scrollView, isScrolled && styles.scrolled]}
          contentContainerStyle={styles.scrollContent}
        >
          <ScrollContent scrollViewRef={scrollViewRef} hasFooter={hasFooter}>
            {children}
          </ScrollContent>
        </ScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {hasFooter && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineBar: { marginHorizontal: spacing.page, marginTop: spacing.s },
  scrollView: { borderTopWidth: 1, borderColor: colors.background },
  scrolled: { borderColor: colors.border },
  scrollContent: { flexGrow: 1, paddingTop: spacing.m },
  content: { flex: 1 },
}));

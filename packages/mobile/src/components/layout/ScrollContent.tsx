import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type ScrollView } from 'react-native';

import { spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

// Keeps the field's label visible above it.
const FOCUSED_INPUT_OFFSET = 72;

interface ScrollContentProps {
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  hasFooter: boolean;
  children: ReactNode;
}

/** The padded content of a screen's scroll view. Scrolls the focused input above the keyboard. */
export function ScrollContent({ scrollViewRef, hasFooter, children }: ScrollContentProps) {
  const contentRef = useRef<View>(null);
  const bottomInset = useBottomInset();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = contentRef.current;
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (content === null || input === null || !content.contains(input)) return;
      input.measureLayout(content, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - FOCUSED_INPUT_OFFSET, 0) });
      });
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  const paddingBottom = spacing.page + (hasFooter ? 0 : bottomInset);
  return (
    <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.m, paddingHorizontal: spacing.page },
});

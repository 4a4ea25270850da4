import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet, TextInput, View, type ScrollView } from 'react-native';

import { spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

// Keeps the field's label visible above it.
const FOCUSED_INPUT_OFFSET = 72;
// Longer than the animation of a sheet that expands for the keyboard.
const KEYBOARD_LAYOUT_DELAY_MS = 500;

/** Scrolls a descendant input to the top of the enclosing ScrollContent, if there is one. */
export const ScrollToInputContext = createContext<((input: View) => void) | null>(null);

interface ScrollContentProps {
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  hasFooter: boolean;
  children: ReactNode;
}

/** The padded content of a screen's scroll view. Scrolls the focused input above the keyboard. */
export function ScrollContent({ scrollViewRef, hasFooter, children }: ScrollContentProps) {
  const contentRef = useRef<View>(null);
  const bottomInset = useBottomInset();

  const scrollToInput = useCallback(
    (input: View): void => {
      if (contentRef.current === null) return;
      input.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - FOCUSED_INPUT_OFFSET, 0) });
      });
    },
    [scrollViewRef],
  );

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function scrollToFocusedInput(): void {
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (input !== null && contentRef.current?.contains(input)) scrollToInput(input);
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollToFocusedInput();
      // Android starts to resize only now, and a sheet reverts any scroll until it has expanded.
      clearTimeout(timeoutId);
      timeoutId = setTimeout(scrollToFocusedInput, KEYBOARD_LAYOUT_DELAY_MS);
    });
    return () => {
      subscription.remove();
      clearTimeout(timeoutId);
    };
  }, [scrollToInput]);

  const paddingBottom = spacing.page + (hasFooter ? 0 : bottomInset);
  return (
    <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
      <ScrollToInputContext value={scrollToInput}>{children}</ScrollToInputContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.m, paddingHorizontal: spacing.page },
});

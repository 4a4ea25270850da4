// A brief message above the bottom of the screen. It stays visible across navigation.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks';
import { getErrorMessage } from '../../services/api';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
// Clears the tab bar or a footer with two buttons.
const BOTTOM_OFFSET = 132;

interface ToastMessage {
  text: string;
  isError: boolean;
}

interface ToastActions {
  showToast: (text: string) => void;
  /** Shows the localized message of an API error, or a string as given. */
  showErrorToast: (error: unknown) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (actions === null) throw new Error('useToast must be called inside <ToastProvider>');
  return actions;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: text => setMessage({ text, isError: false }),
      showErrorToast: error => {
        const text = typeof error === 'string' ? error : getErrorMessage(error);
        setMessage({ text, isError: true });
      },
    }),
    [],
  );
  useAnnouncement(message?.text);

  useEffect(() => {
    if (message === null) return;
    const duration = message.isError ? ERROR_DURATION_MS : DURATION_MS;
    const timeoutId = setTimeout(() => setMessage(null), duration);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ToastContext value={actions}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {message && (
          <Animated.View
            accessible
            role={message.isError ? 'alert' : 'status'}
            entering={FadeInDown.duration(200)}
            exiting={FadeOut.duration(150)}
            style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
          >
            <Icon icon={message.isError ? CircleAlert : CircleCheck} size={20} color="onFill" />
            <Text variant="smallStrong" color="onFill">
              {message.text}
            </Text>
          </Animated.View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.page,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    maxWidth: '100%',
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radius.sheet,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
}));

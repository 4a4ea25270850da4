// A modal list of actions at the bottom of the screen. It is a view above the navigator rather
// than a native modal, because iOS drops an alert or share sheet that opens while a modal closes.

import Check from 'lucide-react-native/icons/check';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser, useIsOnline } from '../../hooks';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { Stack } from '../layout/Stack';

export interface MenuAction {
  label: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Shows a check mark, for a menu that selects a value. */
  isSelected?: boolean;
  isDestructive?: boolean;
  requiresNetwork?: boolean;
  onPress: () => unknown;
}

interface MenuOptions {
  title?: string;
  actions: readonly MenuAction[];
  cancelLabel?: string;
}

const ActionMenuContext = createContext<((options: MenuOptions) => void) | null>(null);

/** Returns the function that opens the menu. */
export function useActionMenu(): (options: MenuOptions) => void {
  const showMenu = useContext(ActionMenuContext);
  if (showMenu === null) {
    throw new Error('useActionMenu must be called inside <ActionMenuProvider>');
  }
  return showMenu;
}

export function ActionMenuProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<MenuOptions | null>(null);
  const isSignedIn = useCurrentUser() !== undefined;
  // Every menu belongs to an account's screen, which the end of its session removes.
  if (options !== null && !isSignedIn) setOptions(null);
  return (
    <ActionMenuContext value={setOptions}>
      <Stack flex={1} collapsable={false} aria-hidden={options !== null}>
        {children}
      </Stack>
      {options && <ActionMenu {...options} onClose={() => setOptions(null)} />}
    </ActionMenuContext>
  );
}

function ActionMenu({
  title,
  actions,
  cancelLabel,
  onClose,
}: MenuOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.page);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title ?? t('actions.more')}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(120)}
      style={styles.backdrop}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View entering={FadeInDown.duration(220)} style={[styles.panel, { paddingBottom }]}>
        {title !== undefined && (
          <View>
            <Text role="heading" variant="header">
              {title}
            </Text>
          </View>
        )}
        <ScrollView alwaysBounceVertical={false}>
          <ListGroup>
            {actions.map((action, index) => (
              <MenuRow key={index} action={action} onClose={onClose} />
            ))}
          </ListGroup>
        </ScrollView>
        <Button variant="muted" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
      </Animated.View>
    </Animated.View>
  );
}

function MenuRow({ action, onClose }: { action: MenuAction; onClose: () => void }) {
  const { label, subtitle, icon, isSelected, isDestructive, requiresNetwork, onPress } = action;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      accessibilityLabel={[label, subtitle, isSelected && t('selected')].filter(Boolean).join(', ')}
      icon={icon}
      color={isDestructive ? 'danger' : 'text'}
      trailing={isSelected && <Icon icon={Check} color="primary" strokeWidth={2.4} />}
      hasChevron={false}
      isDisabled={requiresNetwork && !isOnline}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  panel: {
    gap: spacing.m,
    maxHeight: '85%',
    padding: spacing.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));

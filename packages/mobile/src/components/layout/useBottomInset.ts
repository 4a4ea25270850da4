import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks';

/** Returns the bottom safe area inset, or 0 when the tab bar or the keyboard covers that area. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  return hasTabBar || isKeyboardVisible ? 0 : bottom;
}

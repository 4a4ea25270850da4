import BottomSheet, { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useIsKeyboardVisible } from '../../hooks';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { SheetHeightContext } from './SheetHeightContext';

const COLLAPSED_INDEX = 0;
const DEFAULT_INDEX = 1;
const EXPANDED_INDEX = 2;

interface SheetProps {
  collapsedHeight: number;
  defaultHeight: number;
  expandedHeight: number;
  isExpanded?: boolean;
  /** Receives the distance from the container's top to the sheet's top on every frame. */
  animatedPosition: SharedValue<number>;
  onCollapsedChange: (isCollapsed: boolean) => void;
  children: ReactNode;
}

/** A persistent bottom sheet with three snap points. It expands while the keyboard is visible. */
export function Sheet(props: SheetProps) {
  const { collapsedHeight, defaultHeight, expandedHeight, onCollapsedChange, children } = props;
  const isFocused = useIsFocused();
  // Keyboard events also reach the screens below the focused one, which must keep their position.
  const isKeyboardVisible = useIsKeyboardVisible() && isFocused;
  const snapPoints = useMemo(
    () => [collapsedHeight, defaultHeight, expandedHeight],
    [collapsedHeight, defaultHeight, expandedHeight],
  );

  return (
    <BottomSheet
      index={isKeyboardVisible || props.isExpanded ? EXPANDED_INDEX : DEFAULT_INDEX}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      animatedPosition={props.animatedPosition}
      onChange={index => onCollapsedChange(index === COLLAPSED_INDEX)}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      // The defaults merge the content into one slider with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SheetHeightContext value={expandedHeight}>{children}</SheetHeightContext>
    </BottomSheet>
  );
}

/** Also a button, so that the sheet can be resized without a drag gesture. */
function SheetHandle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const toggleHeight = (): void =>
    snapToIndex(Math.round(animatedIndex.get()) === DEFAULT_INDEX ? EXPANDED_INDEX : DEFAULT_INDEX);

  return (
    <Touchable
      aria-label={t('actions.resizeSheet')}
      hitSlop={spacing.m}
      onPress={toggleHeight}
      style={styles.handle}
    >
      <View style={styles.handleIndicator} />
    </Touchable>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { alignItems: 'center', paddingVertical: spacing.s },
  handleIndicator: {
    width: 48,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
}));

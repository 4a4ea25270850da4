import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type View } from 'react-native';

import { spacing } from '../../theme';

// With large text the controls can be tall; the expanded sheet then covers part of them.
const MAX_CONTROLS_RATIO = 0.25;
const COLLAPSED_SHEET_HEIGHT = 72;
const MIN_VISIBLE_MAP_HEIGHT = 140;
const MIN_DEFAULT_SHEET_HEIGHT = 200;

/** Returns a view's height, and the props that measure it before its first frame and on changes. */
function useMeasuredHeight(initialHeight: number) {
  const ref = useRef<View>(null);
  const [height, setHeight] = useState(initialHeight);

  // With onLayout alone, the sheet would animate from its estimated position to the measured one.
  useLayoutEffect(() => {
    ref.current?.measure((_x, _y, _width, value) => setHeight(previous => value || previous));
  }, []);

  // A hidden screen measures 0; keeping its last layout preserves the sheet's position.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setHeight(previous => layout.height || previous);
  return [height, { ref, onLayout }] as const;
}

/**
 * Derives the sheet's snap heights from the measured container, floating controls and footer. The
 * sheet extends behind the footer, so it does not move when the footer's height changes.
 */
export function useSheetLayout(mapRatio: number, hasFooter: boolean) {
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, containerProps] = useMeasuredHeight(windowHeight);
  const [controlsHeight, controlsProps] = useMeasuredHeight(0);
  const [measuredFooterHeight, footerProps] = useMeasuredHeight(0);
  const footerHeight = hasFooter ? measuredFooterHeight : 0;

  const reservedHeight = Math.min(controlsHeight + spacing.s, windowHeight * MAX_CONTROLS_RATIO);
  const mapHeight = Math.min(
    Math.max(windowHeight * mapRatio, controlsHeight + MIN_VISIBLE_MAP_HEIGHT),
    containerHeight - footerHeight - MIN_DEFAULT_SHEET_HEIGHT,
  );
  const collapsedHeight = COLLAPSED_SHEET_HEIGHT + footerHeight;
  // Snap points must be strictly ascending.
  const expandedHeight = Math.max(containerHeight - reservedHeight, collapsedHeight + 2);
  const defaultHeight = Math.min(
    Math.max(Math.round(containerHeight - mapHeight), collapsedHeight + 1),
    expandedHeight - 1,
  );

  return {
    controlsHeight,
    footerHeight,
    collapsedHeight,
    defaultHeight,
    expandedHeight,
    defaultPosition: containerHeight - defaultHeight,
    containerProps,
    controlsProps,
    footerProps,
  };
}

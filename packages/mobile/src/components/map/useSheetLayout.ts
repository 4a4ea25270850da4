import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../../theme';
import { COLLAPSED_SHEET_HEIGHT } from './Sheet';

// With large text the controls can be tall; the expanded sheet then covers part of them.
const MAX_CONTROLS_RATIO = 0.25;
const MIN_VISIBLE_MAP_HEIGHT = 140;
const MIN_DEFAULT_SHEET_HEIGHT = 200;

/** Derives the sheet's snap heights from the measured container and floating controls. */
export function useSheetLayout(mapRatio: number) {
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  const [controlsHeight, setControlsHeight] = useState(0);

  const reservedHeight = Math.min(controlsHeight + spacing.s, windowHeight * MAX_CONTROLS_RATIO);
  const mapHeight = Math.min(
    Math.max(windowHeight * mapRatio, controlsHeight + MIN_VISIBLE_MAP_HEIGHT),
    containerHeight - MIN_DEFAULT_SHEET_HEIGHT,
  );
  // Snap points must be strictly ascending.
  const expandedHeight = Math.max(containerHeight - reservedHeight, COLLAPSED_SHEET_HEIGHT + 2);
  const defaultHeight = Math.min(
    Math.max(Math.round(containerHeight - mapHeight), COLLAPSED_SHEET_HEIGHT + 1),
    expandedHeight - 1,
  );

  return {
    controlsHeight,
    defaultHeight,
    expandedHeight,
    defaultPosition: containerHeight - defaultHeight,
    measureContainer: (event: LayoutChangeEvent): void => {
      const { height } = event.nativeEvent.layout;
      // A hidden screen measures 0; keeping its last layout preserves the sheet's position.
      if (height > 0) setContainerHeight(height);
    },
    measureControls: (event: LayoutChangeEvent): void => {
      const { height } = event.nativeEvent.layout;
      if (height > 0) setControlsHeight(height);
    },
  };
}

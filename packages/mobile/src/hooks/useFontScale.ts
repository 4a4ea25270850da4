// The system's text size, for layouts that change with it.

import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit for text that stays on screen while other content scrolls, such as over a map. */
export const FIXED_CONTENT_FONT_SCALE = 1.3;

/** The largest font scale of the Text components below it. */
export const MaxFontScaleContext = createContext(2);

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

/** True when two columns of text would be too narrow, so one belongs below the other. */
export function useIsLargeText(): boolean {
  return useFontScale() > FIXED_CONTENT_FONT_SCALE;
}

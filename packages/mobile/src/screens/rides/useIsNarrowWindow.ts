import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** On the smallest phones, headlines use the next smaller text variant. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import type { ColorScheme, Theme } from './tokens';

/** Returns a hook for a style sheet that is created once per color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (cache[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));

  return function useStyles() {
    return getStyles(useTheme());
  };
}

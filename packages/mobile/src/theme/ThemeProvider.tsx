// Resolves the appearance preference to a theme and provides it to the tree.

import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themes, type ColorScheme, type Theme } from './tokens';

export type AppearancePreference = ColorScheme | 'system';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

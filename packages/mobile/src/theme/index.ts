export * from './createThemedStyles';
export * from './ThemeProvider';
export * from './tokens';

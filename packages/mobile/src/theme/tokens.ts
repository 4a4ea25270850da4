// Design tokens: the only module that holds literal colors, type sizes and scales.

import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, s: 8, m: 12, l: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radius = { s: 8, m: 12, button: 14, card: 16, sheet: 22, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 2px 10px rgba(0, 0, 0, 0.16)',
  sheet: '0 -2px 14px rgba(0, 0, 0, 0.12)',
} as const;

// Each weight is a separate font file, so styles set fontFamily and never fontWeight.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  header: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheader: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

const sharedColors = {
  brand: '#0761E0',
  brandAccent: '#FFCC00',
  onFill: '#FFFFFF',
  onFillMuted: '#C7C7CC',
  dangerFill: '#D2281E',
  streetSign: '#0B3F91',
  streetSignPole: '#66707F',
  gradientStart: '#000000',
  gradientEnd: '#2A2A2E',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

const lightColors = {
  ...sharedColors,
  primary: '#0761E0',
  primaryFill: '#0761E0',
  primaryTint: '#EAF2FE',
  background: '#FCFCFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F2F7',
  surfaceRaised: '#FFFFFF',
  control: '#F2F2F7',
  text: '#1C1C1C',
  textMuted: '#66666C',
  border: '#E5E5E5',
  borderStrong: '#C7C7CC',
  success: '#137A26',
  successTint: '#E6F5E9',
  warning: '#8A5A00',
  warningTint: '#FFF4D6',
  danger: '#D2281E',
  dangerTint: '#FEF1F0',
  skeleton: '#E9E9EE',
  toast: '#1C1C1E',
  mapLand: '#EFF0EB',
  mapRoad: '#FFFFFF',
  mapPark: '#D3EACF',
  mapWater: '#C6DDF5',
  mapFreeway: '#FBE3AC',
  mapAreaFill: 'rgba(7, 97, 224, 0.14)',
  mapAreaStroke: 'rgba(7, 97, 224, 0.45)',
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  primary: '#5AA7FF',
  primaryFill: '#0A6CF0',
  primaryTint: '#16304F',
  background: '#1C1C1E',
  surface: '#2C2C2E',
  surfaceMuted: '#2C2C2E',
  surfaceRaised: '#545458',
  // Differs from surfaceMuted so that a control stays visible on a card.
  control: '#3A3A3D',
  text: '#FFFFFF',
  textMuted: '#AEAEB4',
  border: '#3E3E41',
  borderStrong: '#636368',
  success: '#4CD964',
  successTint: '#17351F',
  warning: '#FFD60A',
  warningTint: '#3A3210',
  danger: '#FF7A70',
  dangerTint: '#40201E',
  skeleton: '#3A3A3D',
  toast: '#48484C',
  mapLand: '#25272B',
  mapRoad: '#383B43',
  mapPark: '#203527',
  mapWater: '#17263A',
  mapFreeway: '#4D4632',
  mapAreaFill: 'rgba(10, 108, 240, 0.18)',
  mapAreaStroke: 'rgba(90, 167, 255, 0.45)',
};

export const avatarColors = [
  { background: '#FFE4D1', text: '#9A3800' },
  { background: '#DCF3E2', text: '#116B2B' },
  { background: '#E9E0FF', text: '#4F2BB5' },
  { background: '#DCEAFE', text: '#0A4DB3' },
  { background: '#FFE0EA', text: '#A01648' },
  { background: '#D5F2F1', text: '#08615E' },
] as const;

export const carColors = {
  white: '#FFFFFF',
  silver: '#C9CDD3',
  gray: '#7C8188',
  black: '#141416',
  blue: '#2559C7',
  red: '#C9302C',
  green: '#2F7D4B',
  brown: '#75502F',
  beige: '#DCC9A3',
  yellow: '#F5CB2E',
  orange: '#EE7F22',
  purple: '#7247B0',
} as const;

export type ColorName = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';
export type TextVariant = keyof typeof typography;

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textMuted', background: 'control' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

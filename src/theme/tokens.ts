import { Platform } from 'react-native';

const sharedColors = {
  brand: '#1B6B47',
  brandDark: '#12291F',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5D6CC',
  heroAccent: '#9BE8C0',
  heroTrack: '#FFFFFF24',
  scrim: '#00000080',
  shadow: '#0C110E24',
};

export const lightColors = {
  ...sharedColors,
  background: '#F6F7F3',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEFE8',
  border: '#DFE4DA',
  text: '#13201A',
  textMuted: '#44534B',
  textSubtle: '#5C6B62',
  heroSurface: '#12291F',
  primary: '#1B6B47',
  onPrimary: '#FFFFFF',
  success: '#17703F',
  warning: '#935800',
  error: '#B3261E',
  transport: '#1B5FA8',
  ripening: '#7A2E63',
  sensor: '#0B6B75',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0C110E',
  surface: '#161D19',
  surfaceVariant: '#202923',
  border: '#2B362F',
  text: '#EFF4F0',
  textMuted: '#B7C4BB',
  textSubtle: '#93A298',
  heroSurface: '#173527',
  primary: '#63D19B',
  onPrimary: '#06210F',
  success: '#63D19B',
  warning: '#F2B84B',
  error: '#FF8F85',
  transport: '#82B8F5',
  ripening: '#E59BD0',
  sensor: '#62CFDA',
};

/** Returns the `#RRGGBB` color at 11% opacity, the background for text in that color. */
export function getTint(color: string): string {
  return `${color}1C`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  iconBox: 12,
  input: 14,
  button: 16,
  card: 18,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  largeTouchTarget: 60,
  /** Below this window width, divided by the font scale, rows stack their parts. */
  narrowWidth: 350,
  drawerWidth: 296,
  maxContentWidth: 720,
  maxWideContentWidth: 1120,
  /** From this window width on, the drawer is permanent. */
  tabletWidth: 900,
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  headingBold: 'PlusJakartaSans_700Bold',
  headingExtraBold: 'PlusJakartaSans_800ExtraBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

/** Limits the system's text size, which reaches 350% on iOS. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: {
    fontFamily: fontFamilies.headingExtraBold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fontFamilies.headingExtraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  headline: {
    fontFamily: fontFamilies.headingExtraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fontFamilies.headingBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fontFamilies.monospace, fontSize: 13, lineHeight: 19 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

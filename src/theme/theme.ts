import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, fontFamilies, lightColors } from './tokens';

export type ColorScheme = 'light' | 'dark';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Colors;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function buildTheme(scheme: ColorScheme): AppTheme {
  const isDark = scheme === 'dark';
  const [colors, inverseColors] = isDark ? [darkColors, lightColors] : [lightColors, darkColors];
  const paper = isDark ? MD3DarkTheme : MD3LightTheme;
  const { primary, onPrimary, background, surface, surfaceVariant, border, text, error } = colors;
  return {
    scheme,
    colors,
    paper: {
      ...paper,
      fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
      colors: {
        ...paper.colors,
        primary,
        onPrimary,
        background,
        surface,
        surfaceVariant,
        error,
        onSurface: text,
        onSurfaceVariant: colors.textMuted,
        outline: border,
        outlineVariant: border,
        backdrop: colors.scrim,
        inverseSurface: text,
        inverseOnSurface: background,
        inversePrimary: inverseColors.primary,
      },
    },
    navigation: {
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: { primary, background, card: surface, text, border, notification: error },
    },
  };
}

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };

export const ThemeContext = createContext(themes.light);

export function useTheme(): AppTheme {
  return use(ThemeContext);
}

/** Builds a stylesheet once per color scheme and returns the hook that selects it. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

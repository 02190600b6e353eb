import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as DefaultPaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './theme';
import { fontFamilies } from './typography';

/** Sets every colour role, so that none of Paper's default palette shows. */
export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const { primary, onPrimary, primaryContainer, surface } = colors;
  return {
    // Paper's Babel plugin has no mapping for MD3DarkTheme, so importing that bundles all of Paper.
    ...DefaultPaperTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    colors: {
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      error: colors.error,
      onError: surface,
      errorContainer: tones.danger.fill,
      onErrorContainer: tones.danger.text,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: surface,
      inversePrimary: primaryContainer,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.emergency,
    },
  };
}

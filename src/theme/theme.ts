import { useColorScheme } from 'react-native';
import {
  darkColors,
  darkLevels,
  lightColors,
  lightLevels,
  type Colors,
  type LevelColors,
  type LevelPalette,
} from './colors';

function createTheme(isDark: boolean, colors: Colors, levels: LevelPalette) {
  const tones = {
    primary: { fill: colors.primaryContainer, text: colors.primary },
    neutral: { fill: colors.surfaceVariant, text: colors.secondaryText },
    success: levels.low,
    caution: levels.moderate,
    warning: levels.medium,
    danger: levels.high,
  };
  const orderedLevels = [levels.low, levels.moderate, levels.medium, levels.high, levels.extreme];
  const unknownLevel = { ...tones.neutral, solid: colors.secondaryText, onSolid: colors.surface };

  return {
    isDark,
    colors,
    tones,
    getLevelColors: (level: number): LevelColors => orderedLevels[level - 1] ?? unknownLevel,
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type Tone = keyof Theme['tones'];

const lightTheme = createTheme(false, lightColors, lightLevels);
const darkTheme = createTheme(true, darkColors, darkLevels);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

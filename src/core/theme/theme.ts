import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export type ColorScheme = 'light' | 'dark';

interface Theme {
  readonly colorScheme: ColorScheme;
  readonly colors: ThemeColors;
}

export const THEMES: Readonly<Record<ColorScheme, Theme>> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

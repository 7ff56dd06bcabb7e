import { createContext, use } from 'react';

import { THEMES, type ThemeColors } from '@/constants/themes';

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

export const LIGHT_THEME: Theme = { colors: THEMES.light, isDark: false };
export const DARK_THEME: Theme = { colors: THEMES.dark, isDark: true };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

import { createContext, use } from 'react';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

export const THEMES = {
  dark: { isDark: true, colors: DARK_PALETTE },
  light: { isDark: false, colors: LIGHT_PALETTE },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme() {
  return use(ThemeContext);
}

import { createContext, use } from 'react';
import { PALETTES, type Palette } from '@/theme/palettes';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

// A context, since every text on screen reads it and an atom would subscribe each one.
export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

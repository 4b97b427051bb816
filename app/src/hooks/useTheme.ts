import { useAtomValue } from 'jotai';
import { useColorScheme } from 'react-native';
import { themeChoiceAtom } from '@/atoms/session';
import { PALETTES, type Palette } from '@/theme/palettes';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export function useTheme(): Theme {
  const choice = useAtomValue(themeChoiceAtom);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  return { scheme, colors: PALETTES[scheme] };
}

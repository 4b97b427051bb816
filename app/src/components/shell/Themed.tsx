import { DefaultTheme, ThemeProvider } from 'expo-router';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { themeChoiceAtom } from '@/atoms/session';
import { useAtomNow } from '@/hooks/useAtomNow';
import { ThemeContext, THEMES } from '@/hooks/useTheme';
import { applyNativeScheme } from '@/platform/nativeScheme';

// The web's useColorScheme subscribes anew at each render, and can miss a change between two.
function onSystemChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const systemScheme = (): 'light' | 'dark' =>
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

/** Gives the chosen theme to the app's parts, the navigator and the system's own controls. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const choice = useAtomNow(themeChoiceAtom);
  const system = useSyncExternalStore(onSystemChange, systemScheme);
  const theme = THEMES[choice === 'system' ? system : choice];
  const { colors } = theme;
  useEffect(() => applyNativeScheme(choice, colors.ground), [choice, colors]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.scheme === 'dark',
    colors: {
      primary: colors.brand,
      background: colors.ground,
      card: colors.ground,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}

import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { PALETTES, type Palette } from '@/theme/palettes';
import { FONT_SIZE, RADIUS, SPACE, TOUCH_TARGET } from '@/theme/tokens';

interface InputStyle {
  box: {
    minHeight: number;
    paddingHorizontal: number;
    borderRadius: number;
    borderWidth: number;
    borderColor: string;
    backgroundColor: string;
  };
  text: { color: string; fontSize: number };
}

const styleOf = (colors: Palette, borderColor: string): InputStyle =>
  StyleSheet.create({
    box: {
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.sm + SPACE.xs,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor,
      backgroundColor: colors.ground,
    },
    text: { color: colors.text, fontSize: FONT_SIZE.body },
  });

const stylesOf = (
  colors: Palette,
): Record<'valid' | 'invalid', InputStyle> => ({
  valid: styleOf(colors, colors.outline),
  invalid: styleOf(colors, colors.danger),
});

// Registered, so that a browser gets a few classes for each field in place of twenty properties.
const STYLES = {
  light: stylesOf(PALETTES.light),
  dark: stylesOf(PALETTES.dark),
};

export function useInputStyle(invalid: boolean): InputStyle {
  return STYLES[useTheme().scheme][invalid ? 'invalid' : 'valid'];
}

import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from '@/platform/primitives';
import { PALETTES, type ColorName, type Palette } from '@/theme/palettes';
import { FONT_SIZE, HEADING_FONT } from '@/theme/tokens';

export interface ThemedTextProps extends TextProps {
  variant?: keyof typeof FONT_SIZE;
  color?: ColorName;
  strong?: boolean;
  struck?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  strong,
  struck,
  style,
  ...props
}: ThemedTextProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        INKS[scheme][color],
        strong && styles.strong,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

// Registered styles are resolved once, while inline ones are resolved for every text on screen.
const inksOf = (palette: Palette): Record<string, TextStyle> =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [name, { color }]),
    ),
  );

const INKS = { light: inksOf(PALETTES.light), dark: inksOf(PALETTES.dark) };

const styles = StyleSheet.create({
  figure: { fontSize: FONT_SIZE.figure, fontFamily: HEADING_FONT },
  title: { fontSize: FONT_SIZE.title, fontFamily: HEADING_FONT },
  heading: { fontSize: FONT_SIZE.heading, fontFamily: HEADING_FONT },
  body: { fontSize: FONT_SIZE.body, lineHeight: 22 },
  small: { fontSize: FONT_SIZE.small, lineHeight: 19 },
  caption: { fontSize: FONT_SIZE.caption, lineHeight: 16 },
  strong: { fontWeight: '600' },
  struck: { textDecorationLine: 'line-through' },
});

import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { View } from '@/platform/primitives';
import { CONTENT_WIDTH, SPACE } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children one under another. `padded` adds the screen's side margins. */
export function Column({
  gap = 'md',
  padded,
  style,
  ...props
}: Props & { padded?: boolean }): ReactNode {
  return (
    <View {...props} style={[gaps[gap], padded && layout.padded, style]} />
  );
}

/** Children side by side. With `wrap`, those that do not fit move to the next line. */
export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[layout.row, gaps[gap], wrap && layout.wrap, style]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACE).map(([name, gap]) => [name, { gap }]),
  ),
);

export const layout = StyleSheet.create({
  // Without `minWidth`, a browser lets one long word push the rest of its row off the screen.
  fill: { flex: 1, minWidth: 0 },
  /** For the parent of something that is positioned absolutely. */
  anchor: { position: 'relative', zIndex: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  padded: { paddingHorizontal: SPACE.md },
  content: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  /** Keeps to the right, also after wrapping. */
  trailing: { marginLeft: 'auto', alignItems: 'flex-end', maxWidth: '100%' },
});

import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  label: string;
  figure: string;
  hint?: string;
  href: Href;
  /** On the teal panel. */
  leading?: boolean;
  /** A count, three of which share a line. */
  narrow?: boolean;
}

// Past this, a figure in the largest type would not fit a 320-point phone.
const LARGE_FIGURE_LENGTH = 14;

/** A figure that opens the records behind it. */
export function Tile(props: Props): ReactNode {
  const { label, figure, hint, href, leading, narrow } = props;
  const { colors } = useTheme();
  const quiet = leading ? 'onPanelMuted' : 'muted';
  const large = leading && figure.length <= LARGE_FIGURE_LENGTH;
  return (
    <Tappable
      aria-label={[label, figure, hint].filter(Boolean).join(', ')}
      onPress={() => router.push(href)}
      style={[
        styles.tile,
        narrow && styles.narrow,
        { backgroundColor: leading ? colors.panel : colors.surface },
      ]}
    >
      <ThemedText variant="small" color={quiet}>
        {label}
      </ThemedText>
      <ThemedText
        variant={large ? 'figure' : 'title'}
        color={leading ? 'onPanel' : 'text'}
      >
        {figure}
      </ThemedText>
      {hint ? (
        <ThemedText variant="caption" color={quiet}>
          {hint}
        </ThemedText>
      ) : null}
    </Tappable>
  );
}

/** Tiles share a line while their figures fit, and otherwise take one each. */
export const TileRow = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  tile: {
    flexGrow: 1,
    minWidth: '48.5%',
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.panel,
  },
  narrow: {
    minWidth: '30%',
    flexBasis: 0,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm + SPACE.xs,
  },
});

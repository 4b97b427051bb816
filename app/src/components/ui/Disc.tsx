import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import type { Tone } from '@/theme/palettes';
import { RADIUS } from '@/theme/tokens';

interface Props {
  tone: Tone;
  size: number;
  children: ReactNode;
}

/** The soft circle behind initials or an icon. */
export function Disc({ tone, size, children }: Props): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Soft`];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

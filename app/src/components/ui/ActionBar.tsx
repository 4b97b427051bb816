import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { Column, layout } from './layout';

/** A screen's main actions, pinned under its content and clear of the home bar. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { borderColor: colors.hairline, paddingBottom: bottom + SPACE.sm },
      ]}
    >
      <Column gap="sm" padded style={layout.content}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACE.sm, borderTopWidth: StyleSheet.hairlineWidth },
});

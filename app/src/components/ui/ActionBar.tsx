import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { useIsWide } from '@/platform/useIsWide';
import { SPACE } from '@/theme/tokens';
import { Column, layout, Row } from './layout';
import { ScreenHeader } from './ScreenHeader';

/** Pinned under a screen's content, clear of the home bar. */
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

/** A record's main buttons: under the thumb on a phone, and at a desk in the header, which the Tab key reaches first. */
export function MainActions({ children }: { children: ReactNode }): ReactNode {
  const buttons = <Row wrap>{children}</Row>;
  return useIsWide() ? (
    <ScreenHeader title="">{buttons}</ScreenHeader>
  ) : (
    <ActionBar>{buttons}</ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACE.sm, borderTopWidth: StyleSheet.hairlineWidth },
});

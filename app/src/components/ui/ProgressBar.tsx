import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS } from '@/theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onPanel?: boolean;
}

export function ProgressBar({ label, fraction, onPanel }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.floor(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.bar,
        { backgroundColor: onPanel ? colors.panelDeep : colors.brandSoft },
      ]}
    >
      <View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: onPanel ? colors.panelAccent : colors.brand,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});

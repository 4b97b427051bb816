import type { Milli } from '@pbm/shared/money/amount';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/hooks/useMoney';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Amount } from './Amount';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  value: Milli;
  /** Adds the paid-of-billed bar. */
  progress?: { billed: Milli; paid: Milli };
}

// Longer figures would not fit the narrowest phone at full size.
const LONG_FIGURE = 14;

function SmallTotal({ label, value }: Props): ReactNode {
  return (
    <View
      style={[layout.row, layout.wrap, styles.small]}
      testID={`total-${label}`}
    >
      <ThemedText variant="small" color="onPanelMuted">
        {label}
      </ThemedText>
      <Amount value={value} variant="small" color="onPanel" strong />
    </View>
  );
}

/** The figure that a screen exists to show. */
export function TotalsPanel({ label, value, progress }: Props): ReactNode {
  const { colors } = useTheme();
  const long = useMoney().format(value).length > LONG_FIGURE;
  return (
    <View style={[styles.panel, { backgroundColor: colors.panel }]}>
      <View style={[layout.row, layout.wrap]} testID={`total-${label}`}>
        <ThemedText color="onPanelMuted">{label}</ThemedText>
        <Amount
          value={value}
          variant={long ? 'title' : 'figure'}
          color="onPanel"
          style={layout.trailing}
        />
      </View>
      {progress && (
        <>
          <ProgressBar
            onPanel
            label="Share of the amount billed that is paid"
            fraction={progress.billed ? progress.paid / progress.billed : 0}
          />
          <View style={[layout.row, layout.wrap, styles.spread]}>
            <SmallTotal label="Paid" value={progress.paid} />
            <SmallTotal label="Billed" value={progress.billed} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingTop: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.panel,
  },
  spread: { justifyContent: 'space-between', columnGap: SPACE.md },
  small: { columnGap: SPACE.xs, maxWidth: '100%' },
});

import type { Milli } from '@pbm/shared/money/amount';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/hooks/useMoney';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Amount } from './Amount';
import { Icon } from './Icon';
import { layout, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

export interface PanelFigure {
  label: string;
  value: Milli;
  onPress?: () => void;
}

interface Props {
  label: string;
  value: Milli;
  /** Adds a bar that is full once all is paid, also what is not yet invoiced. */
  progress?: { billed: Milli; paid: Milli; toInvoice?: Milli };
  /** Further figures, after Paid and Billed. */
  figures?: readonly PanelFigure[];
  /** `PanelNote`s. */
  children?: ReactNode;
}

// Longer figures would not fit the narrowest phone at full size.
const LONG_FIGURE = 14;

function SmallTotal({ label, value, onPress }: PanelFigure): ReactNode {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      style={[
        layout.row,
        layout.wrap,
        styles.small,
        onPress && styles.tappable,
      ]}
      testID={`total-${label}`}
      onPress={onPress}
    >
      <ThemedText variant="small" color="onPanelMuted">
        {label}
      </ThemedText>
      <Amount value={value} variant="small" color="onPanel" strong />
      {onPress && <Icon name="chevron-forward" color="onPanel" size={14} />}
    </Frame>
  );
}

/** What qualifies the panel's figure. An urgent one stands out. */
export function PanelNote({
  text,
  urgent,
}: {
  text: string;
  urgent?: boolean;
}): ReactNode {
  const color = urgent ? 'panelAlert' : 'onPanelMuted';
  return (
    <Row gap="xs">
      <Icon
        name={urgent ? 'alert-circle' : 'create-outline'}
        color={color}
        size={16}
      />
      <ThemedText
        variant="small"
        strong={urgent}
        color={color}
        style={layout.fill}
      >
        {text}
      </ThemedText>
    </Row>
  );
}

/** The figure that a screen exists to show. */
export function TotalsPanel({
  label,
  value,
  progress,
  figures = [],
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const whole = progress ? progress.billed + (progress.toInvoice ?? 0) : 0;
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
            label="Share that is paid"
            fraction={whole ? progress.paid / whole : 0}
          />
          <View style={[layout.row, layout.wrap, styles.spread]}>
            <SmallTotal label="Paid" value={progress.paid} />
            <SmallTotal label="Billed" value={progress.billed} />
            {figures.map((figure) => (
              <SmallTotal key={figure.label} {...figure} />
            ))}
          </View>
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.panel,
  },
  spread: {
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  small: { columnGap: SPACE.xs, maxWidth: '100%' },
  // The target keeps its full height, and takes a line's room.
  tappable: { marginVertical: -SPACE.sm - SPACE.xs, alignContent: 'center' },
});

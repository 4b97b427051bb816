import type { Milli } from '@pbm/shared/helpers/money/amount';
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
  /** On a desk, the figures stand in one line, each under its label. */
  across?: boolean;
  /** `PanelNote`s. */
  children?: ReactNode;
}

// Longer figures would not fit the narrowest phone at full size.
const LONG_FIGURE = 14;

function SmallTotal(
  props: PanelFigure & { size: 'body' | 'small' | 'caption' },
): ReactNode {
  const { label, value, onPress, size } = props;
  const isStacked = size === 'body';
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      style={[
        !isStacked && [layout.row, layout.wrap, styles.small],
        !isStacked && onPress && styles.tappable,
      ]}
      testID={`total-${label}`}
      onPress={onPress}
    >
      <ThemedText variant={isStacked ? 'caption' : size} color="onPanelMuted">
        {label}
      </ThemedText>
      <View style={layout.row}>
        <Amount value={value} variant={size} color="onPanel" strong />
        {onPress && <Icon name="chevron-forward" color="onPanel" size={14} />}
      </View>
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
    <Row gap="xs" style={styles.note}>
      <Icon
        name={urgent ? 'alert-circle' : 'create-outline'}
        color={color}
        size={14}
      />
      <ThemedText
        variant="caption"
        strong={urgent}
        color={color}
        style={styles.noteText}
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
  across,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const whole = progress ? progress.billed + (progress.toInvoice ?? 0) : 0;
  const long = useMoney().format(value).length > LONG_FIGURE;
  const size = across ? 'body' : figures.length > 0 ? 'caption' : 'small';

  const lead = (
    <View
      style={across ? styles.lead : [layout.row, layout.wrap]}
      testID={`total-${label}`}
    >
      <ThemedText variant={across ? 'caption' : 'body'} color="onPanelMuted">
        {label}
      </ThemedText>
      <Amount
        value={value}
        variant={long ? 'title' : 'figure'}
        color="onPanel"
        style={!across && layout.trailing}
      />
    </View>
  );
  const bar = progress && (
    <ProgressBar
      onPanel
      label="Share that is paid"
      fraction={whole ? progress.paid / whole : 0}
    />
  );
  const others = progress && (
    <View
      style={[layout.row, layout.wrap, across ? styles.columns : styles.spread]}
    >
      <SmallTotal size={size} label="Paid" value={progress.paid} />
      <SmallTotal size={size} label="Billed" value={progress.billed} />
      {figures.map((figure) => (
        <SmallTotal key={figure.label} size={size} {...figure} />
      ))}
    </View>
  );
  return (
    <View style={[styles.panel, { backgroundColor: colors.panel }]}>
      {across ? (
        <View style={[layout.row, layout.wrap, styles.spread]}>
          {lead}
          {others}
        </View>
      ) : (
        lead
      )}
      {bar}
      {!across && others}
      <View style={[layout.row, layout.wrap, styles.notes]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.panel,
  },
  spread: {
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: 2,
  },
  lead: { alignItems: 'flex-start' },
  columns: { flexShrink: 1, alignItems: 'flex-start', columnGap: SPACE.lg },
  notes: { columnGap: SPACE.md, rowGap: 2 },
  note: { maxWidth: '100%' },
  noteText: { flexShrink: 1 },
  small: { columnGap: SPACE.xs, maxWidth: '100%' },
  // The target keeps its full height, and takes a line's room.
  tappable: { marginVertical: 2 - SPACE.md, alignContent: 'center' },
});

import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/tokens';
import { Amount } from './Amount';
import { Icon } from './Icon';
import { layout, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

interface PanelFigure {
  label: string;
  value: Milli;
}

interface Props extends PanelFigure {
  /** Adds Billed, Paid and a bar that is full once all is paid, also what is not yet invoiced. */
  progress?: { billed: Milli; paid: Milli; toInvoice?: Milli };
  /** Further figures, after Billed and Paid. The result then takes a line of its own. */
  figures?: readonly PanelFigure[];
  /** `PanelNote`s, and a `PanelLine`. */
  children?: ReactNode;
}

function Total({
  label,
  value,
  leads,
}: PanelFigure & { leads?: boolean }): ReactNode {
  return (
    <View style={styles.total} testID={`total-${label}`}>
      <ThemedText variant="caption" color="onPanelMuted">
        {label}
      </ThemedText>
      <Amount
        value={value}
        variant={leads ? 'title' : 'body'}
        color="onPanel"
        style={styles.amount}
      />
    </View>
  );
}

/** What qualifies the panel's figure. An urgent one stands out. */
export function PanelNote({
  text,
  urgent,
  action,
}: {
  text: string;
  urgent?: boolean;
  action?: { label: string; onPress: () => void };
}): ReactNode {
  const color = urgent ? 'panelAlert' : 'onPanelMuted';
  return (
    <Row gap="xs">
      <Icon
        name={urgent ? 'alert-circle' : 'create-outline'}
        color={color}
        size={14}
      />
      <ThemedText
        variant="caption"
        strong={urgent}
        color={color}
        style={layout.fill}
      >
        {text}
      </ThemedText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.noteAction}>
          <ThemedText variant="small" strong color="onPanel">
            {action.label}
          </ThemedText>
        </Tappable>
      )}
    </Row>
  );
}

/** One more figure, under a rule at the panel's foot. */
export function PanelLine({
  label,
  value,
  onPress,
}: PanelFigure & { onPress?: () => void }): ReactNode {
  const { colors } = useTheme();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      testID={`total-${label}`}
      onPress={onPress}
      style={[
        layout.row,
        layout.wrap,
        styles.line,
        { borderColor: colors.ground },
      ]}
    >
      <ThemedText strong color="onPanel">
        {label}
      </ThemedText>
      <Row gap="xs" style={styles.lineEnd}>
        <Amount value={value} variant="title" color="onPanel" />
        {onPress && <Icon name="chevron-forward" color="onPanel" size={16} />}
      </Row>
    </Frame>
  );
}

/** The figures that a screen exists to show. They read from left to right as a sum, and end with its result. */
export function TotalsPanel({
  label,
  value,
  progress,
  figures = [],
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const whole = progress ? progress.billed + (progress.toInvoice ?? 0) : 0;
  return (
    <View style={[styles.panel, { backgroundColor: colors.panel }]}>
      <View style={[layout.row, layout.wrap, styles.totals]}>
        {progress && <Total label="Billed" value={progress.billed} />}
        {progress && <Total label="Paid" value={progress.paid} />}
        {figures.map((figure) => (
          <Total key={figure.label} {...figure} />
        ))}
        {figures.length === 0 && <Total leads label={label} value={value} />}
      </View>
      {progress && (
        <ProgressBar
          onPanel
          label="Share that is paid"
          fraction={whole ? progress.paid / whole : 0}
        />
      )}
      {children}
      {figures.length > 0 && <PanelLine label={label} value={value} />}
    </View>
  );
}

const PADDING = SPACE.sm + SPACE.xs;

const styles = StyleSheet.create({
  panel: {
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: PADDING,
    borderRadius: RADIUS.panel,
  },
  totals: { justifyContent: 'space-between', columnGap: SPACE.sm, rowGap: 2 },
  total: { alignItems: 'flex-start', maxWidth: '100%' },
  amount: { lineHeight: 28 },
  // The target keeps its full height, and takes a line's room.
  noteAction: { justifyContent: 'center', marginVertical: -PADDING },
  line: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    marginTop: SPACE.xs,
    marginBottom: -PADDING,
    marginHorizontal: -SPACE.md,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderRadius: 0,
  },
  lineEnd: { marginLeft: 'auto' },
});

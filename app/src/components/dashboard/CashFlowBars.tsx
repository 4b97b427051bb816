import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { BarChart } from '@/platform/BarChart';
import { SPACE } from '@/theme/tokens';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  bars: readonly { net: number; label: string }[];
}

// The plot is this many steps tall, shared between the two sides of the axis.
const STEPS = 12;
const STEP_HEIGHT = 10;
const MAX_BAR_WIDTH = 36;
const LABEL_WIDTH = 44;

function Plot({ bars, width }: Props & { width: number }): ReactNode {
  const { colors } = useTheme();
  const high = Math.max(0, ...bars.map(({ net }) => net));
  const low = Math.max(0, ...bars.map(({ net }) => -net));
  // One step is spare, since both sides round up.
  const step = (high + low) / (STEPS - 1) || 1;
  const above = Math.max(1, Math.ceil(high / step));
  const slot = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.65);
  return (
    <>
      <View
        style={[
          styles.axis,
          { top: above * STEP_HEIGHT, backgroundColor: colors.outline },
        ]}
      />
      <View style={{ marginLeft: (slot - barWidth) / 2 }}>
        <BarChart
          data={bars.map(({ net }) => ({
            // In steps, and never too thin to see.
            value: net && Math.sign(net) * Math.max(0.2, Math.abs(net) / step),
            frontColor: net < 0 ? colors.danger : colors.brand,
          }))}
          width={width}
          height={above * STEP_HEIGHT}
          stepHeight={STEP_HEIGHT}
          stepValue={1}
          maxValue={above}
          noOfSections={above}
          noOfSectionsBelowXAxis={Math.max(1, STEPS - above)}
          yAxisExtraHeight={0}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={3}
          barBorderTopRightRadius={3}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
    </>
  );
}

/** Bars above and below an axis, with as many labels as fit. It is a picture: its parent describes it. */
export function CashFlowBars({ bars }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  const stride = Math.ceil(LABEL_WIDTH / slot);
  // `inert` is the web's way to keep focus off the library's own pressable.
  const picture = { 'aria-hidden': true, inert: true };
  return (
    <View
      {...picture}
      style={styles.frame}
      onLayout={({ nativeEvent }) => {
        // A tab that is out of sight measures 0.
        if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
      }}
    >
      <View style={styles.plot}>
        {width > 0 && <Plot bars={bars} width={width} />}
      </View>
      <View style={styles.labels}>
        {bars.map(
          ({ label }, index) =>
            width > 0 &&
            index % stride === 0 && (
              <ThemedText
                key={index}
                variant="caption"
                color="muted"
                allowFontScaling={false}
                style={[
                  styles.label,
                  { left: (index + 0.5) * slot - LABEL_WIDTH / 2 },
                ]}
              >
                {label}
              </ThemedText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  plot: { height: STEPS * STEP_HEIGHT + SPACE.xs, overflow: 'hidden' },
  axis: { position: 'absolute', left: 0, right: 0, height: 1 },
  labels: { height: SPACE.md },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
});

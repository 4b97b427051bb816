import { ORDER_STEPS, type OrderStatus } from '@pbm/shared/model/records/kinds';
import { ORDER_STATUS_LABELS } from '@pbm/shared/model/records/labels';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE } from '@/theme/tokens';
import { layout } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

export function StatusSteps({ status }: { status: OrderStatus }): ReactNode {
  const { colors } = useTheme();
  const reached = ORDER_STEPS.findIndex((step) => step === status);
  return (
    <View
      accessible
      role="img"
      aria-label={`Status: ${ORDER_STATUS_LABELS[status]}`}
      style={[layout.row, layout.wrap, styles.steps]}
    >
      {ORDER_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= reached ? colors.brand : colors.hairline,
              },
            ]}
          />
          <ThemedText
            variant="caption"
            strong={index === reached}
            color={index === reached ? 'brand' : 'muted'}
          >
            {ORDER_STATUS_LABELS[step]}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { columnGap: SPACE.xs, rowGap: SPACE.sm },
  step: { flexGrow: 1, gap: SPACE.xs },
  bar: { height: 4, borderRadius: RADIUS.pill },
});

import type { ComponentProps, ReactNode } from 'react';
import type * as Charts from 'react-native-gifted-charts/dist/BarChart';

// Loaded when first drawn, to spare the launch. The package's index would also load eight other charts.
export function BarChart(
  props: ComponentProps<typeof Charts.BarChart>,
): ReactNode {
  const charts =
    require('react-native-gifted-charts/dist/BarChart') as typeof Charts;
  return <charts.BarChart {...props} />;
}

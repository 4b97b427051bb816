import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type * as Native from './BarChart';

// A tenth of the app's script, which signing in need not wait for.
const Chart = lazy(async () => ({
  default: (await import('react-native-gifted-charts/dist/BarChart')).BarChart,
}));

// If the line drops before it has arrived, the dashboard's figures still show.
export const BarChart: typeof Native.BarChart = (props) => (
  <ErrorBoundary fallback={null}>
    <Suspense>
      <Chart {...props} />
    </Suspense>
  </ErrorBoundary>
);

import type { ReactNode } from 'react';
import { Column, layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

/** Numbered instructions. */
export const Steps = ({ steps }: { steps: readonly string[] }): ReactNode => (
  <Column gap="sm">
    {steps.map((step, index) => (
      <Row key={step} style={{ alignItems: 'flex-start' }}>
        <ThemedText strong variant="small" color="brand">
          {index + 1}.
        </ThemedText>
        <ThemedText variant="small" style={layout.fill}>
          {step}
        </ThemedText>
      </Row>
    ))}
  </Column>
);

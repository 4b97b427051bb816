import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme/tokens';
import { Arrows } from '../ui/Arrows';
import { IconButton } from '../ui/IconButton';
import { layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  title: string;
  /** What one step is, such as "month". */
  unit: string;
  onStep: (steps: number) => void;
  /** Opens a way to go straight to any period. */
  onChoose?: () => void;
}

/** A period's name, with a way to the one before and after. */
export const Stepper = ({
  title,
  unit,
  onStep,
  onChoose,
}: Props): ReactNode => (
  <Row gap="xs" style={styles.row}>
    <ThemedText
      role="heading"
      aria-live="polite"
      variant="heading"
      style={layout.fill}
    >
      {title}
    </ThemedText>
    {onChoose && (
      <IconButton
        icon="calendar-outline"
        label={`Go to a ${unit}`}
        onPress={onChoose}
      />
    )}
    <Arrows unit={unit} onStep={onStep} />
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
});

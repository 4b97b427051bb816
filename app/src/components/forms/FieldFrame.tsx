import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { ThemedText } from '../ui/ThemedText';

export interface FieldProps {
  /** A path into the form's values, such as `lines.0.qty`. */
  name: string;
  label: string;
  hint?: string;
  /** In a `FieldRow`: the width below which the field takes a line of its own. */
  basis?: number;
}

interface Props extends Omit<FieldProps, 'name'> {
  error?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  basis,
  error,
  children,
}: Props): ReactNode {
  return (
    <View
      style={[
        styles.field,
        basis ? { flexBasis: basis, flexGrow: basis, flexShrink: 1 } : null,
      ]}
    >
      <ThemedText aria-hidden variant="small" color="muted">
        {label}
      </ThemedText>
      {children}
      {(error ?? hint) ? (
        <ThemedText
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'muted'}
        >
          {error ?? hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

/** Fields side by side, each with a `basis`. */
export const FieldRow = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});

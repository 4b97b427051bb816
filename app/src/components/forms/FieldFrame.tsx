import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { ThemedText } from '../ui/ThemedText';

export interface FieldProps {
  /** A path into the form's values, such as `lines.0.qty`. */
  name: string;
  label: string;
  hint?: string;
  /** In a `FieldRow`: the width, at the usual text size, below which the field takes a line of its own. */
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
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.field,
        basis ? styles.inRow : null,
        basis ? { flexBasis: basis * fontScale, flexGrow: basis } : null,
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
  // A browser does not tell its text size, so there a field is kept as wide as its longest word.
  inRow: { flexShrink: 1, minWidth: 'auto', maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { FieldRow } from '../forms/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';

interface Props {
  /** Completes the button's label: "Remove item 2". */
  noun: string;
  onRemove: () => void;
  children: ReactNode;
}

/** One entry of a list in a form: its fields, and a button level with their boxes. */
export const RemovableRow = ({
  noun,
  onRemove,
  children,
}: Props): ReactNode => (
  <View style={styles.row}>
    <View style={layout.fill}>
      <FieldRow>{children}</FieldRow>
    </View>
    <View style={styles.button}>
      <IconButton
        icon="trash-outline"
        label={`Remove ${noun}`}
        color="muted"
        onPress={onRemove}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { marginTop: SPACE.lg, marginRight: -SPACE.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  title: string;
  onRemove: () => void;
  children: ReactNode;
}

/** One item of a list in a form, such as a line or an event. */
export function FieldGroup({ title, onRemove, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      role="group"
      aria-label={title}
      gap="sm"
      style={[styles.group, { backgroundColor: colors.surface }]}
    >
      <Row style={styles.heading}>
        <ThemedText strong variant="small" style={layout.fill}>
          {title}
        </ThemedText>
        <IconButton
          icon="close"
          color="muted"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: {
    padding: SPACE.sm + SPACE.xs,
    paddingTop: 0,
    borderRadius: RADIUS.panel,
  },
  heading: { marginRight: -SPACE.sm, marginBottom: -SPACE.sm - SPACE.xs },
});

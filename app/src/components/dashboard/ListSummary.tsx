import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Column } from '../ui/layout';

/** The sum above a list that a tile opens. */
export function ListSummary({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return (
    <Column gap="xs" style={[styles.box, { backgroundColor }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.panel,
  },
});

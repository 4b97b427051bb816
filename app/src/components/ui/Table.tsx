import { createContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { layout } from './layout';
import type { ListRowProps } from './ListRow';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

export interface TableColumns {
  /** The headings of the amounts, which follow Date and Details. */
  figures: readonly string[];
  figureWidth: number;
}

/** Under this, a `ListRow` is a line of a table. */
export const TableContext = createContext<TableColumns | null>(null);

function Cells({
  columns: { figures, figureWidth },
  cells,
}: {
  columns: TableColumns;
  cells?: readonly ReactNode[];
}): ReactNode {
  return figures.map((name, index) => (
    <View key={name} style={{ width: figureWidth }}>
      {cells?.[index]}
    </View>
  ));
}

/** Stays at the top while the lines scroll under it. */
export function TableHead({ columns }: { columns: TableColumns }): ReactNode {
  const { colors } = useTheme();
  const heading = (text: string, style: object): ReactNode => (
    <ThemedText variant="caption" strong color="muted" style={style}>
      {text}
    </ThemedText>
  );
  return (
    <View
      testID="table-head"
      style={[
        styles.line,
        styles.head,
        { backgroundColor: colors.ground, borderColor: colors.outline },
      ]}
    >
      {heading('Date', styles.date)}
      {heading('Details', layout.fill)}
      <Cells
        columns={columns}
        cells={columns.figures.map((name) => heading(name, styles.right))}
      />
    </View>
  );
}

export function TableRow(
  props: ListRowProps & { columns: TableColumns },
): ReactNode {
  const {
    title,
    subtitle,
    icon,
    tone = 'brand',
    struck,
    quiet,
    onPress,
  } = props;
  const { colors } = useTheme();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      style={[styles.line, { borderColor: colors.hairline }]}
      onPress={onPress}
    >
      <ThemedText variant="small" color="muted" style={styles.date}>
        {props.date}
      </ThemedText>
      {icon && <Icon name={icon} color={tone} size={16} />}
      <View style={[layout.fill, layout.row, layout.wrap, styles.details]}>
        <ThemedText
          variant="small"
          struck={struck}
          color={struck || quiet ? 'muted' : 'text'}
          numberOfLines={props.titleLines}
          style={styles.text}
        >
          {title}
        </ThemedText>
        {props.badges?.map(
          (badge, index) => badge && <Badge key={index} {...badge} />,
        )}
        {subtitle ? (
          <ThemedText variant="caption" color="muted" style={styles.text}>
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {props.cells && <Cells columns={props.columns} cells={props.cells} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm - 2,
    borderRadius: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  head: { position: 'sticky', top: 0, zIndex: 1, paddingVertical: SPACE.sm },
  date: { width: 52 },
  details: { columnGap: SPACE.sm, rowGap: 2 },
  text: { maxWidth: '100%' },
  right: { textAlign: 'right' },
});

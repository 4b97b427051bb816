import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { keepNumbersWhole } from '@/platform/keepNumbersWhole';
import { View } from '@/platform/primitives';
import type { Tone } from '@/theme/palettes';
import { SPACE } from '@/theme/tokens';
import { BadgeRow, type Badges } from './Badge';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { TableContext, TableRow } from './Table';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Leads the subtitle, and in a table has its own column. */
  date?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** At the right, such as an `Amount`. It moves under the text when both do not fit. */
  trailing?: ReactNode;
  /** In a table, in place of `trailing`: one for each column of amounts. */
  cells?: readonly ReactNode[];
  /** In a table, greys the title. */
  quiet?: boolean;
  /** Its record is open beside the list. */
  current?: boolean;
  badges?: Badges;
  struck?: boolean;
  /** Cuts a long title short, where the row opens the whole text. */
  titleLines?: number;
  /** Full-width content under the text. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    current,
    icon,
    tone = 'brand',
    trailing,
    struck,
    onPress,
  } = props;
  const { colors } = useTheme();
  const columns = use(TableContext);
  if (columns) return <TableRow {...props} columns={columns} />;

  const subtitle = joinDetails(props.date, props.subtitle);
  const leading = icon ? (
    <Disc tone={tone} size={36}>
      <Icon name={icon} color={tone} size={18} />
    </Disc>
  ) : (
    props.leading
  );
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      aria-current={current || undefined}
      style={[styles.row, current && { backgroundColor: colors.brandSoft }]}
      onPress={onPress}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={[styles.body, { borderColor: colors.hairline }]}>
        <View style={styles.main}>
          <View style={styles.text}>
            <ThemedText
              struck={struck}
              color={struck ? 'muted' : 'text'}
              numberOfLines={props.titleLines}
            >
              {title}
            </ThemedText>
            {subtitle ? (
              <ThemedText variant="small" color="muted">
                {keepNumbersWhole(subtitle)}
              </ThemedText>
            ) : null}
            {props.badges && <BadgeRow badges={props.badges} />}
          </View>
          {trailing ? <View style={layout.trailing}>{trailing}</View> : null}
        </View>
        {props.children}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACE.md, borderRadius: 0 },
  leading: { paddingVertical: SPACE.sm + 2, marginRight: SPACE.sm + SPACE.xs },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm + 2,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },

  main: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

import type { ChangeLine } from '@pbm/shared/writes/activity/ChangeLine';
import { lineText } from '@pbm/shared/views/history/lineText';
import { localDay } from '@pbm/shared/helpers/dates/day';
import {
  formatDay,
  formatShortDay,
  formatTime,
} from '@pbm/shared/helpers/dates/formatDate';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSheet } from '@/hooks/useSheet';
import { thisReader } from '@/platform/calendar';
import { keepNumbersWhole } from '@/platform/keepNumbersWhole';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { TableContext } from '../ui/Table';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

const LONGEST_IN_A_ROW = 220;

const ICONS: Record<ChangeLine['kind'], IconName> = {
  edited: 'create-outline',
  voided: 'ban-outline',
  deleted: 'trash-outline',
  shared: 'share-outline',
  reminded: 'notifications-outline',
  moved: 'swap-horizontal-outline',
  merged: 'git-merge-outline',
  lost: 'swap-horizontal-outline',
};

interface Props {
  line: ChangeLine;
  /** Under a month's heading the year is known. */
  withYear?: boolean;
}

/** A change line. It is small and grey, so that money and notes lead, and a long one opens whole. */
export function ChangeRow({ line, withYear }: Props): ReactNode {
  const sheet = useSheet();
  const reader = thisReader();
  const text = lineText(line, reader);
  const day = (withYear ? formatDay : formatShortDay)(localDay(line.createdAt));
  const time = formatTime(line.createdAt, reader.locale);
  const when = `${day}, ${time}`;
  const isCut = text.length > LONGEST_IN_A_ROW;
  const showWhole = (): void =>
    sheet.open(
      <Sheet title={when}>
        <ThemedText selectable>{text}</ThemedText>
      </Sheet>,
    );
  if (use(TableContext)) {
    return (
      <ListRow
        quiet
        icon={ICONS[line.kind]}
        tone="muted"
        date={day}
        title={text}
        titleLines={isCut ? 2 : undefined}
        subtitle={time}
        onPress={isCut ? showWhole : undefined}
      />
    );
  }
  const Frame = isCut ? Tappable : View;

  return (
    <Frame style={styles.row} onPress={isCut ? showWhole : undefined}>
      <View style={styles.icon}>
        <Icon name={ICONS[line.kind]} size={16} />
      </View>
      <View style={layout.fill}>
        <ThemedText variant="small" color="muted">
          {keepNumbersWhole(
            isCut
              ? `${text.slice(0, text.lastIndexOf(' ', LONGEST_IN_A_ROW))}…`
              : text,
          )}
        </ThemedText>
        <ThemedText variant="caption" color={isCut ? 'brand' : 'muted'}>
          {isCut ? `${when} · Read all` : when}
        </ThemedText>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm - 2,
  },
  // As wide as a row's disc, so that the texts line up.
  icon: { width: 36, alignItems: 'center', paddingTop: 2 },
});

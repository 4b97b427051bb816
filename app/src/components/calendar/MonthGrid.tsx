import type { Shoot } from '@pbm/shared/views/calendar/eventsIn';
import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { countOf } from '@pbm/shared/helpers/countOf';
import dayjs from 'dayjs';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index would also load its agenda, timeline and list views.
import Calendar from 'react-native-calendars/src/calendar';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { FIRST_WEEKDAY } from '@/platform/calendar';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE } from '@/theme/tokens';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  /** Any day of it. */
  month: Day;
  selected: Day | null;
  shoots: ReadonlyMap<Day, readonly Shoot[]>;
  onSelect: (day: Day) => void;
}

const MAX_DOTS = 3;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const GridContext = createContext<Props | null>(null);

// The library's own days are too small for a thumb, and keep the theme that they first had.
function DayCell({ date }: { date?: DateData }): ReactNode {
  const grid = use(GridContext);
  const { colors } = useTheme();
  const today = useToday();
  if (!grid || !date) return null;

  const day = date.dateString;
  const shoots = grid.shoots.get(day) ?? [];
  const selected = day === grid.selected;
  const isToday = day === today;
  const label = [
    isToday && 'Today',
    formatDay(day),
    shoots.length > 0 && countOf(shoots.length, 'event'),
    selected && 'selected',
  ];
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => grid.onSelect(day)}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.brandSoft },
        selected && { backgroundColor: colors.brand },
      ]}
    >
      <ThemedText
        strong={selected || isToday}
        color={selected ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </ThemedText>
      <View style={styles.dots}>
        {shoots.slice(0, MAX_DOTS).map(({ order }, index) => {
          const color = selected ? colors.onBrand : colors.brand;
          return (
            <View
              key={index}
              testID="event-dot"
              style={[
                styles.dot,
                { borderColor: color },
                order.status !== 'cancelled' && { backgroundColor: color },
              ]}
            />
          );
        })}
      </View>
    </Tappable>
  );
}

const Weekdays = (): ReactNode => (
  <View aria-hidden style={layout.row}>
    {Array.from({ length: 7 }, (_, index) => (
      <ThemedText
        key={index}
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.5}
        style={styles.weekday}
      >
        {dayjs()
          .day(FIRST_WEEKDAY + index)
          .format('ddd')}
      </ThemedText>
    ))}
  </View>
);

/** A month, with a dot for each event: hollow when its order is cancelled. */
export function MonthGrid(props: Props): ReactNode {
  const month = props.month.slice(0, 7);
  return (
    <GridContext value={props}>
      <Calendar
        key={month}
        current={`${month}-15`}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={DayCell}
        theme={THEME}
      />
    </GridContext>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, textAlign: 'center', paddingBottom: SPACE.xs },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  dots: { flexDirection: 'row', gap: 2, height: 6 },
  dot: { width: 6, borderWidth: 1, borderRadius: RADIUS.pill },
});

import { eventsByDay } from '@pbm/shared/views/calendar/eventsIn';
import { periodRange } from '@pbm/shared/helpers/dates/period';
import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import dayjs from 'dayjs';
import { useMemo, useState, type ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { layout } from '../ui/layout';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { MonthGrid } from './MonthGrid';
import { MonthSheet } from './MonthSheet';
import { ShootRow } from './ShootRow';
import { Stepper } from './Stepper';
import { useHideCancelled } from './useHideCancelled';

export function CalendarScreen(): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const sheet = useSheet();
  const [picked, setPicked] = useState<Day | null>(null);
  const [hideCancelled, setHideCancelled] = useHideCancelled();
  const day = picked ?? today;

  const orders = studio.all('orders');
  const { from, to } = periodRange('month', day);
  const shoots = useMemo(
    () =>
      eventsByDay(
        hideCancelled
          ? orders.filter(({ status }) => status !== 'cancelled')
          : orders,
        { from, to },
      ),
    [orders, hideCancelled, from, to],
  );
  const agenda = shoots.get(day) ?? [];

  function showMonth(of: Day, steps = 0): void {
    const month = periodRange('month', of, steps);
    setPicked(today >= month.from && today <= month.to ? null : month.from);
  }

  return (
    <>
      <ScreenHeader title="Calendar">
        <Button label="Today" kind="plain" onPress={() => setPicked(null)} />
      </ScreenHeader>
      <RecordList
        data={agenda}
        keyExtractor={({ order, event }) => `${order.id} ${event.id}`}
        renderItem={({ item }) => (
          <ShootRow {...item} studio={studio} day={day} />
        )}
        ListHeaderComponent={
          <>
            <Stepper
              title={formatMonth(day)}
              unit="month"
              onStep={(steps) => showMonth(day, steps)}
              onChoose={() =>
                sheet.open(<MonthSheet shown={day} onPick={showMonth} />)
              }
            />
            <MonthGrid selected={day} shoots={shoots} onSelect={setPicked} />
            <View style={layout.padded}>
              <Checkbox
                label="Hide cancelled orders"
                checked={hideCancelled}
                onChange={setHideCancelled}
              />
            </View>
            <Section
              title={dayjs(day).format('dddd D MMMM')}
              empty={
                agenda.length === 0 &&
                'Nothing on this day. Events that you add to an order show here.'
              }
            />
          </>
        }
      />
    </>
  );
}

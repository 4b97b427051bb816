import { eventsByDay } from '@pbm/shared/views/calendar/eventsIn';
import { periodRange } from '@pbm/shared/helpers/dates/period';
import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import dayjs from 'dayjs';
import { useMemo, useState, type ReactNode } from 'react';
import { useDeviceSwitch } from '@/hooks/useDeviceSwitch';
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

export function CalendarScreen(): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const sheet = useSheet();
  const [picked, setPicked] = useState<Day | null>(null);
  const [hideCancelled, setHideCancelled] = useDeviceSwitch('hide-cancelled');
  const [turnedTo, turnTo] = useState<Day | null>(null);

  const orders = studio.all('orders');
  const { from, to } = periodRange('month', turnedTo ?? today);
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
  // An event of several days is under each of them.
  const agenda = picked
    ? (shoots.get(picked) ?? [])
    : [...new Set([...shoots.values()].flat())];

  function showMonth(of: Day | null): void {
    turnTo(of);
    setPicked(null);
  }

  return (
    <>
      <ScreenHeader title="Calendar">
        <Button label="Today" kind="plain" onPress={() => showMonth(null)} />
      </ScreenHeader>
      <RecordList
        data={agenda}
        keyExtractor={({ order, event }) => `${order.id} ${event.id}`}
        renderItem={({ item }) => (
          <ShootRow {...item} studio={studio} day={picked ?? undefined} />
        )}
        ListHeaderComponent={
          <>
            <Stepper
              title={formatMonth(from)}
              unit="month"
              onStep={(steps) =>
                showMonth(periodRange('month', from, steps).from)
              }
              onChoose={() =>
                sheet.open(<MonthSheet shown={from} onPick={showMonth} />)
              }
            />
            <MonthGrid
              month={from}
              selected={picked}
              shoots={shoots}
              onSelect={(day) => setPicked(day === picked ? null : day)}
            />
            <View style={layout.padded}>
              <Checkbox
                label="Hide cancelled orders"
                checked={hideCancelled}
                onChange={setHideCancelled}
              />
            </View>
            <Section
              title={
                picked
                  ? dayjs(picked).format('dddd D MMMM')
                  : `Events in ${dayjs(from).format('MMMM')}`
              }
              action={
                picked
                  ? { label: 'Whole month', onPress: () => setPicked(null) }
                  : undefined
              }
              empty={
                agenda.length === 0 &&
                `Nothing ${picked ? 'on this day' : 'in this month'}. Events that you add to an order show here.`
              }
            />
          </>
        }
      />
    </>
  );
}

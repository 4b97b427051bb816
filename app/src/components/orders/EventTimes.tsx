import { shootsDuring } from '@pbm/shared/views/calendar/eventsIn';
import {
  dayIn,
  formatShoot,
  shootDay,
  type ShootSpan,
} from '@pbm/shared/rules/orders/shootTimes';
import {
  addDays,
  daysBetween,
  toInstant,
  type Day,
} from '@pbm/shared/helpers/dates/day';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useStudio } from '@/hooks/useStudio';
import { thisReader } from '@/platform/calendar';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { Banner } from '../ui/Banner';
import { typedTimes, type TypedEvent } from './typedEvents';

interface Values {
  events: TypedEvent[];
}

interface Props {
  index: number;
  /** The order that is being edited, whose own events may overlap on purpose. */
  orderId?: string;
}

function describeLength(span: ShootSpan): string | undefined {
  const { startsAt, endsAt, timeZone } = span;
  if (!endsAt) return undefined;
  const minutes = (Date.parse(endsAt) - Date.parse(startsAt)) / 60_000;
  const days = daysBetween(shootDay(span), dayIn(endsAt, timeZone));
  return [
    minutes >= 60 && countOf(Math.floor(minutes / 60), 'hour'),
    minutes % 60 > 0 && countOf(minutes % 60, 'minute'),
  ]
    .filter(Boolean)
    .join(' ')
    .concat(days === 1 ? ', ending the next day' : '');
}

function OverlapNotice({
  span,
  orderId,
}: {
  span: ShootSpan;
  orderId?: string;
}): ReactNode {
  const [first, ...more] = shootsDuring(useStudio().all('orders'), span).filter(
    ({ order }) => order.id !== orderId,
  );
  if (!first) return null;
  const when = formatShoot(first.event, thisReader());
  const others =
    more.length > 0 ? `, and ${countOf(more.length, 'other event')}` : '';
  return (
    <Banner
      alert
      tone="warning"
      message={`This overlaps ${first.order.title} (${when})${others}.`}
    />
  );
}

const momentOf = (time: string): number => Date.parse(`2001-01-15T${time}Z`);

const useSpan = (index: number): ShootSpan | undefined =>
  typedTimes.safeParse(useWatch({ name: `events.${index}` })).data;

/** When one event of the surrounding order form starts. */
export function EventStart({ index, orderId }: Props): ReactNode {
  const path = `events.${index}` as const;
  const { getValues, setValue } = useFormContext<Values>();
  const span = useSpan(index);
  const painted = useAfterPaint();

  // An event keeps its length when it moves to another day or time.
  function moveEndDay(from: Day, to: Day): void {
    const last = getValues(`${path}.endDay`);
    if (from && to && last)
      setValue(`${path}.endDay`, addDays(last, daysBetween(from, to)));
  }

  function moveEndTime(from: string, to: string): void {
    const { endsAt, endDay } = getValues(path);
    if (!from || !to || !endsAt || endDay) return;
    const moved = toInstant(momentOf(endsAt) + momentOf(to) - momentOf(from));
    setValue(`${path}.endsAt`, moved.slice(11, 16));
  }

  return (
    <>
      <FieldRow>
        <DateField
          name={`${path}.startDay`}
          label="Date"
          onMoved={moveEndDay}
          basis={160}
        />
        <DateField
          name={`${path}.startsAt`}
          label="Start time"
          onMoved={moveEndTime}
          mode="time"
          basis={130}
        />
      </FieldRow>
      {painted && span && <OverlapNotice span={span} orderId={orderId} />}
    </>
  );
}

export function EventEnd({ index }: Pick<Props, 'index'>): ReactNode {
  const path = `events.${index}` as const;
  const span = useSpan(index);
  const hasEnd = useWatch({ name: `${path}.endsAt` }) !== '';
  return (
    <FieldRow>
      <DateField
        name={`${path}.endsAt`}
        label="End time"
        hint={span && describeLength(span)}
        mode="time"
        optional
        basis={180}
      />
      {hasEnd && (
        <DateField
          name={`${path}.endDay`}
          label="End date, if a later day"
          optional
          basis={200}
        />
      )}
    </FieldRow>
  );
}

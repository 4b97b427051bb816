import { shootsDuring } from '@pbm/shared/views/calendar/eventsIn';
import {
  dayIn,
  formatShoot,
  shootDay,
  type ShootSpan,
} from '@pbm/shared/rules/orders/shootTimes';
import { addDays, daysBetween, type Day } from '@pbm/shared/helpers/dates/day';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useStudio } from '@/hooks/useStudio';
import { thisReader } from '@/platform/calendar';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { Banner } from '../ui/Banner';
import { TimeZoneField } from './TimeZoneField';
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

/** When one event of the surrounding order form starts and ends. */
export function EventTimes({ index, orderId }: Props): ReactNode {
  const path = `events.${index}` as const;
  const { getValues, setValue } = useFormContext<Values>();
  const [startDay, startsAt, endDay, endsAt, timeZone] = useWatch({
    name: ['startDay', 'startsAt', 'endDay', 'endsAt', 'timeZone'].map(
      (field) => `${path}.${field}`,
    ),
  }) as string[];
  const span = typedTimes.safeParse({
    startDay,
    startsAt,
    endDay,
    endsAt,
    timeZone,
  }).data;
  const painted = useAfterPaint();

  // An event of several days keeps its length when it moves to another day.
  function moveEnd(from: Day, to: Day): void {
    const last = getValues(`${path}.endDay`);
    if (from && to && last)
      setValue(`${path}.endDay`, addDays(last, daysBetween(from, to)));
  }

  return (
    <>
      <FieldRow>
        <DateField
          name={`${path}.startDay`}
          label="Date"
          onMoved={moveEnd}
          basis={160}
        />
        <DateField
          name={`${path}.startsAt`}
          label="Start time"
          mode="time"
          basis={130}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          name={`${path}.endsAt`}
          label="End time"
          hint={span && describeLength(span)}
          mode="time"
          optional
          basis={180}
        />
        {endsAt !== '' && (
          <DateField
            name={`${path}.endDay`}
            label="End date, if a later day"
            optional
            basis={200}
          />
        )}
      </FieldRow>
      {painted && span && <OverlapNotice span={span} orderId={orderId} />}
      <TimeZoneField name={`${path}.timeZone`} />
    </>
  );
}

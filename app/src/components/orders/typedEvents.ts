import { localDay, type Day, type Instant } from '@pbm/shared/dates/day';
import type { OrderEvent } from '@pbm/shared/records/types';
import { day, longText, shortText } from '@pbm/shared/schemas/fields';
import dayjs from 'dayjs';
import { z } from 'zod';
import { typedDay } from '../forms/typedValues';

const localTime = (instant: Instant): string => dayjs(instant).format('HH:mm');

const instantAt = (date: Day, time: string): Instant =>
  dayjs(`${date}T${time}`).toISOString();

// `startsAt` and `endsAt` hold times of day here, so that a refusal of either lands beside its field.
export const typedEvent = z
  .object({
    id: z.string(),
    type: shortText,
    location: longText,
    startDay: typedDay,
    startsAt: z.string().min(1, 'Enter the start time.'),
    endDay: z.union([z.literal(''), day], 'Enter a date.'),
    endsAt: z.string(),
    assignedLineIds: z.array(z.string()),
  })
  .transform(({ startDay, startsAt, endDay, endsAt, ...event }) => ({
    ...event,
    startsAt: instantAt(startDay, startsAt),
    endsAt: endsAt ? instantAt(endDay || startDay, endsAt) : null,
  }));

export type TypedEvent = z.input<typeof typedEvent>;

export function eventAsTyped(event: OrderEvent): TypedEvent {
  const { startsAt, endsAt } = event;
  const startDay = localDay(startsAt);
  return {
    ...event,
    startDay,
    startsAt: localTime(startsAt),
    endDay: endsAt && localDay(endsAt) !== startDay ? localDay(endsAt) : '',
    endsAt: endsAt ? localTime(endsAt) : '',
  };
}

export const blankEvent = (id: string): TypedEvent => ({
  id,
  type: '',
  location: '',
  startDay: '',
  startsAt: '10:00',
  endDay: '',
  endsAt: '',
  assignedLineIds: [],
});

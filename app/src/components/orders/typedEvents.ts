import {
  instantOf,
  readClock,
  type ShootSpan,
} from '@pbm/shared/rules/orders/shootTimes';
import { addDays, type Day, type Instant } from '@pbm/shared/helpers/dates/day';
import { isTimeZone } from '@pbm/shared/helpers/dates/zoneClock';
import type { OrderEvent } from '@pbm/shared/model/records/types';
import { day, longText, shortText } from '@pbm/shared/helpers/input/fields';
import { z } from 'zod';
import { typedDay } from '../forms/typedValues';

const SKIPPED =
  'The clocks go forward that night, and skip this time. Choose another.';

/** The day on which an event ends when no End date is given: 8 PM to 1 AM ends on the next. */
const impliedEndDay = (startDay: Day, start: string, end: string): Day =>
  end < start ? addDays(startDay, 1) : startDay;

// `startsAt` and `endsAt` hold times of day here, so that a refusal of either lands beside its field.
const timeFields = z.object({
  startDay: typedDay,
  startsAt: z.string().min(1, 'Enter the start time.'),
  endDay: z.union([z.literal(''), day], 'Enter a date.'),
  endsAt: z.string(),
  timeZone: z.string(),
});

type TypedTimes = z.output<typeof timeFields>;

function withInstants<Typed extends TypedTimes>(
  { startDay, startsAt, endDay, endsAt, timeZone, ...rest }: Typed,
  context: z.RefinementCtx,
): Omit<Typed, keyof TypedTimes> & ShootSpan {
  const refuse = (field: string, message: string): never => {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  };
  const instantAt = (date: Day, time: string): Instant | null =>
    instantOf(`${date}T${time}`, timeZone || null);

  const start = instantAt(startDay, startsAt);
  if (!start) return refuse('startsAt', SKIPPED);
  const lastDay = endDay || impliedEndDay(startDay, startsAt, endsAt);
  const end = endsAt ? instantAt(lastDay, endsAt) : null;
  if (endsAt && !end) return refuse('endsAt', SKIPPED);
  if (end && end <= start) {
    return refuse(
      'endsAt',
      'The end must be later than the start. Change it, or the End date.',
    );
  }
  return { ...rest, startsAt: start, endsAt: end, timeZone: timeZone || null };
}

/** Only when an event is, for what the form says while the rest is being typed. */
export const typedTimes = timeFields.transform(withInstants);

export const typedEvent = timeFields
  .extend({
    id: z.string(),
    type: shortText,
    location: longText,
    assignedLineIds: z.array(z.string()),
  })
  .transform(withInstants);

export type TypedEvent = z.input<typeof typedEvent>;

export function eventAsTyped(event: OrderEvent): TypedEvent {
  const dayAndTime = (instant: Instant | null): string[] =>
    instant ? readClock(instant, event.timeZone).split('T') : [];
  const [startDay = '', startsAt = ''] = dayAndTime(event.startsAt);
  const [endDay = '', endsAt = ''] = dayAndTime(event.endsAt);
  // A day that follows from the times is left out, so that it follows when they change.
  const isImplied = endDay === impliedEndDay(startDay, startsAt, endsAt);
  return {
    ...event,
    startDay,
    startsAt,
    endDay: isImplied ? '' : endDay,
    endsAt,
    timeZone: event.timeZone ?? '',
  };
}

export const blankEvent = (id: string, phoneZone: string): TypedEvent => ({
  id,
  type: '',
  location: '',
  startDay: '',
  startsAt: '10:00',
  endDay: '',
  endsAt: '',
  timeZone: isTimeZone(phoneZone) ? phoneZone : '',
  assignedLineIds: [],
});

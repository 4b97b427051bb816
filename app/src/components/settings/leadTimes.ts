import { LIMITS } from '@pbm/shared/helpers/limits';
import { countOf } from '@pbm/shared/helpers/countOf';
import { z } from 'zod';

const MINUTES = { day: 24 * 60, hour: 60, minute: 1 };
const LARGEST_FIRST = ['day', 'hour', 'minute'] as const;

export type LeadUnit = keyof typeof MINUTES;

export interface TypedLead {
  count: string;
  unit: LeadUnit;
}

/** In the largest unit that holds it exactly. */
export function toTypedLead(minutes: number): TypedLead {
  const unit =
    LARGEST_FIRST.find((each) => minutes % MINUTES[each] === 0) ?? 'minute';
  return { count: String(minutes / MINUTES[unit]), unit };
}

export const typedLead: z.ZodType<number, TypedLead> = z
  .object({
    count: z.string().trim().regex(/^\d+$/, 'Use a whole number.'),
    unit: z.enum(LARGEST_FIRST),
  })
  .refine(
    ({ count, unit }) => !(Number(count) * MINUTES[unit] > LIMITS.leadMinutes),
    { path: ['count'], error: 'Use at most a year.' },
  )
  .transform(({ count, unit }) => Number(count) * MINUTES[unit]);

function describeLead(minutes: number): string {
  const { count, unit } = toTypedLead(minutes);
  return minutes === 0
    ? 'At the time'
    : `${countOf(Number(count), unit)} before`;
}

export const describeLeads = (leads: readonly number[]): string =>
  [...leads]
    .sort((a, b) => b - a)
    .map(describeLead)
    .join(' · ') || 'No reminders';

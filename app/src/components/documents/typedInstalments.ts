import type { Day } from '@pbm/shared/helpers/dates/day';
import type { Share } from '@pbm/shared/rules/documents/composeDocument';
import {
  dayOf,
  type CountedDay,
  type InstalmentPlan,
} from '@pbm/shared/rules/documents/instalmentPlan';
import type { Instalment } from '@pbm/shared/rules/documents/instalments';
import type { EnteredDocument } from '@pbm/shared/rules/documents/saveDocument';
import { day } from '@pbm/shared/helpers/input/fields';
import { z } from 'zod';
import { newId } from '@/platform/newId';
import { amountText, readAmount, readRate } from '../forms/typedValues';

export type ShareUnit = 'percent' | 'amount';

/** `amount` is read in its `unit`. `dueDate` is a date, or a number of days where `from` counts them. */
export interface TypedInstalment {
  id: string;
  unit: ShareUnit;
  amount: string;
  from: 'date' | CountedDay['from'];
  dueDate: string;
}

/** What an instalment's days are counted from. */
export interface Anchors {
  today: Day;
  shoot: Day | undefined;
}

export function readShare(
  unit: ShareUnit,
  text: string,
  digits: number,
): Share | { problem: string } {
  const read = unit === 'percent' ? readRate(text) : readAmount(text, digits);
  if ('problem' in read) return read;
  if (read.amount === 0) return { problem: 'This must be above 0.' };
  return unit === 'percent' ? { percent: read.amount } : read;
}

export function readDueDate(
  { from, dueDate }: TypedInstalment,
  { today, shoot }: Anchors,
): Day | undefined {
  if (from === 'date') return day.safeParse(dueDate).data;
  if (!/^\s*\d{1,4}\s*$/.test(dueDate)) return undefined;
  return dayOf({ from, days: Number(dueDate) }, today, shoot);
}

export const typedInstalment = (
  digits: number,
  anchors: Anchors,
): z.ZodType<EnteredDocument['instalments'][number], TypedInstalment> =>
  z.custom<TypedInstalment>().transform((typed, context) => {
    const share = readShare(typed.unit, typed.amount, digits);
    const dueDate = readDueDate(typed, anchors);
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if ('problem' in share) refuse('amount', share.problem);
    if (!dueDate) {
      const isDate = typed.from === 'date';
      refuse(
        'dueDate',
        isDate ? 'Choose a date.' : 'Enter a whole number of days.',
      );
    }
    if ('problem' in share || !dueDate) return z.NEVER;
    return { ...share, id: typed.id, dueDate };
  });

export const instalmentAsTyped = (
  { id, amount, dueDate }: Instalment,
  digits: number,
): TypedInstalment => ({
  id,
  unit: 'amount',
  amount: amountText(amount, digits),
  from: 'date',
  dueDate,
});

export const blankInstalment = (): TypedInstalment => ({
  id: newId(),
  unit: 'percent',
  amount: '',
  from: 'date',
  dueDate: '',
});

export const planAsTyped = (
  { steps }: InstalmentPlan,
  { shoot }: Anchors,
): TypedInstalment[] =>
  steps.map(({ percent, from, days }) => ({
    ...blankInstalment(),
    amount: amountText(percent, 0),
    // Without a shoot to count back from, the date is left to choose.
    ...((from === 'today' || shoot) && { from, dueDate: String(days) }),
  }));

import { addDays, daysBetween, type Day } from '../../helpers/dates/day';
import {
  HUNDRED_PERCENT,
  scaleAmount,
  type MilliPercent,
} from '../../helpers/money/amount';
import type { BillingDocument } from '../../model/records/types';

/** A day counted on from the day of writing, or back from the first shoot. */
export interface CountedDay {
  from: 'today' | 'shoot';
  days: number;
}

export const dayOf = (
  { from, days }: CountedDay,
  today: Day,
  shoot: Day | undefined,
): Day =>
  from === 'shoot' && shoot ? addDays(shoot, -days) : addDays(today, days);

/** Instalments in a form that fits any price and any shoot. */
export interface InstalmentPlan {
  steps: (CountedDay & { percent: MilliPercent })[];
  /** When the rest is due. A quotation does not say. */
  rest?: CountedDay;
}

export const lastWithInstalments = (
  documents: readonly BillingDocument[],
): BillingDocument | undefined =>
  documents
    .filter((each) => each.instalments.length > 0 && each.status !== 'void')
    .reduce<BillingDocument | undefined>(
      (last, each) => (last && last.createdAt > each.createdAt ? last : each),
      undefined,
    );

/** The plan behind a document's instalments. Each day is counted from whichever is nearer: its issue or its shoot. */
export function planOf(
  { kind, issueDate, dueDate, instalments, total }: BillingDocument,
  shoot: Day | undefined,
  digits: number,
): InstalmentPlan {
  function counted(day: Day): CountedDay {
    const afterIssue = Math.max(0, daysBetween(issueDate, day));
    const beforeShoot = shoot ? daysBetween(day, shoot) : -1;
    return beforeShoot >= 0 && beforeShoot < afterIssue
      ? { from: 'shoot', days: beforeShoot }
      : { from: 'today', days: afterIssue };
  }
  function percentOf(amount: number): MilliPercent {
    const exact = (amount / total) * HUNDRED_PERCENT;
    const whole = Math.round(exact / 1000) * 1000;
    const wasWhole =
      scaleAmount(total, whole, HUNDRED_PERCENT, digits) === amount;
    return wasWhole ? whole : Math.round(exact);
  }
  return {
    steps: instalments.map((each) => ({
      ...counted(each.dueDate),
      percent: percentOf(each.amount),
    })),
    rest: kind === 'invoice' ? counted(dueDate) : undefined,
  };
}

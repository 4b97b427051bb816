import type { Instant } from '../../helpers/dates/day';
import { groupBy } from '../../helpers/groupBy';
import { fieldsOf } from '../../model/models';
import type { Resource } from '../../model/records/resources';
import type { Order, BillingDocument } from '../../model/records/types';
import { furthest } from '../merge/mergeVersions';
import type { Difference } from './ChangeLine';
import { differenceOf } from './differences';

// A deleted record can come back after a restore, from an older copy. So the line of its deletion
// notes how far it had got, and a status never goes back.

type Progress = Pick<Order | BillingDocument, 'status'> & {
  sentAt?: Instant | null;
};

/** What the line of a deletion notes. Nothing, for a record that never left its first status. */
export const lastStatusOf = ({ status, sentAt }: Progress): Difference[] =>
  status === 'enquiry' || status === 'draft'
    ? []
    : [
        ...differenceOf('status', 'text', [status]),
        ...differenceOf('sentAt', 'instant', [sentAt]),
      ];

/** What several have noted of one record, as one note. */
export function furthestOf(
  resource: Resource,
  noted: Difference[],
): Difference[] {
  return Array.from(
    groupBy(noted, ({ label }) => label),
    ([name, values]) =>
      values.reduce((a, b) => ({
        ...a,
        from: furthest(fieldsOf(resource)[name], b.from, a.from),
      })),
  );
}

/** A note as the fields of its record. */
export const lastStatusIn = (noted: Difference[]): Partial<Progress> =>
  Object.fromEntries(noted.map(({ label, from }) => [label, from]));

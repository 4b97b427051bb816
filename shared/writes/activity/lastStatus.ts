import type { Instant } from '../../helpers/dates/day';
import { groupBy } from '../../helpers/groupBy';
import { fieldsOf } from '../../model/models';
import { RESOURCES, type Resource } from '../../model/records/resources';
import type { Order, BillingDocument } from '../../model/records/types';
import { furthest } from '../merge/mergeVersions';
import type { Removal } from '../removal';
import type { Difference, ChangeLine } from './ChangeLine';
import { differenceOf } from './differences';

// A deleted record can come back after a restore, from an older copy. So the line of its deletion
// notes what no copy may know: how far it had got, and what was linked to it.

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
    groupBy(noted, ({ label, item }) => item ?? label),
    ([name, values]) =>
      values.reduce((a, b) => ({
        ...a,
        from: furthest(fieldsOf(resource)[name], b.from, a.from),
      })),
  );
}

/** A note as the fields of its record. */
export const lastStatusIn = (noted: Difference[]): Partial<Progress> =>
  Object.fromEntries(
    noted.filter(({ item }) => !item).map(({ label, from }) => [label, from]),
  );

/** Notes each record that outlives its order. */
export const unlinkedBy = ({ unlinked }: Removal): Difference[] =>
  unlinked.flatMap(({ resource, record }) =>
    differenceOf('unlinked', 'text', [resource], { item: record.id }),
  );

export const unlinkedIn = (
  line?: ChangeLine,
): { resource: Resource; id: string }[] =>
  (line?.differences ?? []).flatMap(({ item: id, from }) => {
    const resource = RESOURCES.find((each) => each === from);
    return id && resource ? { resource, id } : [];
  });

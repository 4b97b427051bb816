import type { Instant } from '../../helpers/dates/day';
import type { Order, BillingDocument } from '../../model/records/types';
import type { Difference, ChangeLine } from './ChangeLine';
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

/** The reverse: the fields that the line of a deletion has noted. */
export const lastStatusIn = (line: ChangeLine): Partial<Progress> =>
  Object.fromEntries(line.differences.map(({ label, from }) => [label, from]));

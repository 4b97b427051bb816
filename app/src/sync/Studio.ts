import type { DayRange } from '@pbm/shared/helpers/dates/period';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { Day } from '@pbm/shared/helpers/dates/day';
import type { CustomerRecords } from '@pbm/shared/rules/standing/customerFigures';
import type { CustomerTotals } from '@pbm/shared/views/history/customerTotals';
import type {
  LinkOf,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { Customer, User } from '@pbm/shared/model/records/types';

export interface CustomerRow {
  customer: Customer;
  totals: CustomerTotals;
}

export interface Outstanding {
  total: Milli;
  customerCount: number;
}

export interface CustomerQuery {
  today: Day;
  search?: string;
  /** `all`, the default, leaves out hidden customers. So do `owing` and `overdue`. */
  filter?: 'all' | 'owing' | 'overdue' | 'hidden';
  sort?: 'name' | 'owed';
}

/**
 * What screens read: the replica with the queue laid over it, all in memory.
 * Each change gives a new Studio object, so that React can tell by identity.
 * A record, a `list` result and a CustomerRow keep their identity until they change.
 */
export interface Studio {
  user: User;
  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined;
  /** The records whose `link` field is `id`, in no set order. */
  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): readonly RecordOf[R][];
  all<R extends Resource>(resource: R): readonly RecordOf[R][];
  /** Revenue collected in whole months. It is quick before the payments have been parsed. */
  revenueIn(months: DayRange): Milli;
  /** True while a write to this record waits in the queue. */
  isPending(id: string): boolean;
  recordsOf(customerId: string): CustomerRecords;
  totalsOf(customerId: string, today: Day): CustomerTotals;
  /** Over all who owe, hidden customers too. */
  outstanding(): Outstanding;
  /** With a search, those who are found by their own details come first. */
  customerRows(query: CustomerQuery): readonly CustomerRow[];
  /** Reads the records that a search looks through, a customer at each step, so that no keystroke need read them all. */
  prepareSearch(): Iterator<unknown>;
  /** What `search` finds a customer by, where it is not their name. */
  foundBy(customerId: string, search: string): string | undefined;
}

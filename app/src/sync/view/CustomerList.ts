import { compareText, type Day } from '@pbm/shared/helpers/dates/day';
import type { CustomerFigures } from '@pbm/shared/rules/standing/customerFigures';
import {
  outstandingIn,
  totalsOn,
  type CustomerTotals,
} from '@pbm/shared/views/history/customerTotals';
import { isUnmerged } from '@pbm/shared/rules/people/survivorOf';
import type { Customer } from '@pbm/shared/model/records/types';
import { CustomerSearch } from '@pbm/shared/views/search/CustomerSearch';
import { foldText } from '@pbm/shared/helpers/foldText';
import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import { SearchKey } from '@pbm/shared/views/search/SearchKey';
import {
  figuresOf,
  moneyRecordsOf,
  type FigureSource,
} from '../cache/figuresOf';
import type {
  CustomerQuery,
  CustomerRow,
  Outstanding,
  Studio,
} from '../Studio';

interface Entry {
  customer: Customer;
  isHidden: boolean;
  sortName: string;
  key: SearchKey | null;
  row: CustomerRow | null;
}

type Source = FigureSource & Pick<Studio, 'all'>;

const entryOf = (customer: Customer): Entry => ({
  customer,
  isHidden: customer.deletedAt !== null,
  sortName: foldText(customer.name),
  key: null,
  row: null,
});

const byName = (a: Entry, b: Entry): number =>
  compareText(a.sortName, b.sortName) ||
  compareText(a.customer.id, b.customer.id);

function placeOf(entry: Entry, sorted: readonly Entry[]): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (byName(sorted[middle] ?? entry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The customers in name order with their totals. A change recomputes only its own customer. */
export class CustomerList {
  private readonly figures: Map<string, CustomerFigures>;
  private readonly totals = new Map<string, CustomerTotals>();
  private readonly entries = new Map<string, Entry>();
  /** The customers whom `figures` may lack. Null where it may lack any. */
  private withoutFigures: Set<string> | null;
  private sorted: Entry[] | null = null;
  private today: Day = '';

  constructor(
    private readonly source: Source,
    storedFigures: Map<string, CustomerFigures>,
  ) {
    this.figures = storedFigures;
    this.withoutFigures = storedFigures.size > 0 ? new Set() : null;
  }

  moneyChanged(customerId: string): void {
    this.figures.delete(customerId);
    this.withoutFigures?.add(customerId);
    this.totals.delete(customerId);
    const entry = this.entries.get(customerId);
    if (entry) entry.row = null;
    entry?.key?.recordsChanged();
  }

  settingsChanged(): void {
    this.figures.clear();
    this.withoutFigures = null;
    this.forgetTotals();
  }

  /** `customer` is left out where it has been removed. */
  customerChanged(id: string, customer?: Customer): void {
    const { sorted, entries } = this;
    if (!sorted) return;
    const old = entries.get(id);
    if (old) sorted.splice(placeOf(old, sorted), 1);
    entries.delete(id);
    if (!customer || !isUnmerged(customer)) return;
    const entry = entryOf(customer);
    entry.key = old?.key?.editedTo(customer) ?? null;
    entries.set(id, entry);
    sorted.splice(placeOf(entry, sorted), 0, entry);
  }

  totalsOf(id: string, today: Day): CustomerTotals {
    this.turnTo(today);
    return getOrAdd(this.totals, id, () => totalsOn(this.figuresOf(id), today));
  }

  // The first screen shows this, so it reads no record while the stored figures hold.
  outstanding(): Outstanding {
    const missing =
      this.withoutFigures ?? this.source.all('customers').map(({ id }) => id);
    for (const id of missing) this.figuresOf(id);
    this.withoutFigures = new Set();

    const sum = { total: 0, customerCount: 0 };
    this.figures.forEach((figures) => {
      const owed = outstandingIn(figures);
      if (owed <= 0) return;
      sum.total += owed;
      sum.customerCount++;
    });
    return sum;
  }

  rows({ today, search, filter, sort }: CustomerQuery): CustomerRow[] {
    this.turnTo(today);
    const sought = search?.trim() ? new CustomerSearch(search) : null;
    const wantsHidden = filter === 'hidden';
    const rows: CustomerRow[] = [];
    const indirect: CustomerRow[] = [];
    const sorted = this.inNameOrder();
    // This runs at each keystroke, often before it is compiled, when an iterator costs as much as the search.
    for (let at = 0; at < sorted.length; at++) {
      const entry = sorted[at];
      if (entry?.isHidden !== wantsHidden) continue;
      const found = sought ? sought.finds(this.keyOf(entry)) : 'directly';
      if (!found) continue;
      const { customer } = entry;
      entry.row ??= { customer, totals: this.totalsOf(customer.id, today) };
      if (filter === 'owing' && entry.row.totals.outstanding <= 0) continue;
      if (filter === 'overdue' && entry.row.totals.overdue <= 0) continue;
      (found === 'directly' ? rows : indirect).push(entry.row);
    }
    for (const row of indirect) rows.push(row);
    const shown = filter === 'overdue' ? 'overdue' : 'outstanding';
    return sort === 'owed'
      ? rows.sort((a, b) => b.totals[shown] - a.totals[shown])
      : rows;
  }

  inNameOrder(): readonly Entry[] {
    return (this.sorted ??= this.sort());
  }

  foundBy(id: string, search: string): string | undefined {
    const entry = this.entries.get(id);
    return entry && new CustomerSearch(search).reasonFor(this.keyOf(entry));
  }

  *prepareSearch(): Generator<unknown> {
    for (const entry of this.entries.values())
      yield this.keyOf(entry).clueText();
  }

  private keyOf(entry: Entry): SearchKey {
    return (entry.key ??= this.newKey(entry.customer));
  }

  private newKey(customer: Customer): SearchKey {
    return new SearchKey(customer, () =>
      moneyRecordsOf(this.source, customer.id),
    );
  }

  private figuresOf(id: string): CustomerFigures {
    return getOrAdd(this.figures, id, () => figuresOf(this.source, id));
  }

  private turnTo(today: Day): void {
    if (today === this.today) return;
    this.today = today;
    this.forgetTotals();
  }

  private forgetTotals(): void {
    this.totals.clear();
    for (const entry of this.entries.values()) entry.row = null;
  }

  private sort(): Entry[] {
    const sorted = this.source
      .all('customers')
      .filter(isUnmerged)
      .map(entryOf)
      .sort(byName);
    for (const entry of sorted) this.entries.set(entry.customer.id, entry);
    return sorted;
  }
}

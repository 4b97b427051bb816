import { toInstant } from '../helpers/dates/day';
import {
  customerHistory,
  type HistoryEntry,
} from '../views/history/customerHistory';
import type { CustomerRecords } from '../rules/standing/customerFigures';
import {
  customerStatement,
  type Statement,
  type StatementScope,
} from '../views/history/customerStatement';
import {
  customerTotals,
  type CustomerTotals,
} from '../views/history/customerTotals';
import { newUser } from '../model/records/newUser';
import type { LinkOf, RecordOf, Resource } from '../model/records/resources';
import type { BillingDocument, Payment } from '../model/records/types';
import { planWrite } from '../writes/planWrite';
import type {
  EditTimes,
  RecordSource,
  Write,
  WriteOutcome,
} from '../model/requests/write';

type Body = Write['body'];

/** The day that tests take for today. */
export const TODAY = '2027-03-15';

/** One account in memory, for tests. Every change goes through `planWrite`. */
export class TestStudio implements RecordSource {
  private readonly tables = new Map<Resource, Map<string, unknown>>();
  private ticks = 0;
  user = newUser(this.newId(), 'owner@example.com', this.now());

  private newId(): string {
    return `00000000-0000-4000-8000-${String(++this.ticks).padStart(12, '0')}`;
  }

  private now(): string {
    return toInstant(Date.parse(TODAY) + ++this.ticks);
  }

  private table<R extends Resource>(resource: R): Map<string, RecordOf[R]> {
    const table = this.tables.get(resource) ?? new Map<string, unknown>();
    this.tables.set(resource, table);
    return table as Map<string, RecordOf[R]>;
  }

  rows<R extends Resource>(resource: R): RecordOf[R][] {
    return [...this.table(resource).values()];
  }

  /** A record as it stands now. */
  read<R extends Resource>(resource: R, id: string): RecordOf[R] {
    const record = this.table(resource).get(id);
    if (!record) throw new Error(`No ${id} in ${resource}`);
    return record;
  }

  async get<R extends Resource>(
    resource: R,
    id: string,
  ): Promise<RecordOf[R] | undefined> {
    return this.table(resource).get(id);
  }

  async all<R extends Resource>(resource: R): Promise<RecordOf[R][]> {
    return this.rows(resource);
  }

  async some<R extends Resource>(
    resource: R,
    test: (record: RecordOf[R]) => boolean,
  ): Promise<boolean> {
    return this.rows(resource).some(test);
  }

  async list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): Promise<RecordOf[R][]> {
    return this.rows(resource).filter((row) => Reflect.get(row, link) === id);
  }

  async write(
    write: Omit<Write, 'updatedAt'> & Partial<Write>,
    editTimes?: EditTimes,
  ): Promise<WriteOutcome> {
    const now = this.now();
    const outcome = await planWrite(
      { source: this, now, newId: () => this.newId(), editTimes },
      { updatedAt: now, ...write },
    );
    for (const { resource, id, record } of outcome.changes) {
      if (record) this.table(resource).set(id, record);
      else this.table(resource).delete(id);
    }
    this.user = outcome.user ?? this.user;
    return outcome;
  }

  /** Writes that stand or fall together. */
  async save(
    edits: (Omit<Write, 'updatedAt' | 'body'> & { body?: Body })[],
  ): Promise<void> {
    const before = Array.from(
      this.tables,
      ([resource, table]) => [resource, new Map(table)] as const,
    );
    try {
      for (const edit of edits) await this.write({ body: {}, ...edit });
    } catch (error) {
      this.tables.clear();
      for (const [resource, table] of before) this.tables.set(resource, table);
      throw error;
    }
  }

  async create<R extends Resource>(
    resource: R,
    body: Body,
  ): Promise<RecordOf[R]> {
    const id = this.newId();
    await this.write({ resource, id, op: 'create', body });
    return this.read(resource, id);
  }

  async update<R extends Resource>(
    resource: R,
    id: string,
    body: Body,
  ): Promise<RecordOf[R]> {
    await this.write({ resource, id, op: 'update', body });
    return this.read(resource, id);
  }

  async remove(resource: Resource, id: string): Promise<void> {
    await this.write({ resource, id, op: 'delete', body: {} });
  }

  async settings(body: Body): Promise<void> {
    await this.write({ resource: 'me', id: this.user.id, op: 'update', body });
  }

  /** An order of the first customer, who is made if need be. */
  async order(body: Body = {}): Promise<RecordOf['orders']> {
    const { id: customerId } =
      this.rows('customers')[0] ??
      (await this.create('customers', { name: 'Ada Quinn' }));
    return this.create('orders', { customerId, title: 'Wedding', ...body });
  }

  /** A draft invoice with one line, on the first order, unless `body` says otherwise. */
  async draft(
    price: number | string,
    body: Body = {},
  ): Promise<BillingDocument> {
    const { id: orderId } = this.rows('orders')[0] ?? (await this.order());
    return this.create('documents', {
      kind: 'invoice',
      orderId,
      issueDate: '2027-03-01',
      dueDate: '2027-03-31',
      lines: oneLine(price),
      ...body,
    });
  }

  async sent(
    price: number | string,
    body: Body = {},
  ): Promise<BillingDocument> {
    const { id } = await this.draft(price, body);
    return this.update('documents', id, { status: 'sent' });
  }

  pay(
    { id }: { id: string },
    amount: number | string,
    body: Body = {},
  ): Promise<Payment> {
    return this.create('payments', {
      documentId: id,
      amount,
      date: TODAY,
      method: 'bank_transfer',
      ...body,
    });
  }

  /** The whole account's records, read as one customer's. */
  records(): CustomerRecords {
    return {
      orders: this.rows('orders'),
      documents: this.rows('documents'),
      payments: this.rows('payments'),
      notes: this.rows('notes'),
    };
  }

  history(): HistoryEntry[] {
    return customerHistory(this.records(), this.user);
  }

  statement(scope: StatementScope = {}): Statement {
    return customerStatement(this.records(), scope, this.user);
  }

  totals(): CustomerTotals {
    return customerTotals(this.records(), this.user, TODAY);
  }

  /** Billed, paid and outstanding, in whole units. */
  header(): number[] {
    const { billed, paid, outstanding } = this.totals();
    return [billed / 1000, paid / 1000, outstanding / 1000];
  }
}

export const oneLine = (unitPrice: number | string): Body[] => [
  { description: 'Photography', qty: 1, unitPrice },
];

import { later, type Day, type Instant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { pacer } from '@pbm/shared/helpers/letOthersIn';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { moneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { fieldLabel } from '@pbm/shared/model/records/fieldLabel';
import type { RecordOf } from '@pbm/shared/model/records/resources';
import type { BillingDocument, User } from '@pbm/shared/model/records/types';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type {
  ImportPermit,
  RecordSource,
  Write,
} from '@pbm/shared/model/requests/write';
import {
  invoiceBalance,
  type InvoiceBalance,
} from '@pbm/shared/rules/documents/invoiceBalance';
import type { ChangeLine } from '@pbm/shared/writes/activity/ChangeLine';
import { planWrite } from '@pbm/shared/writes/planWrite';
import { randomUUID } from 'node:crypto';
import { Findings, HERE_ALREADY, LeftOut } from '../Findings';
import {
  isImportable,
  type ImportedLists,
  type ImportedResource,
} from '../Imported';
import { fingerprint, Memories, type ImportMemory } from '../ImportMemory';
import type { Person } from '../read/entries';
import { WorkingCopy } from '../WorkingCopy';
import { CustomerMatcher } from './CustomerMatcher';
import { InvoiceNumbers } from './InvoiceNumbers';

export interface AccountState {
  user: User;
  records: ImportedLists;
  memories: ImportMemory[];
}

export interface Occasion {
  now: Instant;
  today: Day;
  answers?: Record<string, string>;
  shootTime?: string;
  timeZone?: string;
}

export interface Entry {
  row: number;
  person: Person | null;
  /** Its fingerprint. */
  key?: string;
}

/** An account as one import is about to leave it. Each change passes the usual rules, and nothing is stored. */
export class Plan {
  readonly id = randomUUID();
  readonly user: User;
  readonly digits: number;
  readonly money: (amount: Milli) => string;
  readonly records: WorkingCopy;
  readonly memory: Memories;
  readonly findings: Findings;
  readonly customers: CustomerMatcher;
  readonly numbers: InvoiceNumbers;
  readonly changeLines: ChangeLine[] = [];
  private readonly source: RecordSource;
  private readonly pace = pacer();
  private readonly occurrences = new Map<string, number>();
  private idCount = 0;

  constructor(
    { user, records, memories }: AccountState,
    readonly occasion: Occasion,
    people: Person[],
  ) {
    this.user = user;
    this.digits = currencyDigits(user.currency);
    this.money = moneyFormatter(user.currency, 'en-US');
    this.records = new WorkingCopy(records);
    this.source = this.records.asSource(user);
    this.memory = new Memories(memories);
    this.findings = new Findings(occasion.answers);
    this.customers = new CustomerMatcher(this, people);
    this.numbers = new InvoiceNumbers(this);
  }

  /** Ids rise, so that a day's records stand in a history as they stood in the file. */
  readonly newId = (): string =>
    this.id.slice(0, 28) + (++this.idCount).toString(16).padStart(8, '0');

  /** Entries of one file that are alike are told apart by their order. */
  keyOf(...parts: unknown[]): string {
    const key = fingerprint(...parts);
    const count = this.occurrences.get(key) ?? 0;
    this.occurrences.set(key, count + 1);
    return count === 0 ? key : `${key}${count}`;
  }

  wasSeen({ key = '' }: Entry): boolean {
    return this.memory.has('entries', key);
  }

  /** Leaves out an entry that is here, or that the user wants skipped, from now on. */
  passOver({ row, key }: Entry): void {
    this.findings.skip([row], HERE_ALREADY);
    if (key) this.memory.add('entries', key);
  }

  /** Entries by their customer's id. Those whose customer is in doubt are left out. */
  byCustomer<E extends Entry>(
    entries: E[],
    idOf: (entry: E) => string,
  ): [string, E[]][] {
    const groups = groupBy(
      entries,
      (entry) =>
        this.findings.attempt([entry.row], () => [idOf(entry)])[0] ?? '',
    );
    groups.delete('');
    return [...groups];
  }

  /** Adds the entries' customers and runs `job`. If it or a rule refuses, the entries add nothing. */
  async take(entries: Entry[], job?: () => Promise<unknown>): Promise<void> {
    await this.pace();
    const goBack = this.records.mark();
    const lineCount = this.changeLines.length;
    try {
      for (const { person } of entries)
        if (person) await this.customers.write(person);
      await job?.();
    } catch (error) {
      if (!(error instanceof LeftOut || error instanceof Refusal)) throw error;
      goBack();
      this.changeLines.length = lineCount;
      this.findings.skip(
        entries.map(({ row }) => row),
        error instanceof Refusal && error.code === 'invalid'
          ? `${fieldLabel(error.field ?? '')}: ${error.message}`
          : error.message,
      );
      return;
    }
    for (const { key, person } of entries) {
      if (key) this.memory.add('entries', key);
      if (person) this.customers.remember(person);
    }
  }

  async create<R extends ImportedResource>(
    resource: R,
    values: Partial<RecordOf[R]>,
    permit?: ImportPermit,
  ): Promise<RecordOf[R]> {
    const id = values.id ?? this.newId();
    await this.write({ op: 'create', resource, id }, values, {
      importId: this.id,
      ...permit,
    });
    return this.records.get(resource, id) as RecordOf[R];
  }

  async update<R extends ImportedResource>(
    resource: R,
    id: string,
    values: Partial<RecordOf[R]>,
    permit: ImportPermit = {},
  ): Promise<RecordOf[R]> {
    const before = this.records.get('documents', id);
    // Only a correction is worth a change line. Filling in what an earlier file left open is not.
    const isCorrection = before
      ? !before.broughtForward && !this.memory.isMadeFromPayments(before)
      : resource === 'orders' &&
        this.records.get('orders', id)?.importId !== this.id;
    const lines = await this.write(
      { op: 'update', resource, id },
      values,
      permit,
    );
    if (isCorrection) this.changeLines.push(...lines);
    return this.records.get(resource, id) as RecordOf[R];
  }

  async remove(resource: ImportedResource, id: string): Promise<void> {
    await this.write({ op: 'delete', resource, id }, {}, {});
  }

  /** As the invoice stands by now. */
  balanceOf(invoice: BillingDocument): InvoiceBalance {
    const { records } = this;
    return invoiceBalance(
      records.get('documents', invoice.id) ?? invoice,
      records.list('payments', invoice.id),
    );
  }

  private async write(
    {
      op,
      resource,
      id,
    }: Pick<Write, 'op' | 'id'> & { resource: ImportedResource },
    values: object,
    imported: ImportPermit,
  ): Promise<ChangeLine[]> {
    const { records, source, newId } = this;
    const { now } = this.occasion;
    const body = recordToWire(resource, values, this.digits) as Write['body'];
    const updatedAt = later(now, records.get(resource, id)?.updatedAt ?? '');
    const { changes } = await planWrite(
      { source, now, newId, imported },
      { op, resource, id, body, updatedAt },
    );
    const lines: ChangeLine[] = [];
    for (const change of changes) {
      if (change.resource === 'activity' && change.record)
        lines.push(change.record);
      if (!isImportable(change.resource)) continue;
      const record = change.record as RecordOf[ImportedResource] | null;
      // `updatedAt` stays the user's last edit, which is what an undo must not take along.
      const old = records.get(change.resource, change.id);
      records.set(
        change.resource,
        change.id,
        record && old && record.updatedAt !== old.updatedAt
          ? { ...record, updatedAt: old.updatedAt }
          : record,
      );
    }
    return lines;
  }
}

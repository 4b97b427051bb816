import {
  later,
  utcDay,
  type Day,
  type Instant,
} from '@pbm/shared/helpers/dates/day';
import type { SkippedRow } from '@pbm/shared/model/imports/ImportReport';
import { DEFAULTS } from '@pbm/shared/model/fillFields';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type {
  BillingDocument,
  Customer,
  Payment,
  User,
} from '@pbm/shared/model/records/types';
import { randomUUID } from 'node:crypto';
import type { ImportedLists } from '../Imported';
import { fingerprint, type ImportMemory } from '../ImportMemory';
import { Notices } from '../Notices';
import { WorkingCopy } from './WorkingCopy';

export interface AccountState {
  user: User;
  records: ImportedLists;
  memories: ImportMemory[];
}

type NewPayment = Pick<Payment, 'customerId' | 'amount' | 'date'> &
  Partial<Payment>;

/** An account as one import is about to leave it. Nothing here is stored. */
export class ImportPlan {
  readonly id = randomUUID();
  readonly user: User;
  readonly now: Instant;
  readonly today: Day;
  readonly digits: number;
  readonly customers: WorkingCopy<Customer>;
  readonly documents: WorkingCopy<BillingDocument>;
  readonly payments: WorkingCopy<Payment>;
  readonly memory: ImportMemory = {
    importId: this.id,
    entries: [],
    people: {},
    balanceDays: {},
    provisional: [],
  };
  /** The rows in which this import's invoices took over money that was held. */
  readonly claimed = new Set<string>();
  readonly skipped: SkippedRow[] = [];
  readonly notices = new Notices();

  private readonly knownEntries: Set<string>;
  private readonly provisional: Set<string>;
  private readonly memories: Map<string | undefined, ImportMemory>;
  private readonly balanceDays = new Map<string, Day>();
  private readonly occurrences = new Map<string, number>();
  private idCount = 0;

  constructor(
    { user, records, memories }: AccountState,
    now: Instant,
    today = utcDay(now),
  ) {
    this.user = user;
    this.now = now;
    this.today = today;
    this.digits = currencyDigits(user.currency);
    this.customers = new WorkingCopy(records.customers);
    this.documents = new WorkingCopy(records.documents);
    this.payments = new WorkingCopy(records.payments);
    this.knownEntries = new Set(memories.flatMap(({ entries }) => entries));
    this.provisional = new Set(memories.flatMap((each) => each.provisional));
    this.memories = new Map(memories.map((each) => [each.importId, each]));
    for (const { balanceDays } of memories) {
      for (const [given, day] of Object.entries(balanceDays)) {
        const id = this.customers.get(given)?.mergedInto ?? given;
        this.balanceDays.set(id, later(this.balanceDayOf(id), day));
      }
    }
  }

  /** Ids rise, so that a day's records stand in a history as they stood in the file. */
  newId(): string {
    return (
      this.id.slice(0, 28) + (++this.idCount).toString(16).padStart(8, '0')
    );
  }

  /** What every new record starts from. */
  newRecord(): Pick<Customer, 'id' | 'createdAt' | 'updatedAt' | 'importId'> {
    return {
      id: this.newId(),
      createdAt: this.now,
      updatedAt: this.now,
      importId: this.id,
    };
  }

  addPayment(fields: NewPayment): Payment {
    return this.payments.put({
      method: 'other',
      ...DEFAULTS.payments,
      ...fields,
      ...this.newRecord(),
    });
  }

  /** Makes a row smaller by `amount`, and removes it if nothing is left. */
  reducePayment(id: string, amount: number): void {
    const row = this.payments.get(id);
    if (!row) return;
    if (amount < row.amount)
      this.payments.put({ ...row, amount: row.amount - amount });
    else this.payments.remove(row);
  }

  /** An entry's fingerprint. Entries of one file that are alike are told apart by their order. */
  identify(...parts: (string | number | null)[]): string {
    const key = fingerprint(...parts);
    const count = this.occurrences.get(key) ?? 0;
    this.occurrences.set(key, count + 1);
    return count === 0 ? key : `${key}${count}`;
  }

  wasImported(key: string): boolean {
    return this.knownEntries.has(key);
  }

  /** What the earlier import that a record came with has kept. */
  memoryOf({
    importId,
  }: {
    importId: string | null;
  }): ImportMemory | undefined {
    return this.memories.get(importId ?? '');
  }

  remember(key: string): void {
    this.memory.entries.push(key);
    this.knownEntries.add(key);
  }

  /** The day of a customer's latest imported balance, or empty text. */
  balanceDayOf(customerId: string): Day {
    return this.balanceDays.get(customerId) ?? '';
  }

  isProvisional({ id }: { id: string }): boolean {
    return this.provisional.has(id);
  }

  markProvisional({ id }: { id: string }): void {
    this.provisional.add(id);
    this.memory.provisional.push(id);
  }

  skip({ row }: { row: number }, reason: string): void {
    this.skipped.push({ row, reason });
  }
}

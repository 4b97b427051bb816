import type { Change } from '@pbm/shared/model/requests/write';
import { dequal } from 'dequal';
import {
  IMPORTED_RESOURCES,
  type Imported,
  type ImportedLists,
  type ImportedResource,
} from '../Imported';

/** One resource's records as they will stand, with what each changed one was before. */
export class WorkingCopy<T extends { id: string; customerId?: string }> {
  /** Null for a record that is new. */
  readonly before = new Map<string, T | null>();
  private readonly records = new Map<string, T>();
  private readonly byCustomer = new Map<string, Map<string, T>>();

  constructor(stored: readonly T[]) {
    for (const record of stored) this.file(record);
  }

  get(id: string): T | undefined {
    return this.records.get(id);
  }

  all(): T[] {
    return [...this.records.values()];
  }

  ofCustomer(id: string): T[] {
    return [...(this.byCustomer.get(id)?.values() ?? [])];
  }

  put(record: T): T {
    this.remember(record.id);
    this.file(record);
    return record;
  }

  remove({ id, customerId = '' }: T): void {
    this.remember(id);
    this.records.delete(id);
    this.byCustomer.get(customerId)?.delete(id);
    if (this.before.get(id) === null) this.before.delete(id);
  }

  /** The records that are new or changed, as they now stand. */
  written(): T[] {
    return [...this.before.keys()].flatMap((id) => this.get(id) ?? []);
  }

  added(): T[] {
    return this.written().filter(({ id }) => this.before.get(id) === null);
  }

  /** The stored records that are changed or removed, as they were. */
  replaced(): T[] {
    return [...this.before.values()].filter((record) => record !== null);
  }

  private remember(id: string): void {
    if (!this.before.has(id)) this.before.set(id, this.get(id) ?? null);
  }

  private file(record: T): void {
    const { id, customerId } = record;
    this.records.set(id, record);
    if (!customerId) return;
    const group = this.byCustomer.get(customerId) ?? new Map<string, T>();
    this.byCustomer.set(customerId, group.set(id, record));
  }
}

export type Copies = { [R in ImportedResource]: WorkingCopy<Imported[R]> };

export const changesIn = (copies: Copies): Change[] =>
  IMPORTED_RESOURCES.flatMap((resource) =>
    [...copies[resource].before.keys()].map(
      (id) =>
        ({ resource, id, record: copies[resource].get(id) ?? null }) as Change,
    ),
  );

/** What an undo must put back. An invoice's status follows from its rows, so a change of that alone is not kept. */
export const replacedIn = ({
  customers,
  documents,
  payments,
}: Copies): ImportedLists => ({
  customers: customers.replaced(),
  documents: documents.replaced().filter((before) => {
    const after = documents.get(before.id);
    return (
      after?.status === 'void' ||
      !dequal(after, { ...before, status: after?.status })
    );
  }),
  payments: payments.replaced(),
});

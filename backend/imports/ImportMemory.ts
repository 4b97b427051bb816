import { later, type Day } from '@pbm/shared/helpers/dates/day';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { hash } from 'node:crypto';

/** What an import keeps for those after it, so that nothing comes in twice. Earlier releases kept less. */
export interface ImportMemory {
  /** A fingerprint of each entry that it took in, or was told to skip. */
  entries: string[];
  /** The customer for each fingerprint of a person. */
  people: Record<string, string>;
  /** For each customer whose balance it gave, the day on which that stood. */
  balanceDays: Record<string, Day>;
  /** Invoices made from payments or bookings, and money that is held for want of its invoice. */
  provisional: string[];
  /** The amounts paid that came from a row of invoices, bookings or balances. */
  listed?: string[];
  /** The numbers by which payments name an invoice that has another. */
  otherNumbers?: [number: string, invoiceId: string][];
  /** The change lines that it left, which an undo takes back. */
  lines?: string[];
}

export const fingerprint = (...parts: unknown[]): string =>
  hash('sha256', JSON.stringify(parts), 'base64').slice(0, 16);

/** What the earlier imports have kept, and what this one adds to that. */
export class Memories {
  readonly kept: Required<ImportMemory> = {
    entries: [],
    people: {},
    balanceDays: {},
    provisional: [],
    listed: [],
    otherNumbers: [],
    lines: [],
  };
  readonly people: Map<string, string>;
  readonly otherNumbers: [string, string][];
  readonly balanceDays = new Map<string, Day>();
  private readonly known: Record<
    'entries' | 'provisional' | 'listed',
    Set<string>
  >;

  constructor(earlier: ImportMemory[]) {
    const all = (list: keyof Memories['known']): Set<string> =>
      new Set(earlier.flatMap((each) => each[list] ?? []));
    this.known = {
      entries: all('entries'),
      provisional: all('provisional'),
      listed: all('listed'),
    };
    this.people = new Map(
      earlier.flatMap(({ people }) => Object.entries(people)),
    );
    this.otherNumbers = earlier.flatMap((each) => each.otherNumbers ?? []);
    for (const [id, day] of earlier.flatMap((each) =>
      Object.entries(each.balanceDays),
    ))
      this.balanceDays.set(id, later(this.balanceDays.get(id) ?? '', day));
  }

  has(list: keyof Memories['known'], key: string): boolean {
    return this.known[list].has(key);
  }

  add(list: keyof Memories['known'], key: string): void {
    if (this.has(list, key)) return;
    this.known[list].add(key);
    this.kept[list].push(key);
  }

  /** Earlier releases marked a listed amount only where it had a date, and then as provisional. */
  isListed({ id, documentId, undated, fromHeld }: Payment): boolean {
    if (this.has('listed', id)) return true;
    return (
      !fromHeld && (this.has('provisional', id) ? documentId !== null : undated)
    );
  }

  /** True for an invoice made from payments or a booking, until a list of invoices completes it. */
  isStandIn({ id }: BillingDocument): boolean {
    return (
      this.has('provisional', id) &&
      !this.has('entries', fingerprint('completed', id))
    );
  }

  /** The same for one made from payments, which nobody has edited. */
  isMadeFromPayments(invoice: BillingDocument): boolean {
    return (
      this.isStandIn(invoice) &&
      !invoice.orderId &&
      invoice.updatedAt === invoice.createdAt
    );
  }

  complete({ id }: BillingDocument): void {
    this.add('entries', fingerprint('completed', id));
  }
}

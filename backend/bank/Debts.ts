import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import { completeRecord } from '@pbm/shared/model/fillFields';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import type { Share } from '@pbm/shared/rules/payments/splitTransfer';
import {
  unpaidInvoices,
  type OpenInvoice,
} from '@pbm/shared/rules/payments/unpaidInvoices';
import type { Ledger } from './Clues';

/** What a client is likely to send: an instalment, an invoice's rest, or their whole balance. */
const likelyAmounts = (open: OpenInvoice[]): Milli[] => [
  ...open.flatMap(({ dues, outstanding }) => [
    outstanding,
    ...dues.map(({ left }) => left),
  ]),
  sumBy(open, ({ outstanding }) => outstanding),
];

/** What each customer owes, as a statement's rows bring it down. */
export class Debts {
  private readonly documents: Map<string, BillingDocument[]>;
  private readonly payments: Map<string, Payment[]>;
  private readonly open = new Map<string, OpenInvoice[]>();
  private readonly byAmount = new Map<Milli, Set<string>>();

  constructor({ documents, payments }: Ledger) {
    this.documents = groupBy(documents, ({ customerId }) => customerId);
    this.payments = groupBy(payments, ({ customerId }) => customerId);
    for (const customerId of this.documents.keys()) this.lower(customerId, []);
  }

  of(customerId: string): OpenInvoice[] {
    return this.open.get(customerId) ?? [];
  }

  /** The customers who owe just this much. */
  owing(amount: Milli): Set<string> {
    return getOrAdd(this.byAmount, amount, () => new Set());
  }

  /** An imported amount paid has no date, so this money may be counted in it. */
  mayHaveCounted(customerId: string, amount: Milli): boolean {
    return (this.payments.get(customerId) ?? []).some(
      (row) => row.undated && row.amount >= amount,
    );
  }

  lower(customerId: string, shares: Share[]): void {
    const rows = getOrAdd(this.payments, customerId, () => []);
    for (const { to, amount } of shares)
      rows.push(completeRecord('payments', { documentId: to, amount }));
    for (const amount of likelyAmounts(this.of(customerId)))
      this.owing(amount).delete(customerId);
    const open = unpaidInvoices(this.documents.get(customerId) ?? [], rows);
    this.open.set(customerId, open);
    for (const amount of likelyAmounts(open))
      this.owing(amount).add(customerId);
  }
}

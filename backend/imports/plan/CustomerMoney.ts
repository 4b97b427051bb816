import { compareText, type Day } from '@pbm/shared/helpers/dates/day';
import { isLiveInvoice } from '@pbm/shared/rules/documents/invoiceBalance';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import type { MoneyEntry } from '../read/entries';
import type { ImportPlan } from './ImportPlan';
import { OpenInvoice } from './OpenInvoice';
import { Replaceable } from './Replaceable';

/** One customer's invoices and held money, as a file's money is put on them. */
export class CustomerMoney {
  readonly plan: ImportPlan;
  readonly customerId: string;
  /** Those that the client has, oldest first. */
  readonly invoices: OpenInvoice[];
  readonly undatedHeld: Replaceable;
  held: Milli;
  /** The day of their opening balance, which has all earlier money in it. Empty without one. */
  readonly balanceDay: Day;
  /** The rows made for each entry. */
  readonly rowsOf = new Map<MoneyEntry, Payment[]>();
  /** Refunds of more than their invoice had been paid. They come out of the customer's other money. */
  readonly unplacedRefunds: MoneyEntry[] = [];
  private readonly byId = new Map<string, OpenInvoice>();

  constructor(plan: ImportPlan, customerId: string) {
    this.plan = plan;
    this.customerId = customerId;
    const rows = plan.payments.ofCustomer(customerId);
    const byInvoice = rowsByInvoice(rows);
    this.invoices = plan.documents
      .ofCustomer(customerId)
      .sort(
        (a, b) =>
          compareText(a.issueDate, b.issueDate) || compareText(a.id, b.id),
      )
      .map((each) => this.open(each, byInvoice.get(each.id)))
      .filter(
        ({ invoice }) => isLiveInvoice(invoice) && invoice.status !== 'draft',
      );
    const undated = rows.filter(
      (row) =>
        row.undated &&
        row.kind === 'payment' &&
        !row.documentId &&
        !plan.isProvisional(row),
    );
    this.undatedHeld = new Replaceable(plan, undated);
    this.held = heldIn(rows);
    this.balanceDay = plan.balanceDayOf(customerId);
  }

  open(invoice: BillingDocument, rows: Payment[] = []): OpenInvoice {
    const open =
      this.byId.get(invoice.id) ?? new OpenInvoice(this.plan, invoice, rows);
    this.byId.set(invoice.id, open);
    return open;
  }

  /** Records `amount` of an entry, on an invoice or beside them. */
  add(
    entry: MoneyEntry,
    amount: Milli,
    target: OpenInvoice | null,
    changes: Partial<Payment> = {},
  ): Payment | undefined {
    if (amount <= 0) return undefined;
    const { kind, undated, method, fromHeld, reference } = entry;
    const row = this.plan.addPayment({
      customerId: this.customerId,
      documentId: target?.invoice.id ?? null,
      date: entry.date ?? target?.invoice.issueDate ?? this.plan.today,
      kind,
      amount,
      undated,
      method,
      fromHeld,
      reference: reference || null,
      ...changes,
    });
    target?.count(row);
    this.held += heldIn([row]);
    this.rowsOf.set(entry, [...(this.rowsOf.get(entry) ?? []), row]);
    return row;
  }

  /** Holds `amount` for the customer. A credit moved no money, so it is held without a date. */
  hold(entry: MoneyEntry, amount: Milli): Payment | undefined {
    this.held -= this.undatedHeld.take(amount);
    const undated = entry.undated || entry.kind === 'credit';
    const row = this.add(entry, amount, null, { kind: 'payment', undated });
    if (row && !entry.held) this.plan.markProvisional(row);
    return row;
  }
}

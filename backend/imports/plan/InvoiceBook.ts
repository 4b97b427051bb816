import { DEFAULTS } from '@pbm/shared/model/fillFields';
import { toDecimal } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { billToOf } from '@pbm/shared/rules/people/payers';
import { fingerprint, type ImportMemory } from '../ImportMemory';
import type { InvoiceEntry } from '../read/entries';
import { fitPrice } from './fitPrice';
import type { ImportPlan } from './ImportPlan';
import { ListedNumbers } from './ListedNumbers';

export type InvoiceFacts = Pick<
  InvoiceEntry,
  | 'row'
  | 'number'
  | 'title'
  | 'notes'
  | 'issueDate'
  | 'dueDate'
  | 'stage'
  | 'broughtForward'
  | 'lines'
  | 'total'
  | 'tax'
  | 'taxRate'
>;

/** For an invoice of which only the amount and the day are known. */
export const bareInvoice = (
  row: number,
  total: number,
  day: string,
): InvoiceFacts => ({
  row,
  number: '',
  title: '',
  notes: '',
  issueDate: day,
  dueDate: day,
  stage: 'sent',
  broughtForward: false,
  lines: [],
  total,
  tax: 0,
  taxRate: null,
});

/** Remembered once a list of invoices has completed this one. */
export const completedKey = ({ id }: BillingDocument): string =>
  fingerprint('completed', id);

/** True for an invoice that was made for its payments, and that no list has completed since. */
export const isMadeForPayments = (
  plan: ImportPlan,
  invoice: BillingDocument,
): boolean =>
  plan.isProvisional(invoice) && !plan.wasImported(completedKey(invoice));

/** The same, where nobody has edited it either. */
export const isKnownByPayments = (
  plan: ImportPlan,
  invoice: BillingDocument,
): boolean =>
  isMadeForPayments(plan, invoice) && invoice.updatedAt === invoice.createdAt;

/** True for an invoice that an earlier import had from a list of invoices. */
export const isFromList = (
  plan: ImportPlan,
  invoice: BillingDocument,
): boolean =>
  invoice.importId !== null &&
  invoice.importId !== plan.id &&
  !invoice.broughtForward &&
  !isMadeForPayments(plan, invoice);

// A spreadsheet drops the zeros of 000005, and a payment may name it as #5.
export const looseKey = (number: string): string =>
  number.toLowerCase().replace(/^[#\s0]+/, '');

/** Writes invoices into a plan, and finds them by number. */
export class InvoiceBook {
  /** Of earlier lists, and of this file. */
  readonly listed: ListedNumbers;
  private readonly plan: ImportPlan;
  private readonly byNumber = new Map<string, string>();
  private readonly byLooseNumber = new Map<string, string>();
  private readonly serials = { BF: 0, IMP: 0 };

  constructor(
    plan: ImportPlan,
    memories: ImportMemory[],
    entries: InvoiceEntry[],
  ) {
    this.plan = plan;
    this.listed = new ListedNumbers([
      ...plan.documents.all().filter((each) => isFromList(plan, each)),
      ...entries,
    ]);
    for (const [number, id] of memories.flatMap(
      (each) => each.otherNumbers ?? [],
    )) {
      const invoice = plan.documents.get(id);
      if (invoice)
        this.byLooseNumber.set(invoice.customerId + looseKey(number), id);
    }
    for (const document of plan.documents.all()) this.index(document);
  }

  /** The document with this number. Among one customer's, the number may be spelled loosely. */
  find(number: string, customerId = ''): BillingDocument | undefined {
    const id =
      this.byNumber.get(number.toLowerCase()) ??
      this.byLooseNumber.get(customerId + looseKey(number));
    return this.plan.documents.get(id ?? '');
  }

  /** Adds an invoice, or writes `facts` over `current`. Its status is settled once its rows are. */
  write(
    customerId: string,
    facts: InvoiceFacts,
    current?: BillingDocument,
  ): BillingDocument {
    const { plan } = this;
    const customer = plan.customers.get(customerId);
    if (!customer) throw new Error('An invoice was planned for no customer.');
    const { issueDate, dueDate, stage, broughtForward, notes } = facts;
    const invoice = plan.documents.put({
      instalments: [],
      terms: '',
      reference: null,
      ...DEFAULTS.documents,
      ...(current ?? plan.newRecord()),
      ...fitPrice(plan, facts),
      kind: 'invoice',
      number: facts.number || this.nextNumber(broughtForward ? 'BF' : 'IMP'),
      status: stage,
      customerId,
      orderTitle: facts.title,
      issueDate,
      dueDate,
      notes,
      broughtForward,
      sentAt: stage === 'draft' ? null : `${issueDate}T12:00:00.000Z`,
      billTo: billToOf(customer),
      billToFixed: stage !== 'draft',
    });
    this.index(invoice);
    return invoice;
  }

  /** From now on, this number names `invoice` in its customer's payments, and is no document's own. */
  addOtherNumber(number: string, { id, customerId }: BillingDocument): void {
    this.byNumber.delete(number.toLowerCase());
    this.byLooseNumber.set(customerId + looseKey(number), id);
    (this.plan.memory.otherNumbers ??= []).push([number, id]);
  }

  describeClash({ number, customerId, total }: BillingDocument): string {
    const name = this.plan.customers.get(customerId)?.name;
    return `The number ${number} is taken, by a document of ${toDecimal(total, this.plan.digits)} for ${name}.`;
  }

  /** A series of its own, so that an invoice without a number uses up none of the studio's. */
  private nextNumber(series: 'BF' | 'IMP'): string {
    let number: string;
    do number = `${series}-${String(++this.serials[series]).padStart(4, '0')}`;
    while (this.byNumber.has(number.toLowerCase()));
    return number;
  }

  private index({ id, number, customerId }: BillingDocument): void {
    this.byNumber.set(number?.toLowerCase() ?? '', id);
    this.byLooseNumber.set(customerId + looseKey(number ?? ''), id);
  }
}

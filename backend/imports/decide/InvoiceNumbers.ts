import type { BillingDocument } from '@pbm/shared/model/records/types';
import { LeftOut } from '../Findings';
import type { Plan } from './Plan';

// A spreadsheet drops the zeros of 000005, and a payment may name it as #5.
export const looseNumber = (number: string): string =>
  number.toLowerCase().replace(/^[#\s0]+(?=.)/, '');

/** Finds invoices by number, and numbers those that came without one. */
export class InvoiceNumbers {
  private readonly ids = new Map<string, string>();
  private readonly looseIds = new Map<string, string>();
  private readonly serials = { BF: 1, IMP: 1 };

  constructor(private readonly plan: Plan) {
    for (const [number, id] of plan.memory.otherNumbers) {
      const customerId = plan.records.get('documents', id)?.customerId;
      if (customerId) this.looseIds.set(customerId + looseNumber(number), id);
    }
    for (const document of plan.records.list('documents')) this.index(document);
  }

  /** The document with this number. Among one customer's, the number may be spelled loosely. */
  find(number: string, customerId = ''): BillingDocument | undefined {
    const { records } = this.plan;
    const key = number.toLowerCase();
    const exact = records.get('documents', this.ids.get(key));
    if (exact?.number?.toLowerCase() === key) return exact;
    return records.get(
      'documents',
      this.looseIds.get(customerId + looseNumber(number)),
    );
  }

  /** The same, but the number of a quotation or of someone else's invoice leaves the row out. */
  findOwn(number: string, customerId: string): BillingDocument | undefined {
    const found = this.find(number, customerId);
    if (!found || (found.kind === 'invoice' && found.customerId === customerId))
      return found;
    const name = this.plan.records.get('customers', found.customerId)?.name;
    throw new LeftOut(
      `The number ${found.number} is taken, by a document of ${this.plan.money(found.total)} for ${name}.`,
    );
  }

  /** From now on, this number names the invoice in its customer's payments. */
  alsoCall({ id, customerId }: BillingDocument, number: string): void {
    this.looseIds.set(customerId + looseNumber(number), id);
    this.plan.memory.kept.otherNumbers.push([number, id]);
  }

  /** From a series of its own, so that none of the studio's numbers is used up. */
  next(series: 'BF' | 'IMP'): string {
    for (; ; this.serials[series]++) {
      const number = `${series}-${String(this.serials[series]).padStart(4, '0')}`;
      if (!this.find(number)) return number;
    }
  }

  index({ id, number, customerId }: BillingDocument): void {
    if (!number) return;
    this.ids.set(number.toLowerCase(), id);
    this.looseIds.set(customerId + looseNumber(number), id);
  }
}

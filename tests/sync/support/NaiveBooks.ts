import type { Edit } from '../../../app/src/sync/StudioSync';

interface Fields {
  kind?: string;
  customerId?: string;
  orderId?: string;
  documentId?: string;
  sourceQuotationId?: string;
  issueDate?: string;
  dueDate?: string;
  date?: string;
  lines?: { qty: number; unitPrice: string | number }[];
  discount?: number;
  taxRate?: number;
  amount?: string;
  credited?: boolean;
  status?: string;
  wasSent?: boolean;
}

export interface Movement {
  date: string;
  billed: number;
  paid: number;
  isDraft: boolean;
  dueDate: string;
}

const cents = (amount: string | number = 0): number =>
  Math.round(Number(amount) * 100);

/** The books in cents, worked out from the accepted edits alone. It shares no code with the product. */
export class NaiveBooks {
  private readonly records = new Map<string, Fields>();

  accept(edit: Edit): void {
    if (edit.op === 'delete') {
      if (edit.resource !== 'customers') this.records.delete(edit.id);
      return;
    }
    const body = edit.body as Fields;
    if (this.records.get(edit.id)?.status === 'void') return;
    const record = { ...this.records.get(edit.id), ...body };
    if (body.status === 'sent') record.wasSent = true;
    if (edit.op === 'create' && edit.resource === 'documents') {
      const quotation = this.records.get(body.sourceQuotationId ?? '');
      record.orderId = quotation ? quotation.orderId : body.orderId;
      record.customerId = (quotation ?? this.records.get(body.orderId ?? ''))
        ?.customerId;
    }
    this.records.set(edit.id, record);
    if (edit.resource === 'orders' && body.customerId) {
      for (const each of this.records.values()) {
        if (each.orderId === edit.id) each.customerId = body.customerId;
      }
    }
  }

  movements(customerId: string): Movement[] {
    const all = [...this.records.values()];
    return [...this.records].flatMap(([id, invoice]) => {
      const {
        kind,
        status,
        issueDate = '',
        dueDate = '',
        taxRate = 0,
      } = invoice;
      if (
        kind !== 'invoice' ||
        status === 'void' ||
        invoice.customerId !== customerId
      )
        return [];
      let net = -cents(invoice.discount);
      for (const line of invoice.lines ?? [])
        net += line.qty * cents(line.unitPrice);
      const total = Math.floor(
        (net * (100_000 + taxRate * 1000) + 50_000) / 100_000,
      );

      const rows = all.filter(({ documentId }) => documentId === id);
      const common = {
        dueDate,
        isDraft: !invoice.wasSent && rows.length === 0,
      };
      return [
        { ...common, date: issueDate, billed: total, paid: 0 },
        ...rows.map(({ kind = 'payment', amount, credited, date = '' }) => ({
          ...common,
          date,
          billed: kind === 'credit' || credited ? -cents(amount) : 0,
          paid:
            kind === 'credit'
              ? 0
              : kind === 'refund'
                ? -cents(amount)
                : cents(amount),
        })),
      ];
    });
  }
}

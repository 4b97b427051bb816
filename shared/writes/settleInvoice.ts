import {
  invoiceBalance,
  invoiceStatus,
} from '../rules/documents/invoiceBalance';
import { Refusal } from '../helpers/errors/Refusal';
import type { BillingDocument, Payment } from '../model/records/types';
import type { WritePlan } from './WritePlan';

/** What is being written: the invoice itself, one of its rows, or a row's removal. */
type Cause = 'invoice' | Payment | 'removal';

function explain(
  plan: WritePlan,
  invoice: BillingDocument,
  rows: readonly Payment[],
  cause: Cause,
): Refusal {
  const { paid, credited } = invoiceBalance(invoice, rows);
  if (cause === 'invoice') {
    const detail = plan.money(paid + credited);
    return new Refusal('total_below_settled', { field: 'lines', detail });
  }
  const field = cause === 'removal' ? undefined : 'amount';
  if (cause !== 'removal' && paid < 0 === (cause.kind === 'refund')) {
    const others = invoiceBalance(
      invoice,
      rows.filter((row) => row !== cause),
    );
    const [code, limit] =
      cause.kind === 'refund'
        ? (['refund_too_large', others.paid] as const)
        : (['payment_too_large', others.outstanding] as const);
    return new Refusal(code, { field, detail: plan.money(Math.max(0, limit)) });
  }
  const code = paid < 0 ? 'refunds_exceed_payments' : 'invoice_overpaid';
  return new Refusal(code, { field });
}

/**
 * The one check on an invoice and its rows as they would stand after a write:
 * neither paid nor outstanding is below 0. Returns the invoice with its derived status.
 */
export function settleInvoice(
  plan: WritePlan,
  invoice: BillingDocument,
  rows: readonly Payment[],
  cause: Cause,
): BillingDocument {
  const { paid, outstanding } = invoiceBalance(invoice, rows);
  if (paid < 0 || outstanding < 0) throw explain(plan, invoice, rows, cause);
  // An import writes a void invoice's payments before their refunds.
  const awaitsRefund = plan.context.imported && cause !== 'invoice';
  if (invoice.status === 'void' && paid > 0 && !awaitsRefund) {
    const detail = plan.money(paid);
    throw new Refusal('void_needs_refund', { field: 'status', detail });
  }
  const status = invoiceStatus(invoice, rows);
  const billToFixed = invoice.billToFixed || status !== 'draft';
  return { ...invoice, status, billToFixed };
}
